import type { Span } from "../types";
import type { WordClass } from "./lexicon";

/** How strongly punctuation parts a token from the one before it. */
export const PAUSE = { none: 0, comma: 1, stop: 2, line: 3 } as const;

export interface Token extends Span {
  /** As said, with an abbreviation written out. */
  text: string;
  key: string;
  singular: string;
  wordClass: WordClass;
  digits: boolean;
  capitalised: boolean;
  pause: number;
  /** No space comes before it: the "mm" of "4mm". */
  glued: boolean;
}

/** Token positions; `to` is exclusive. */
export interface Range {
  from: number;
  to: number;
}

const NO_TOKEN: Token = {
  text: "",
  key: "",
  singular: "",
  wordClass: "symbol",
  digits: false,
  capitalised: false,
  pause: PAUSE.line,
  glued: false,
  start: 0,
  end: 0,
};

/** Beyond either end there is an empty token on a line of its own, so rules can look around freely. */
export const tokenAt = (tokens: readonly Token[], index: number): Token =>
  tokens[index] ?? NO_TOKEN;

/** The token at `index`, unless punctuation parts it from the one before. */
export function following(tokens: readonly Token[], index: number): Token {
  const token = tokens[index];
  return token && token.pause === PAUSE.none ? token : NO_TOKEN;
}

export function spanOf(tokens: readonly Token[], { from, to }: Range): Span {
  return { start: tokenAt(tokens, from).start, end: tokenAt(tokens, to - 1).end };
}

const classSet = (...names: WordClass[]) => new Set<WordClass>(names);
const GLUE = classSet("article", "preposition", "link", "noise", "filler", "lead", "symbol");
const ACTIONS = classSet("verb", "work");
const THINGS = classSet("supply", "fixture");

/** Words that may be passed over without changing what a line means. */
export const isGlue = (token: Token): boolean => GLUE.has(token.wordClass);
export const isAction = (token: Token): boolean => ACTIONS.has(token.wordClass);
export const isThing = (token: Token): boolean => THINGS.has(token.wordClass);

export const isContent = (token: Token): boolean =>
  !GLUE.has(token.wordClass) && token.wordClass !== "number" && token.wordClass !== "talk";

export const isPlural = (token: Token): boolean => isContent(token) && token.singular !== token.key;
