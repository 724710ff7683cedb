import { html } from "../html";
import { textWidth, type Layout } from "../layouts/layout";
import { lineHeight, linesOf, TALLEST_WHOLE, type Block } from "../pagination";
import type { Field } from "../quote-view";

const COLUMN_GAP = 24;
/** A field that would need more lines than this beside others gets a row to itself. */
const MOST_LINES_IN_COLUMN = 4;
/** Longer notes run on over a page break, as prose does. */
const TALLEST_WHOLE_NOTES = 200;
const LABEL_ABOVE = { height: 37, gaps: 3 };
const LABEL_IN_RAIL = { height: 6, gaps: 1 };

const term = ({ label, text }: Field) =>
  html`<div class="term">
    <h2 class="label">${label}</h2>
    <p class="prose">${text}</p>
  </div>`;

/** Short terms and notes share a row; long ones, and all in a rail, follow one another. */
export function termBlocks(
  terms: Field[],
  notes: string,
  layout: Layout,
  fontSize: number,
): Block[] {
  const remarks = { label: "Observações", text: notes };
  const linesAcross = (fields: Field[]) => {
    const width = (textWidth(layout) + COLUMN_GAP) / fields.length - COLUMN_GAP;
    return Math.max(...fields.map(({ text }) => linesOf(text, width, fontSize)));
  };

  const rows: Field[][] = [];
  for (const field of notes ? [...terms, remarks] : terms) {
    const row = rows[rows.length - 1];
    if (row && !layout.rail && linesAcross([...row, field]) <= MOST_LINES_IN_COLUMN)
      row.push(field);
    else rows.push([field]);
  }

  const label = layout.rail ? LABEL_IN_RAIL : LABEL_ABOVE;
  return rows.map((fields) => {
    const height = label.height + lineHeight(fontSize) * linesAcross(fields);
    return {
      content: html`<div class="terms ${fields.length > 1 && "columns"}">${fields.map(term)}</div>`,
      height,
      gaps: label.gaps,
      splits: height > (fields.includes(remarks) ? TALLEST_WHOLE_NOTES : TALLEST_WHOLE),
    };
  });
}
