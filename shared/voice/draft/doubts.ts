import { type Scene, seamAt } from "../clauses/scene";
import { cardinalOf } from "../numbers/cardinals";
import { following, PAUSE, type Range, spanOf, tokenAt } from "../tokens/token";
import type { Doubt, LineValues } from "../types";
import { CONDITIONS } from "../vocabulary/markers";
import type { Composition } from "./compose";
import { isInMetres } from "./measure";
import { isOpen } from "./entry";
import { isWithinLimits, type PricedLine, sumOf } from "./lines";

const valuesOf = ({ description, quantity, unit, unitPrice }: LineValues): LineValues => ({
  description,
  quantity,
  unit,
  unitPrice,
});

const sameFigures = (a: LineValues, b?: LineValues) =>
  a.quantity === b?.quantity && a.unitPrice === b.unitPrice;

export const addedLines = ({ lines }: Composition): PricedLine[] =>
  lines.filter(({ entry }) => !isOpen(entry));

export const unclear = ({ tokens }: Scene, range: Range): Doubt => ({
  type: "unclear",
  span: spanOf(tokens, range),
});

/** "Trezentos e vinte cinco metros" is 320 and 5, unless it was 300 and 25. */
function mayRunOn({ tokens }: Scene, { to }: Range): boolean {
  const [hundreds = 0, , tens = 0] = [to - 3, to - 2, to - 1].map((at) =>
    cardinalOf(tokenAt(tokens, at)),
  );
  const units = cardinalOf(following(tokens, following(tokens, to).key === "e" ? to + 1 : to)) ?? 0;
  return hundreds >= 200 && tens >= 20 && tens < 100 && units > 1 && units < 10;
}

function isShaky(
  scene: Scene,
  { entry, line, loose, priceFromList }: PricedLine,
  next?: PricedLine,
): boolean {
  // "Placa nova 420 ou recondicionada 260": the client is to choose, and both are added up.
  const isOption = tokenAt(scene.tokens, entry.from - 1).key === "ou";
  // "Três prateleiras e os suportes, 240": the price may be for both.
  const mayShare =
    line.unitPrice === null &&
    !entry.priceToCome &&
    !!next?.entry.cents &&
    next.entry.from - entry.to < 3;
  // "A 30 o metro", and no word of how many metres.
  const lacksMeasure =
    (entry.basis === "each" || priceFromList) &&
    line.quantity === 1 &&
    entry.quantity === undefined &&
    isInMetres(line.unit);
  const otherUnit =
    priceFromList &&
    !!entry.unit &&
    entry.unit !== line.unit &&
    entry.unit !== "un" &&
    !isInMetres(line.unit);
  // "Se precisar de massa, cobro mais 200".
  const isConditional =
    CONDITIONS.has(seamAt(scene, entry.from).previous.key) &&
    seamAt(scene, entry.from).pause < PAUSE.stop;
  return (
    entry.shaky ||
    mayRunOn(scene, entry) ||
    loose ||
    isConditional ||
    isOption ||
    mayShare ||
    lacksMeasure ||
    otherUnit
  );
}

/** The questions that the new lines raise by themselves. */
export function lineDoubts(scene: Scene, added: readonly PricedLine[]): Doubt[] {
  return added.flatMap((priced, line): Doubt[] => {
    const { entry, eachOrTotal, alternatives } = priced;
    const span = spanOf(scene.tokens, entry);
    if (eachOrTotal && isWithinLimits(eachOrTotal.each) && isWithinLimits(eachOrTotal.total)) {
      const spoken = { spokenPrice: entry.cents ?? 0, spokenQuantity: eachOrTotal.each.quantity };
      return [{ type: "eachOrTotal", span, line, ...spoken, ...eachOrTotal }];
    }
    const readings = [valuesOf(priced.line), ...alternatives.filter(isWithinLimits)];
    if (readings.length > 1) return [{ type: "lineReading", span, line, readings }];
    return isShaky(scene, priced, added[line + 1]) ? [unclear(scene, entry)] : [];
  });
}

/** The question that a near-equal reading raises, if it comes to another total. */
export function rivalDoubt(scene: Scene, best: Composition, rival: Composition): Doubt[] {
  if (sumOf(best.lines) === sumOf(rival.lines)) return [];
  const [ours, theirs] = [addedLines(best), addedLines(rival)];
  const differing = ours.filter(({ line }, at) => !sameFigures(line, theirs[at]?.line));
  const first = differing[0] ?? theirs[ours.length];
  if (!first) return [];

  const line = ours.indexOf(first);
  const other = theirs[line];
  if (!other || differing.length > 1 || ours.length !== theirs.length)
    return [unclear(scene, first.entry)];
  const readings = [valuesOf(first.line), valuesOf(other.line)];
  return [{ type: "lineReading", span: spanOf(scene.tokens, first.entry), line, readings }];
}

/** One question for each stretch of words is enough. They are put in the order said. */
export function inOrder(doubts: readonly Doubt[]): Doubt[] {
  const starts = new Set<number>();
  return doubts
    .filter(({ span }) => !starts.has(span.start) && starts.add(span.start))
    .sort((a, b) => a.span.start - b.span.start);
}
