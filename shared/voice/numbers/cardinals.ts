import { valueByWord } from "../tokens/keys";
import { following, type Token, tokenAt } from "../tokens/token";
import { CARDINALS, SCALES } from "../vocabulary/numbers";

/** One way of reading the number that starts at some token. */
export interface Numeral {
  value: number;
  /** The position after its last token. */
  to: number;
  /** How strained the reading is; 0 for the natural one. */
  cost: number;
}

const cardinals = valueByWord(CARDINALS, Number);
const scales = valueByWord(SCALES, Number);

/** "Cento e vinte | e três joelhos": ending a number where it could have gone on. */
const STOPPED_EARLY = 2.5;
/** "Mil | e duzentos": two prices are seldom said so that they run together. */
const CUT_IN_TWO = 4.5;
/** "E uma" mostly brings in the next thing. */
const STOPPED_BEFORE_ARTICLE = 0.3;
/** "Vinte três" for "vinte e três". */
const MISSING_AND = 2.5;

export const cardinalOf = (token: Token): number | undefined => cardinals.get(token.key);
export const scaleOf = (token: Token): number | undefined => scales.get(token.key);

/** Reads "1.234,56" as Brazilians write it, and "2.5" as some recognisers do. */
export function valueOfDigits(text: string): number {
  if (/^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/.test(text)) {
    return Number(text.replace(/\./g, "").replace(",", "."));
  }
  const decimalMark = Math.max(text.lastIndexOf(","), text.lastIndexOf("."));
  if (decimalMark < 0) return Number(text);
  return Number(`${text.slice(0, decimalMark).replace(/\D/g, "")}.${text.slice(decimalMark + 1)}`);
}

/** What may still be added after a part: units after "vinte", nothing after "doze". */
const roomAfter = (part: number) =>
  part % 100 === 0 ? 100 : part >= 20 && part % 10 === 0 ? 10 : 0;

/**
 * Every whole number that can start at `from`, shortest first: "cento e vinte e três" also holds
 * 120. Digits mix with words around a scale, as in "2 mil e 500".
 */
export function readCardinals(tokens: readonly Token[], from: number): Numeral[] {
  const readings: Numeral[] = [];
  let [total, group, room, lastScale, strain] = [0, 0, Infinity, Infinity, 0];

  for (let at = from; ; at++) {
    const isFirst = at === from;
    const joined = !isFirst && following(tokens, at).key === "e";
    if (joined) at++;
    const token = isFirst ? tokenAt(tokens, at) : following(tokens, at);
    const scale = scaleOf(token);
    const part = token.digits ? valueOfDigits(token.text) : cardinalOf(token);
    let stopping = joined ? STOPPED_EARLY : 0;

    if (scale !== undefined) {
      if (scale >= lastScale || group >= 1_000 * scale || (joined && group > 0)) break;
      if (token.key === "k" && group === 0) break;
      total += (group || 1) * scale;
      [group, room, lastScale, stopping] = [0, Math.min(scale, 1_000), scale, CUT_IN_TWO];
    } else if (part !== undefined && part < room && (isFirst || part > 0)) {
      const afterScale = total > 0 && group === 0;
      if (token.digits && !isFirst && !(afterScale && (joined || part >= 100))) break;
      if (!isFirst && !joined) {
        if (afterScale && part >= 100) stopping = STOPPED_EARLY;
        else strain += MISSING_AND;
      }
      if (joined && part >= 10) stopping = CUT_IN_TWO;
      if (joined && part === 1) stopping = STOPPED_BEFORE_ARTICLE;
      group += part;
      room = token.digits || token.key === "cem" || part === 0 ? 0 : roomAfter(part);
    } else break;

    for (const shorter of readings) if (shorter.to >= at - 1) shorter.cost += stopping;
    const unfinished = token.key === "cento" ? CUT_IN_TWO : 0;
    readings.push({ value: total + group, to: at + 1, cost: strain + unfinished });
  }
  return readings;
}
