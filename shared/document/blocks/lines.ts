import { css, html, type Html } from "../html";
import { joined, kept, TALLEST_WHOLE, textHeight, type Block } from "../pagination";
import type { GroupView, LineView } from "../quote-view";
import type { PrintEngine } from "../types";

export const GROUP_HEADING_HEIGHT = 42;
const ROW_PADDING = 12;
const SUBTOTAL_HEIGHT = 26;

/** The figures' columns are as wide as their longest entry, which leaves the rest to the words. */
export function columnWidths(groups: GroupView[]): Html {
  const lines = groups.flatMap((group) => group.lines);
  const widest = (texts: (string | null)[]) => Math.max(...texts.map((text) => text?.length ?? 0));
  const totals = [...lines.map((line) => line.total), ...groups.map((group) => group.subtotal)];
  return css`
    :root {
      --quantity-length: ${Math.min(14, widest(lines.map((line) => line.quantity)))};
      --price-length: ${widest(lines.map((line) => line.unitPrice))};
      --total-length: ${widest(totals)};
    }
  `;
}

// "3 un × R$ 30,00" needs no column heading, which iOS does not repeat on later pages.
const row = ({ description, quantity, unitPrice, total }: LineView) =>
  html`<div class="row line">
    <p class="description prose">${description}</p>
    <p class="quantity">${quantity}</p>
    <p class="price"><span>×</span>${unitPrice}</p>
    <p class="line-total">${total}</p>
  </div>`;

const subtotalRow = ({ title, subtotal }: GroupView) =>
  html`<div class="row subtotal">
    <p>Subtotal de ${title.toLowerCase()}</p>
    <p class="line-total">${subtotal}</p>
  </div>`;

const heading = ({ title }: GroupView) =>
  html`<div class="row group-heading">
    <h2 class="description">${title}</h2>
    <p class="quantity label">Qtd.</p>
    <p class="price label">Unitário</p>
    <p class="line-total label">Total</p>
  </div>`;

/**
 * One block for each line, the last with the group's subtotal. `above` is what shares a page with
 * the first line: a line too tall for the rest of it splits, rather than leave that page bare.
 */
export function lineBlocks(group: GroupView, charactersPerLine: number, above: number): Block[] {
  return group.lines.map((line, index) => {
    const height = ROW_PADDING + textHeight(line.description, charactersPerLine);
    const splits = height + (index === 0 ? above : 0) > TALLEST_WHOLE;
    const block = { content: row(line), height, splits };
    if (!group.subtotal || index < group.lines.length - 1) return block;
    return joined(block, { content: subtotalRow(group), height: SUBTOTAL_HEIGHT });
  });
}

/**
 * Chromium repeats a table's head on every page, and keeps it with the first row. WebKit does
 * neither and splits table rows, so there the heading is part of the first line's block.
 */
export function groupTable(group: GroupView, blocks: Block[], engine: PrintEngine): Html {
  if (engine === "webkit") {
    const headed = blocks.map((block, index) =>
      index === 0 ? { ...block, content: [heading(group), block.content] } : block,
    );
    return html`<div class="group">${headed.map(kept)}</div>`;
  }
  return html`<table class="group">
    <thead>
      <tr>
        <th>${heading(group)}</th>
      </tr>
    </thead>
    <tbody>
      ${blocks.map(
        ({ content, splits }) =>
          html`<tr class="${splits ? "splits" : "keep"}">
            <td>${content}</td>
          </tr>`,
      )}
    </tbody>
  </table>`;
}
