import { css } from "../html";

// Rows are flex boxes with fixed figure columns, so they line up without being table cells.
export const LINES_STYLES = css`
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
