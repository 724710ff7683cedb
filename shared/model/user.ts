import * as z from "zod";

import { PIX_KEY_TYPES, readPixKey } from "../brazil/pix";
import { readTaxId } from "../brazil/tax-id";
import { days, line, mediaPath, name, orNull, phone, timestamp } from "./fields";
import { LIMITS } from "./limits";

export const PDF_LAYOUTS = ["classic", "bold", "minimal"] as const;
export type PdfLayout = (typeof PDF_LAYOUTS)[number];

/**
 * The business as a document shows it; a quote keeps a copy from the moment it is sent. The Pix
 * key is left out on purpose, so that correcting it corrects every open quote.
 */
export const issuerSchema = z.object({
  businessName: name,
  profession: line(LIMITS.name).default(""),
  city: line(LIMITS.name).default(""),
  whatsapp: phone.or(z.literal("")).default(""),
  document: orNull(
    z.string().refine((text) => readTaxId(text) === text, "must be a CPF or CNPJ with no mask"),
  ),
  logoPath: orNull(mediaPath),
  colorHex: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .default("#2563EB"),
  pdfLayout: z.enum(PDF_LAYOUTS).default("classic"),
});
export type Issuer = z.infer<typeof issuerSchema>;

const profileFields = issuerSchema.extend({
  pixKey: orNull(z.string()),
  pixKeyType: orNull(z.enum(PIX_KEY_TYPES)),
  defaultValidityDays: days.default(7),
  followUpDays: days.default(3),
});

/** What the provider may write of the user record. */
export const profileSchema = profileFields.refine(
  ({ pixKey, pixKeyType }) =>
    pixKey === null || (pixKeyType !== null && readPixKey(pixKeyType, pixKey) === pixKey),
  { path: ["pixKey"], message: "must be a normalised key of the type in pixKeyType" },
);
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = profileFields.extend({
  uid: z.string(),
  /** Empty until onboarding is done. */
  businessName: line(LIMITS.name).default(""),
  nextQuoteNumber: z.int().min(1).default(1),
  createdAt: timestamp,
});
export type User = z.infer<typeof userSchema>;
