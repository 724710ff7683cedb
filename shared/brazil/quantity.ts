import { readDecimal, type DecimalReading } from "./decimal";

export function toThousandths(quantity: number): number {
  return Math.round(quantity * 1000);
}

/** "12,5". Thousands are not grouped, so that the text reads back without doubt. */
export function formatQuantity(quantity: number): string {
  return String(toThousandths(quantity) / 1000).replace(".", ",");
}

export function readThousandths(typed: string): DecimalReading {
  return readDecimal(typed, 3);
}
