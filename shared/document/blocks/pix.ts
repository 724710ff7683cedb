import { html } from "../html";
import type { Block } from "../pagination";
import { qrCode } from "../qr-code";
import type { QuoteView } from "../quote-view";
import { oneLine } from "./one-line";

const HEIGHT = { usual: 157, dense: 175 };
/** A longer code has more modules, and needs a larger square to scan from a screen. */
const DENSE_PAYLOAD = 170;

const TO_PAY = {
  title: "Pague com Pix",
  hint: "Leia o QR Code no app do seu banco ou use o Pix Copia e Cola:",
};
const PAID = { title: "Pix", hint: "Este orçamento já foi pago. Código apenas para conferência:" };

export function pixBlock({ pix, total, paid }: QuoteView): Block | null {
  if (!pix) return null;
  const density = pix.payload.length > DENSE_PAYLOAD ? "dense" : "usual";
  const { title, hint } = paid ? PAID : TO_PAY;
  return {
    height: HEIGHT[density],
    gaps: 3,
    content: html`<div class="pix ${density}">
      <div class="pix-qr">${qrCode(pix.payload)}</div>
      <div class="pix-text">
        <h2><span>${title}</span><span>${total}</span></h2>
        <p class="pix-key"><span class="muted">Chave</span> <b>${pix.key}</b></p>
        <p class="pix-hint">${hint}</p>
        ${oneLine(pix.payload)}
      </div>
    </div>`,
  };
}
