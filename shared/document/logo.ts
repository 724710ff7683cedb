import { hasLightOutline } from "./light-outline";
import { pngHeader, pngRows, type PngHeader } from "./png-rows";
import { remember } from "./remember";

export interface Logo {
  source: string;
  shape: "wide" | "square" | "tall";
  /** Light artwork on a transparent ground, which would vanish on paper. */
  needsDarkGround: boolean;
}

const IMAGE_DATA_URI = /^data:image\/(png|jpeg|webp);base64,/;
const WIDE_RATIO = 2.2;
const TALL_RATIO = 0.7;

/** A document loads nothing from elsewhere, so any other address counts as no image. */
export const embeddedImage = (source: string | null) =>
  source && IMAGE_DATA_URI.test(source) ? source : null;

function shapeOf({ width, height }: PngHeader): Logo["shape"] {
  if (width > height * WIDE_RATIO) return "wide";
  return width < height * TALL_RATIO ? "tall" : "square";
}

// Two are kept: the provider's logo, and an older one on a quote already sent.
const inspect = remember(2, (source): Logo | false => {
  try {
    const binary = atob(source.slice(source.indexOf(",") + 1));
    const header = pngHeader(binary);
    if (header)
      return {
        source,
        shape: shapeOf(header),
        needsDarkGround: hasLightOutline(pngRows(binary, header)),
      };
    return (
      !source.startsWith("data:image/png") && { source, shape: "square", needsDarkGround: false }
    );
  } catch {
    return false;
  }
});

/** Null for a missing or damaged file, which must never stop a document. */
export function readLogo(dataUri: string | null): Logo | null {
  const source = embeddedImage(dataUri);
  return (source && inspect(source)) || null;
}
