import { fontFace } from "../fonts/font-face";
import { css } from "../html";

// Vertical gaps are multiples of --air, which the document's spacing sets.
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
    --air: 6px;
    --gutter: 52px;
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
  body.airy {
    --air: 9px;
  }
  body.tight {
    --air: 3.5px;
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
  .follows,
  tbody tr:first-child {
    break-before: avoid;
  }
  h2,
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
    max-height: 32px;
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
    width: max(56px, 16px + var(--quantity-length) * 8px);
    padding-left: 12px;
  }
  .price {
    width: calc(32px + var(--price-length) * 8px);
  }
  .line-total {
    width: calc(26px + var(--total-length) * 8.4px);
  }
  .price,
  .line-total {
    white-space: nowrap;
  }
  .line .quantity,
  .line .price {
    font-size: 13px;
    color: var(--muted);
  }
  .price span {
    float: left;
    margin-left: 12px;
  }
  .line .line-total {
    font-weight: 600;
  }
  .subtotal {
    padding-top: var(--air);
    font-size: 12.5px;
    color: var(--muted);
  }
  .totals {
    padding-top: calc(var(--air) * 2);
  }
  .adjustment {
    display: flex;
    justify-content: space-between;
    width: 264px;
    margin-left: auto;
    line-height: 22px;
    font-variant-numeric: tabular-nums;
  }
  .total {
    display: flex;
    align-items: center;
    gap: 24px;
    margin-top: var(--air);
  }
  .total-caption {
    flex: 1;
    min-width: 0;
  }
  .in-words {
    font-size: 13px;
    line-height: 17px;
  }
  .total-amount {
    white-space: nowrap;
  }
`;

const CLOSING = css`
  .terms {
    padding-top: calc(var(--air) * 3);
    font-size: 13.5px;
  }
  .columns {
    display: flex;
    gap: 0 24px;
  }
  .columns .term {
    flex: 1 1 auto;
    min-width: 18%;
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
    font-size: 12px;
    color: var(--muted);
  }
  .pix-code {
    width: 100%;
    height: 14px;
    overflow: visible;
  }
  .pix-code text {
    font-size: 9px;
    font-kerning: none;
    white-space: pre;
    fill: var(--ink);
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
    font-size: 12.5px;
    line-height: 17px;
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
    font-size: 15px;
  }
  .online span {
    display: block;
    font-size: 10px;
    line-height: 14px;
    color: var(--muted);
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
  .declaration {
    padding-top: calc(var(--air) * 4);
    font-size: 17px;
    line-height: 27px;
  }
  .purpose {
    margin: 16px 0;
    padding: 2px 0 2px 16px;
    border-left: 3px solid var(--fill);
    font-size: 15px;
    line-height: 22px;
  }
  .discharge {
    font-size: 17px;
    line-height: 27px;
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
