import { valueByWord } from "../tokens/keys";
import { type Match, phraseBook, phrasesAt } from "../tokens/patterns";
import { following, isContent, PAUSE, tokenAt } from "../tokens/token";
import type { DiscountRule } from "../types";
import * as phrases from "../vocabulary/phrases";
import { TERM_PHRASES, type Topic } from "../vocabulary/terms";
import { type Heading, type Meaning, type Piece, pieceOf } from "./piece";
import { centsOf, MARKED_MONEY } from "./price-pieces";
import { type Scene, seamAt } from "./scene";

/** Makes a piece of a matched phrase, or turns it down on seeing the words around it. */
type Reader = (match: Match<unknown>, scene: Scene) => Piece | undefined;

const daysIn = valueByWord(phrases.DAYS_IN, Number);
/** A longer phrase beats the shorter ones inside it. */
const PER_TOKEN = 0.25;

function scored({ from, to, number }: Match<unknown>, score: number, meaning: Meaning): Piece {
  const numberFit = number ? (number.marked ? MARKED_MONEY : 0) - number.cost : 0;
  return pieceOf(from, to, score + numberFit + PER_TOKEN * (to - from), meaning);
}

const plain =
  (score: number, meaning: Meaning): Reader =>
  (match) =>
    scored(match, score, meaning);

const discount =
  (type: DiscountRule["type"], score: number): Reader =>
  (match, { tokens }) => {
    const said = match.number?.value ?? 0;
    const next = following(tokens, match.to);
    const isCount =
      type !== "percent" &&
      !match.number?.marked &&
      match.to === match.number?.to &&
      (said < 5 || next.key === "%" || (isContent(next) && next.key !== next.singular));
    if (isCount || (type === "percent" && said > 100)) return undefined;
    const rule = { type, value: type === "percent" ? said : centsOf(said) };
    return scored(match, score, { type: "deal", deal: { type: "discount", rule } });
  };

const sum =
  (score: number): Reader =>
  (match) =>
    scored(match, score, {
      type: "deal",
      deal: { type: "sum", cents: centsOf(match.number?.value ?? 0) },
    });

const validity: Reader = (match, { tokens, numerals }) => {
  const count = numerals[match.to]?.[0];
  const at = count?.to ?? match.to;
  const period = following(tokens, at);
  const inHours = /^(h|hora|hr|hs|hrs)$/.test(period.singular);
  const days = inHours ? 1 / 24 : daysIn.get(period.key);
  if (!count || (!days && tokenAt(tokens, match.from).key !== "validade") || period.key === "/")
    return undefined;
  const to =
    at + (days ? 1 : 0) + (/^(uteis|corridos)$/.test(following(tokens, at + 1).key) ? 1 : 0);
  const deal = { type: "validity", days: Math.ceil(count.value * (days ?? 1)) } as const;
  return scored({ ...match, to }, 5, { type: "deal", deal });
};

/** "15 dias de validade". */
const validityAfter: Reader = (match, { tokens }) => {
  const days = daysIn.get(tokenAt(tokens, match.number?.to ?? 0).key);
  if (!days || !match.number) return undefined;
  return scored(match, 5, {
    type: "deal",
    deal: { type: "validity", days: match.number.value * days },
  });
};

const ADJECTIVE =
  /^(eletric|hidraulic|divers|necessari|complet|tod|nov|usad|origin|basic|extra|gera)/;

const heading =
  (name: Heading): Reader =>
  (match, scene) => {
    const next = following(scene.tokens, match.to);
    const { preposition, article } = seamAt(scene, match.from);
    const isLineHeading = name === "service" || name === "material";
    // "Material de pintura" and "material elétrico" are lines of their own.
    const isNamed =
      ADJECTIVE.test(next.key) ||
      next.wordClass === "talk" ||
      (name === "material" && next.wordClass === "preposition");
    if (isLineHeading && isNamed) return undefined;
    const weak = isLineHeading && (article || (preposition !== "" && preposition !== "de"));
    const labelled = tokenAt(scene.tokens, match.to).pause > PAUSE.none;
    return scored(match, isLineHeading ? (weak ? -1 : labelled ? 2 : 1.5) : 5, {
      type: "heading",
      heading: name,
    });
  };

const term =
  (said: Topic): Reader =>
  (match, scene) => {
    // "No início" and "quando terminar" date a payment; "começo segunda" is the schedule.
    const { preposition, previous } = seamAt(scene, match.from);
    const dates =
      preposition !== "" ||
      /^(quando|que|metade|resto|restante)$/.test(previous.key) ||
      tokenAt(scene.tokens, match.from - 1).key === "%";
    const topic = said === "schedule" && dates && !match.number ? "time" : said;
    return scored(match, topic === "time" ? 1 : 1.7, { type: "term", topic });
  };

const book = phraseBook<Reader>([
  ...Object.entries(phrases.HEADINGS).map(
    ([name, patterns]) => [patterns, heading(name as Heading)] as [string[], Reader],
  ),
  ...Object.entries(TERM_PHRASES).map(
    ([topic, patterns]) => [patterns, term(topic as Topic)] as [string[], Reader],
  ),
  [phrases.EACH, plain(2, { type: "basis", basis: "each" })],
  [phrases.TOTAL, plain(1.5, { type: "basis", basis: "total" })],
  [phrases.FREE, plain(3, { type: "free" })],
  [phrases.PRICE_TO_COME, plain(2, { type: "priceToCome" })],
  [phrases.CORRECTIONS, plain(2, { type: "cue", intent: "correct", certain: true })],
  [["não"], plain(-0.5, { type: "cue", intent: "correct", certain: false })],
  [phrases.REMOVALS, plain(1, { type: "cue", intent: "remove", certain: true })],
  [phrases.DISCOUNTS.percent, discount("percent", 5)],
  [phrases.DISCOUNTS.amount, discount("amount", 4)],
  [phrases.DISCOUNTS.closeAt, discount("closeAt", 5)],
  [phrases.OFFERS, discount("closeAt", 1.5)],
  [phrases.SUMS, sum(2)],
  [phrases.BARE_SUMS, sum(0)],
  [phrases.VALIDITY, validity],
  [["# dias|dia|semana|semanas|mês|meses de validade"], validityAfter],
]);

export function phrasePiecesAt(scene: Scene, from: number): Piece[] {
  return phrasesAt(scene, book, from).flatMap((match) => match.meaning(match, scene) ?? []);
}
