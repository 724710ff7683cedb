import { LIMITS } from "../../model/limits";
import { subtotalOf } from "../../quote/totals";
import { type Clauses, groupClauses } from "../clauses/clauses";
import type { Scene } from "../clauses/scene";
import type { Step } from "../clauses/search";
import type { PriceList } from "../knowledge/price-list";
import { isAction, isGlue, isThing, PAUSE, type Range, tokenAt } from "../tokens/token";
import type { LineValues, OpenLine } from "../types";
import type { Entry } from "./entry";
import { splitUnpriced } from "./lists";
import { keepLedger } from "./ledger";
import { isWithinLimits, type PricedLine, priceLine } from "./lines";

/** What one reading of the dictation makes of the lines. */
export interface Composition {
  clauses: Clauses;
  /** The lines that were already open and are still there, and then the new ones. */
  lines: PricedLine[];
  removed: Entry[];
  /** Words that looked like a line and are not one. */
  unplaced: Range[];
}

export const subtotalOfLines = (lines: readonly LineValues[]): number =>
  subtotalOf(lines.map(({ quantity, unitPrice }) => ({ quantity, unitPrice: unitPrice ?? 0 })));

/**
 * Words with no price are a line if something shows that they were meant as one. Otherwise they
 * only set the scene, as "reforma da cozinha" does before the priced lines that make it up.
 */
function isMeant(
  { entry, line }: PricedLine,
  next: PricedLine | undefined,
  nothingPriced: boolean,
  inProse: boolean,
): boolean {
  if (!line.description) return false;
  if (entry.cents !== undefined || entry.priceToCome || entry.announced) return true;
  if (line.unitPrice !== null)
    return (
      !inProse ||
      entry.quantity !== undefined ||
      entry.terms.actions.length > 0 ||
      entry.terms.nouns.length > 1
    );
  const [head] = entry.words;
  if (head?.wordClass === "term") return false;
  const namesWork =
    head !== undefined && (isAction(head) || isThing(head) || head.wordClass === "labour");
  if (entry.quantity !== undefined && (entry.quantity !== 1 || entry.unit)) return true;
  return (
    namesWork &&
    (next?.entry.priceToCome === true || (!inProse && (nothingPriced || next === undefined)))
  );
}

/** Whether the same sentence runs on into talk, before or after. */
function touchesChatter(
  { tokens }: Scene,
  { from, to }: Range,
  chatter: ReadonlySet<number>,
): boolean {
  let [before, after] = [from - 1, to];
  while (isGlue(tokenAt(tokens, before)) && tokenAt(tokens, before + 1).pause < PAUSE.stop)
    before--;
  while (isGlue(tokenAt(tokens, after)) && tokenAt(tokens, after).pause < PAUSE.stop) after++;
  return (
    (chatter.has(before) && tokenAt(tokens, before + 1).pause < PAUSE.stop) ||
    (chatter.has(after) && tokenAt(tokens, after).pause < PAUSE.stop)
  );
}

export function compose(
  scene: Scene,
  steps: readonly Step[],
  priceList: PriceList,
  openLines: readonly OpenLine[],
): Composition {
  const clauses = groupClauses(steps);
  const { entries, unplaced } = keepLedger(
    scene,
    clauses.statements.flatMap((statement) => splitUnpriced(scene, statement)),
    openLines,
  );
  const candidates = entries
    .filter((entry) => !entry.removed)
    .map((entry) => priceLine(entry, priceList));
  const nothingPriced = candidates.every(
    ({ entry }) => entry.cents === undefined || entry.openIndex !== undefined,
  );

  const chatter = new Set(
    clauses.prose.flatMap(({ pieces: run }) =>
      run.some(
        ({ meaning }) =>
          meaning.type !== "prose" && !(meaning.type === "term" && meaning.topic === "notes"),
      )
        ? []
        : run.map(({ from }) => from),
    ),
  );

  const lines: PricedLine[] = [];
  let subtotal = 0;
  candidates.forEach((candidate, at) => {
    const total = isWithinLimits(candidate.line) ? subtotalOfLines([candidate.line]) : Infinity;
    const fits = lines.length < LIMITS.lines && subtotal + total < LIMITS.cents;
    if (
      fits &&
      isMeant(
        candidate,
        candidates[at + 1],
        nothingPriced,
        touchesChatter(scene, candidate.entry, chatter),
      )
    ) {
      lines.push(candidate);
      subtotal += total;
    } else if (candidate.entry.to > 0) unplaced.push(candidate.entry);
  });
  return { clauses, lines, removed: entries.filter((entry) => entry.removed), unplaced };
}
