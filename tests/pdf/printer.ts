import { afterAll, beforeAll } from "vitest";

import { openPdfPrinter } from "../../scripts/pdf-printer";
import { readPdf } from "../support/read-pdf";

/** One Chromium for the test file. Returns a function that prints a document and reads it back. */
export function printerForFile() {
  let printer;
  beforeAll(async () => {
    printer = await openPdfPrinter();
  });
  afterAll(() => printer?.close());
  return async ({ html }) => {
    const bytes = await printer.print(html);
    return { ...(await readPdf(bytes)), bytes };
  };
}
