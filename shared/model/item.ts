import * as z from "zod";

import { cents, id, line, prose, quantity, timestamp } from "./fields";
import { LIMITS } from "./limits";

export const ITEM_KINDS = ["service", "material", "labour"] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const priceSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  description: prose(LIMITS.description).min(1),
  unit: line(LIMITS.unit).min(1),
  unitPrice: cents,
});
export type Price = z.infer<typeof priceSchema>;

export const catalogItemSchema = priceSchema.extend({ id, updatedAt: timestamp });
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export const quoteLineSchema = priceSchema.extend({ quantity });
export type QuoteLine = z.infer<typeof quoteLineSchema>;

export type QuoteItem = QuoteLine & { lineTotal: number };
