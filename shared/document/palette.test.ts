import fc from "fast-check";
import { expect, it } from "vitest";

import { paletteCss, paletteOf } from "./palette";

const PAPER = "#ffffff";

// WCAG's formula, written out so that the palette's own library is not its judge.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const colours = fc
  .integer({ min: 0, max: 0xffffff })
  .map((rgb) => `#${rgb.toString(16).padStart(6, "0")}`);
const EXTREMES = ["#ffffff", "#000000", "#ffff00", "#777777", "#00ff00", "#00ffff", "#ff0000"];

it("keeps all text at 4.5:1 or better, whatever the brand colour", () => {
  const check = (colour) => {
    const { fill, onFill, accent, deep, tint, rule, ink, muted } = paletteOf(colour);
    const pairs = [
      [onFill, fill],
      [PAPER, deep],
      [rule, deep],
      ...[accent, ink, muted].flatMap((text) => [PAPER, tint].map((ground) => [text, ground])),
    ];
    expect(pairs.filter(([text, ground]) => contrast(text, ground) < 4.5)).toEqual([]);
    expect(contrast(fill, PAPER), "a band shows on paper, in grey too").toBeGreaterThanOrEqual(1.2);
  };
  fc.assert(fc.property(colours, check), {
    numRuns: 10_000,
    examples: EXTREMES.map((hex) => [hex]),
  });
});

it.each(["#0f766e", "#2563eb", "#ffeb3b", "#fbcfe8", "#000000"])(
  "leaves %s itself on the bands",
  (colour) => {
    expect(paletteOf(colour).fill).toBe(colour);
  },
);

it("writes nothing but colours into a style sheet", () => {
  expect(paletteCss("red}</style>").markup).toMatch(/^:root\{(--\w+:#[0-9a-f]{6};?)+\}$/);
});
