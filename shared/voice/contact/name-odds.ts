import { inOneName, isSavedWord } from "../knowledge/clients";
import type { Speech } from "../numbers/speech";
import { unitOf } from "../numbers/units";
import { firstOf, type Rule, sumOf } from "../rules";
import { isListed } from "../tokens/lexicon";
import {
  following,
  isAction,
  isContent,
  isPlural,
  PAUSE,
  type Range,
  type Token,
  tokenAt,
} from "../tokens/token";
import { WANTS } from "../vocabulary/markers";
import type { NameSearch } from "./name-extent";
import { isBusiness, isFirstName, isPersonal, titleOf } from "./proper-names";

interface Name {
  first: Token;
  /** Its last word, if it has more than one. */
  last: Token | undefined;
  /** Its first word is an everyday one. */
  common: boolean;
  saved: boolean;
  titled: boolean;
  /** Nothing of substance was said before it. */
  opening: boolean;
  /** The text gives names no capitals, so their lack says nothing. */
  uncased: boolean;
  /** Its cue hangs from no thing: "é pro leomar", not "bucha pro drywall". */
  apart: boolean;
  alone: boolean;
  beforeDetails: boolean;
  beforeLine: boolean;
}

const beginsSentence = ({ first }: Name) => first.pause >= PAUSE.stop;

const FIRST_WORD: Rule<Name>[] = [
  [3, (n) => isBusiness(n.first) && !!n.last?.capitalised],
  [1.5, (n) => isBusiness(n.first) && !!n.last],
  [3, (n) => isFirstName(n.first) && (!n.common || n.first.capitalised)],
  [0, (n) => isFirstName(n.first)],
  [-3, (n) => n.common],
  [1.5, (n) => !!n.last && isPersonal(n.last)],
];

const SURROUNDINGS: Rule<Name>[] = [
  [4, (n) => n.titled],
  [3, (n) => n.saved],
  [1, (n) => n.opening],
  [1.5, (n) => n.first.capitalised && !beginsSentence(n)],
  [1.5, (n) => n.first.capitalised && !beginsSentence(n) && (!n.common || n.titled)],
  [1.5, (n) => n.first.capitalised && beginsSentence(n) && n.alone],
  [
    1.5,
    (n) => n.first.capitalised && beginsSentence(n) && n.opening && n.first.wordClass === "unknown",
  ],
  [
    1.5,
    (n) => n.opening && n.beforeLine && (n.first.wordClass === "unknown" || isBusiness(n.first)),
  ],
  [2, (n) => n.beforeDetails && !n.common],
  [
    1.5,
    (n) =>
      n.uncased &&
      !n.first.capitalised &&
      n.first.wordClass === "unknown" &&
      (n.apart || n.opening),
  ],
  [
    1.5,
    (n) =>
      n.uncased && !n.first.capitalised && n.first.wordClass === "unknown" && n.opening && n.alone,
  ],
  [1.5, (n) => n.uncased && isBusiness(n.first) && !!n.last && n.first.wordClass !== "place"],
  [1.5, (n) => n.uncased && isFirstName(n.first) && !!n.last && isPersonal(n.last)],
];

/** Whether a whole line starts here, so that the word before cannot be part of it. */
function startsLine({ tokens, numerals }: Speech, at: number): boolean {
  const count = numerals[at]?.[0];
  const word = tokenAt(tokens, count?.to ?? at);
  if (!count) return isAction(word) || WANTS.has(word.key);
  if (unitOf(word)) return following(tokens, count.to + 1).key === "de";
  return isPlural(word) && word.wordClass !== "term" && count.value <= 20;
}

const OPENING_WORDS = 6;
const CASE_SAMPLE = 60;

/** How much the words themselves, cue aside, look like the client's name. */
export function oddsOfName(
  { speech, book, taken }: NameSearch,
  { from, to }: Range,
  cueFrom: number,
): number {
  const { tokens } = speech;
  const first = tokenAt(tokens, from);
  const last = to > from + 1 ? tokenAt(tokens, to - 1) : undefined;
  // "Rudimar" only ends like a verb.
  const titled = from > cueFrom && titleOf(tokenAt(tokens, from - 1)) !== undefined;
  const onlySeemsCommon =
    !isListed(first) &&
    (first.capitalised ||
      titled ||
      tokenAt(tokens, from - 1).key === "cliente" ||
      isFirstName(first) ||
      isSavedWord(book, first.key));
  const isSavedName = last !== undefined && inOneName(book, first.key, last.key);
  const common = first.wordClass !== "unknown" && !onlySeemsCommon && !isSavedName;
  const name = {
    first,
    last,
    common,
    saved: last ? isSavedName : !common && isSavedWord(book, first.key),
    titled,
    uncased: !speech.tokens
      .slice(1, CASE_SAMPLE)
      .some(({ capitalised, pause }) => capitalised && pause < PAUSE.stop),
    apart:
      cueFrom < from &&
      (!isContent(tokenAt(tokens, cueFrom - 1)) || tokenAt(tokens, cueFrom).pause > PAUSE.none),
    opening:
      cueFrom < OPENING_WORDS &&
      !tokens.slice(0, cueFrom).some((token) => isContent(token) || token.wordClass === "number"),
    alone: tokenAt(tokens, to).pause > PAUSE.none,
    beforeDetails: taken[to] ?? false,
    beforeLine: startsLine(speech, to),
  };
  return firstOf(FIRST_WORD, name) + sumOf(SURROUNDINGS, name);
}
