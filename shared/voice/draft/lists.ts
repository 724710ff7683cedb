import type { Statement } from "../clauses/clauses";
import type { Piece } from "../clauses/piece";
import { type Scene, seamAt } from "../clauses/scene";
import { isAction, isThing, PAUSE, tokenAt } from "../tokens/token";

function startsItem(scene: Scene, piece: Piece, item: readonly Piece[]): boolean {
  const seam = seamAt(scene, piece.from);
  const token = tokenAt(scene.tokens, piece.from);
  if (piece.meaning.type !== "word" || scene.mentions[piece.from] === "inside") return false;
  if ((!seam.link && seam.pause === PAUSE.none) || seam.preposition) return false;
  const namesWork = item.some(({ from }) => isAction(tokenAt(scene.tokens, from)));
  // "Lixar e pintar o portão" and "pintar sala e quarto" are one job each.
  return isAction(token) ? !isAction(seam.previous) : isThing(token) && !namesWork;
}

/** One price holds a list together. With none, each item will need its own: "cimento, areia e cal". */
export function splitUnpriced(scene: Scene, statement: Statement): Statement[] {
  if (statement.price || statement.intent !== "add") return [statement];
  const items: Piece[][] = [];
  for (const piece of statement.wording) {
    const item = items[items.length - 1];
    if (item && !startsItem(scene, piece, item)) item.push(piece);
    else items.push([piece]);
  }
  if (items.length < 2) return [statement];
  return items.map((wording, at) => ({
    ...statement,
    wording,
    from: wording[0]?.from ?? statement.from,
    to: at === items.length - 1 ? statement.to : (wording[wording.length - 1]?.to ?? statement.to),
    quantity: wording.some(({ meaning }) => meaning === statement.quantity)
      ? statement.quantity
      : undefined,
  }));
}
