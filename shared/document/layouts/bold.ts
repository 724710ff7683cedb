import * as part from "../blocks/masthead";
import { fontFace } from "../fonts/font-face";
import { css, html } from "../html";
import type { Layout } from "./layout";

/** A painted van: a band of the brand from edge to edge, heavy capitals and solid blocks. */
export const bold: Layout = {
  gutter: 52,
  rail: 0,
  bleeds: true,
  mastheadExtent: (head, bleeding) => ({
    height: (bleeding ? 220 : 240) + part.extraHeight(head, 440),
    gaps: 9,
  }),
  groupHeading: { height: 44, gaps: 2 },
  masthead: (head) =>
    html`<header>
      <div class="band">
        <div class="band-top">
          <div class="brand">
            ${part.mark(head)}
            <div>${part.businessName(head)}</div>
          </div>
          ${part.businessDetails(head)}
        </div>
        <div class="heading">
          <h1>${head.title}</h1>
          ${part.stamp(head)}
          <p class="number">${head.label}</p>
        </div>
      </div>
      <div class="parties">${part.party(head)}${part.facts(head)}</div>
    </header>`,
  styles: css`
    ${fontFace("Display", 800, "archivo")}
    body {
      --name-size: 23px;
    }
    h1,
    .number,
    .business-name,
    .monogram,
    .group-heading h2,
    .total-amount,
    .pix h2 {
      font-family: Display, Roboto, "Helvetica Neue", Arial, sans-serif;
      font-weight: 800;
      word-spacing: 0.06em;
    }
    header {
      --inset: 14px;
      overflow: hidden;
      margin: 0 -14px var(--air);
      border-radius: 10px;
    }
    .bleeds header {
      --inset: var(--gutter);
      margin: calc(-1 * var(--top, 0px)) calc(-1 * var(--gutter)) var(--air);
      border-radius: 0;
    }
    .bleeds .band {
      padding-top: calc(var(--air) * 2 + 20px);
    }
    .bleeds h1 {
      font-size: 46px;
      line-height: 48px;
    }
    .band {
      padding: calc(var(--air) * 2 + 6px) var(--inset) calc(var(--air) * 2 + 2px);
      color: var(--onFill);
      background: var(--fill);
    }
    .band .tagline,
    .band .business-details {
      color: inherit;
    }
    .band-top {
      display: flex;
      align-items: center;
      gap: 24px;
    }
    .business-details {
      text-align: right;
    }
    .business-details span {
      display: block;
    }
    /* On a tile, a logo in the brand's own colour still shows against the band. */
    .logo,
    .logo.on-dark {
      display: flex;
      align-items: center;
      justify-content: center;
      min-width: 72px;
      height: 72px;
      padding: 0 8px;
      border-radius: 10px;
    }
    .logo:not(.on-dark),
    .monogram {
      background: #fff;
    }
    .logo img,
    .logo.tall img {
      max-width: 116px;
      max-height: 56px;
    }
    .logo.wide {
      height: 60px;
      padding: 0 12px;
    }
    .logo.wide img {
      max-width: 180px;
      max-height: 44px;
    }
    .monogram {
      border-radius: 10px;
      font-size: 28px;
      color: var(--accent);
    }
    .heading {
      display: flex;
      align-items: baseline;
      gap: 16px;
      margin-top: calc(var(--air) * 2 + 2px);
      white-space: nowrap;
    }
    h1 {
      margin-right: auto;
      font-size: 36px;
      line-height: 38px;
      letter-spacing: -0.02em;
      text-transform: uppercase;
    }
    .number {
      font-size: 22px;
    }
    .stamp {
      position: relative;
      top: -3px;
      border-color: #fff;
    }
    .parties {
      padding: calc(var(--air) + 6px) var(--inset) calc(var(--air) + 8px);
      color: #fff;
      background: var(--deep);
    }
    .parties .label,
    .party-detail {
      color: var(--rule);
    }
    .fact {
      text-align: right;
    }
    .fact-text {
      font-weight: 600;
    }
    .group-heading {
      margin: calc(var(--air) * 2 + 2px) -14px 0;
      padding: 5px 14px;
      border-radius: 6px;
      background: var(--tint);
    }
    .group-heading h2 {
      font-size: 1.07em;
      letter-spacing: 0.02em;
      text-transform: uppercase;
      color: var(--accent);
    }
    .line {
      border-bottom: 1px solid var(--rule);
    }
    .total {
      align-items: stretch;
      gap: 0;
    }
    .total-caption {
      /* The halves overlap by a pixel, or a viewer may show a seam between them. */
      margin-right: -1px;
      padding: 12px 14px;
      border-radius: 10px 0 0 10px;
      color: #fff;
      background: var(--deep);
    }
    .total .label {
      color: var(--rule);
    }
    .total-amount {
      display: flex;
      align-items: center;
      justify-content: flex-end;
      min-width: 292px;
      padding: 2px 14px 0 24px;
      border-radius: 0 10px 10px 0;
      font-size: 34px;
      letter-spacing: -0.01em;
      color: var(--onFill);
      background: var(--fill);
    }
    /* Filled blocks reach into the margins, so that all text keeps one edge. */
    .total,
    .pix {
      margin-left: -14px;
      margin-right: -14px;
    }
    .term .label,
    .acceptance .label {
      color: var(--accent);
    }
    .pix {
      padding-right: 10px;
      border: 4px solid var(--tint);
      border-radius: 10px;
      background: var(--tint);
    }
    .qr {
      border-radius: 6px;
    }
    .pix h2 {
      font-size: 19px;
      line-height: 24px;
      text-transform: uppercase;
      color: var(--accent);
    }
  `,
};
