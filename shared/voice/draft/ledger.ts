import type { Statement } from "../clauses/clauses";
import type { Scene } from "../clauses/scene";
import { countShared, isNear, sizesClash } from "../knowledge/terms";
import { keySet } from "../tokens/keys";
import type { Range } from "../tokens/token";
import type { OpenLine } from "../types";
import { LAST_LINE } from "../vocabulary/phrases";
import { completeFrom } from "./ellipsis";
import { type Entry, entryOf, entryOfOpenLine } from "./entry";

export interface Ledger {
  entries: Entry[];
  /** Statements that made no line and changed none. */
  unplaced: Range[];
}

const lastLine = keySet(LAST_LINE);
/** No one corrects a line from further back, and looking further would make long texts slow. */
const MOST_LINES_BACK = 200;

function likeness(said: Entry, line: Entry): number {
  const nouns = said.terms.nouns.filter((noun) =>
    line.terms.nouns.some((other) => isNear(noun, other)),
  ).length;
  const actions = countShared(said.terms.actions, line.terms.actions);
  if (
    nouns + actions === 0 ||
    (nouns === 0 && said.terms.nouns.length > 0 && line.terms.nouns.length > 0)
  )
    return 0;
  if (actions === 0 && said.terms.actions.length > 0 && line.terms.actions.length > 0) return 0;
  const count = ({ terms }: Entry) => terms.nouns.length + terms.actions.length;
  const sizes = sizesClash(said.terms, line.terms)
    ? -0.25
    : countShared(said.terms.sizes, line.terms.sizes) / 4;
  return (nouns + actions) / count(said) + (nouns + actions) / count(line) / 4 + sizes;
}

/** The line that some words point back to; the later of two equals. */
function findTarget(entries: readonly Entry[], said: Entry, least: number): Entry | undefined {
  let [target, best]: [Entry | undefined, number] = [undefined, least];
  for (const entry of entries.slice(-MOST_LINES_BACK)) {
    const fit = entry.removed ? 0 : likeness(said, entry);
    if (fit >= best) [target, best] = [entry, fit];
  }
  return target;
}

const ratio = (a: number, b: number) => Math.abs(Math.log((a + 0.01) / (b + 0.01)));

/** "Não, quatro" may mean the count or the price: it replaces the one that it is nearer to. */
function settleBareNumber(said: Entry, statement: Statement, target: Entry): void {
  const { price, quantity } = statement;
  if (said.basis || said.unit || price?.marked || (price && quantity) || said.words.length > 0)
    return;
  const value = quantity?.value ?? (price ? price.cents / 100 : undefined);
  if (value === undefined || target.quantity === undefined) return;
  const isCount =
    target.cents === undefined || ratio(value, target.quantity) < ratio(value, target.cents / 100);
  if (isCount) [said.quantity, said.cents] = [value, undefined];
}

function patch(target: Entry, said: Entry): void {
  const renames =
    !target.description ||
    (said.terms.sizes.length > 0 && said.words.length > 0 && sizesClash(said.terms, target.terms));
  if (renames && said.description)
    Object.assign(target, {
      description: said.description,
      terms: said.terms,
      words: said.words,
      kind: said.kind,
    });
  target.quantity = said.quantity ?? target.quantity;
  if (said.unit && !(said.unit === "m" && target.unit?.startsWith("m"))) target.unit = said.unit;
  target.cents = said.cents ?? target.cents;
  target.basis = said.basis ?? target.basis;
  target.priceToCome ||= said.priceToCome;
  if (target.to === 0) target.from = said.from;
  if (target.to === 0 || said.from - target.to < 4) target.to = said.to;
}

class Bookkeeper implements Ledger {
  readonly unplaced: Range[] = [];
  private last: Entry | undefined;
  /** The figures that the last correction replaced: "são quinze, não doze" ends by denying one. */
  private replaced: (number | undefined)[] = [];

  constructor(
    private readonly scene: Scene,
    readonly entries: Entry[],
  ) {
    this.last = entries[entries.length - 1];
  }

  record(statement: Statement): void {
    const said = entryOf(this.scene, statement);
    if (statement.intent === "remove") this.remove(said);
    else if (statement.intent === "correct") this.correct(said, statement);
    else this.add(said, statement);
  }

  private remove(said: Entry): void {
    const pointsBack = said.words.every((word) => lastLine.has(word.key));
    const { last } = this;
    // "O nicho pode tirar": the thing was named first, and taken for a line.
    const namedFirst = pointsBack && last && last.cents === undefined && last.to >= said.from - 2;
    const earlier = namedFirst ? findTarget(this.entries.slice(0, -1), last, 0.5) : undefined;
    if (earlier) Object.assign(earlier, { removed: true, from: last?.from, to: said.to });
    const target = pointsBack ? last : findTarget(this.entries, said, 0.5);
    if (target) Object.assign(target, { removed: true, from: said.from, to: said.to });
    else if (said.cents === undefined) this.unplaced.push(said);
    else
      this.push({
        ...said,
        description: `Tirar ${said.description.toLowerCase()}`,
        kind: "service",
      });
  }

  private correct(said: Entry, statement: Statement): void {
    const hasFigures =
      said.quantity !== undefined || said.cents !== undefined || said.basis !== undefined;
    if (!hasFigures && !said.description) return;
    const named = said.words.length > 0 ? findTarget(this.entries, said, 0.5) : undefined;
    const { last } = this;
    const isUnfinished =
      last !== undefined &&
      last.cents === undefined &&
      !last.priceToCome &&
      last.openIndex === undefined;
    const target =
      named ?? (said.words.length === 0 || (isUnfinished && hasFigures) ? last : undefined);
    if (!target) return hasFigures ? this.add(said, statement) : void this.unplaced.push(said);

    const figures = [said.quantity, said.cents, said.cents && said.cents / 100];
    if (!said.description && figures.some((figure) => figure && this.replaced.includes(figure)))
      return;
    settleBareNumber(said, statement, target);

    if (!named && said.words.length > 0) {
      completeFrom(this.scene, said, target);
      target.description = "";
    }
    this.amend(target, said);
  }

  private amend(target: Entry, said: Entry): void {
    this.replaced = [said.quantity && target.quantity, said.cents && target.cents];
    patch(target, said);
    this.last = target;
  }

  /** With no word of correction, words about an earlier line fill in what it lacks. */
  private add(said: Entry, statement: Statement): void {
    const { last } = this;
    if (!said.description) {
      if (last && said.priceToCome && said.cents === undefined) last.priceToCome = true;
      else if (
        last &&
        (last.cents === undefined || said.cents === undefined || last.openIndex !== undefined)
      )
        this.amend(last, said);
      else this.unplaced.push(said);
      return;
    }
    const seam = this.scene.seams[statement.from];
    const target =
      findTarget(this.entries, said, 1) ??
      (said.description.toLowerCase() === last?.unit ? last : undefined);
    const isDefinite = seam?.article === true || seam?.pause !== 0;
    const countsFirst = statement.wording[0]?.meaning.type === "quantity";
    if (said.description.toLowerCase() === target?.unit) said.basis = "each";
    if (target && !said.announced && !countsFirst && isDefinite) {
      const fillsPrice = said.cents !== undefined && target.cents === undefined;
      const recounts = said.cents === undefined && said.quantity !== undefined && seam?.article;
      if (fillsPrice || recounts || target.openIndex !== undefined) return this.amend(target, said);
    }
    if (
      target?.openIndex !== undefined &&
      said.cents === undefined &&
      said.quantity !== undefined
    ) {
      const quantity = said.quantity + (seam?.link ? (target.quantity ?? 1) : 0);
      return this.amend(target, { ...said, quantity });
    }
    // "A sala é 4 por 5, o contrapiso a 30 o metro": the room only gave the measure.
    const lendsMeasure =
      last?.quantity &&
      last.unit?.startsWith("m") &&
      last.cents === undefined &&
      last.words[0]?.wordClass === "place";
    if (lendsMeasure && said.quantity === undefined && said.basis === "each") {
      Object.assign(said, { quantity: last.quantity, unit: last.unit, from: last.from });
      this.entries.pop();
    } else if (last) completeFrom(this.scene, said, last);
    this.push(said);
  }

  private push(entry: Entry): void {
    this.entries.push(entry);
    this.last = entry;
    this.replaced = [];
  }
}

/** Plays the statements in order over the lines already there: adding, correcting and removing. */
export function keepLedger(
  scene: Scene,
  statements: readonly Statement[],
  openLines: readonly OpenLine[],
): Ledger {
  const books = new Bookkeeper(scene, openLines.map(entryOfOpenLine));
  for (const statement of statements) books.record(statement);
  return books;
}
