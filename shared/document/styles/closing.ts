import { css } from "../html";

export const CLOSING_STYLES = css`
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
