import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";

import type { SignIn } from "@shared/sync/requests";

import { ApiError } from "./errors";
import { sha256Hex } from "./secrets";

/** Gives the uid that a sign-in proves, or throws. */
export type IdentityVerifier = (signIn: SignIn) => Promise<string>;

const GOOGLE_KEYS = new URL("https://www.googleapis.com/oauth2/v3/certs");
const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];

// Any other failure means that Google's keys could not be fetched, which is not the caller's fault.
const TOKEN_FAULTS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const refused = (why: string) => new ApiError("unauthorized", `Google sign-in refused: ${why}`);

export function googleVerifier(
  clientIds: string[],
  keys: JWTVerifyGetKey = createRemoteJWKSet(GOOGLE_KEYS),
): IdentityVerifier {
  return async ({ idToken, nonce }) => {
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ["RS256"],
      issuer: GOOGLE_ISSUERS,
      audience: clientIds,
      requiredClaims: ["exp"],
      clockTolerance: 30,
    }).catch((error: Error) => {
      throw TOKEN_FAULTS.some((fault) => error instanceof fault) ? refused(error.message) : error;
    });
    // The token holds only the hash, so a stolen token is useless without the app's own nonce.
    if (!nonce || payload.nonce !== sha256Hex(nonce)) throw refused("the nonce does not match");
    if (!payload.sub) throw refused("the token names no user");
    return payload.sub;
  };
}
