import type { Range } from "../tokens/token";
import type { Deal, Heading, Intent, Piece, Price, PriceBasis, Quantity } from "./piece";
import type { Step } from "./search";

/** What was said of one line, before it is set against the other lines and the price list. */
export interface Statement extends Range {
  intent: Intent;
  /** The last "serviço" or "material" said, and whether it came straight before this line. */
  heading: { name: Heading; direct: boolean } | undefined;
  /** The words and sizes of its description, and the quantity, in the order said. */
  wording: Piece[];
  quantity?: Quantity;
  price?: Price;
  basis?: PriceBasis;
  priceToCome: boolean;
}

export interface Clauses {
  statements: Statement[];
  /** Runs of pieces that are about no line, each with the position where the clause before it ended. */
  prose: { after: number; pieces: Piece[] }[];
  deals: (Range & { deal: Deal })[];
}

function addTo(statement: Statement, piece: Piece): void {
  const { meaning } = piece;
  statement.to = piece.to;
  switch (meaning.type) {
    case "quantity":
      statement.quantity = meaning;
      statement.wording.push(piece);
      break;
    case "word":
    case "size":
      statement.wording.push(piece);
      break;
    case "price":
      statement.price = meaning;
      break;
    case "free":
      statement.price = { type: "price", cents: 0, basis: "each", marked: true };
      break;
    case "basis":
      statement.basis = {
        ...statement.basis,
        ...meaning,
        unit: meaning.unit ?? statement.basis?.unit,
      };
      break;
    case "priceToCome":
      statement.priceToCome = true;
      break;
    case "cue":
      statement.intent = meaning.intent;
      break;
  }
}

/** Groups a reading's steps into statements about lines, runs of prose, and deals. */
export function groupClauses(steps: readonly Step[]): Clauses {
  const clauses: Clauses = { statements: [], prose: [], deals: [] };
  let statement: Statement | undefined;
  let run: Piece[] | undefined;
  let after = 0;
  let heading: Statement["heading"];

  for (const { piece, opens } of steps) {
    const { meaning, from, to } = piece;
    if (meaning.type === "skip") continue;
    const isLineHeading =
      meaning.type === "heading" &&
      (meaning.heading === "service" || meaning.heading === "material");
    if (
      meaning.type === "term" ||
      meaning.type === "prose" ||
      (meaning.type === "heading" && !isLineHeading)
    ) {
      if (!run) clauses.prose.push({ after, pieces: (run = []) });
      run.push(piece);
      continue;
    }
    [run, after] = [undefined, to];
    if (meaning.type === "heading") heading = { name: meaning.heading, direct: true };
    else if (meaning.type === "deal") clauses.deals.push({ from, to, deal: meaning.deal });
    else {
      if (opens || !statement) {
        statement = { from, to, intent: "add", heading, wording: [], priceToCome: false };
        clauses.statements.push(statement);
        heading &&= { ...heading, direct: false };
      }
      addTo(statement, piece);
    }
  }
  return clauses;
}
