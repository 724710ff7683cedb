import { html, type Content, type Html } from "./html";

// Android prints with JavaScript off, so nothing can be measured. The engine breaks the pages, and
// these rough heights, in CSS pixels, only decide what it is told to keep together.
const LINE_HEIGHT = 19;
const PAGE_HEIGHT = 1026;
/** A block up to this tall fits a page under a repeated heading. */
export const TALLEST_WHOLE = 900;
/** A last page holds at least this much. */
const SHORTEST_ENDING = 250;

/** A stretch of the document between two places where a page may break. */
export interface Block {
  content: Content;
  height: number;
  /** Whether a page may also break inside it. */
  splits?: boolean;
}

export function textHeight(text: string, charactersPerLine: number): number {
  const wrapped = (line: string) => Math.max(1, Math.ceil(line.length / charactersPerLine));
  return LINE_HEIGHT * text.split("\n").reduce((lines, line) => lines + wrapped(line), 0);
}

export const heightOf = (blocks: Block[]) => blocks.reduce((sum, { height }) => sum + height, 0);

/** iOS honours no rule about breaks but `break-inside` on a block, so that is how all is kept. */
export const kept = ({ content, splits }: Block): Html =>
  html`<div class="${splits ? "splits" : "keep"}">${content}</div>`;

/** Two blocks as one, or still two where one would not fit a page. */
export function joined(first: Block, second: Block): Block {
  const height = first.height + second.height;
  if (first.splits || second.splits || height > TALLEST_WHOLE) {
    return {
      content: [kept(first), html`<div class="follows">${kept(second)}</div>`],
      height,
      splits: true,
    };
  }
  return { content: [first.content, second.content], height };
}

/**
 * Joins the last blocks until they are enough for a page of their own, so that a signature line
 * never ends up alone. Every other block keeps its index.
 */
export function withSolidEnding(blocks: Block[]): Block[] {
  const [previous, last] = blocks.slice(-2);
  if (!previous || !last || last.height >= SHORTEST_ENDING) return blocks;
  return withSolidEnding([...blocks.slice(0, -2), joined(previous, last)]);
}

export type Spacing = "airy" | "regular" | "tight";

/** A short document spreads out, and one that would only just spill over closes ranks. */
export function spacingFor(height: number): Spacing {
  const pages = height / PAGE_HEIGHT;
  if (pages < 0.76) return "airy";
  return pages > 0.93 && pages < 1.25 ? "tight" : "regular";
}
