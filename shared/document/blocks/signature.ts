import { html } from "../html";
import { embeddedImage } from "../logo";

/** A line to sign on, with the drawn signature above it when there is one. */
export function signatureLine(signature: string | null, name: string, caption: string) {
  const source = embeddedImage(signature);
  return html`<div class="signature">
    <div class="signature-space">${source && html`<img src="${source}" alt="Assinatura" />`}</div>
    <p class="signer">${name}</p>
    ${caption && html`<p class="signature-caption">${caption}</p>`}
  </div>`;
}
