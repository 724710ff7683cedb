import type { Statement } from "../clauses/clauses";
import type { Piece } from "../clauses/piece";
import type { Scene } from "../clauses/scene";
import { capitalise } from "../contact/proper-names";
import { keySet } from "../tokens/keys";
import { spellingOf } from "../tokens/lexicon";
import { isAction, isThing, PAUSE, type Token, tokenAt } from "../tokens/token";
import { NAMING_UNITS } from "../vocabulary/measures";

const ACRONYMS = keySet(
  "led pvc ppr mdf mdp dvr nvr hd ssd tv dr idr dps tbi npk cftv abs gnv usb hdmi rj45 ip tb gb hp cv acm",
);
const PRINTED_GLUE: Record<string, string> = {
  pra: "para",
  pro: "para o",
  pras: "para as",
  pros: "para os",
  mais: "e",
};

function printWord(token: Token): string {
  if (ACRONYMS.has(token.key) || /^\d+w\d+$/.test(token.key)) return token.text.toUpperCase();
  const spelled = token.text.includes(" ") ? undefined : spellingOf(token.key);
  const isKnown = token.wordClass !== "unknown" && token.wordClass !== "vehicle";
  const opensSentence =
    token.pause >= PAUSE.stop && token.text.slice(1) === token.text.slice(1).toLowerCase();
  return (
    (spelled?.includes("-") ? undefined : spelled) ??
    (isKnown || opensSentence ? token.text.toLowerCase() : token.text)
  );
}

/** The small words between two pieces of a description, without the filler among them. */
function glueBetween(scene: Scene, from: number, to: number): string[] {
  const between = scene.tokens.slice(from, to);
  const lastBreak = between.findLastIndex(
    (token, i) =>
      scene.taken[from + i] ||
      !/^(article|preposition|link|noise|filler|symbol)$/.test(token.wordClass),
  );
  return between
    .slice(lastBreak + 1)
    .filter(
      ({ wordClass, key }) =>
        wordClass === "article" || wordClass === "preposition" || /^(e|mais|\+|\/)$/.test(key),
    )
    .map((token) => PRINTED_GLUE[token.key] ?? token.text.toLowerCase());
}

function printPieces(scene: Scene, pieces: readonly Piece[]): string {
  const words: string[] = [];
  let glue: string[] = [];
  let last: Piece | undefined;
  for (const piece of pieces) {
    const { meaning } = piece;
    // Around a quantity the first glue is the right one: "troca de 3 metros de cano".
    if (last && last.meaning.type !== "quantity") glue = glueBetween(scene, last.to, piece.from);
    else if (last && glue.length === 0 && words.length > 0 && !isVerb(scene, pieces, last))
      glue = glueBetween(scene, last.to, piece.from);
    last = piece;
    if (meaning.type === "quantity") continue;
    const token = tokenAt(scene.tokens, piece.from);
    if (
      words.length > 0 &&
      token.pause === PAUSE.comma &&
      glue.length === 0 &&
      meaning.type === "word"
    )
      words.push(`${words.pop()},`);
    if (words.length > 0) words.push(...glue);
    words.push(meaning.type === "size" ? meaning.text : printWord(token));
    glue = [];
  }
  return words.join(" ");
}

function isVerb(scene: Scene, pieces: readonly Piece[], quantity: Piece): boolean {
  const before = pieces[pieces.indexOf(quantity) - 1];
  return before !== undefined && tokenAt(scene.tokens, before.from).wordClass === "verb";
}

/** Whether the unit's word is also the name of the thing: "2 diárias", "8 pontos de luz". */
function namesThing(scene: Scene, { wording, quantity }: Statement): boolean {
  if (!quantity?.noun || !quantity.unit) return false;
  const at = wording.findIndex(({ meaning }) => meaning === quantity);
  const [before, after] = [wording[at - 1], wording[at + 1]];
  if (!before && !after) return true;
  if (NAMING_UNITS.includes(quantity.unit)) {
    const noun = tokenAt(scene.tokens, (wording[at]?.to ?? 0) - 1).singular;
    const repeated = wording.some(
      (piece) =>
        piece.meaning.type === "word" && tokenAt(scene.tokens, piece.from).singular === noun,
    );
    return (
      !repeated &&
      (after !== undefined ||
        (before !== undefined && isAction(tokenAt(scene.tokens, before.from))))
    );
  }
  // A tin's capacity belongs to the tin, not to the paint.
  return (
    quantity.unit === "lata" &&
    !before &&
    quantity.value === 1 &&
    wording.some(({ meaning }) => meaning.type === "size")
  );
}

/** "A sala tem 5 por 4 de forro" is a line for the ceiling: the room only gave the measure. */
export function withoutSetting(
  { tokens, seams }: Scene,
  { wording, quantity }: Statement,
): Piece[] {
  const at = wording.findIndex(({ meaning }) => meaning === quantity);
  const measure = wording[at];
  if (!measure || !seams[measure.from]?.lead) return wording;
  const wordsOf = (pieces: Piece[]) =>
    pieces
      .filter(({ meaning }) => meaning.type === "word")
      .map(({ from }) => tokenAt(tokens, from));
  const namesOwnThing = wordsOf(wording.slice(at + 1)).some(
    (word) => word.wordClass === "work" || isThing(word),
  );
  return namesOwnThing && !wordsOf(wording.slice(0, at)).some(isAction)
    ? wording.slice(at)
    : wording;
}

/** A line's own words, fit to print: "Fio 2,5 mm". Empty where none were said. */
export function describe(scene: Scene, statement: Statement): string {
  const keepsNoun = namesThing(scene, statement);
  const pieces = withoutSetting(scene, statement).map((piece): Piece => {
    const { meaning } = piece;
    return meaning.type === "quantity" && keepsNoun
      ? { ...piece, meaning: { type: "size", text: meaning.noun?.toLowerCase() ?? "" } }
      : piece;
  });
  // "O teto da sala ... pra pintar" reads better with the verb first.
  const verbAt = pieces.findIndex(
    (piece) => tokenAt(scene.tokens, piece.from).wordClass === "verb",
  );
  const verb = pieces[verbAt];
  const trailsAlone =
    verb &&
    verbAt > 0 &&
    verbAt === pieces.length - 1 &&
    /^(pra|para)$/.test(scene.seams[verb.from]?.preposition ?? "") &&
    !isAction(tokenAt(scene.tokens, pieces[0]?.from ?? 0));
  const text = trailsAlone
    ? `${printPieces(scene, [verb])} ${printPieces(scene, pieces.slice(0, -1))}`
    : printPieces(scene, pieces);
  return capitalise(text.trim());
}
