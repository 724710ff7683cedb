import { addDays, dayInBrasilia, type Day } from "../brazil/calendar";
import type { Quote } from "../model/quote";
import { awaitsAnswer } from "./status";

type Dated = Pick<Quote, "sentAt" | "validityDays">;

/** A draft counts from today. */
export function issueDay(quote: Pick<Quote, "sentAt">, now: Date): Day {
  return dayInBrasilia(quote.sentAt ?? now);
}

export function lastValidDay(quote: Dated, now: Date): Day {
  return addDays(issueDay(quote, now), quote.validityDays);
}

/** A quote lasts to the end of the day printed on it. Once answered, it no longer expires. */
export function isExpired(quote: Dated & Pick<Quote, "status">, now: Date): boolean {
  return awaitsAnswer(quote) && dayInBrasilia(now) > lastValidDay(quote, now);
}
