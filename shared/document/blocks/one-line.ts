import { html } from "../html";

const CHARACTER_WIDTH = 5.2;

/**
 * Small text that must copy out whole. A wrapped line copies with a break in it, which spoils a
 * Pix code or an address; SVG text stays one line in any font, squeezed to the room there is.
 */
export function oneLine(text: string) {
  const width = Math.ceil(text.length * CHARACTER_WIDTH);
  // prettier-ignore
  return html`<svg class="one-line" width="${width}" viewBox="0 0 ${width} 14" preserveAspectRatio="none"><text y="11" textLength="${width - 1}" lengthAdjust="spacingAndGlyphs">${text}</text></svg>`;
}
