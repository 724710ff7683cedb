import type { Masthead } from "../blocks/masthead";
import type { Html } from "../html";
import type { Extent } from "../pagination";
import { PAPER_PX } from "../paper";

/** A layout arranges the masthead and styles the shared blocks. It decides nothing they say. */
export interface Layout {
  masthead(head: Masthead): Html;
  styles: Html;
  /** The side margins, in CSS pixels. */
  gutter: number;
  /** The width of a column of labels at the left. With none, labels sit above their text. */
  rail: number;
  /** Whether the masthead reaches the paper's edges, where the engine allows it. */
  bleeds: boolean;
  /** Estimates for planning the pages, which have to follow the styles. */
  mastheadExtent(head: Masthead, bleeding: boolean): Extent;
  groupHeading: Extent;
}

export const textWidth = ({ gutter, rail }: Layout) => PAPER_PX.width - 2 * gutter - rail;
