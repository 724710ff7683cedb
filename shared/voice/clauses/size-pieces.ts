import type { Numeral } from "../numbers/cardinals";
import { unitAt } from "../numbers/units";
import { keySet, spreadWords, valueByWord } from "../tokens/keys";
import { following, isAction, isContent, isThing, PAUSE, tokenAt } from "../tokens/token";
import {
  MEASURING_UNITS,
  SIZE_LABELS,
  SIZE_PARTS,
  SIZE_UNITS,
  SIZE_WORDS,
  USUAL_SIZES,
} from "../vocabulary/measures";
import { DENOMINATORS } from "../vocabulary/numbers";
import { dimensionsAt, printNumber } from "./dimensions";
import { type Piece, pieceOf, type Size } from "./piece";
import { type Scene, seamAt } from "./scene";

const sizeUnits = spreadWords(SIZE_UNITS);
const sizeWords = keySet(SIZE_WORDS);
const sizeParts = keySet(SIZE_PARTS);
const sizeLabels = keySet(SIZE_LABELS);
const usualSizes = spreadWords(USUAL_SIZES);
const denominators = valueByWord(DENOMINATORS, Number);

/** How far back a thing's name may be from its size: "disjuntor bipolar de 25". */
const NAME_REACH = 4;

/** How to print the word at this position, if it makes the number before it a size. */
export function sizeUnitAt({ tokens }: Scene, at: number): string | undefined {
  const word = following(tokens, at);
  if (word.key === "ah" && word.text === word.key && !word.glued) return undefined;
  if (word.text === "A" || (word.key === "a" && word.glued)) return "A";
  return sizeUnits.get(word.singular) ?? (sizeWords.has(word.singular) ? word.text : undefined);
}

function printSize({ tokens }: Scene, from: number, { value, to }: Numeral): string {
  const said = tokens.slice(from, to);
  if (said.some((token) => token.key === "/")) return said.map((token) => token.text).join("");
  if (tokenAt(tokens, to - 1).key === "mil" && value > 1_000)
    return `${printNumber(value / 1_000)} mil`;
  if (value === 0.5) return "1/2";
  const [first] = said;
  const isEngine = tokenAt(tokens, from - 1).wordClass === "vehicle";
  return first?.digits && said.length === 1
    ? isEngine
      ? first.text
      : first.text.replace(/\.(?=\d\d?$)/, ",")
    : printNumber(value);
}

/** Whether the thing just named is sold in this size. */
export function isUsualSize({ tokens }: Scene, from: number, value: number): boolean {
  for (let at = from - 1; at >= from - NAME_REACH; at--) {
    const token = tokenAt(tokens, at);
    const isEngine = /^[12][.,]\d$/.test(token.text) || value >= 1_960;
    if ((token.wordClass === "number" && !isEngine) || tokenAt(tokens, at + 1).pause > PAUSE.comma)
      return false;
    if (usualSizes.get(token.singular)?.includes(value)) return true;
    if (token.wordClass === "vehicle")
      return (
        (value >= 1_960 && value <= 2_040) ||
        (value >= 1 && value <= 3 && !Number.isInteger(value)) ||
        [1, 125, 150, 160, 250, 300].includes(value)
      );
  }
  return false;
}

function sizesOf(scene: Scene, from: number, numeral: Numeral): Piece[] {
  const { tokens } = scene;
  const { value, to, cost } = numeral;
  const seam = seamAt(scene, from);
  const next = following(tokens, to);
  const text = printSize(scene, from, numeral);
  const size = (end: number, score: number, printed: string, measure?: Size["measure"]) =>
    pieceOf(from, end, score - cost, { type: "size", text: printed, measure });

  const usual = isUsualSize(scene, from, value);
  const hangs =
    (seam.preposition === "de" || seam.preposition === "com") && !isAction(seam.previous);
  const sizeUnit = sizeUnitAt(scene, to);
  const pieces: Piece[] = [];
  if (sizeUnit) {
    const disagrees =
      value > 1 &&
      sizeUnit === next.text &&
      next.key === next.singular &&
      next.key.length > 2 &&
      !/^(tera|giga|mega|kva|kwp)$/.test(next.key);
    const joined = /^["°]$/.test(sizeUnit) || (next.glued && next.key === "d");
    if (!disagrees)
      pieces.push(size(to + 1, seam.link ? 0.5 : 3, `${text}${joined ? "" : " "}${sizeUnit}`));
  }
  const unit = next.key ? unitAt(tokens, to) : undefined;
  if (unit && MEASURING_UNITS.includes(unit)) {
    const isShortLength =
      unit === "m" && value < 3 && !Number.isInteger(value) && seam.previous.wordClass !== "work";
    const score =
      usual && unit !== "m"
        ? 3.6
        : hangs
          ? 2.8
          : isShortLength
            ? 2.2
            : unit === "m" || unit === "L" || unit === "kg"
              ? 1.5
              : -1;
    pieces.push(
      size(
        to + 1,
        score,
        `${text} ${next.key === "ml" ? "ml" : next.key.length > 3 && unit === "L" ? next.text : unit}`,
        { value, unit },
      ),
    );
  }
  if (
    sizeParts.has(next.singular) &&
    value > 1 === (next.key !== next.singular) &&
    isContent(seam.previous) &&
    !isAction(seam.previous) &&
    !seam.link
  ) {
    pieces.push(size(to + 1, hangs ? 3 : 2, `${text} ${next.text}`));
  }
  const denominator = denominators.get(next.key);
  if (
    denominator &&
    value < denominator &&
    (seam.previous.wordClass === "supply" || seam.previous.wordClass === "unknown")
  ) {
    pieces.push(size(to + 1, 3.2, `${value}/${denominator}`));
  }
  if (
    next.glued &&
    isContent(next) &&
    !unit &&
    !sizeUnit &&
    next.key !== "x" &&
    next.key !== "cada"
  )
    pieces.push(size(to + 1, 1, `${text}${next.text}`));

  const labelled = sizeLabels.has(tokenAt(tokens, from - 1).key);
  const looksLikeSize =
    text.includes("/") || (/^\d[.,]\d$/.test(tokenAt(tokens, from).text) && isThing(seam.previous));
  const isArticle = value === 1 && !tokenAt(tokens, from).digits;
  let score = labelled
    ? 3
    : looksLikeSize
      ? 2
      : usual && !isArticle
        ? hangs
          ? 2
          : 1
        : hangs
          ? -0.5
          : -2.7;
  if (unit || sizeUnit) score -= 2;
  if (seam.pause > PAUSE.none || seam.link || seam.lead) score -= 2;
  return [...pieces, size(to, score, text)];
}

/** "Pneu 175 70 14", "pneu 175/70 R14", "pneu 90/90-18". */
function tyreAt(scene: Scene, from: number): Piece[] {
  const { tokens, numerals } = scene;
  if (
    !tokens.slice(Math.max(0, from - NAME_REACH), from).some(({ singular }) => singular === "pneu")
  )
    return [];
  const numberAt = (at: number, least: number, most: number) =>
    numerals[at + (/^(\/|barra|por|r|aro)$/.test(tokenAt(tokens, at).key) ? 1 : 0)]?.find(
      ({ value }) => value >= least && value <= most,
    );
  const width = numberAt(from, 60, 335);
  const profile = width && numberAt(width.to, 30, 100);
  if (!width || !profile) return [];
  const rim = numberAt(profile.to, 10, 22);
  const text = `${width.value}/${profile.value}${rim ? `-${rim.value}` : ""}`;
  const isWritten = tokenAt(tokens, width.to).key === "/";
  return [pieceOf(from, (rim ?? profile).to, rim ? 6 : isWritten ? 3 : 0, { type: "size", text })];
}

/** The readings of a number as part of a description: "fio 2,5", "split 9 mil", "Gol 2012". */
export function sizesAt(scene: Scene, from: number): Piece[] {
  const dimensions = dimensionsAt(scene, from).map(({ text, to, cost, area }) => {
    const written = tokenAt(scene.tokens, to - 1).glued;
    return pieceOf(from, to, (written ? 2.8 : 2.5) - cost, {
      type: "size",
      text,
      measure: area ? { value: area, unit: "m²" } : undefined,
    });
  });
  return [
    ...dimensions,
    ...tyreAt(scene, from),
    ...(scene.numerals[from] ?? []).flatMap((numeral) => sizesOf(scene, from, numeral)),
  ];
}
