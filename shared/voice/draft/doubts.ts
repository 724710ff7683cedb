import type { Scene } from "../clauses/scene";
import { spanOf } from "../tokens/token";
import type { Doubt, LineValues } from "../types";
import { type Composition, subtotalOfLines } from "./compose";
import { isWithinLimits, type PricedLine } from "./lines";

const valuesOf = ({ description, quantity, unit, unitPrice }: LineValues): LineValues => ({
  description,
  quantity,
  unit,
  unitPrice,
});
const totalOf = ({ lines }: Composition) => subtotalOfLines(lines.map(({ line }) => line));
const sameFigures = (a: LineValues, b: LineValues) =>
  a.quantity === b.quantity && a.unitPrice === b.unitPrice;

export const isNew = ({ entry }: PricedLine): boolean => entry.openIndex === undefined;

/** The questions that a line raises by itself. */
export function lineDoubts(scene: Scene, added: readonly PricedLine[]): Doubt[] {
  return added.flatMap(({ entry, line: values, eachOrTotal, alternatives }, line): Doubt[] => {
    const span = spanOf(scene.tokens, entry);
    if (eachOrTotal && isWithinLimits(eachOrTotal.each)) {
      const spoken = { spokenPrice: entry.cents ?? 0, spokenQuantity: eachOrTotal.each.quantity };
      return [{ type: "eachOrTotal", span, line, ...spoken, ...eachOrTotal }];
    }
    const readings = [valuesOf(values), ...alternatives];
    if (readings.length > 1) return [{ type: "lineReading", span, line, readings }];
    // "Placa nova 420 ou recondicionada 260": the client is to choose, and both are added up.
    return line > 0 && scene.tokens[entry.from - 1]?.key === "ou"
      ? [{ type: "unclear", span }]
      : [];
  });
}

/** The question that a near-equal reading with another total raises, if it has another total. */
export function rivalDoubt(scene: Scene, best: Composition, rival: Composition): Doubt | undefined {
  if (totalOf(best) === totalOf(rival)) return undefined;
  const [ours, theirs] = [best.lines.filter(isNew), rival.lines.filter(isNew)];
  const differing = ours.filter(
    ({ line }, at) => !theirs[at] || !sameFigures(line, theirs[at].line),
  );
  const first = differing[0] ?? theirs[ours.length];
  if (!first) return undefined;
  const line = ours.indexOf(first);
  const other = theirs[line];
  const span = spanOf(scene.tokens, first.entry);
  return other && differing.length === 1 && ours.length === theirs.length
    ? { type: "lineReading", span, line, readings: [valuesOf(first.line), valuesOf(other.line)] }
    : { type: "unclear", span };
}

/** One question for each stretch of words is enough. */
export function withoutRepeats(doubts: readonly Doubt[]): Doubt[] {
  const starts = new Set<number>();
  return doubts.filter(({ span }) => !starts.has(span.start) && starts.add(span.start));
}
