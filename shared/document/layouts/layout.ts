import type { Masthead } from "../blocks/masthead";
import type { Html } from "../html";

/** A layout arranges the masthead and styles the shared blocks. It decides nothing they say. */
export interface Layout {
  masthead(parts: Masthead): Html;
  styles: Html;
  /** Roughly, in CSS pixels, for planning page breaks. */
  mastheadHeight: number;
  /** About how many characters fit a line of an item's description. */
  descriptionWidth: number;
  /** Whether the masthead reaches the paper's top edge, where the engine allows it. */
  bleeds?: boolean;
}
