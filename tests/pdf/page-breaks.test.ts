import { describe, expect, it } from "vitest";

import { amountInWords } from "@shared/brazil/amount-in-words";
import { quoteDocument } from "@shared/document/quote-document";
import { PDF_LAYOUTS } from "@shared/model/user";

import { squeezed } from "../support/read-pdf";
import { quoteFaults } from "./faults";
import { printerForFile } from "./printer";
import { EVERY_BLOCK, line, LINK, numberedLines, quoteInput } from "./samples";

const print = printerForFile();

const pageWith = (pdf, text) =>
  pdf.pages.findIndex((page) => squeezed(page.text).includes(squeezed(text)));

const steps = (count) => Array.from({ length: count }, (_, i) => `Etapa E${101 + i}`).join("\n");

/** Seven endings, so that each meets the foot of a page at many lengths. */
const ENDINGS = [
  EVERY_BLOCK,
  {},
  { pixEnabled: true },
  { ...EVERY_BLOCK, pixEnabled: false },
  { notes: "O local deve estar livre de móveis. ".repeat(40) },
  { discount: 1000, warranty: "90 dias" },
  { ...EVERY_BLOCK, notes: steps(30) },
];

describe.each(PDF_LAYOUTS)("the %s layout", (pdfLayout) => {
  async function printed(quote, rest = {}) {
    const input = quoteInput({ user: { pdfLayout }, quote, logo: null, ...rest });
    const pdf = await print(quoteDocument(input, "chromium"));
    return { pdf, input, faults: quoteFaults(pdf, input) };
  }

  it.each(Array.from({ length: 60 }, (_, i) => i + 1))("breaks %i lines well", async (count) => {
    const { pdf, input, faults } = await printed(
      { items: numberedLines(count), ...ENDINGS[count % ENDINGS.length] },
      { link: count % 2 ? LINK : null },
    );
    expect(faults).toEqual([]);
    const totalPage = pdf.pages[pageWith(pdf, amountInWords(input.quote.total))];
    expect(totalPage.text, "the total keeps a line with it").toMatch(/setor S\d+/);
  });

  it("prints the longest quote there can be", async () => {
    expect((await printed({ ...EVERY_BLOCK, items: numberedLines(200) })).faults).toEqual([]);
  });

  it("moves a tall line whole to the next page", async () => {
    const items = [...numberedLines(12), line("material", steps(40), 1, "un", 90000)];
    const { pdf, faults } = await printed({ items });
    expect(faults).toEqual([]);
    expect([pageWith(pdf, "E101"), pageWith(pdf, "E140")]).toEqual([1, 1]);
  });

  it("starts a line that is taller than a page where it falls", async () => {
    const { pdf, faults } = await printed({ items: [line("service", steps(85), 1, "un", 90000)] });
    expect(faults).toEqual([]);
    expect(pageWith(pdf, "E101")).toBe(0);
    expect(pageWith(pdf, "E185")).toBeGreaterThan(0);
  });
});
