import { DOTTED } from "../vocabulary/grammar-words";
import { keySet } from "./keys";
import { classOf, compoundsFrom } from "./lexicon";
import { following, PAUSE, type Token } from "./token";
import { readWord, wordOf } from "./word";

const TOKEN = new RegExp(
  [
    /r?\$/,
    /\d{1,2}w-?\d{2}(?!\d)/, // An oil grade.
    /\d+(?:[.,]\d+)*/,
    /(?<=\d)h(?=\d)|x(?=\d)|(?<=\d)m[23²³]?(?=x\d)/,
    /m[./]o(?!\p{L})|m\. ?(?:de )?obra|m obra|[pcs]\/|n[º°]/u,
    /\p{L}[\p{L}\p{M}\d²³]*(?:['’-]\p{L}[\p{L}\p{M}]*)*/u,
    /[%/+=×"”°½¼¾&]|(?<=\s)\?+|\?{2,}|(?<=\d):(?=\d)/,
  ]
    .map((part) => part.source)
    .join("|"),
  "giu",
);
const LIST_NUMBER = /(?<=^|\n)[ \t]*\d{1,2}(?:\)|[.º°](?=\s)|\s?[-–](?=\s*\p{L}))/gu;

const lightVerbs = keySet("fazer botar colocar");
const dotted = keySet(DOTTED);

function pauseIn(gap: string, afterAbbreviation: boolean): number {
  if (gap === " " || gap === "") return PAUSE.none;
  if (gap.includes("\n")) return PAUSE.line;
  if (afterAbbreviation && gap.trim() === ".") return PAUSE.none;
  if (/[.!?;•]/.test(gap) && !gap.includes("..")) return PAUSE.stop;
  return /[-–—,:().…|\t]/.test(gap) ? PAUSE.comma : PAUSE.none;
}

function readToken(said: string, start: number, gap: string, previous?: Token): Token {
  const glued = previous !== undefined && gap === "";
  const afterAbbreviation =
    previous !== undefined &&
    (dotted.has(previous.key) || previous.text.length > previous.end - previous.start);
  const pause = previous ? pauseIn(gap, afterAbbreviation) : PAUSE.line;
  // The "p" of "4p" abbreviates nothing.
  const word = glued && previous.digits ? readWord(said, false) : wordOf(said);
  const { text, key, singular, digits, capitalised } = word;
  const wordClass = pause === PAUSE.none ? word.classInSentence : word.wordClass;
  return {
    text,
    key,
    singular,
    wordClass,
    digits,
    capitalised,
    pause,
    glued,
    start,
    end: start + said.length,
  };
}

/** Makes one token of a name of several words, such as "mão de obra". */
function joinCompounds(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const first = tokens[at] as Token;
    const [key, ...words] =
      compoundsFrom(first.singular)?.find((compound) =>
        compound.every((word, i) => i < 2 || following(tokens, at + i - 1).singular === word),
      ) ?? [];
    if (!key) {
      joined.push(first);
      continue;
    }
    const parts = tokens.slice(at, at + words.length);
    joined.push({
      ...first,
      text: parts.map((part) => part.text).join(" "),
      key: parts.some((part) => part.key !== part.singular) ? `${key}s` : key,
      singular: key,
      wordClass: classOf(key, key),
      end: parts[parts.length - 1]?.end ?? first.end,
    });
    at += words.length - 1;
  }
  return joined;
}

/**
 * "Fazer o muro" is work, but in "fazer a pintura" and "botar a 120" the verb says nothing; and
 * "o vão" is an opening in a wall, not a verb.
 */
function settleHomonyms(tokens: Token[]): Token[] {
  tokens.forEach((token, at) => {
    if (token.key === "vao" && /^(o|um|do|no)$/.test(tokens[at - 1]?.key ?? ""))
      token.wordClass = "fixture";
    if (!lightVerbs.has(token.key)) return;
    const [next, after] = [following(tokens, at + 1), following(tokens, at + 2)];
    const isFigure = (word: Token) => word.wordClass === "number" || word.key === "r$";
    const takesPrice =
      /^(a|por|tudo)$/.test(next.key) &&
      (isFigure(after) || after.key === "por") &&
      tokens[at - 1]?.wordClass !== "preposition";
    const object = next.wordClass === "article" || /^uma?$/.test(next.key) ? after : next;
    if (takesPrice || (token.key === "fazer" && object.wordClass === "work"))
      token.wordClass = "lead";
  });
  return tokens;
}

/** Words, numbers and signs. Punctuation becomes each token's `pause`; anything else is dropped. */
export function tokenize(transcript: string): Token[] {
  const text = transcript.replace(LIST_NUMBER, (marker) => " ".repeat(marker.length));
  const tokens: Token[] = [];
  let previous: Token | undefined;
  for (const match of text.matchAll(TOKEN)) {
    const gap = text.slice(previous?.end ?? 0, match.index);
    previous = readToken(match[0], match.index, gap, previous);
    tokens.push(previous);
  }
  return settleHomonyms(joinCompounds(tokens));
}
