import { isFirstName } from "../contact/proper-names";
import { unitOf } from "../numbers/units";
import type { WordClass } from "../tokens/lexicon";
import { following, isAction, isGlue, isThing, tokenAt } from "../tokens/token";
import { MEASURING_UNITS } from "../vocabulary/measures";
import { type Piece, pieceOf, prose, skip } from "./piece";
import type { Scene } from "./scene";

/** How a word scores inside a description, and inside prose. */
type Fit = readonly [inLine: number, inProse: number];

const BY_CLASS: Partial<Record<WordClass, Fit>> = {
  verb: [0.3, -0.5],
  work: [0.4, -0.8],
  labour: [0.5, -1.2],
  supply: [0.4, -0.6],
  fixture: [0.3, -0.5],
  vehicle: [0, 0.3],
  term: [-1, 0.2],
};
const FIT = {
  other: [0, -0.3],
  strayUnit: [-2, -0.3],
  person: [-1.5, 0.3],
  subject: [-3, 0.3],
  listedWork: [0.4, -1.6],
} as const;
const TALK = 0.3;

/** "Tinta por conta dela" sells no paint; "tinta por conta da casa" gives it away. */
function isLeftToClient({ tokens }: Scene, at: number): boolean {
  const from = at + (following(tokens, at + 1).wordClass === "lead" ? 2 : 1);
  const [first, second, last] = [0, 1, 3].map((ahead) => following(tokens, from + ahead).key);
  return first === "por" && second === "conta" && last !== "casa";
}

function fitOf(scene: Scene, at: number): Fit {
  const token = tokenAt(scene.tokens, at);
  const unit = unitOf(token);
  if (unit && MEASURING_UNITS.includes(unit)) return FIT.strayUnit;
  if (token.capitalised && token.wordClass === "unknown" && isFirstName(token)) return FIT.person;
  // The "gela" of "não gela".
  if (
    token.wordClass === "unknown" &&
    following(scene.tokens, at) === token &&
    tokenAt(scene.tokens, at - 1).key === "nao"
  )
    return FIT.subject;
  if (isThing(token) && isLeftToClient(scene, at)) return FIT.subject;
  if (token.wordClass === "work" && scene.mentions[at] && !scene.seams[at]?.preposition)
    return FIT.listedWork;
  if (token.wordClass === "term" && scene.mentions[at] === "inside") return FIT.other;
  return BY_CLASS[token.wordClass] ?? FIT.other;
}

/** The readings of a word that is no number. */
export function wordAt(scene: Scene, from: number): Piece[] {
  const token = tokenAt(scene.tokens, from);
  const to = from + 1;
  if (isGlue(token)) return [skip(from, to)];
  if (token.wordClass === "talk") return [prose(from, to, TALK)];
  if (token.key === "duzia") return [pieceOf(from, to, 0, { type: "quantity", value: 12 })];

  const [inLine, inProse] = fitOf(scene, from);
  const mention = scene.mentions[from];
  const listed = mention === "starts" || (mention === "known" && !isAction(token));
  return [pieceOf(from, to, inLine, { type: "word", listed }), prose(from, to, inProse)];
}
