import { html, type Content, type Html } from "./html";

// Android prints with JavaScript off, so nothing can be measured. The engine breaks the pages;
// estimated heights, in CSS pixels at the usual spacing, decide what it must keep together and how
// much air the page gets. A poor estimate can cost a page, but never cuts anything off.

/** Of the lines and terms. */
export const FONT_SIZE = { usual: 14, large: 16 };
export const lineHeight = (fontSize: number) => fontSize + 5;
/** A block up to this tall fits a page under a repeated heading. */
export const TALLEST_WHOLE = 900;
/** A page's height, less an allowance for the estimates' error. */
const SAFE_PAGE_HEIGHT = 1000;
/** A taller block is not dragged along by the one after it. */
const TALLEST_JOINABLE = 320;
/** A last page holds at least this much. */
const SHORTEST_ENDING = 240;
/** The unit of every vertical gap. Just short of a fit, the allowance may still save the page. */
const AIR = { worthTrying: 1, tightest: 2.5, usual: 6, roomy: 7, loosest: 10 };

/** A stretch of the document between two places where a page may break. */
export interface Block {
  content: Content;
  height: number;
  /** How many units of air are part of the height. */
  gaps: number;
  /** Whether a page may also break inside it. */
  splits?: boolean;
}

export type Extent = Pick<Block, "height" | "gaps">;

/** How many lines text takes in a column, going by the average widths of Inter's letters. */
export function linesOf(text: string, columnWidth: number, fontSize: number): number {
  return text.split("\n").reduce((lines, line) => {
    const broad = line.replace(/[^A-ZÀ-Ýmw]/g, "").length;
    const width = fontSize * (0.49 * line.length + 0.2 * broad);
    // A wrapped line stops about half a word short of the edge.
    return lines + (width <= columnWidth ? 1 : Math.ceil(width / (columnWidth - 2 * fontSize)));
  }, 0);
}

const total = (extents: Extent[]): Extent => ({
  height: extents.reduce((sum, { height }) => sum + height, 0),
  gaps: extents.reduce((sum, { gaps }) => sum + gaps, 0),
});

const isLong = ({ height, splits }: Block) => splits || height > TALLEST_JOINABLE;

/** iOS honours no rule about breaks but `break-inside` on a block, so that is how all is kept. */
export const kept = (block: Block): Html =>
  html`<div class="${!block.splits && "keep"} ${isLong(block) && "long"}">${block.content}</div>`;

/**
 * The last two blocks as one, so that no page breaks between them; the others keep their index.
 * A long block is left alone, since moving it along would leave too large a hole.
 */
export function withLastJoined(blocks: Block[]): Block[] {
  const [previous, last] = blocks.slice(-2);
  if (!previous || !last || isLong(previous)) return blocks;
  return [
    ...blocks.slice(0, -2),
    { ...total([previous, last]), content: [previous.content, last.content] },
  ];
}

/** Joins the last blocks until they are enough for a page: no signature line is left alone. */
export function withSolidEnding(blocks: Block[]): Block[] {
  if (total(blocks.slice(-1)).height >= SHORTEST_ENDING) return blocks;
  const joined = withLastJoined(blocks);
  return joined === blocks ? blocks : withSolidEnding(joined);
}

/** The air with which a document would just fill one page. */
function fillingAir(extents: Extent[]): number {
  const { height, gaps } = total(extents);
  return AIR.usual + (SAFE_PAGE_HEIGHT - height) / gaps;
}

export const hasRoomToSpare = (extents: Extent[]) => fillingAir(extents) >= AIR.roomy;

/** A short document spreads out, and one that would only just spill over closes ranks. */
export function airFor(extents: Extent[]): number {
  const air = fillingAir(extents);
  if (air < AIR.worthTrying) return AIR.usual;
  return Math.floor(4 * Math.min(AIR.loosest, Math.max(AIR.tightest, air))) / 4;
}
