import { Html } from "../html";
import faces from "./faces.json";

/** Phones print without waiting for fonts; `swap` shows the fallback rather than nothing. */
export function fontFace(
  family: "Text" | "Display",
  weight: number,
  face: keyof typeof faces,
  style: "normal" | "italic" = "normal",
): Html {
  return new Html(
    `@font-face{font-family:${family};font-weight:${weight};font-style:${style};font-display:swap;` +
      `src:url(data:font/woff2;base64,${faces[face]}) format("woff2")}`,
  );
}
