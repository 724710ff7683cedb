import type { Quote } from "../model/quote";

/** "3F2B8C": names a quote until the server has numbered it. */
export function shortReference({ id }: Pick<Quote, "id">): string {
  return id.slice(0, 6).toUpperCase();
}

/** "0042", or the short reference while there is no number. */
export function numberOrReference(quote: Pick<Quote, "id" | "number">): string {
  return quote.number === null ? shortReference(quote) : String(quote.number).padStart(4, "0");
}

/** "Nº 0042" or "Ref. 3F2B8C". */
export function quoteLabel(quote: Pick<Quote, "id" | "number">): string {
  return `${quote.number === null ? "Ref." : "Nº"} ${numberOrReference(quote)}`;
}
