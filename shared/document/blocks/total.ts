import { html } from "../html";
import { FONT_SIZE, linesOf, type Block } from "../pagination";
import type { Field } from "../quote-view";

interface Total {
  label: string;
  amount: string;
  inWords: string;
  adjustments?: Field[];
}

const BAR_HEIGHT = 82;
/** Of an adjustment, and of a further line of words. */
const ROW_HEIGHT = 21;
/** About what the layouts leave for the words. */
const WORDS_WIDTH = 330;

const adjustment = ({ label, text }: Field) =>
  html`<div class="row adjustment">
    <p>${label}</p>
    <p class="line-total">${text}</p>
  </div>`;

export function totalBlock({ label, amount, inWords, adjustments = [] }: Total): Block {
  return {
    height:
      BAR_HEIGHT +
      ROW_HEIGHT * (adjustments.length + linesOf(inWords, WORDS_WIDTH, FONT_SIZE.usual) - 1),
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
