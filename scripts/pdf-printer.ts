import { chromium } from "@playwright/test";

import { chromiumPath } from "./chromium";

export interface PdfPrinter {
  print(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

/** Prints as Android does: Chromium with JavaScript off, on the page that the document asks for. */
export async function openPdfPrinter(): Promise<PdfPrinter> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  return {
    async print(html) {
      await page.setContent(html);
      return page.pdf({ format: "A4", preferCSSPageSize: true });
    },
    close: () => browser.close(),
  };
}
