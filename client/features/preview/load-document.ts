import type { Account } from "@/data/types";
import { printEngine } from "@/platform/print";
import { quoteDocument } from "@shared/document/quote-document";
import { receiptDocument } from "@shared/document/receipt-document";

const readImage = async ({ media }: Account, path: string | null) =>
  path ? media.read(path) : null;

async function storedQuote({ quotes }: Account, quoteId: string) {
  const quote = await quotes.get(quoteId);
  if (!quote) throw new Error("The quote is no longer on this device");
  return quote;
}

/** The one way from stored records to HTML, for the preview and the PDF alike. */
export async function loadQuoteDocument(account: Account, quoteId: string) {
  const { user } = account.state.getState();
  const quote = await storedQuote(account, quoteId);
  const logo = await readImage(account, (quote.issuer ?? user).logoPath);
  const signature = await readImage(account, quote.signaturePath);
  const link = (await account.quotes.link(quoteId))?.forClient ?? null;
  return quoteDocument({ quote, user, logo, signature, link, now: new Date() }, printEngine);
}

export async function loadReceiptDocument(account: Account, quoteId: string) {
  const { user } = account.state.getState();
  const quote = await storedQuote(account, quoteId);
  const receipt = await account.receipts.ofQuote(quoteId);
  if (!receipt) throw new Error("The quote has no receipt");
  const logo = await readImage(account, user.logoPath);
  const signature = await readImage(account, receipt.signaturePath);
  return receiptDocument({ receipt, quote, user, logo, signature }, printEngine);
}
