import { fontFace } from "../fonts/font-face";
import { css } from "../html";

// Vertical gaps are multiples of --air, which is chosen for each document to fill its page.
const FOUNDATION = css`
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  html {
    -webkit-text-size-adjust: none;
    text-size-adjust: none;
  }
  body {
    padding: 0 var(--gutter);
    font:
      14px/19px Text,
      Roboto,
      "Helvetica Neue",
      Arial,
      sans-serif;
    color: var(--ink);
    overflow-wrap: anywhere;
    text-rendering: geometricPrecision;
  }
  main {
    font-size: var(--text);
    line-height: calc(var(--text) + 5px);
  }
  h1,
  h2,
  th {
    font: inherit;
    text-align: inherit;
  }
  b {
    font-weight: 600;
  }
  img,
  svg {
    display: block;
  }
  .keep,
  thead {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  /* Where blocks could not be joined, Chromium carries the end of the long one over. */
  main > .long + .keep,
  tbody tr:first-child {
    break-before: avoid;
  }
  .term h2,
  thead {
    break-after: avoid;
  }
  .prose {
    white-space: pre-line;
    orphans: 3;
    widows: 5;
  }
  .label {
    font-size: 10.5px;
    line-height: 19px;
    font-weight: 600;
    letter-spacing: 0.07em;
    text-transform: uppercase;
    color: var(--muted);
  }
  .muted,
  .tagline,
  .business-details,
  .party-detail {
    color: var(--muted);
  }
`;

const MASTHEAD = css`
  .brand {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 16px;
    min-width: 0;
  }
  .brand.wide {
    flex-direction: column;
    align-items: flex-start;
    gap: 10px;
  }
  .logo,
  .monogram {
    flex: none;
  }
  .logo img {
    max-width: 140px;
    max-height: 76px;
  }
  .logo.wide img {
    max-width: 260px;
    max-height: 46px;
  }
  .logo.tall img {
    max-height: 88px;
  }
  .logo.on-dark {
    padding: 9px 12px;
    border-radius: 6px;
    background: var(--deep);
  }
  .logo.on-dark:not(.wide) img {
    max-width: 116px;
    max-height: 58px;
  }
  .logo.on-dark.wide img {
    max-height: 40px;
  }
  .logo.on-dark.wide {
    padding: 6px 10px;
  }
  .monogram {
    width: 68px;
    height: 68px;
    line-height: 68px;
    text-align: center;
    white-space: nowrap;
  }
  .business-name {
    font-size: var(--name-size);
    line-height: 1.12;
  }
  .business-name.long {
    font-size: calc(var(--name-size) * 0.82);
  }
  .business-name.very-long {
    font-size: 16px;
  }
  .business-details span {
    white-space: nowrap;
  }
  .business-details,
  .party-detail {
    font-size: 13px;
    line-height: 18px;
  }
  .parties {
    display: flex;
    gap: 32px;
  }
  .party {
    flex: 1;
    min-width: 0;
  }
  .party-name {
    font-size: 18px;
    line-height: 24px;
    font-weight: 600;
  }
  .party-name.long {
    font-size: 15px;
    line-height: 20px;
  }
  .party-name.very-long {
    font-size: 14px;
    line-height: 19px;
  }
  .fact {
    max-width: 220px;
  }
  .fact-text {
    font-size: 15px;
    line-height: 24px;
  }
  .stamp {
    display: inline-block;
    padding: 2px 10px;
    border: 2px solid;
    border-radius: 4px;
    font-size: 13px;
    font-weight: 600;
    letter-spacing: 0.05em;
    text-transform: uppercase;
    white-space: nowrap;
    color: #15803d;
    background: #fff;
  }
`;

// Rows are flex boxes with fixed figure columns, so they line up without being table cells.
const LINES = css`
  .group {
    width: 100%;
    table-layout: fixed;
    border-spacing: 0;
  }
  .row {
    display: flex;
    align-items: baseline;
    justify-content: flex-end;
  }
  .line {
    padding: var(--air) 0;
  }
  .description {
    flex: 1;
    min-width: 0;
  }
  .quantity,
  .price,
  .line-total {
    flex: none;
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .quantity {
    padding-left: 12px;
  }
  .price,
  .line-total {
    white-space: nowrap;
  }
  /* Should a figure outgrow its column, it grows to the left. */
  .line-total {
    display: flex;
    justify-content: flex-end;
  }
  .line .quantity,
  .line .price {
    font-size: 0.93em;
    color: var(--muted);
  }
  .price span {
    float: left;
    margin-left: 10px;
  }
  .line .line-total {
    font-weight: 600;
  }
  .group-heading .description {
    display: flex;
    align-items: baseline;
    gap: 14px;
    white-space: nowrap;
  }
  .subtotal {
    font-size: 0.9em;
    color: var(--muted);
  }
  .subtotal b {
    color: var(--ink);
  }
  .totals {
    padding-top: calc(var(--air) * 2);
  }
  .adjustment {
    line-height: 21px;
  }
  .total {
    display: flex;
    align-items: center;
    gap: 24px;
    margin-top: calc(var(--air) + 2px);
  }
  .total-caption {
    flex: 1;
    min-width: 0;
  }
  .in-words {
    font-size: 0.93em;
    line-height: 1.3;
  }
  .total-amount {
    white-space: nowrap;
  }
`;

const CLOSING = css`
  .terms {
    padding-top: calc(var(--air) * 3);
  }
  .columns {
    display: flex;
    gap: 0 24px;
  }
  .columns .term {
    flex: 1;
    min-width: 0;
  }
  .pix {
    display: flex;
    align-items: center;
    gap: 18px;
    margin-top: calc(var(--air) * 3);
  }
  .qr {
    width: 132px;
    height: 132px;
  }
  .dense .qr {
    width: 150px;
    height: 150px;
  }
  .pix-text {
    flex: 1;
    min-width: 0;
  }
  .pix h2 {
    display: flex;
    justify-content: space-between;
    margin-bottom: 4px;
  }
  .pix-hint {
    margin: 10px 0 3px;
    font-size: 0.86em;
    color: var(--muted);
  }
  .one-line {
    max-width: 100%;
    height: 14px;
    overflow: visible;
  }
  /* PDF readers infer spaces from gaps, and would miss a squeezed one. */
  .one-line text {
    font-size: 9px;
    word-spacing: 4px;
    font-kerning: none;
    white-space: pre;
    fill: var(--muted);
  }
  .acceptance {
    display: flex;
    align-items: flex-end;
    gap: 36px;
    padding-top: calc(var(--air) * 3);
  }
  .acceptance-text {
    flex: 1;
    align-self: flex-start;
    min-width: 0;
  }
  .statement {
    font-size: 13px;
    line-height: 18px;
    color: var(--muted);
  }
  .online {
    display: block;
    margin-top: 6px;
    text-decoration: none;
    color: var(--accent);
  }
  .online b {
    display: block;
    font-size: 1.1em;
  }
  .signature {
    flex: none;
    width: 260px;
    text-align: center;
  }
  .signature-space {
    display: flex;
    align-items: flex-end;
    justify-content: center;
    height: 56px;
    margin-bottom: 4px;
    border-bottom: 1px solid var(--muted);
  }
  .signature img {
    max-width: 100%;
    max-height: 100%;
  }
  .signer {
    font-size: 12.5px;
    line-height: 16px;
    font-weight: 600;
  }
  .signature-caption {
    font-size: 11px;
    line-height: 15px;
    color: var(--muted);
  }
`;

const RECEIPT = css`
  .declaration,
  .discharge,
  .signed {
    font-size: 17px;
    line-height: 27px;
  }
  .declaration {
    padding-top: calc(var(--air) * 4);
  }
  .purpose {
    margin: 16px 0;
    padding: 2px 0 2px 16px;
    border-left: 3px solid var(--fill);
    line-height: 22px;
  }
  .signed {
    padding-top: calc(var(--air) * 4);
  }
  .signed .signature {
    width: 360px;
    margin-top: calc(var(--air) * 4);
    text-align: left;
  }
  .signed .signature-space {
    justify-content: flex-start;
    height: 96px;
    margin-bottom: 8px;
  }
  .signed .signer {
    font-size: 15px;
    line-height: 21px;
  }
  .signed .signature-caption {
    font-size: 13px;
    line-height: 19px;
  }
`;

export const BASE_STYLES = css`
  ${fontFace("Text", 400, "inter")}${fontFace("Text", 600, "interSemiBold")}
  ${FOUNDATION}${MASTHEAD}${LINES}${CLOSING}${RECEIPT}
`;
