import { formatDay, formatLongDay } from "../brazil/calendar";
import { formatBrl } from "../brazil/money";
import type { Quote } from "../model/quote";
import type { Receipt } from "../model/receipt";
import type { User } from "../model/user";
import { numberOrReference, quoteLabel } from "../quote/reference";
import { signatureLine } from "./blocks/signature";
import { totalBlock } from "./blocks/total";
import { brandView, present, taxIdText } from "./brand-view";
import { pdfFileName } from "./file-name";
import { html } from "./html";
import { readLogo } from "./logo";
import { kept, spacingFor, textHeight } from "./pagination";
import { LAYOUTS, sheet } from "./sheet";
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

/** All of a receipt but its masthead and description, roughly, in CSS pixels. */
const FIXED_HEIGHT = 450;
const DESCRIPTION_WIDTH = 60;

/** It names the amount, the debt, the payer, the place and the date (Código Civil, article 320). */
export function receiptDocument(
  { receipt, quote, user, logo, signature }: ReceiptDocumentInput,
  engine: PrintEngine,
): PrintableDocument {
  const { payerName, amountWords, description, city, date } = receipt;
  const layout = LAYOUTS[user.pdfLayout];
  const amount = formatBrl(receipt.amount);
  const label = quoteLabel(quote);
  const body = html`${kept(totalBlock({ label: "Valor recebido", amount, inWords: amountWords }))}
    <p class="declaration">
      Recebi de <b>${payerName}</b> a quantia de <b>${amount}</b> (${amountWords}), referente a:
    </p>
    <p class="purpose prose">${description}</p>
    <div class="keep follows">
      <p class="discharge">
        Dou quitação desse valor, relativo ao orçamento ${label}, e firmo o presente recibo.
      </p>
      <div class="signed">
        <p class="discharge">${present(city, formatLongDay(date)).join(", ")}.</p>
        ${signatureLine(signature, user.businessName, taxIdText(user.document) ?? "")}
      </div>
    </div>`;
  return {
    html: sheet({
      layout,
      engine,
      masthead: {
        brand: brandView(user),
        logo: readLogo(logo),
        title: "Recibo",
        label,
        stamp: null,
        party: { role: "Pagador", name: payerName, details: [] },
        facts: [{ label: "Pago em", text: formatDay(date) }],
      },
      spacing: spacingFor(
        layout.mastheadHeight + FIXED_HEIGHT + textHeight(description, DESCRIPTION_WIDTH),
      ),
      body,
    }),
    fileName: pdfFileName("Recibo", numberOrReference(quote), payerName),
  };
}
