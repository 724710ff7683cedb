import { createHash, randomUUID } from "node:crypto";

/** An in-memory provider that holds its client to OAuth's rules: one-use codes, and PKCE. */
export function localGoogle() {
  const grants = new Map();
  return {
    /** The user consents on the page at this address. Returns the redirect. */
    consent(authorizationUrl) {
      const asked = Object.fromEntries(new URL(authorizationUrl).searchParams);
      const code = randomUUID();
      grants.set(code, asked);
      return `${asked.redirect_uri}?${new URLSearchParams({ code, state: asked.state })}`;
    },

    /** The token endpoint. Its ID token is the claims, unsigned. */
    async fetch(url, { body }) {
      const given = Object.fromEntries(new URLSearchParams(body));
      const asked = grants.get(given.code);
      grants.delete(given.code);
      const challenge = createHash("sha256").update(given.code_verifier).digest("base64url");
      const isValid =
        url === "https://oauth2.googleapis.com/token" &&
        given.grant_type === "authorization_code" &&
        asked?.response_type === "code" &&
        asked.scope.split(" ").includes("openid") &&
        asked.code_challenge_method === "S256" &&
        asked.code_challenge === challenge &&
        asked.client_id === given.client_id &&
        asked.redirect_uri === given.redirect_uri;
      const reply = isValid
        ? {
            access_token: "x",
            id_token: JSON.stringify({ aud: asked.client_id, nonce: asked.nonce }),
          }
        : { error: "invalid_grant" };
      return { headers: new Map(), json: async () => reply };
    },
  };
}
