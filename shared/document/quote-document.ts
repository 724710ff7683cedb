import type { Quote } from "../model/quote";
import type { User } from "../model/user";
import { numberOrReference } from "../quote/reference";
import { acceptanceBlock } from "./blocks/acceptance";
import { columnWidths, GROUP_HEADING_HEIGHT, groupTable, lineBlocks } from "./blocks/lines";
import type { Masthead } from "./blocks/masthead";
import { pixBlock } from "./blocks/pix";
import { termBlocks } from "./blocks/terms";
import { totalBlock } from "./blocks/total";
import { present } from "./brand-view";
import { pdfFileName } from "./file-name";
import { readLogo } from "./logo";
import { heightOf, joined, kept, spacingFor, withSolidEnding, type Block } from "./pagination";
import { quoteView, type QuoteView } from "./quote-view";
import { LAYOUTS, sheet } from "./sheet";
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

function mastheadOf(view: QuoteView, logo: string | null): Masthead {
  const { name, address, contacts } = view.client;
  return {
    brand: view.brand,
    logo: readLogo(logo),
    title: "Orçamento",
    label: view.label,
    stamp: view.paid && (view.paid.on ? `Pago em ${view.paid.on}` : "Pago"),
    party: { role: "Cliente", name, details: present(address, contacts.join(" · ")) },
    facts: [
      { label: "Emitido em", text: view.issuedOn },
      { label: "Válido até", text: view.validUntil },
    ],
  };
}

/** Every line and all that follows, in order. The total never leaves the last line. */
function flowOf(lines: Block[], view: QuoteView, { signature, link }: QuoteDocumentInput): Block[] {
  const total = totalBlock({
    label: "Total",
    amount: view.total,
    inWords: view.totalInWords,
    adjustments: view.adjustments,
  });
  const pix = pixBlock(view);
  return withSolidEnding([
    ...lines.map((line, index) => (index === lines.length - 1 ? joined(line, total) : line)),
    ...termBlocks(view.terms, view.notes),
    ...(pix ? [pix] : []),
    acceptanceBlock(view, signature, link),
  ]);
}

export function quoteDocument(input: QuoteDocumentInput, engine: PrintEngine): PrintableDocument {
  const { quote, user, logo, now } = input;
  const view = quoteView(quote, user, now);
  const layout = LAYOUTS[(quote.issuer ?? user).pdfLayout];
  const lines = view.groups.flatMap((group, index) =>
    lineBlocks(group, layout.descriptionWidth, index === 0 ? layout.mastheadHeight : 0),
  );
  const flow = flowOf(lines, view, input);
  const height = layout.mastheadHeight + view.groups.length * GROUP_HEADING_HEIGHT + heightOf(flow);
  // Each group takes its own lines off the front of the flow; what is left follows the tables.
  const tables = view.groups.map((group) =>
    groupTable(group, flow.splice(0, group.lines.length), engine),
  );
  return {
    html: sheet({
      layout,
      engine,
      masthead: mastheadOf(view, logo),
      spacing: spacingFor(height),
      styles: columnWidths(view.groups),
      body: [tables, flow.map(kept)],
    }),
    fileName: pdfFileName("Orçamento", numberOrReference(quote), view.client.name),
  };
}
