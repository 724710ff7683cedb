import { groupThousands, readDecimal, type DecimalReading } from "./decimal";

/** "1.250,50". Written without Intl, which Hermes has only in part. */
export function formatCents(cents: number): string {
  const size = Math.abs(cents);
  const fraction = String(size % 100).padStart(2, "0");
  return `${cents < 0 ? "-" : ""}${groupThousands(Math.floor(size / 100))},${fraction}`;
}

/** "R$ 1.250,50", with a space that does not break. */
export function formatBrl(cents: number): string {
  return `R$\u00a0${formatCents(cents)}`;
}

export function readCents(typed: string): DecimalReading {
  return readDecimal(typed.replace(/^\s*r?\s*\$|rea(is|l)\s*$/gi, ""), 2);
}
