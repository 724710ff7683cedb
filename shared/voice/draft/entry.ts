import type { ItemKind } from "../../model/item";
import type { Statement } from "../clauses/clauses";
import type { Basis } from "../clauses/piece";
import type { Scene } from "../clauses/scene";
import { type Terms, termsOf } from "../knowledge/terms";
import { type Range, type Token, tokenAt } from "../tokens/token";
import type { OpenLine } from "../types";
import { describe } from "./description";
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
}

/** The unit of the price tells which metres were meant: "40 metros a 20 o metro quadrado". */
function unitOf({ quantity, basis }: Statement): string | undefined {
  const [counted, priced] = [quantity?.unit, basis?.unit];
  if (counted === "m" && (priced === "m²" || priced === "m³")) return priced;
  return counted ?? (priced === "un" ? undefined : priced);
}

export function entryOf(scene: Scene, statement: Statement): Entry {
  const { from, to, quantity, price, basis, wording } = statement;
  const description = describe(scene, statement);
  const words = wording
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
