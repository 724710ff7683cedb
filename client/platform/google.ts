import { applicationId } from "expo-application";
import { exchangeCodeAsync, type AuthRequest, type AuthSessionResult } from "expo-auth-session";
import { Platform } from "react-native";

import {
  GOOGLE,
  LOCAL_IDENTITY,
  newGoogleRequest,
  readReply,
  type GoogleIdentity,
} from "./google-request";
import { onUrl } from "./links";

const LATE_REDIRECT_MS = 1_000;

/** Null when the user backs out; throws when Google or the network refuses. */
export async function requestGoogleIdentity(): Promise<GoogleIdentity | null> {
  const clientId =
    Platform.OS === "ios"
      ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  if (!clientId) return LOCAL_IDENTITY;

  const redirectUri = `${applicationId}:/oauthredirect`;
  const { request, nonce } = await newGoogleRequest({ clientId, redirectUri, usePKCE: true });
  const code = readReply(await prompt(request), "code");
  if (code === null) return null;

  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier ?? "" } },
    GOOGLE,
  );
  if (!idToken) throw new Error("Google's reply has no id_token");
  return { idToken, nonce };
}

/** On Android the app can resume before the redirect arrives, which reads as a dismissal. */
async function prompt(request: AuthRequest): Promise<AuthSessionResult> {
  let stopListening = () => {};
  const redirected = new Promise<AuthSessionResult>((resolve) => {
    stopListening = onUrl((url) => {
      if (url.startsWith(request.redirectUri)) resolve(request.parseReturnUrl(url));
    });
  });
  try {
    const result = await request.promptAsync(GOOGLE);
    if (result.type !== "dismiss") return result;
    const gaveUp = new Promise<AuthSessionResult>((resolve) => {
      setTimeout(() => resolve(result), LATE_REDIRECT_MS);
    });
    return await Promise.race([redirected, gaveUp]);
  } finally {
    stopListening();
  }
}
