import { toThousandths } from "../brazil/quantity";

interface Priced {
  quantity: number;
  unitPrice: number;
}

/** Whole cents, with halves rounded up. Exact for every total within the limits. */
export function lineTotal({ quantity, unitPrice }: Priced): number {
  return Math.floor((toThousandths(quantity) * unitPrice + 500) / 1000);
}

export function subtotalOf(lines: readonly Priced[]): number {
  return lines.reduce((cents, line) => cents + lineTotal(line), 0);
}

export function totalsOf(lines: readonly Priced[], discount: number) {
  const subtotal = subtotalOf(lines);
  return { subtotal, total: Math.max(0, subtotal - discount) };
}
