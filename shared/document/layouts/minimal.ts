import * as part from "../blocks/masthead";
import { fontFace } from "../fonts/font-face";
import { css, html } from "../html";
import type { Layout } from "./layout";

/** An architect's sheet: labels in a rail at the left, large light type, and hardly any ink. */
export const minimal: Layout = {
  gutter: 52,
  rail: 132,
  bleeds: false,
  mastheadExtent: (head) => ({ height: 190 + part.extraHeight(head, 340), gaps: 7 }),
  groupHeading: { height: 18, gaps: 3 },
  masthead: (head) =>
    html`<header>
      <div class="top ${head.logo?.shape}">
        <div class="mark">${part.mark(head)}</div>
        <div class="brand"><div>${part.businessName(head)}</div></div>
        ${part.businessDetails(head)}
      </div>
      <div class="heading">
        <p class="number">${head.label}</p>
        <h1>${head.title}</h1>
        ${part.stamp(head)}
      </div>
      <div class="parties">${part.party(head)}${part.facts(head)}</div>
    </header>`,
  styles: css`
    ${fontFace("Text", 300, "interLight")}
    body {
      --name-size: 18px;
    }
    .label,
    .group-heading h2,
    .number {
      font-size: calc(var(--text) - 1px);
      font-weight: 600;
      letter-spacing: 0;
      text-transform: none;
      color: var(--accent);
    }
    .number,
    .party .label,
    .term .label,
    .acceptance .label,
    .mark,
    .pix-qr {
      flex: none;
      width: var(--rail);
    }
    .top {
      display: flex;
      align-items: center;
    }
    /* A wide logo outgrows the rail, so it faces the name across the page. */
    .top.wide {
      display: grid;
      grid-template-columns: auto 1fr;
      gap: 0 32px;
      text-align: right;
    }
    .top.wide .mark {
      grid-row: span 2;
      width: auto;
    }
    .top.wide .brand {
      justify-content: flex-end;
    }
    .top.wide .business-details span {
      display: inline-block;
      margin-left: 12px;
    }
    .logo {
      display: inline-block;
      vertical-align: top;
    }
    .logo img,
    .logo.on-dark:not(.wide) img {
      max-width: 92px;
      max-height: 56px;
    }
    .logo.tall img {
      max-height: 68px;
    }
    .logo.wide img {
      max-width: 240px;
    }
    .monogram {
      width: 56px;
      height: 56px;
      border: 1.5px solid var(--accent);
      border-radius: 50%;
      font-size: 21px;
      line-height: 53px;
      font-weight: 300;
      color: var(--accent);
    }
    .business-name {
      font-weight: 600;
      line-height: 1.25;
    }
    .business-name.very-long {
      font-size: 14px;
    }
    .business-details {
      margin-left: 24px;
      text-align: right;
    }
    .business-details span {
      display: block;
    }
    .heading {
      display: flex;
      align-items: baseline;
      padding: calc(var(--air) * 5) 0 calc(var(--air) * 2);
    }
    h1 {
      flex: 1;
      margin-left: -3px;
      font-size: 50px;
      line-height: 56px;
      font-weight: 300;
      letter-spacing: -0.035em;
    }
    .stamp {
      align-self: center;
      border-width: 1px;
    }
    .parties {
      align-items: baseline;
      gap: 28px;
    }
    .party,
    .acceptance-text {
      display: flex;
      align-items: baseline;
    }
    .fact {
      text-align: right;
    }
    .fact .label {
      font-size: 13px;
      font-weight: 400;
      color: var(--muted);
    }
    .fact-text {
      font-size: 14px;
      line-height: 19px;
    }
    /* The heading takes no height, so that its title sits in the rail beside the first line. */
    .group-heading {
      display: block;
      position: relative;
      margin-top: calc(var(--air) * 3);
      border-top: 1px solid var(--rule);
      padding-top: 3px;
    }
    .group-heading .description {
      display: block;
      position: absolute;
      top: calc(var(--air) + 3px);
    }
    .subtotal b {
      font-weight: 400;
      color: inherit;
    }
    .subtotal span {
      display: none;
    }
    .single .line {
      min-height: calc(var(--air) + 38px);
    }
    .group-heading .label {
      display: none;
    }
    .line {
      margin-left: var(--rail);
    }
    .line {
      padding-bottom: calc(var(--air) - 1px);
    }
    .line .line-total {
      font-weight: 400;
    }
    .total {
      align-items: flex-start;
      margin-top: calc(var(--air) + 2px);
      padding-top: calc(var(--air) + 6px);
      border-top: 3px solid var(--fill);
    }
    .total-caption {
      display: flex;
      align-items: baseline;
      padding-top: 4px;
    }
    .total .label {
      flex: none;
      width: var(--rail);
    }
    .in-words {
      color: var(--muted);
    }
    .total-amount {
      font-size: 42px;
      line-height: 44px;
      font-weight: 300;
      letter-spacing: -0.03em;
    }
    .totals {
      padding-bottom: var(--air);
    }
    .terms {
      padding-top: var(--air);
    }
    /* Not a flex box, which WebKit would not break over pages. */
    .term h2 {
      float: left;
      line-height: inherit;
    }
    .term p {
      margin-left: var(--rail);
    }
    .pix {
      gap: 0;
      margin: calc(var(--air) * 2) 0 calc(var(--air) * -1);
    }
    .qr {
      margin-left: -9px;
    }
    .dense .qr {
      margin-left: -18px;
    }
    .pix h2 {
      font-size: 1.07em;
      font-weight: 600;
    }
    .acceptance {
      gap: 24px;
      margin-top: calc(var(--air) * 2);
      padding-top: calc(var(--air) * 2);
      border-top: 1px solid var(--rule);
    }
    .signature {
      width: 224px;
    }
    .acceptance-text > div {
      min-width: 0;
    }
    .declaration,
    .discharge,
    .signed,
    .purpose {
      margin-left: var(--rail);
    }
  `,
};
