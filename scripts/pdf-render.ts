// npm run pdf:render -- A.json B.json ... writes A.pdf beside A.json: the HTML that the app prints
// on Android, printed by Chromium. docs/pdf.md describes the input.
import { readFileSync, writeFileSync } from "node:fs";
import { dirname, resolve } from "node:path";

import { quoteDocument } from "../shared/document/quote-document";
import type { QuoteFacts } from "../shared/model/quote";
import type { User } from "../shared/model/user";
import { quoteFrom } from "../shared/quote/status";
import { openPdfPrinter } from "./pdf-printer";

interface RenderInput {
  user: Partial<User> & Pick<User, "businessName">;
  quote: Partial<QuoteFacts> & Pick<QuoteFacts, "id" | "clientSnapshot" | "items">;
  logo?: string | null;
  signature?: string | null;
  link?: string | null;
}

const now = new Date();

const BLANK_USER: Omit<User, "businessName"> = {
  uid: "",
  profession: "",
  city: "",
  whatsapp: "",
  document: null,
  logoPath: null,
  colorHex: "#2563EB",
  pdfLayout: "classic",
  pixKey: null,
  pixKeyType: null,
  defaultValidityDays: 7,
  followUpDays: 3,
  nextQuoteNumber: 1,
  createdAt: now.toISOString(),
};

const BLANK_QUOTE: Omit<QuoteFacts, "id" | "clientSnapshot" | "items"> = {
  number: null,
  clientId: null,
  discount: 0,
  paymentTerms: "",
  validityDays: 7,
  schedule: "",
  warranty: "",
  notes: "",
  publicToken: "",
  issuer: null,
  pixEnabled: false,
  paid: false,
  paidAt: null,
  sentAt: null,
  viewedAt: null,
  respondedAt: null,
  rejectReason: null,
  signaturePath: null,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
};

function htmlOf(file: string): string {
  const {
    user,
    quote,
    logo,
    signature,
    link = null,
  }: RenderInput = JSON.parse(readFileSync(file, "utf8"));
  const image = (path?: string | null) =>
    path ? `data:image/png;base64,${readFileSync(resolve(dirname(file), path), "base64")}` : null;
  const input = {
    user: { ...BLANK_USER, ...user },
    quote: quoteFrom({ ...BLANK_QUOTE, signaturePath: signature ?? null, ...quote }),
    logo: image(logo),
    signature: image(signature),
    link,
    now,
  };
  return quoteDocument(input, "chromium").html;
}

async function render(files: string[]): Promise<void> {
  const printer = await openPdfPrinter();
  for (const file of files) {
    try {
      writeFileSync(`${file.replace(/\.json$/, "")}.pdf`, await printer.print(htmlOf(file)));
    } catch (error) {
      console.error(`${file}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
  await printer.close();
}

const files = process.argv.slice(2);
if (files.length > 0) void render(files);
else {
  console.error("Usage: npm run pdf:render -- QUOTE.json ...");
  process.exitCode = 2;
}
