import fc from "fast-check";
import { expect, it } from "vitest";

import { cssString, html } from "./html";

const texts = fc.string({ unit: fc.constantFrom(..."<>&\"'\\\n /a;}") });

it("lets no text open a tag or close an attribute", () => {
  fc.assert(
    fc.property(texts, (text) => {
      expect(html`<p title="${text}">${[text]}</p>`.markup).toMatch(
        /^<p title="[^<>"']*">[^<>]*<\/p>$/,
      );
    }),
  );
});

it("escapes once, however deep the nesting", () => {
  expect(html`<p>${html`<b>${"a &amp; b"}</b>`}</p>`.markup).toBe("<p><b>a &amp;amp; b</b></p>");
});

it("writes nothing for what is absent, but does write zero", () => {
  expect(html`${null}${undefined}${false}${""}${[]}${0}`.markup).toBe("0");
});

it("drops the source's indentation and keeps the spaces between words", () => {
  // prettier-ignore
  const { markup } = html`<p>
    Recebi de
    <b>${"Ana"}</b>
    a quantia de ${"R$ 1"}
    ${"(um real)"}
  </p>`;
  expect(markup).toBe("<p> Recebi de <b>Ana</b> a quantia de R$ 1 (um real) </p>");
});

it("lets no text end a CSS string or its style element", () => {
  fc.assert(
    fc.property(texts, (text) => {
      const { markup } = cssString(text);
      expect(markup).toMatch(/^"[^"<\n]*"$/);
      const read = markup
        .slice(1, -1)
        .replace(/\\(\w+) /g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
      expect(read).toBe(text);
    }),
  );
});
