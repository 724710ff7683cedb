import { convertCurrencyToWords } from "@brazilian-utils/brazilian-utils/convert-currency-to-words";

export function amountInWords(cents: number): string {
  return convertCurrencyToWords(cents / 100);
}
