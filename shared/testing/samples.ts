import { randomBytes, randomUUID } from "node:crypto";

import { quoteContentSchema } from "../model/quote";
import { userSchema } from "../model/user";
import { newDraft } from "../quote/changes";
import { quoteFrom } from "../quote/status";

export const NOW = new Date("2027-01-06T15:00:00Z");

export const sourcesAt = (now = NOW) => ({
  now: () => now,
  newId: () => randomUUID(),
  newToken: () => randomBytes(16).toString("hex"),
});

export const sampleUser = (changes = {}) =>
  userSchema.parse({
    uid: "sample",
    businessName: "Silva Elétrica",
    profession: "Eletricista",
    city: "São Paulo",
    whatsapp: "+5511987654321",
    pixKey: "teste@example.com",
    pixKeyType: "email",
    createdAt: NOW.toISOString(),
    ...changes,
  });

export const sampleLine = (changes = {}) => ({
  kind: "service" as const,
  description: "Troca de tomada",
  quantity: 3,
  unit: "un",
  unitPrice: 3000,
  ...changes,
});

export const sampleContent = (changes = {}) =>
  quoteContentSchema.parse({
    clientSnapshot: { name: "João" },
    items: [sampleLine()],
    validityDays: 7,
    ...changes,
  });

export const sampleQuote = (changes = {}) =>
  quoteFrom({ ...newDraft({ ...sampleContent(), pixEnabled: false }, sourcesAt()), ...changes });
