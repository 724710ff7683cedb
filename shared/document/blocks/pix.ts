import { html } from "../html";
import type { Block } from "../pagination";
import { qrCode } from "../qr-code";
import type { QuoteView } from "../quote-view";

const HEIGHT = 152;
/** A longer code has more modules, and needs a larger square to scan from a screen. */
const DENSE_PAYLOAD = 170;

// A wrapped line copies out of a PDF with a break in it, which no bank accepts. SVG text is one
// line whatever the font, squeezed to the width that it is given.
const copyableCode = (payload: string) =>
  // prettier-ignore
  html`<svg class="pix-code" viewBox="0 0 540 14" preserveAspectRatio="none"><text y="11" textLength="539" lengthAdjust="spacingAndGlyphs">${payload}</text></svg>`;

export function pixBlock({ pix, total }: QuoteView): Block | null {
  if (!pix) return null;
  return {
    height: HEIGHT,
    content: html`<div class="pix ${pix.payload.length > DENSE_PAYLOAD && "dense"}">
      <div class="pix-qr">${qrCode(pix.payload)}</div>
      <div class="pix-text">
        <h2><span>Pague com Pix</span><span>${total}</span></h2>
        <p><span class="muted">Chave</span> <b>${pix.key}</b></p>
        <p class="pix-hint">Leia o QR Code no app do seu banco ou use o Pix Copia e Cola:</p>
        ${copyableCode(pix.payload)}
      </div>
    </div>`,
  };
}
