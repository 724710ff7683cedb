import { css } from "../html";

// Vertical gaps are multiples of --air, which is chosen for each document to fill its page.
export const FOUNDATION_STYLES = css`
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
