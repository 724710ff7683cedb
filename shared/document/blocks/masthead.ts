import type { BrandView } from "../brand-view";
import { html } from "../html";
import type { Logo } from "../logo";
import { linesOf } from "../pagination";
import type { Field } from "../quote-view";

/** What heads a quote or a receipt. Each layout arranges these parts in its own way. */
export interface Masthead {
  brand: BrandView;
  logo: Logo | null;
  title: string;
  /** "Nº 0042" */
  label: string;
  /** "Pago em 06/01/2027" */
  stamp: string | null;
  party: { role: string; name: string; details: string[] };
  facts: Field[];
}

const LONG_NAME = 32;
const VERY_LONG_NAME = 64;

function lengthClass({ length }: string): string {
  if (length > VERY_LONG_NAME) return "very-long";
  return length > LONG_NAME ? "long" : "";
}

/** What long or many texts add to a masthead's height, given the width left for the party. */
export function extraHeight({ brand, party: { name, details } }: Masthead, width: number): number {
  const lines =
    details.reduce((sum, text) => sum + linesOf(text, width, 13), 0) +
    (linesOf(name, width, 16) - 1) +
    (linesOf(brand.name, 320, 18) - 1) +
    (linesOf(brand.tagline, 320, 14) - 1);
  return 18 * lines;
}

export const mark = ({ logo, brand }: Masthead) =>
  logo
    ? html`<div class="logo ${logo.shape} ${logo.needsDarkGround && "on-dark"}">
        <img src="${logo.source}" alt="" />
      </div>`
    : brand.monogram && html`<div class="monogram">${brand.monogram}</div>`;

export const businessName = ({ brand }: Masthead) =>
  html`<p class="business-name ${lengthClass(brand.name)}">${brand.name}</p>
    ${brand.tagline && html`<p class="tagline">${brand.tagline}</p>`}`;

export const businessDetails = ({ brand }: Masthead) =>
  brand.details.length > 0 &&
  html`<p class="business-details">${brand.details.map((text) => html`<span>${text}</span>`)}</p>`;

export const stamp = ({ stamp: text }: Masthead) => text && html`<p class="stamp">${text}</p>`;

export const party = ({ party: { role, name, details } }: Masthead) =>
  html`<div class="party">
    <p class="label">${role}</p>
    <div>
      <p class="party-name ${lengthClass(name)}">${name}</p>
      ${details.map((text) => html`<p class="party-detail">${text}</p>`)}
    </div>
  </div>`;

export const facts = (masthead: Masthead) =>
  masthead.facts.map(
    ({ label, text }) =>
      html`<div class="fact">
        <p class="label">${label}</p>
        <p class="fact-text">${text}</p>
      </div>`,
  );
