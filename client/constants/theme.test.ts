import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import { expect, it } from "vitest";

import { THEMES } from "./theme";

extend([a11y]);

it.each(Object.entries(THEMES))("keeps text at a contrast of 4.5 in %s mode", (_, theme) => {
  const inks = [theme.text, theme.muted, theme.primary, theme.error];
  const pairs = [
    ...inks.flatMap((ink) => [
      [ink, theme.page],
      [ink, theme.card],
    ]),
    ...Object.values(theme.tints).flatMap(({ ink, ground }) =>
      [ink, theme.text, theme.muted].map((text) => [text, ground]),
    ),
    [theme.placeholder, theme.card],
    [theme.onFill, theme.fill],
    [theme.onFill, theme.dangerFill],
  ];
  expect(pairs.filter(([ink, ground]) => colord(ink).contrast(ground) < 4.5)).toEqual([]);
});
