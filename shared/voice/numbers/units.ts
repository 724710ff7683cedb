import { keyOf, keySet, valueByWord, wordsOf } from "../tokens/keys";
import { following, type Token, tokenAt } from "../tokens/token";
import { NOT_PACKAGING, type Unit, UNITS } from "../vocabulary/measures";
import { COLLECTIVES } from "../vocabulary/numbers";

const units = valueByWord(UNITS, (unit) => unit as Unit);

const notPackaging = new Map(
  wordsOf(NOT_PACKAGING).map((entry) => {
    const [container = "", contents = ""] = entry.split(":");
    return [keyOf(container), keySet(contents.replace(/,/g, " "))];
  }),
);

const collectives = valueByWord(COLLECTIVES, Number);

export const collectiveOf = (token: Token): number | undefined => collectives.get(token.key);

export const unitOf = (token: Token): Unit | undefined =>
  units.get(token.key) ?? units.get(token.singular);

/** The unit at this position, unless the word starts a thing's name ("caixa de gordura"). */
export function unitAt(tokens: readonly Token[], at: number): Unit | undefined {
  const token = tokenAt(tokens, at);
  const next = following(tokens, at + 1);
  const named = next.wordClass === "preposition" ? following(tokens, at + 2) : next;
  return notPackaging.get(token.singular)?.has(named.singular) ? undefined : unitOf(token);
}
