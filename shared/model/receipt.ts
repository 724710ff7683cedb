import * as z from "zod";

import { cents, id, line, mediaPath, name, prose, timestamp } from "./fields";
import { LIMITS } from "./limits";

/** What the provider fills in. */
export const receiptContentSchema = z.object({
  payerName: name,
  amount: cents.positive(),
  description: prose(LIMITS.description).min(1),
  /** A receipt names the place and date of payment (Código Civil, article 320). */
  city: line(LIMITS.name).default(""),
  date: z.iso.date(),
});
export type ReceiptContent = z.infer<typeof receiptContentSchema>;

export const receiptSchema = receiptContentSchema.extend({
  id,
  quoteId: id,
  amountWords: line(LIMITS.description),
  /** The provider's own signature, never the client's. */
  signaturePath: mediaPath,
  createdAt: timestamp,
});
export type Receipt = z.infer<typeof receiptSchema>;
