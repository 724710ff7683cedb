// What the client reads on WhatsApp, so always in Portuguese.
import { formatBrl } from "@shared/brazil/money";
import type { Quote } from "@shared/model/quote";
import { quoteLabel } from "@shared/quote/reference";

const greeting = (quote: Quote) => `Olá, ${quote.clientSnapshot.name}!`;

export function linkMessage(quote: Quote, link: string): string {
  return `${greeting(quote)} Segue o orçamento ${quoteLabel(quote)}, de ${formatBrl(quote.total)}. Para ver e aprovar: ${link}`;
}

export function followUpMessage(quote: Quote, link: string | undefined): string {
  const question = `${greeting(quote)} Conseguiu ver o orçamento ${quoteLabel(quote)}? Qualquer dúvida, é só me chamar.`;
  return link ? `${question} ${link}` : question;
}
