import { LIMITS } from "../../model/limits";
import { type Clauses, groupClauses } from "../clauses/clauses";
import type { Step } from "../clauses/paths";
import type { Scene } from "../clauses/scene";
import type { PriceList } from "../knowledge/price-list";
import type { Range } from "../tokens/token";
import type { OpenLine } from "../types";
import { type Entry, isOpen } from "./entry";
import { Ledger } from "./ledger";
import { isWithinLimits, type PricedLine, priceLine, sumOf, sumOfLines } from "./lines";
import { regroup } from "./lists";
import { whichAreLines } from "./setting";

/** What one reading of the dictation makes of the lines. */
export interface Composition {
  clauses: Clauses;
  /** The lines that were already open and are still there, and then the new ones. */
  lines: PricedLine[];
  removed: Entry[];
  /** Words that looked like a line and are not one. */
  unplaced: Range[];
  /** Words that the provider must check. */
  unsure: Range[];
}

/** "Massa corrida e pintura, 80 m²": work by the square metre with no area has its neighbour's. */
function shareAreas(lines: readonly PricedLine[]): void {
  lines.forEach((priced, at) => {
    const { entry, line, priceFromList } = priced;
    if (line.unit !== "m²" || line.quantity !== 1 || entry.quantity !== undefined) return;
    if (!priceFromList && entry.basis !== "each") return;
    const lender = [lines[at - 1], lines[at + 1]].find(
      (other) => other?.line.unit === "m²" && other.entry.quantity,
    );
    if (!lender) return;
    priced.line = { ...line, quantity: lender.line.quantity };
    priced.alternatives = [];
    entry.shaky = true;
  });
}

/** In "... e limpeza de piscina, dá 810", the 810 is no price if it is what the lines add up to. */
function unmaskSum(lines: PricedLine[], priceList: PriceList): void {
  const last = lines[lines.length - 1];
  if (!last?.entry.cents || lines.length < 2) return;
  const listed = priceLine({ ...last.entry, cents: undefined }, priceList);
  const addsUp = sumOf([...lines.slice(0, -1), listed]) === last.entry.cents;
  if (listed.priceFromList && addsUp) lines[lines.length - 1] = listed;
}

export function compose(
  scene: Scene,
  steps: readonly Step[],
  priceList: PriceList,
  openLines: readonly OpenLine[],
): Composition {
  const clauses = groupClauses(steps);
  const ledger = new Ledger(scene, openLines);
  for (const statement of regroup(scene, clauses.statements)) ledger.record(statement);
  const { entries, unplaced, unsure } = ledger;
  const candidates = entries
    .filter(({ removed }) => !removed)
    .map((entry) => priceLine(entry, priceList));
  shareAreas(candidates);
  unmaskSum(candidates, priceList);
  const areLines = whichAreLines(scene, candidates, clauses.prose);

  const lines: PricedLine[] = [];
  let subtotal = 0;
  candidates.forEach((candidate, at) => {
    const { entry, line } = candidate;
    const total = isWithinLimits(line) ? sumOfLines([line]) : Infinity;
    const fits = lines.length < LIMITS.lines && subtotal + total < LIMITS.cents;
    if (areLines[at] && fits) {
      lines.push(candidate);
      subtotal += total;
    } else if (!isOpen(entry) || entry.to > 0) {
      unplaced.push(entry);
      if (areLines[at]) unsure.push(entry);
    }
  });
  return { clauses, lines, removed: entries.filter(({ removed }) => removed), unplaced, unsure };
}
