/** Android and browsers print with Chromium's page rules; iOS prints with WebKit's. */
export type PrintEngine = "chromium" | "webkit";

export interface PrintableDocument {
  html: string;
  /** Such as Orcamento-0042-Joao-Conceicao.pdf. */
  fileName: string;
}
