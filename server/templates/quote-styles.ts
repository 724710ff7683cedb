import { css } from "../../shared/document/html";

const CONTENT = css`
  .column {
    max-width: 560px;
    margin: 0 auto;
    padding: 0 12px;
  }
  header {
    padding: 24px 0 56px;
    color: var(--onFill);
    background: var(--fill);
  }
  header .column {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 12px;
    padding: 0 20px;
  }
  .business {
    flex: 1 1 200px;
  }
  .name {
    font-size: 1.25rem;
    font-weight: 700;
    line-height: 1.2;
  }
  .logo,
  .monogram {
    min-width: 60px;
    height: 60px;
    border-radius: 12px;
    text-align: center;
    background: #fff;
  }
  .logo {
    display: flex;
    align-items: center;
    justify-content: center;
    padding: 6px;
  }
  .logo.on-dark {
    background: var(--deep);
  }
  .logo img {
    max-width: 220px;
    max-height: 48px;
  }
  .monogram {
    font-size: 22px;
    font-weight: 700;
    line-height: 60px;
    color: var(--accent);
  }
  main.column {
    display: grid;
    grid-template-columns: 100%;
    gap: 12px;
    margin-top: -32px;
  }
  .card {
    padding: 20px;
    border: 1px solid var(--rule);
    border-radius: 14px;
    background: #fff;
  }
  .label {
    font-size: 0.75rem;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
    color: var(--accent);
  }
  * + h2.label {
    margin-top: 20px;
  }
  .prose {
    white-space: pre-line;
  }
  .pair {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0 12px;
  }
  .amount {
    margin-left: auto;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  .client {
    margin-top: 8px;
  }
  .headline {
    margin-top: 12px;
    font-size: 2rem;
    font-weight: 700;
    line-height: 1.2;
    letter-spacing: -0.02em;
    color: var(--accent);
  }
  .facts {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 20px;
    margin-top: 16px;
    padding-top: 16px;
    border-top: 1px solid var(--rule);
  }
  .facts .label {
    color: var(--muted);
    font-weight: 600;
  }
  ul {
    padding: 0;
  }
  li {
    padding: 10px 0;
    border-bottom: 1px solid var(--rule);
  }
  li .prose {
    width: 100%;
  }
  li .muted,
  .sum,
  .words,
  .imprint {
    font-size: 0.875rem;
  }
  li .amount {
    font-weight: 600;
  }
  .sum {
    padding-top: 8px;
    color: var(--muted);
  }
  .adjustments {
    margin-top: 12px;
  }
  .adjustments .sum {
    font-size: 1rem;
    color: inherit;
  }
  .total {
    margin: 20px -21px -21px;
    padding: 16px 21px 18px;
    border-radius: 0 0 14px 14px;
    color: var(--onFill);
    background: var(--fill);
  }
  .total span {
    font-weight: 600;
  }
  .total b {
    font-size: 1.75rem;
    letter-spacing: -0.02em;
  }
  .words {
    text-align: right;
  }
  .imprint {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 0 16px;
    padding-bottom: 20px;
  }
  .button.quiet {
    min-height: 48px;
    border: 0;
    background: none;
  }
`;

const STATES = css`
  .banner h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-bottom: 4px;
    font-size: 1.25rem;
  }
  .good h2 {
    color: #15803d;
  }
  .bad h2 {
    color: #b91c1c;
  }
  .late h2 {
    color: #b45309;
  }
  .banner img {
    display: block;
    max-width: 100%;
    max-height: 88px;
    margin-top: 12px;
  }
  .banner .prose {
    margin-top: 8px;
    color: var(--muted);
  }
  .pix {
    display: grid;
    grid-template-columns: 100%;
    gap: 12px;
  }
  .pix h2 {
    font-size: 1.125rem;
  }
  code {
    padding: 10px 12px;
    border-radius: 8px;
    font:
      0.75rem/1.4 ui-monospace,
      monospace;
    color: var(--muted);
    background: var(--tint);
    white-space: pre-wrap;
    word-break: break-all;
    -webkit-user-select: all;
    user-select: all;
  }
  .scan {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
    gap: 4px;
    font-size: 0.875rem;
  }
  .scan p {
    flex: 1 1 130px;
  }
  .qr {
    width: 160px;
    height: 160px;
    margin-left: -10px;
  }
`;

const ANSWERING = css`
  /* Keeps a focused button clear of the answers. */
  main > .button,
  #copy {
    scroll-margin-bottom: 88px;
  }
  .answers .primary {
    flex-basis: 150%;
  }
  textarea,
  input {
    margin-bottom: 8px;
  }
  .problem:not(:empty) {
    margin-bottom: 8px;
  }
  .answers {
    position: sticky;
    bottom: 0;
    display: flex;
    gap: 12px;
    margin: 0 -12px;
    padding: 12px 16px calc(12px + env(safe-area-inset-bottom));
    border-top: 1px solid var(--rule);
    background: #fff;
  }
  dialog {
    width: 100%;
    max-width: 560px;
    max-height: 100%;
    margin: auto auto 0;
    padding: 24px 20px calc(12px + env(safe-area-inset-bottom));
    border: 0;
    border-radius: 20px 20px 0 0;
    color: inherit;
    overscroll-behavior: contain;
  }
  dialog::backdrop {
    background: #0f172a99;
  }
  dialog h2 {
    font-size: 1.25rem;
  }
  form {
    display: grid;
    grid-template-columns: 100%;
    gap: 8px;
  }
  form b {
    color: var(--ink);
  }
  canvas,
  textarea,
  input {
    display: block;
    width: 100%;
    border: 1px solid var(--muted);
    border-radius: 12px;
    font: inherit;
  }
  textarea,
  input {
    padding: 12px;
    resize: none;
  }
  .pad {
    position: relative;
    margin-top: 4px;
  }
  canvas {
    aspect-ratio: 8 / 5;
    max-height: 260px;
    cursor: crosshair;
    background: linear-gradient(var(--rule), var(--rule)) 50% 75% / 86% 1px no-repeat;
  }
  .pad .button {
    position: absolute;
    right: 0;
    bottom: 0;
    width: auto;
  }
  summary {
    padding: 14px 0;
    font-size: 0.875rem;
    color: var(--muted);
    cursor: pointer;
  }
  .problem {
    font-weight: 600;
    color: #b91c1c;
  }
  @media (min-width: 600px) {
    .answers {
      margin: 0;
      border: 1px solid var(--rule);
      border-bottom: 0;
      border-radius: 14px 14px 0 0;
    }
    dialog {
      margin: auto;
      border-radius: 20px;
    }
  }
  @media print {
    .answers,
    .button {
      display: none;
    }
  }
`;

export const QUOTE_STYLES = css`
  ${CONTENT}${STATES}${ANSWERING}
`;
