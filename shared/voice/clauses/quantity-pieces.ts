import type { Numeral } from "../numbers/cardinals";
import { andAHalf } from "../numbers/numerals";
import { unitAt } from "../numbers/units";
import { keySet, valueByWord } from "../tokens/keys";
import { following, isAction, isContent, isPlural, tokenAt } from "../tokens/token";
import { COUNTERS, NAMING_UNITS } from "../vocabulary/measures";
import { COLLECTIVES } from "../vocabulary/numbers";
import { dimensionsAt } from "./dimensions";
import { type Piece, pieceOf } from "./piece";
import { repeatsNoun } from "./price-pieces";
import { type Scene, seamAt } from "./scene";
import { sizeUnitAt } from "./size-pieces";

const collectives = valueByWord(COLLECTIVES, Number);
const counters = keySet(COUNTERS);
const announcers = keySet("são eram serão seriam foram vão quantidade");

const quantity = (from: number, { value, to, cost }: Numeral, score: number, rest = {}): Piece =>
  pieceOf(from, to, score - cost, { type: "quantity", value, ...rest });

/** "Duas horas", "dois metros e meio", "1h30". */
function withUnit(scene: Scene, from: number, numeral: Numeral): Piece[] {
  const { tokens, numerals } = scene;
  const unit = unitAt(tokens, numeral.to);
  const word = following(tokens, numeral.to);
  if (!unit || !word.key) return [];
  const to = numeral.to + 1;
  const keepsNoun =
    NAMING_UNITS.includes(unit) ||
    ["lata", "diária", "h"].includes(unit) ||
    word.singular === "peca";
  const rest = { unit, noun: keepsNoun ? word.text : undefined };
  // Days and months are more often a deadline or a warranty.
  const isTime = word.singular === "dia" || unit === "mês";
  const disagrees =
    numeral.value >= 2 && word.key === word.singular && word.key.length > 3 && unit !== "mês";
  const isSpan = isTime && /^(faz|ha|em|uns|ate)$/.test(tokenAt(tokens, from - 1).key);
  const score =
    (isSpan ? -2 : isTime ? 1 : 3) - (disagrees ? 2.5 : 0) - (numeral.value > 5_000 ? 3 : 0);
  const pieces =
    following(tokens, to).glued && following(tokens, to).digits
      ? []
      : [quantity(from, { ...numeral, to }, score, rest)];

  if (andAHalf(tokens, to)) {
    const startsAnother = unitAt(tokens, to + 2) ?? collectives.get(following(tokens, to + 2).key);
    const half = { ...numeral, value: numeral.value + 0.5, to: to + 2 };
    pieces.push(quantity(from, half, score + (startsAnother ? -2 : 1), rest));
  }
  const tailAt = following(tokens, to).key === "e" ? to + 1 : following(tokens, to).glued ? to : -1;
  const tail = numerals[tailAt]?.[0];
  if (tail && tail.value >= 10 && tail.value < 100 && (unit === "m" || unit === "h")) {
    const value = numeral.value + tail.value / (unit === "h" ? 60 : 100);
    const end =
      tail.to + (/^(centimetro|cm|minuto|min)$/.test(following(tokens, tail.to).singular) ? 1 : 0);
    pieces.push(quantity(from, { value, to: end, cost: numeral.cost }, score + 0.5, rest));
  }
  return pieces;
}

/** A count with no unit: "três tomadas", "são quatro", "2x". */
function bare(scene: Scene, from: number, numeral: Numeral): Piece[] {
  const { tokens } = scene;
  const { value, to } = numeral;
  const next = following(tokens, to);
  const collective = collectives.get(next.key);
  if (collective) return [quantity(from, { ...numeral, value: value * collective, to: to + 1 }, 4)];
  if (value === 0 || (next.glued && next.key !== "x")) return [];
  if (next.key === "x")
    return [
      quantity(
        from,
        { ...numeral, to: to + (next.glued ? 1 : 0) },
        isContent(following(tokens, to + 1)) && following(tokens, to + 1).wordClass !== "term"
          ? 2.5
          : 0,
      ),
    ];

  const announced = announcers.has(tokenAt(tokens, from - 1).key);
  const isArticle = value === 1 && !tokenAt(tokens, from).digits;
  let score = -2.5;
  if (unitAt(tokens, to) && next.key) score = -3;
  else if (isPlural(next) && value >= 2)
    score = sizeUnitAt(scene, to) && next.wordClass === "unknown" ? -1 : 2;
  else if (isContent(next))
    score = value === 1 ? 1 : value <= 20 && next.wordClass !== "verb" ? 0 : -2;
  else if (isArticle) score = next.key === "de" ? 0 : -1.5;
  else if (next.key === "de" && value <= 12) score = -1;
  else if (announced) score = 1.5;
  if (!Number.isInteger(value)) score -= 3;
  if (value > 30) score -= isPlural(next) ? 1 : 2;
  if (seamAt(scene, from).preposition === "de" && !isAction(seamAt(scene, from).previous))
    score -= 1;

  const pieces = [quantity(from, numeral, score, { awaitsNoun: isContent(next) })];
  const counts = counters.has(next.singular) || (isPlural(next) && repeatsNoun(scene, to));
  if (
    counts &&
    !/^(em|ate)$/.test(tokenAt(tokens, from - 1).key) &&
    !isAction(seamAt(scene, from).previous)
  )
    pieces.push(quantity(from, { ...numeral, to: to + 1 }, score + 0.2));
  return pieces;
}

export function quantitiesAt(scene: Scene, from: number): Piece[] {
  const { tokens, numerals } = scene;
  const first = tokenAt(tokens, from);
  const collective = collectives.get(first.key);
  if (collective === 12) return [pieceOf(from, from + 1, 1, { type: "quantity", value: 12 })];

  const pieces = (numerals[from] ?? []).flatMap((numeral) => [
    ...withUnit(scene, from, numeral),
    ...bare(scene, from, numeral),
  ]);
  for (const { area, to, cost } of dimensionsAt(scene, from)) {
    if (area) pieces.push(quantity(from, { value: area, to, cost }, 3.2, { unit: "m²" }));
  }
  return pieces;
}
