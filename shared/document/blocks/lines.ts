import { css, html, type Html } from "../html";
import { textWidth, type Layout } from "../layouts/layout";
import { kept, lineHeight, linesOf, TALLEST_WHOLE, type Block } from "../pagination";
import type { GroupView, LineView, QuoteView } from "../quote-view";
import type { PrintEngine } from "../types";

/** In CSS pixels. */
interface Columns {
  fontSize: number;
  description: number;
  quantity: number;
  price: number;
  total: number;
}

const ROW_PADDING = 13;
const DIGIT_WIDTH_EM = 0.57;
/** A unit longer than this wraps. */
const LONGEST_QUANTITY = 14;

/** The figures' columns are as wide as their longest entry, which leaves the rest to the words. */
export function columnsFor(
  { groups, adjustments }: QuoteView,
  layout: Layout,
  fontSize: number,
): Columns {
  const lines = groups.flatMap((group) => group.lines);
  const widest = (texts: string[]) =>
    Math.ceil(DIGIT_WIDTH_EM * fontSize * Math.max(...texts.map(({ length }) => length)));
  const quantity = 20 + widest(lines.map((line) => line.quantity.slice(0, LONGEST_QUANTITY)));
  const price = 24 + widest(lines.map((line) => line.unitPrice));
  const total =
    22 + widest([...lines.map((line) => line.total), ...adjustments.map(({ text }) => text)]);
  const description = textWidth(layout) - quantity - price - total;
  return { fontSize, description, quantity, price, total };
}

export const columnStyles = ({ quantity, price, total }: Columns) => css`
  .quantity {
    width: ${quantity}px;
  }
  .price {
    width: ${price}px;
  }
  .line-total {
    width: ${total}px;
  }
`;

// "3 un × R$ 30,00" needs no column heading, which iOS does not repeat on later pages.
const row = ({ description, quantity, unitPrice, total }: LineView) =>
  html`<div class="row line">
    <p class="description prose">${description}</p>
    <p class="quantity">${quantity}</p>
    <p class="price"><span>×</span>${unitPrice}</p>
    <p class="line-total">${total}</p>
  </div>`;

const heading = ({ title, subtotal }: GroupView) =>
  html`<div class="row group-heading">
    <div class="description">
      <h2>${title}</h2>
      ${subtotal && html`<p class="subtotal"><span>Subtotal</span> <b>${subtotal}</b></p>`}
    </div>
    <p class="quantity label">Qtd.</p>
    <p class="price label">Unitário</p>
    <p class="line-total label">Total</p>
  </div>`;

/**
 * One block for each line. `above` is what shares a page with the first line: one that is too
 * tall for the rest of it splits, rather than leave that page bare.
 */
export function lineBlocks(group: GroupView, columns: Columns, above: number): Block[] {
  return group.lines.map((line, index) => {
    const lines = Math.max(
      linesOf(line.description, columns.description, columns.fontSize),
      Math.ceil(line.quantity.length / LONGEST_QUANTITY),
    );
    const height = ROW_PADDING + lineHeight(columns.fontSize) * lines;
    const splits = height + (index === 0 ? above : 0) > TALLEST_WHOLE;
    return { content: row(line), height, gaps: 2, splits };
  });
}

const tableRow = ({ content, splits }: Block) =>
  html`<tr class="${!splits && "keep"}">
    <td>${content}</td>
  </tr>`;

/**
 * Chromium repeats a table's head on every page, and keeps it with the first row. WebKit does
 * neither and splits table rows, so there the heading is part of the first line's block.
 */
export function groupTable(group: GroupView, blocks: Block[], engine: PrintEngine): Html {
  const classes = group.lines.length === 1 ? "group single" : "group";
  if (engine === "webkit") {
    const headed = blocks.map((block, index) =>
      index === 0 ? { ...block, content: [heading(group), block.content] } : block,
    );
    return html`<div class="${classes}">${headed.map(kept)}</div>`;
  }
  return html`<table class="${classes}" role="presentation">
    <thead>
      <tr>
        <th>${heading(group)}</th>
      </tr>
    </thead>
    <tbody>
      ${blocks.map(tableRow)}
    </tbody>
  </table>`;
}
