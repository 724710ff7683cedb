import { html } from "../html";
import { TALLEST_WHOLE, textHeight, type Block } from "../pagination";
import type { Field } from "../quote-view";

const FULL_LINE = 90;
const LABEL_AND_GAP = 36;
/** A field taller than this in a shared column gets the page's width to itself. */
const TALLEST_IN_COLUMN = 4 * 19;
/** Longer notes run on over a page break, as prose does. */
const TALLEST_WHOLE_NOTES = 200;

const term = ({ label, text }: Field) =>
  html`<div class="term">
    <h2 class="label">${label}</h2>
    <p class="prose">${text}</p>
  </div>`;

function wide(field: Field, tallestWhole: number): Block {
  const height = LABEL_AND_GAP + textHeight(field.text, FULL_LINE);
  return {
    content: html`<div class="terms">${term(field)}</div>`,
    height,
    splits: height > tallestWhole,
  };
}

/** The fields side by side, or null if one is too long for its column. */
function inColumns(fields: Field[]): Block[] | null {
  if (fields.length === 0) return [];
  const tallest = Math.max(
    ...fields.map(({ text }) => textHeight(text, FULL_LINE / fields.length)),
  );
  if (tallest > TALLEST_IN_COLUMN) return null;
  const content = html`<div class="terms columns">${fields.map(term)}</div>`;
  return [{ content, height: LABEL_AND_GAP + tallest }];
}

/** Short terms and notes share a row; long ones follow one another. */
export function termBlocks(terms: Field[], notes: string): Block[] {
  const noteFields = notes ? [{ label: "Observações", text: notes }] : [];
  return (
    inColumns([...terms, ...noteFields]) ?? [
      ...(inColumns(terms) ?? terms.map((field) => wide(field, TALLEST_WHOLE))),
      ...noteFields.map((field) => wide(field, TALLEST_WHOLE_NOTES)),
    ]
  );
}
