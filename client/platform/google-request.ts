import {
  AuthRequest,
  Prompt,
  type AuthRequestConfig,
  type AuthSessionResult,
} from "expo-auth-session";

import { newToken, sha256Hex } from "./random";

export interface GoogleIdentity {
  idToken: string;
  /** The secret whose SHA-256 is the token's nonce claim, so that a stolen token alone is useless. */
  nonce?: string;
}

export const GOOGLE = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

/** For a build with no client id. Only the local mode's stand-in accepts it. */
export const LOCAL_IDENTITY: GoogleIdentity = { idToken: "local-mode" };

export async function newGoogleRequest(
  config: Pick<AuthRequestConfig, "clientId" | "redirectUri" | "responseType" | "usePKCE">,
): Promise<{ request: AuthRequest; nonce: string }> {
  const nonce = newToken();
  const request = new AuthRequest({
    ...config,
    scopes: ["openid", "profile", "email"],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: await sha256Hex(nonce) },
  });
  return { request, nonce };
}

/** One parameter of Google's reply, or null if the user backed out. */
export function readReply(result: AuthSessionResult, name: "code" | "id_token"): string | null {
  if (result.type !== "success" && result.type !== "error") return null;
  if (result.error?.code === "access_denied") return null;
  if (result.error) throw result.error;
  const value = result.params[name];
  if (!value) throw new Error(`Google's reply has no ${name}`);
  return value;
}
