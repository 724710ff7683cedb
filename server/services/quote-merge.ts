import type { AuthoredQuote } from "@shared/model/quote";
import { sameContent } from "@shared/quote/changes";
import type { RevisedQuote } from "@shared/sync/records";
import type { ConflictCause } from "@shared/sync/replies";
import type { QuoteUpload, Switches } from "@shared/sync/requests";

export type Verdict =
  | { conflict: ConflictCause }
  /** The stored content and sending stand, and the upload has nothing that they lack. */
  | "keep"
  | "replace"
  /** New content under a link that the client holds: back to a draft, with a token of our making. */
  | "replaceAndWithdraw";

/** What an upload does to the content and sending of a stored quote. */
export function judge(stored: RevisedQuote, upload: QuoteUpload, tokenRetired: boolean): Verdict {
  const sameToken = upload.publicToken === stored.publicToken;
  const outdated =
    tokenRetired || (upload.baseRevision !== undefined && upload.baseRevision !== stored.revision);

  if (sameContent(stored, upload)) {
    if (stored.respondedAt) return "keep";
    if (sameToken) return upload.sentAt && !stored.sentAt ? "replace" : "keep";
    return outdated ? "keep" : "replace";
  }
  if (stored.respondedAt) return { conflict: "answeredFirst" };
  if (outdated) return { conflict: "editedElsewhere" };
  return sameToken && stored.sentAt ? "replaceAndWithdraw" : "replace";
}

/** A paid quote always has a `paidAt`, and no other has one. */
export function withSwitches(quote: AuthoredQuote, switches: Switches, now: Date): AuthoredQuote {
  const { paid = quote.paid, pixEnabled = quote.pixEnabled } = switches;
  const paidAt = paid ? (switches.paidAt ?? quote.paidAt ?? now.toISOString()) : null;
  return { ...quote, paid, paidAt, pixEnabled };
}
