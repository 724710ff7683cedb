import { type ClientBook, inOneName } from "../knowledge/clients";
import type { Speech } from "../numbers/speech";
import { isListed } from "../tokens/lexicon";
import { following, isAction, isGlue, isPlural, PAUSE, type Token, tokenAt } from "../tokens/token";
import { LINE_HEADINGS, NAME_OPENERS } from "../vocabulary/markers";
import {
  isBusiness,
  isFirstName,
  isParticle,
  isPersonal,
  isSurname,
  titleOf,
} from "./proper-names";

/** What the search for the client's name has to go on. */
export interface NameSearch {
  speech: Speech;
  book: ClientBook;
  /** The tokens already spent on a phone or an address. */
  taken: readonly boolean[];
}

const LONGEST_NAME = 6;

/** Whether punctuation or a keyword ends the name soon, so that every word until then is part of it. */
function endsSoon(tokens: readonly Token[], from: number): boolean {
  for (let at = from; at < from + 3; at++) {
    const token = tokenAt(tokens, at);
    if (token.digits || (isAction(token) && isListed(token)) || token.wordClass === "symbol")
      return false;
    const next = tokenAt(tokens, at + 1);
    if (next.pause > PAUSE.none || LINE_HEADINGS.has(next.singular)) return true;
    if (isGlue(next) && next.wordClass !== "filler") return false;
  }
  return false;
}

function continuesBusiness(tokens: readonly Token[], first: Token, at: number): boolean {
  const [before, token] = [tokenAt(tokens, at - 1), tokenAt(tokens, at)];
  // "A loja da Poliana" is Poliana's job, where "a Loja da Poliana" is a business.
  const isOwner =
    isParticle(before) &&
    (titleOf(token) || (!first.capitalised && (token.capitalised || isFirstName(token))));
  if (isOwner) return false;
  if (LINE_HEADINGS.has(token.singular)) return false;
  if (token.capitalised) return true;
  if (before !== first && before.capitalised) return false;
  if (
    token.wordClass === "unknown" ||
    token.wordClass === "term" ||
    (before === first && NAME_OPENERS.has(token.key))
  )
    return true;
  const mayBeName =
    token.wordClass !== "lead" && token.wordClass !== "preposition" && first.wordClass !== "place";
  return mayBeName && endsSoon(tokens, at);
}

function continuesPerson({ speech, taken }: NameSearch, first: Token, at: number): boolean {
  const [before, token, after] = [at - 1, at, at + 1].map((index) =>
    tokenAt(speech.tokens, index),
  ) as [Token, Token, Token];
  const isUnknown = token.wordClass === "unknown";
  if (titleOf(token)) return false;
  if (token.capitalised) return isPersonal(token) || (isUnknown && !/\d/.test(token.key));
  if (first.capitalised) return isUnknown && isSurname(token);
  if (isPersonal(token))
    return (
      isUnknown ||
      isParticle(before) ||
      (token.wordClass === "verb" && after.wordClass !== "article")
    );
  // With no capitals to go by, an unknown word between a name and the work is a surname.
  return (
    isUnknown &&
    token.key.length > 2 &&
    (!isPlural(token) || after.pause > PAUSE.none) &&
    before === first &&
    (after.pause > PAUSE.none || isAction(after) || !!taken[at + 1])
  );
}

/** The position after the last word of the name that starts at `from`. */
export function endOfName(search: NameSearch, from: number): number {
  const { tokens } = search.speech;
  const first = tokenAt(tokens, from);
  let to = from + 1;
  while (to < from + LONGEST_NAME) {
    const joint = following(tokens, to);
    const at = isParticle(joint) || (joint.key === "e" && isBusiness(first)) ? to + 1 : to;
    const token = following(tokens, at);
    if (search.taken[at] || token.wordClass === "symbol" || token.digits) break;
    const continues =
      (!isGlue(token) && inOneName(search.book, first.key, token.key)) ||
      (isBusiness(first)
        ? continuesBusiness(tokens, first, at)
        : continuesPerson(search, first, at));
    if (!continues) break;
    to = at + 1;
  }
  return to;
}
