import { pixPayload } from "../brazil/pix";
import type { Quote } from "../model/quote";
import type { Profile } from "../model/user";
import { isExpired } from "./validity";

export type PixPayee = Pick<Profile, "pixKey" | "businessName" | "city">;

/** The code for the quote's total; null with the switch off, no key, or nothing to pay. */
export function pixPayloadOf(
  quote: Pick<Quote, "pixEnabled" | "total">,
  { pixKey, businessName, city }: PixPayee,
): string | null {
  if (!quote.pixEnabled || !pixKey) return null;
  return pixPayload({ key: pixKey, name: businessName, city, cents: quote.total });
}

/** The public page offers Pix until the quote is paid, rejected or expired. */
export function takesPayment(quote: Quote, now: Date): boolean {
  return !quote.paid && quote.status !== "rejected" && !isExpired(quote, now);
}
