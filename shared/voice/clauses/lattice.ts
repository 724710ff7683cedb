import type { WordClass } from "../tokens/lexicon";
import { isAction, isGlue, tokenAt } from "../tokens/token";
import { phrasePiecesAt } from "./phrase-pieces";
import { type Piece, pieceOf } from "./piece";
import { basesAt, pricesAt } from "./price-pieces";
import { quantitiesAt } from "./quantity-pieces";
import type { Scene } from "./scene";
import { isUsualSize, sizesAt } from "./size-pieces";

/** How a word scores inside a description, and inside prose. */
const WORD_FIT: Partial<Record<WordClass, [line: number, prose: number]>> = {
  verb: [0.3, -0.5],
  work: [0.4, -0.8],
  labour: [0.5, -1.2],
  vehicle: [0, 0.3],
  supply: [0.4, -0.6],
  fixture: [0.3, -0.5],
  term: [-1, 0.2],
};
const OTHER_WORD_FIT = [0, -0.3] as const;
const TALK_IN_PROSE = 0.3;
const NUMBER_IN_PROSE = -2.5;
const MONEY_IN_PROSE = -2;

function wordsAt(scene: Scene, from: number): Piece[] {
  const token = tokenAt(scene.tokens, from);
  const to = from + 1;
  const money = scene.amounts[from]?.find(({ marked }) => marked);
  const number = money ?? scene.numerals[from]?.[0];
  if (number) {
    const isArticle = number.to === to && !token.digits && number.value <= 1;
    if (!money && isUsualSize(scene, from, number.value))
      return [pieceOf(from, number.to, 0, { type: "prose", money: false })];
    const score = money ? MONEY_IN_PROSE : isArticle ? -0.3 : NUMBER_IN_PROSE;
    const prose = pieceOf(from, number.to, score, { type: "prose", money: !isArticle });
    // A second "um" in a line is only an article: "fazer um reparo com uma chapa".
    return isArticle ? [prose, pieceOf(from, to, -2, { type: "skip" })] : [prose];
  }
  if (isGlue(token)) return [pieceOf(from, to, 0, { type: "skip" })];

  if (token.wordClass === "talk")
    return [pieceOf(from, to, TALK_IN_PROSE, { type: "prose", money: false })];

  const mention = scene.mentions[from];
  const [inLine, inProse] = WORD_FIT[token.wordClass] ?? OTHER_WORD_FIT;
  return [
    pieceOf(from, to, inLine, {
      type: "word",
      listed: mention === "starts" || (mention === "known" && !isAction(token)),
    }),
    pieceOf(from, to, inProse, { type: "prose", money: false }),
  ];
}

/** Everything that the tokens from this position on may mean. There is always at least one way on. */
export function piecesAt(scene: Scene, from: number): Piece[] {
  if (scene.taken[from]) return [pieceOf(from, from + 1, 0, { type: "skip" })];
  const pieces = [
    ...wordsAt(scene, from),
    ...phrasePiecesAt(scene, from),
    ...pricesAt(scene, from),
    ...basesAt(scene, from),
  ];
  if (
    tokenAt(scene.tokens, from).wordClass === "number" ||
    tokenAt(scene.tokens, from).key === "duzia" ||
    scene.numerals[from]?.length
  ) {
    pieces.push(...quantitiesAt(scene, from), ...sizesAt(scene, from));
  }
  const free = pieces.filter(({ to }) => !scene.taken.slice(from, to).includes(true));
  return free.some(({ meaning }) => meaning.type === "prose" || meaning.type === "skip")
    ? free
    : [...free, pieceOf(from, from + 1, NUMBER_IN_PROSE, { type: "prose", money: true })];
}
