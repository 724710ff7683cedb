import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from "expo-crypto";
import { v4 as uuid } from "uuid";

// Hermes has no global crypto. Unlike getRandomBytes, this never falls back on Math.random.
const random128Bits = () => getRandomValues(new Uint8Array(16));

export function newId(): string {
  return uuid({ random: random128Bits() });
}

/** 128 random bits, as 32 hex digits. */
export function newToken(): string {
  return Array.from(random128Bits(), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function sha256Hex(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
