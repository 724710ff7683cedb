import { html } from "../html";
import type { Block } from "../pagination";
import type { QuoteView } from "../quote-view";
import { oneLine } from "./one-line";
import { signatureLine } from "./signature";

const EXTENT = { height: 102, gaps: 3 };
const WEB_ADDRESS = /^https?:\/\//;

// The address is printed too: on paper, and in viewers that drop links, it is all there is.
const onlineLink = (link: string, answered: boolean) =>
  html`<a class="online" href="${link}" target="_blank" rel="noreferrer">
    <b>${answered ? "Ver este orçamento on-line" : "Toque para aprovar on-line"} →</b>
    ${oneLine(link)}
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
    ...EXTENT,
    content: html`<div class="acceptance">
      <div class="acceptance-text">
        <h2 class="label">${approval ? "Aprovado" : "Aceite"}</h2>
        <div>
          <p class="statement">Li e aprovo o orçamento ${label}, no valor de ${total}.</p>
          ${link && WEB_ADDRESS.test(link) && onlineLink(link, view.settled)}
        </div>
      </div>
      ${signatureLine(approval && signature, client.name, caption)}
    </div>`,
  };
}
