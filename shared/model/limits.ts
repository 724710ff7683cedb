/** The same on the phone and on the server. Text limits count characters. */
export const LIMITS = {
  lines: 200,
  name: 120,
  unit: 20,
  email: 254,
  address: 300,
  description: 1_000,
  terms: 1_000,
  notes: 5_000,
  transcript: 20_000,
  /** Exclusive. */
  quantity: 100_000,
  /** Exclusive: R$ 10.000.000. */
  cents: 1_000_000_000,
  days: 365,
  jsonBytes: 1_000_000,
  logoBytes: 1_000_000,
  signatureBytes: 200_000,
} as const;
