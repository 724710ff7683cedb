import type { Amount } from "../numbers/amounts";
import { unitAt, unitOf } from "../numbers/units";
import { following, isContent, isPlural, PAUSE, tokenAt } from "../tokens/token";
import { type Basis, type Piece, pieceOf } from "./piece";
import { type Scene, seamAt } from "./scene";
import { isUsualSize, sizeUnitAt } from "./size-pieces";

const PREFIXES: Record<string, Basis | undefined> = {
  a: "each",
  à: "each",
  x: "each",
  por: undefined,
};

export const MARKED_MONEY = 4;
export const centsOf = (reais: number): number => Math.round(reais * 100);

/** How much a number with no "reais" looks like a price. */
function scoreUnmarked(scene: Scene, from: number, amount: Amount, prefixed: boolean): number {
  const { tokens } = scene;
  const next = following(tokens, amount.to);
  const last = tokenAt(tokens, amount.to - 1);
  const whole = Number.isInteger(amount.value);
  const seam = seamAt(scene, from);
  let score = prefixed ? 2 : seam.lead && seam.preposition !== "de" ? 0.7 : 0;
  if (next.glued && next.key !== "/" && next.key !== "cada") score -= 6;
  if (next.key === "%" || sizeUnitAt(scene, amount.to)) score -= 4;
  else if (unitAt(tokens, amount.to) && (next.key !== next.singular || next.key.length < 3))
    score -= 4;
  else if (isPlural(next)) score -= amount.value <= 20 && whole ? 3 : 0.7;
  if (
    last.key === "duas" ||
    last.key === "uma" ||
    amount.value === 0 ||
    (amount.value < 1 && !last.digits)
  )
    score -= 4;
  if (!prefixed && whole && amount.value < 10) score -= amount.value < 3 ? 4.5 : 3;
  if (!prefixed && whole && amount.value <= 20 && isContent(next) && next.wordClass !== "term")
    score -= 0.5;
  if (/,\d\d$/.test(last.text)) score += 1;
  if (tokenAt(tokens, from).key === "por" && amount.value < 10) score -= 3;
  if (prefixed) return score;
  if (amount.value > 20_000) score -= 1;
  if (/^d[eoa]$/.test(seam.preposition) && !seam.lead) score -= 1;
  if (tokenAt(tokens, from - 1).key === "sao" && whole && amount.value <= 30) score -= 3.5;
  if (!seam.lead && isUsualSize(scene, from, amount.value))
    score -= seam.previous.wordClass === "vehicle" || amount.value > 1_000 ? 4 : 0.5;
  if (last.key === "um") score -= 2;
  return score;
}

export function pricesAt(scene: Scene, from: number): Piece[] {
  const { key } = tokenAt(scene.tokens, from);
  const prefixed =
    Object.hasOwn(PREFIXES, key) && tokenAt(scene.tokens, from + 1).pause < PAUSE.stop;
  const amounts = scene.amounts[from + (prefixed ? 1 : 0)] ?? [];
  return amounts.map((amount) => {
    const fit = amount.marked
      ? MARKED_MONEY + (prefixed ? 1 : 0)
      : scoreUnmarked(scene, from, amount, prefixed);
    return pieceOf(from, amount.to, fit - amount.cost, {
      type: "price",
      cents: centsOf(amount.value),
      basis: prefixed ? PREFIXES[key] : undefined,
      marked: amount.marked,
    });
  });
}

const RECENT = 12;

/** Whether the noun at this position was said just before, as in "3 portas a 80 a porta". */
export function repeatsNoun({ tokens }: Scene, at: number): boolean {
  const noun = following(tokens, at);
  return (
    isContent(noun) &&
    tokens.slice(Math.max(0, at - RECENT), at).some((token) => token.singular === noun.singular)
  );
}

/** "O metro", "por hora", "/m²", "cada saco", "por porta". */
function eachAt(scene: Scene, from: number): Piece[] {
  const { tokens } = scene;
  const { key } = tokenAt(tokens, from);
  const isArticle = key === "o" || key === "a";

  if (!isArticle && !["por", "cada", "/", "pelo", "pela", "para"].includes(key)) return [];
  const noun = following(tokens, from + 1);
  const unit = noun.key === noun.singular ? unitAt(tokens, from + 1) : undefined;
  // "O galão de tinta" starts a line more often than it ends one.
  const goesOn = following(tokens, from + 2).key === "de" && isContent(following(tokens, from + 3));
  if (unit)
    return [pieceOf(from, from + 2, goesOn ? -0.5 : 2.5, { type: "basis", basis: "each", unit })];
  if (!isContent(noun) || noun.key !== noun.singular) return [];
  const score = repeatsNoun(scene, from + 1)
    ? isArticle
      ? 0.5
      : 2
    : isArticle || key.startsWith("pel")
      ? undefined
      : 0.5;
  return score === undefined
    ? []
    : [pieceOf(from, from + 2, score, { type: "basis", basis: "each" })];
}

/** "As duas", "os três metros". */
function totalAt(scene: Scene, from: number): Piece[] {
  const { tokens, numerals } = scene;
  if (
    !/^(as|os|pelas|pelos|das|dos)$/.test(tokenAt(tokens, from).key) ||
    !following(tokens, from + 1).key
  )
    return [];
  return (numerals[from + 1] ?? []).flatMap(({ value: count, to, cost }) => {
    if (count < 2 || count > 1_000) return [];
    // "A instalação dos dois" points back at things, and counts nothing.
    if (tokenAt(tokens, from).key.startsWith("d"))
      return count <= 4 && !isContent(following(tokens, to))
        ? [pieceOf(from, to, 0.5, { type: "skip" })]
        : [];
    const unit = unitOf(following(tokens, to));
    const meaning = { type: "basis", basis: "total", count, unit } as const;
    const named = unit !== undefined || repeatsNoun(scene, to);
    const bare = pieceOf(from, to, (isPlural(following(tokens, to)) ? -1 : 2) - cost, meaning);
    return named ? [bare, pieceOf(from, to + 1, 2 - cost, meaning)] : [bare];
  });
}

export const basesAt = (scene: Scene, from: number): Piece[] => [
  ...eachAt(scene, from),
  ...totalAt(scene, from),
];
