import "./testing/fake-crypto";

import { newId, newToken, sha256Hex } from "./random";

// As on Hermes.
beforeAll(() => delete globalThis.crypto);

it.each([
  ["ids", newId, /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/],
  ["tokens", newToken, /^[\da-f]{32}$/],
])("makes well-formed %s that do not repeat", (_, make, form) => {
  const made = Array.from({ length: 200 }, make);
  made.forEach((value) => expect(value).toMatch(form));
  expect(new Set(made).size).toBe(200);
});

it("hashes to SHA-256 in hex", async () => {
  expect(await sha256Hex("abc")).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});
