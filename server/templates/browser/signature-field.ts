import SignaturePad from "signature_pad";

const INK = "#0f172a";
/** Sharp in print, and a small fraction of the upload limit. */
const DENSITY = 2;
/** Ink that spans less than this, in CSS pixels, is a dot or a slip of the finger. */
const SMALLEST_SPAN = 40;
const PADDING = 6;

/** The inked part of a canvas as a PNG data URI, so that it fills its line on the document. */
function inkOf(canvas: HTMLCanvasElement): string | null {
  const { width, height } = canvas;
  const pixels = canvas.getContext("2d")?.getImageData(0, 0, width, height).data ?? [];
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (!pixels[pixel * 4 + 3]) continue;
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), y];
  }
  if (Math.max(right - left, bottom - top) < SMALLEST_SPAN * DENSITY) return null;
  const margin = PADDING * DENSITY;
  const cropped = document.createElement("canvas");
  cropped.width = right - left + 2 * margin;
  cropped.height = bottom - top + 2 * margin;
  cropped.getContext("2d")?.drawImage(canvas, margin - left, margin - top);
  return cropped.toDataURL("image/png");
}

/**
 * A pad to sign on by touch, or by typing for those who cannot draw. Returns a function that
 * reads the signature, or null while there is none.
 */
export function signatureField(
  canvas: HTMLCanvasElement,
  typedName: HTMLInputElement,
  clear: HTMLElement,
): () => string | null {
  const pad = new SignaturePad(canvas, { penColor: INK, minWidth: 1, maxWidth: 2.6 });
  const context = canvas.getContext("2d");
  let padWidth = 0;

  /** Redraws what there is. Turning the phone scales the strokes with the pad. */
  function repaint(): void {
    const { offsetWidth: width, offsetHeight: height } = canvas;
    if (!context || width === 0) return;
    const strokes = pad.toData();
    const scale = Math.min(1, width / (padWidth || width));
    for (const point of strokes.flatMap(({ points }) => points)) {
      point.x *= scale;
      point.y *= scale;
    }
    padWidth = width;
    canvas.width = width * DENSITY;
    canvas.height = height * DENSITY;
    context.scale(DENSITY, DENSITY);
    pad.fromData(strokes);
    context.font = "italic 34px Georgia, serif";
    context.fillStyle = INK;
    context.textAlign = "center";
    context.fillText(typedName.value.trim(), width / 2, height * 0.7, width * 0.86);
  }

  // Chrome would take a quick last stroke for a fling, and swallow the next tap to stop it.
  canvas.addEventListener("touchmove", (event) => event.preventDefault(), { passive: false });
  new ResizeObserver(repaint).observe(canvas);
  typedName.addEventListener("input", repaint);
  clear.addEventListener("click", () => {
    typedName.value = "";
    pad.clear();
  });
  return () => inkOf(canvas);
}
