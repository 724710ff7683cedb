import { ResponseType } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";

import {
  GOOGLE,
  LOCAL_IDENTITY,
  newGoogleRequest,
  readReply,
  type GoogleIdentity,
} from "./google-request";

// Google sends the popup back to this same app, which must then hand the reply to its opener.
maybeCompleteAuthSession();

export async function requestGoogleIdentity(): Promise<GoogleIdentity | null> {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!clientId) return LOCAL_IDENTITY;

  // Google wants a client secret to exchange a web client's code, PKCE or not, and a page can
  // keep none. So it asks for the ID token itself, bound by the state and the nonce.
  const { request, nonce } = await newGoogleRequest({
    clientId,
    redirectUri: `${window.location.origin}/`,
    responseType: ResponseType.IdToken,
    usePKCE: false,
  });
  const idToken = readReply(await request.promptAsync(GOOGLE), "id_token");
  return idToken === null ? null : { idToken, nonce };
}
