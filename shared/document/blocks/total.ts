import { html } from "../html";
import type { Block } from "../pagination";
import type { Field } from "../quote-view";

interface Total {
  label: string;
  amount: string;
  inWords: string;
  adjustments?: Field[];
}

const BAR_HEIGHT = 82;
const ADJUSTMENT_HEIGHT = 21;

const adjustment = ({ label, text }: Field) =>
  html`<div class="row adjustment">
    <p>${label}</p>
    <p class="line-total">${text}</p>
  </div>`;

export function totalBlock({ label, amount, inWords, adjustments = [] }: Total): Block {
  return {
    height: BAR_HEIGHT + ADJUSTMENT_HEIGHT * adjustments.length,
    gaps: 3,
    content: html`<div class="totals">
      ${adjustments.map(adjustment)}
      <div class="total">
        <div class="total-caption">
          <p class="label">${label}</p>
          <p class="in-words">${inWords}</p>
        </div>
        <p class="total-amount">${amount}</p>
      </div>
    </div>`,
  };
}
