import { hasLightOutline, type PixelRow } from "../../../shared/document/light-outline";

function* rowsOf(image: HTMLImageElement): Generator<PixelRow> {
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = Object.assign(document.createElement("canvas"), { width, height }).getContext(
    "2d",
  );
  if (!context) return;
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width * 4, (y + 1) * width * 4);
    const channel = (offset: number) => row.filter((_, at) => at % 4 === offset);
    yield { green: channel(1), alpha: channel(3) };
  }
}

/** Gives a white logo the dark tile that it has on the PDF, and drops one that will not load. */
export async function groundLogo(tile: HTMLElement, image: HTMLImageElement): Promise<void> {
  try {
    await image.decode();
  } catch {
    return tile.remove();
  }
  tile.classList.toggle("on-dark", hasLightOutline(rowsOf(image)));
}
