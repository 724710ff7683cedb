import type { BrandView } from "../../shared/document/brand-view";
import { html } from "../../shared/document/html";
import type { Field, GroupView, LineView, QuoteView } from "../../shared/document/quote-view";

export const brandHeader = (brand: BrandView, logoUrl: string | null) =>
  html`<header lang="pt-BR">
    <div class="column">
      ${
        logoUrl
          ? html`<div class="logo"><img src="${logoUrl}" alt="" /></div>`
          : brand.monogram && html`<div class="monogram" aria-hidden="true">${brand.monogram}</div>`
      }
      <div class="business">
        <p class="name">${brand.name}</p>
        ${brand.tagline && html`<p>${brand.tagline}</p>`}
      </div>
    </div>
  </header>`;

const line = ({ description, quantity, unitPrice, total }: LineView) =>
  html`<li class="pair">
    <p class="prose">${description}</p>
    <p class="muted">${quantity} × ${unitPrice}</p>
    <p class="amount">${total}</p>
  </li>`;

const sum = ({ label, text }: Field) =>
  html`<p class="pair sum"><span>${label}</span><span class="amount">${text}</span></p>`;

const group = ({ title, lines, subtotal }: GroupView) =>
  html`<h2 class="label">${title}</h2>
    <ul>
      ${lines.map(line)}
    </ul>
    ${subtotal && sum({ label: `Subtotal de ${title.toLowerCase()}`, text: subtotal })}`;

const term = ({ label, text }: Field) =>
  text &&
  html`<h2 class="label">${label}</h2>
    <p class="prose">${text}</p>`;

/** `reference` is what a PDF sent before the quote had its number calls it. */
export const summary = (view: QuoteView, reference: string | null) =>
  html`<section class="card" lang="pt-BR">
    <h1>Orçamento ${view.label}</h1>
    <p class="client">Para <b>${view.client.name}</b></p>
    ${view.client.address && html`<p class="muted">${view.client.address}</p>`}
    <p class="headline">${view.total}</p>
    <dl class="facts">
      <div>
        <dt class="label">Emitido em</dt>
        <dd>${view.issuedOn}</dd>
      </div>
      <div>
        <dt class="label">Válido até</dt>
        <dd>${view.validUntil}</dd>
      </div>
      ${
        reference &&
        html`<div>
          <dt class="label">Ref.</dt>
          <dd>${reference}</dd>
        </div>`
      }
    </dl>
  </section>`;

export const pricing = (view: QuoteView) =>
  html`<section class="card" lang="pt-BR">
    ${view.groups.map(group)}
    ${view.adjustments.length > 0 && html`<div class="adjustments">${view.adjustments.map(sum)}</div>`}
    <div class="total">
      <p class="pair"><span>Total</span><b class="amount">${view.total}</b></p>
      <p class="words">${view.totalInWords}</p>
    </div>
  </section>`;

export const conditions = ({ terms, notes }: QuoteView) =>
  (terms.length > 0 || notes) &&
  html`<section class="card" lang="pt-BR">
    ${[...terms, { label: "Observações", text: notes }].map(term)}
  </section>`;
