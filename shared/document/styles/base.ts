import { fontFace } from "../fonts/font-face";
import { CLOSING_STYLES } from "./closing";
import { FOUNDATION_STYLES } from "./foundation";
import { LINES_STYLES } from "./lines";
import { MASTHEAD_STYLES } from "./masthead";
import { RECEIPT_STYLES } from "./receipt";

/** What every layout starts from. */
export const BASE_STYLES = [
  fontFace("Text", 400, "inter"),
  fontFace("Text", 600, "interSemiBold"),
  FOUNDATION_STYLES,
  MASTHEAD_STYLES,
  LINES_STYLES,
  CLOSING_STYLES,
  RECEIPT_STYLES,
];
