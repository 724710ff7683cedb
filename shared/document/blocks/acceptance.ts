import { html } from "../html";
import type { Block } from "../pagination";
import type { QuoteView } from "../quote-view";
import { signatureLine } from "./signature";

const HEIGHT = 108;
const WEB_ADDRESS = /^https?:\/\//;

// The address is printed too: on paper, and in viewers that drop links, it is all there is.
const onlineLink = (link: string, answered: boolean) =>
  html`<a class="online" href="${link}" target="_blank" rel="noreferrer">
    <b>${answered ? "Ver este orçamento on-line" : "Toque para aprovar on-line"} →</b>
    <span>${link}</span>
  </a>`;

/** It names the quote and the amount, so that a signature on a later page says what was signed. */
export function acceptanceBlock(
  view: QuoteView,
  signature: string | null,
  link: string | null,
): Block {
  const { approval, label, total, client } = view;
  const caption = approval
    ? `Assinado on-line em ${approval.day} às ${approval.time}`
    : "Assinatura do cliente e data";
  return {
    height: HEIGHT,
    content: html`<div class="acceptance">
      <div class="acceptance-text">
        <h2 class="label">${approval ? "Aprovado" : "Aceite"}</h2>
        <div>
          <p class="statement">
            Aprovo o orçamento ${label}, no valor de ${total}, nas condições descritas neste
            documento.
          </p>
          ${link && WEB_ADDRESS.test(link) && onlineLink(link, view.settled)}
        </div>
      </div>
      ${signatureLine(approval && signature, client.name, caption)}
    </div>`,
  };
}
