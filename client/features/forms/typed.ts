// Schemas from what people type to what the records hold, each refusal naming its cause.
import * as z from "zod";

import { t } from "@/i18n";
import { readDay } from "@shared/brazil/calendar";
import type { DecimalProblem, DecimalReading } from "@shared/brazil/decimal";
import { readCents } from "@shared/brazil/money";
import { readPhone } from "@shared/brazil/phone";
import { readThousandths } from "@shared/brazil/quantity";
import { readTaxId } from "@shared/brazil/tax-id";
import { days, email } from "@shared/model/fields";
import { ITEM_KINDS } from "@shared/model/item";
import { LIMITS } from "@shared/model/limits";
import { cleanLine, cleanProse } from "@shared/text/clean";

const text = (clean: (typed: string) => string) => (max: number, ifMissing?: string) =>
  z
    .string()
    .overwrite(clean)
    .max(max, t.invalid.tooLong(max))
    .min(ifMissing ? 1 : 0, ifMissing);

export const typedLine = text(cleanLine);
export const typedProse = text(cleanProse);
export const emptyAsNull = (value: string) => value || null;

export function refuse(context: z.RefinementCtx, message: string, path?: string): never {
  context.addIssue({ code: "custom", message, path: path ? [path] : [] });
  return z.NEVER;
}

function readWith<Value>(read: (typed: string) => Value | null, message: string) {
  return z
    .string()
    .transform((typed, context) => read(cleanLine(typed)) ?? refuse(context, message));
}

function optional<Value>(read: (typed: string) => Value | null, message: string) {
  return z.string().transform((typed, context) => {
    const clean = cleanLine(typed);
    return clean === "" ? null : (read(clean) ?? refuse(context, message));
  });
}

function decimal(read: (typed: string) => DecimalReading, empty: string, tooManyDecimals: string) {
  const messages: Record<DecimalProblem, string> = { ...t.invalid, empty, tooManyDecimals };
  return z.string().transform((typed, context) => {
    const reading = read(cleanLine(typed));
    return reading.ok ? reading.scaled : refuse(context, messages[reading.problem]);
  });
}

export const typedMoney = decimal(readCents, t.invalid.price, t.invalid.moneyDecimals).refine(
  (cents) => cents < LIMITS.cents,
  t.invalid.moneyTooLarge,
);

export const typedQuantity = decimal(
  readThousandths,
  t.invalid.quantityZero,
  t.invalid.quantityDecimals,
)
  .transform((thousandths) => thousandths / 1000)
  .refine((quantity) => quantity > 0, t.invalid.quantityZero)
  .refine((quantity) => quantity < LIMITS.quantity, t.invalid.quantityTooLarge);

export const typedDays = readWith(
  (typed) => days.safeParse(Number(/^(\d+) ?(dias?|days?)?$/i.exec(typed)?.[1])).data ?? null,
  t.invalid.days,
);

export const typedDay = readWith(readDay, t.invalid.day);
export const typedPhone = readWith(readPhone, t.invalid.phone);
export const optionalPhone = optional(readPhone, t.invalid.phone);
export const optionalTaxId = optional(readTaxId, t.invalid.taxId);
export const optionalEmail = optional(
  (typed) => email.safeParse(typed.toLowerCase()).data ?? null,
  t.invalid.email,
);
export const optionalAddress = typedLine(LIMITS.address).transform(emptyAsNull);

/** An entry of the price list, and most of a quote's line. */
export const typedPrice = z.object({
  kind: z.enum(ITEM_KINDS),
  description: typedProse(LIMITS.description, t.invalid.description),
  unit: typedLine(LIMITS.unit).transform(
    (unit) => unit.replace(/^m ?2$/i, "m²").replace(/^m ?3$/i, "m³") || "un",
  ),
  unitPrice: typedMoney,
});

export function problemWith(schema: z.ZodType, typed: string): string | undefined {
  return schema.safeParse(typed).error?.issues[0]?.message;
}
