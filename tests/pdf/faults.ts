import { formatCents } from "@shared/brazil/money";

import { squeezed, type Pdf, type PdfPage } from "../support/read-pdf";

const EDGE_PT = 28;
const FOOTER_PT = 39;
/** A page whose text ends above this is nearly empty. */
const LEAST_FILLED_PT = 150;
const GROUP_TITLES = ["serviços", "materiais", "mãodeobra"];

const bodyOf = (page: PdfPage) => page.runs.filter((run) => run.baseline < page.height - FOOTER_PT);

const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 2 &&
  Math.abs(a.baseline - b.baseline) < 0.6 * Math.min(a.size, b.size);

function* pageFaults(page: PdfPage, number: number, count: number) {
  const body = bodyOf(page);
  if (Math.abs(page.width - 595) > 1.5 || Math.abs(page.height - 842) > 1.5) yield "is not A4";
  if (!squeezed(page.text).includes(`página${number}de${count}`)) yield "has no number";
  if (Math.max(...body.map((run) => run.baseline)) < LEAST_FILLED_PT) yield "is nearly empty";
  for (const [index, run] of body.entries()) {
    if (run.left < EDGE_PT || run.right > page.width - EDGE_PT)
      yield `has "${run.text}" in the margin`;
    if (body.slice(index + 1).some((other) => overlap(run, other))) yield `covers "${run.text}"`;
  }
}

/** Faults of any document: its paper, margins, page numbers and stray values. */
export function sheetFaults({ pages, text }: Pdf): string[] {
  return [
    ...pages.flatMap((page, index) =>
      [...pageFaults(page, index + 1, pages.length)].map((fault) => `page ${index + 1} ${fault}`),
    ),
    ...(text.match(/\b(undefined|null|false|NaN|1970)\b|\ufffd/g) ?? []).map(
      (leak) => `prints ${leak}`,
    ),
  ];
}

function* contentFaults(pdf: Pdf, { quote, user }) {
  const printed = squeezed(pdf.text);
  const wanted = [
    user.businessName,
    quote.clientSnapshot.name,
    quote.paymentTerms,
    quote.schedule,
    quote.warranty,
    ...quote.notes.split(/\s/),
    ...quote.items.flatMap((item) => [
      ...item.description.split("\n"),
      formatCents(item.lineTotal),
    ]),
    formatCents(quote.total),
  ];
  for (const text of new Set(wanted))
    if (!printed.includes(squeezed(text))) yield `lacks "${text}"`;
}

function* breakFaults({ pages }: Pdf, { quote }) {
  for (const [index, page] of pages.entries()) {
    const body = bodyOf(page);
    const times = body.filter((run) => run.text.startsWith("×"));
    const titles = body.filter((run) => GROUP_TITLES.includes(squeezed(run.text)));
    const text = squeezed(page.text);
    if (times.length > 0 && !titles.some((title) => title.baseline <= times[0].baseline + 2)) {
      yield `page ${index + 1} has lines with no heading above them`;
    }
    if (titles.some((title) => !body.some((run) => run.baseline > title.baseline + 4))) {
      yield `page ${index + 1} ends on a heading`;
    }
    if (text.includes("desconto") && !text.includes(formatCents(quote.total))) {
      yield `page ${index + 1} has the discount without the total`;
    }
  }
}

export function quoteFaults(pdf: Pdf, input): string[] {
  return [...sheetFaults(pdf), ...contentFaults(pdf, input), ...breakFaults(pdf, input)];
}
