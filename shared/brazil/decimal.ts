export type DecimalProblem = "empty" | "notANumber" | "negative" | "tooManyDecimals" | "ambiguous";
export type DecimalReading = { ok: true; scaled: number } | { ok: false; problem: DecimalProblem };

const BRAZILIAN_GROUPS = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const ENGLISH_GROUPS = /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d+)$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const ONE_DOT_THEN_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;

/**
 * Reads a typed number as a whole count of 10^-places. Either mark may be the decimal one, since
 * some keypads have no comma.
 */
export function readDecimal(typed: string, places: number): DecimalReading {
  const text = typed
    .normalize("NFKC")
    .trim()
    .replace(/(?<=\d) (?=\d{3}\b)/g, "");
  if (text === "") return { ok: false, problem: "empty" };
  if (/^[-−]/.test(text)) return { ok: false, problem: "negative" };
  // "1.250" is a thousand and more, or one and a quarter; only money rules the second out.
  if (places >= 3 && ONE_DOT_THEN_THREE_DIGITS.test(text)) {
    return { ok: false, problem: "ambiguous" };
  }
  const match = BRAZILIAN_GROUPS.exec(text) ?? ENGLISH_GROUPS.exec(text) ?? UNGROUPED.exec(text);
  if (!match || !/\d/.test(text)) return { ok: false, problem: "notANumber" };
  const [, whole = "", fraction = ""] = match;
  if (fraction.length > places) return { ok: false, problem: "tooManyDecimals" };
  return { ok: true, scaled: Number(whole.replace(/\D/g, "") + fraction.padEnd(places, "0")) };
}

export function groupThousands(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ".");
}
