import { PNG } from "pngjs";

export { dataUriOf } from "../services/images";

/** Dark ink on a transparent ground, wherever `inked` says. */
export function drawPng(width: number, height: number, inked: (x: number, y: number) => boolean) {
  const png = new PNG({ width, height });
  for (let pixel = 0; pixel < width * height; pixel++) {
    const opacity = inked(pixel % width, Math.floor(pixel / width)) ? 255 : 0;
    png.data.set([15, 23, 42, opacity], pixel * 4);
  }
  return PNG.sync.write(png);
}

export const signaturePng = (hand = 0) =>
  drawPng(240, 80, (x, y) => Math.abs(40 + 25 * Math.sin(x / (9 + hand)) - y) < 2);
export const logoPng = (size = 32) => drawPng(size, size, (x, y) => x > y);
export const blankPng = () => drawPng(240, 80, () => false);
