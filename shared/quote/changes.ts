import {
  quoteContentSchema,
  type ClientResponse,
  type Quote,
  type QuoteContent,
  type QuoteFacts,
} from "../model/quote";
import { issuerSchema, type Issuer } from "../model/user";
import { awaitsAnswer, isEditable, quoteFrom } from "./status";

/** Time and chance come from the caller, which keeps these changes pure. */
export interface Sources {
  now(): Date;
  newId(): string;
  newToken(): string;
}

export const NO_RESPONSE: ClientResponse = {
  viewedAt: null,
  respondedAt: null,
  rejectReason: null,
  signaturePath: null,
};

/** The content alone, checked, with its fields in one fixed order. */
export function contentOf(quote: QuoteContent): QuoteContent {
  return quoteContentSchema.parse(quote);
}

export function sameContent(a: QuoteContent, b: QuoteContent): boolean {
  return JSON.stringify(contentOf(a)) === JSON.stringify(contentOf(b));
}

/** Also a duplicate: given a whole quote, it takes the content and the Pix switch and no more. */
export function newDraft(source: QuoteContent & { pixEnabled: boolean }, sources: Sources): Quote {
  const now = sources.now().toISOString();
  return quoteFrom({
    ...contentOf(source),
    ...NO_RESPONSE,
    id: sources.newId(),
    number: null,
    publicToken: sources.newToken(),
    sentAt: null,
    issuer: null,
    pixEnabled: source.pixEnabled,
    paid: false,
    paidAt: null,
    createdAt: now,
    updatedAt: now,
  });
}

function changed(quote: Quote, facts: Partial<QuoteFacts>, sources: Sources): Quote {
  return quoteFrom({ ...quote, ...facts, updatedAt: sources.now().toISOString() });
}

/** Freezes the issuer. Sharing a quote again changes nothing. */
export function sent(quote: Quote, issuer: Issuer, sources: Sources): Quote {
  if (quote.status !== "draft") return quote;
  const sentAt = sources.now().toISOString();
  return changed(quote, { sentAt, issuer: issuerSchema.parse(issuer) }, sources);
}

/** Back to a draft under a new token, which retires the link that the client holds. */
export function withdrawn(quote: Quote, sources: Sources): Quote {
  if (!awaitsAnswer(quote)) return quote;
  const unsent = { ...NO_RESPONSE, sentAt: null, issuer: null, publicToken: sources.newToken() };
  return changed(quote, unsent, sources);
}

export function edited(quote: Quote, content: QuoteContent, sources: Sources): Quote {
  if (sameContent(quote, content)) return quote;
  if (!isEditable(quote)) throw new Error("An answered or paid quote can only be duplicated");
  return changed(withdrawn(quote, sources), contentOf(content), sources);
}

export function withPaid(quote: Quote, paid: boolean, sources: Sources): Quote {
  if (quote.paid === paid) return quote;
  return changed(quote, { paid, paidAt: paid ? sources.now().toISOString() : null }, sources);
}

export function withPix(quote: Quote, pixEnabled: boolean, sources: Sources): Quote {
  return quote.pixEnabled === pixEnabled ? quote : changed(quote, { pixEnabled }, sources);
}
