import { once } from "node:events";
import { createServer } from "node:http";

import { createRemoteJWKSet, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { afterAll, describe, expect, it, vi } from "vitest";

import { googleVerifier } from "../services/google";
import { sha256Hex } from "../services/secrets";
import { caller } from "../testing/caller";
import { serverForTests } from "../testing/provider";
import { startServer } from "../testing/server";

const [google, forger] = await Promise.all([generateKeyPair("RS256"), generateKeyPair("RS256")]);
const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(google.publicKey)), kid: "1" }] });
const provider = createServer((request, response) => {
  response.writeHead(request.url === "/certs" ? 200 : 503).end(keySet);
}).listen(0, "127.0.0.1");
await once(provider, "listening");
afterAll(() => void provider.close());

const verifierAt = (path) =>
  googleVerifier(
    ["android-id", "web-id"],
    createRemoteJWKSet(new URL(`http://127.0.0.1:${provider.address().port}${path}`)),
  );
const server = serverForTests({ verifyIdentity: verifierAt("/certs") });

const nonce = "the app's secret";
const seconds = Math.floor(Date.now() / 1000);
const CLAIMS = {
  iss: "https://accounts.google.com",
  aud: "web-id",
  sub: "108234",
  exp: seconds + 3600,
  nonce: sha256Hex(nonce),
};
const tokenWith = (claims = {}, key = google.privateKey, header = {}) =>
  new SignJWT({ ...CLAIMS, ...claims })
    .setProtectedHeader({ alg: "RS256", kid: "1", ...header })
    .sign(key);
const signIn = (body, on = server) => on.browser().post("/auth/google", { nonce, ...body });

describe("Google sign-in", () => {
  it("gives each of a user's phones a session on the one account", async () => {
    const first = await signIn({ idToken: await tokenWith() });
    expect(first.body.user).toMatchObject({ uid: "108234", businessName: "", nextQuoteNumber: 1 });
    await caller(server.url, first.body.token).put("/profile", { businessName: "Silva" });

    const idToken = await tokenWith({ iss: "accounts.google.com", aud: "android-id" });
    const second = await signIn({ idToken });
    expect(second.body.user).toMatchObject({ uid: "108234", businessName: "Silva" });
    expect(second.body.token).not.toBe(first.body.token);
  });

  it.each([
    ["the wrong audience", () => tokenWith({ aud: "another-app" })],
    ["the wrong issuer", () => tokenWith({ iss: "https://accounts.example.com" })],
    ["the wrong nonce", () => tokenWith({ nonce: sha256Hex("another") })],
    ["no nonce", () => tokenWith({ nonce: undefined })],
    ["the wrong signature", () => tokenWith({}, forger.privateKey)],
    ["an unknown key", () => tokenWith({}, forger.privateKey, { kid: "2" })],
    ["a symmetric signature", () => tokenWith({}, Buffer.from(keySet), { alg: "HS256" })],
    ["no signature", () => new UnsecuredJWT(CLAIMS).encode()],
    ["an expiry in the past", () => tokenWith({ exp: seconds - 120 })],
    ["no expiry", () => tokenWith({ exp: undefined })],
    ["no subject", () => tokenWith({ sub: undefined })],
    ["no structure", () => "local-mode"],
  ])("refuses a token with %s", async (_fault, token) => {
    const { status, body } = await signIn({ idToken: await token() });
    expect([status, body.token]).toEqual([401, undefined]);
  });

  it("refuses a good token from someone who knows only the token", async () => {
    const idToken = await tokenWith();
    expect((await signIn({ idToken, nonce: undefined })).status).toBe(401);
    expect((await signIn({ idToken, nonce: CLAIMS.nonce })).status).toBe(401);
    expect((await signIn({})).body.field).toBe("idToken");
  });

  it("does not blame the token when the keys cannot be fetched", async ({ onTestFinished }) => {
    const logged = vi.spyOn(console, "error").mockImplementation(() => {});
    const cutOff = await startServer({ verifyIdentity: verifierAt("/down") }, server);
    onTestFinished(cutOff.stop);
    expect((await signIn({ idToken: await tokenWith() }, cutOff)).status).toBe(500);
    expect(logged).toHaveBeenCalledOnce();
  });
});
