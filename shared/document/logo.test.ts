import fc from "fast-check";
import { PNG } from "pngjs";
import { describe, expect, it } from "vitest";

import { readLogo } from "./logo";
import { pngHeader, pngRows } from "./png-rows";

const CLEAR = [0, 0, 0, 0];
const WHITE = [255, 255, 255, 255];
const NAVY = [20, 33, 61, 255];

function png(width, height, pixelAt, options = {}) {
  const image = new PNG({ width, height });
  for (let at = 0; at < width * height; at++)
    image.data.set(pixelAt(at % width, Math.floor(at / width)), at * 4);
  return PNG.sync.write(image, options);
}

const dataUri = (bytes) => `data:image/png;base64,${bytes.toString("base64")}`;

/** Rings of colour from the centre outwards, on a transparent ground. */
const badge =
  (...rings) =>
  (x, y) =>
    rings[Math.floor(Math.hypot(x - 32, y - 32) / 12)] ?? CLEAR;

it("reads the same green and alpha as a full decoder, under every filter", () => {
  const pictures = fc.record({
    width: fc.integer({ min: 1, max: 90 }),
    filterType: fc.integer({ min: 0, max: 4 }),
    colorType: fc.constantFrom(4, 6),
    noise: fc.uint8Array({ minLength: 997, maxLength: 997 }),
  });
  fc.assert(
    fc.property(pictures, ({ width, noise, ...options }) => {
      const pixelAt = (x, y) =>
        [0, 1, 2, 3].map((channel) => noise[(x * x + y * 89 + channel) % 997]);
      const bytes = png(width, 40, pixelAt, options);
      const binary = bytes.toString("latin1");
      const read = Array.from(pngRows(binary, pngHeader(binary)), ({ green, alpha }) =>
        [...green].flatMap((value, x) => [value, alpha[x]]),
      );
      expect(read.flat()).toEqual([...PNG.sync.read(bytes).data].filter((_, at) => at % 2));
    }),
    { numRuns: 40 },
  );
});

describe("a logo's ground", () => {
  it.each([
    ["white artwork", badge(WHITE, WHITE), true],
    ["dark artwork", badge(NAVY, NAVY), false],
    ["white letters inside a dark badge", badge(WHITE, NAVY), false],
    ["a picture on its own white ground", () => WHITE, false],
  ])("for %s", (_, pixelAt, needsDarkGround) => {
    expect(readLogo(dataUri(png(64, 64, pixelAt)))).toMatchObject({ needsDarkGround });
  });
});

it.each([
  [100, 12, "wide"],
  [40, 30, "square"],
  [12, 80, "tall"],
])("calls %i by %i %s", (width, height, shape) => {
  expect(readLogo(dataUri(png(width, height, () => NAVY)))).toMatchObject({ shape });
});

it.each([
  null,
  "",
  "https://example.com/logo.png",
  "data:image/svg+xml;base64,AAAA",
  "data:image/png;base64,AAAA",
  "data:image/png;base64,%",
])("takes %j for no logo", (source) => {
  expect(readLogo(source)).toBeNull();
});
