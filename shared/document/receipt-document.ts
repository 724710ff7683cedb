import { formatBrl } from "../brazil/money";
import type { Quote } from "../model/quote";
import type { Receipt } from "../model/receipt";
import type { User } from "../model/user";
import { numberOrReference } from "../quote/reference";
import { pdfFileName } from "./file-name";
import { html } from "./html";
import type { PrintableDocument, PrintEngine } from "./types";

export interface ReceiptDocumentInput {
  receipt: Receipt;
  quote: Quote;
  user: User;
  /** A data URI. */
  logo: string | null;
  /** The provider's signature, as a data URI. */
  signature: string | null;
}

export function receiptDocument(
  { receipt, quote, user }: ReceiptDocumentInput,
  _engine: PrintEngine,
): PrintableDocument {
  return {
    html: html`<!doctype html><meta charset="utf-8" />
      <h1>${user.businessName}</h1>
      <p>Recebi de ${receipt.payerName} ${formatBrl(receipt.amount)} (${receipt.amountWords})</p>`
      .markup,
    fileName: pdfFileName("Recibo", numberOrReference(quote), receipt.payerName),
  };
}
