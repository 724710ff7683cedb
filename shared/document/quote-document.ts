import type { Quote } from "../model/quote";
import type { User } from "../model/user";
import { numberOrReference } from "../quote/reference";
import { pdfFileName } from "./file-name";
import { html } from "./html";
import { qrCode } from "./qr-code";
import { quoteView } from "./quote-view";
import type { PrintableDocument, PrintEngine } from "./types";

export interface QuoteDocumentInput {
  quote: Quote;
  user: User;
  /** A data URI. */
  logo: string | null;
  /** The client's signature, as a data URI. */
  signature: string | null;
  /** The quote's public page. */
  link: string | null;
  now: Date;
}

export function quoteDocument(
  { quote, user, now }: QuoteDocumentInput,
  _engine: PrintEngine,
): PrintableDocument {
  const view = quoteView(quote, user, now);
  const lines = view.groups.flatMap((group) => group.lines);
  return {
    html: html`<!doctype html><meta charset="utf-8" />
      <h1>${view.brand.name}</h1>
      <p>Orçamento ${view.label} para ${view.client.name}</p>
      ${lines.map((line) => html`<p>${line.description} ${line.total}</p>`)}
      <p>Total ${view.total}</p>
      ${
        view.pix &&
        html`<div style="width:160px">${qrCode(view.pix.payload)}</div>
          <p>${view.pix.payload}</p>`
      }`.markup,
    fileName: pdfFileName("Orçamento", numberOrReference(quote), view.client.name),
  };
}
