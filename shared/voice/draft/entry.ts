import type { ItemKind } from "../../model/item";
import type { Statement } from "../clauses/clauses";
import type { Basis, Quantity } from "../clauses/piece";
import type { Scene } from "../clauses/scene";
import { type Terms, termsOf } from "../knowledge/terms";
import { type Range, type Token, tokenAt } from "../tokens/token";
import type { OpenLine } from "../types";
import { describe, withoutSetting } from "./description";
import { kindOf } from "./kind";

/** A line as it was said, which later words may still correct. */
export interface Entry extends Range {
  description: string;
  terms: Terms;
  /** The words of the description. */
  words: Token[];
  kind: ItemKind;
  quantity: number | undefined;
  unit: string | undefined;
  cents: number | undefined;
  basis: Basis | undefined;
  priceToCome: boolean;
  /** "Serviço" or "material" came straight before it. */
  announced: boolean;
  /** Its place among the editor's lines, if it was there before this dictation. */
  openIndex?: number;
  removed?: boolean;
  /** It names only a thing, and takes the work from the line before. */
  tended?: boolean;
}

/** The unit of the price tells which metres were meant: "40 metros a 20 o metro quadrado". */
function unitOf({ quantity, basis }: Statement): string | undefined {
  const [counted, priced] = [quantity?.unit, basis?.unit];
  if (counted === "m" && (priced === "m²" || priced === "m³")) return priced;
  return counted ?? (priced === "un" ? undefined : priced);
}

/** "Duas grades de 2 por 1 a 300 o metro quadrado" is 4 m²: the size was a measure after all. */
function chargedByMeasure(statement: Statement): Statement {
  const { quantity, basis, wording } = statement;
  if (!basis?.unit || quantity?.unit) return statement;
  const fits = (unit: string) => unit === basis.unit || (unit === "m²" && basis.unit === "m");
  const size = wording.findLast(
    ({ meaning }) => meaning.type === "size" && meaning.measure && fits(meaning.measure.unit),
  );
  if (size?.meaning.type !== "size" || !size.meaning.measure) return statement;
  const { value, unit } = size.meaning.measure;
  const measured: Quantity = { type: "quantity", value: value * (quantity?.value ?? 1), unit };
  return {
    ...statement,
    quantity: measured,
    wording: wording.map((piece) => (piece === size ? { ...piece, meaning: measured } : piece)),
  };
}

export function entryOf(scene: Scene, said: Statement): Entry {
  const statement = chargedByMeasure(said);
  const { from, to, quantity, price, basis, wording } = statement;
  const description = describe(scene, statement);
  const words = withoutSetting(scene, statement)
    .filter(({ meaning }) => meaning.type === "word")
    .map((piece) => tokenAt(scene.tokens, piece.from));
  const unit = unitOf(statement);
  // "R$ 30 as três cópias".
  const counted = wording.find(({ meaning }) => meaning === quantity);
  const priceLeads =
    counted &&
    counted.from > from &&
    counted === wording[0] &&
    /^[ao]s$/.test(tokenAt(scene.tokens, counted.from - 1).key);
  return {
    from,
    to,
    description,
    terms: termsOf(description),
    words,
    kind: kindOf(words, unit, statement.heading),
    quantity: quantity?.value ?? basis?.count,
    unit,
    cents: price?.cents,
    basis: basis?.basis ?? price?.basis ?? (priceLeads ? "total" : undefined),
    priceToCome: statement.priceToCome,
    announced: statement.heading?.direct ?? false,
  };
}

export function entryOfOpenLine(line: OpenLine, openIndex: number): Entry {
  const { description, kind, quantity, unit, unitPrice } = line;
  return {
    from: 0,
    to: 0,
    description,
    terms: termsOf(description),
    words: [],
    kind,
    quantity,
    unit,
    cents: unitPrice ?? undefined,
    basis: "each",
    priceToCome: false,
    announced: true,
    openIndex,
  };
}
