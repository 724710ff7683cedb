import { type ClientBook, inOneName } from "../knowledge/clients";
import type { Speech } from "../numbers/speech";
import { following, isAction, isGlue, PAUSE, type Token, tokenAt } from "../tokens/token";
import { LINE_HEADINGS } from "../vocabulary/markers";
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

function continuesBusiness(first: Token, token: Token, before: Token): boolean {
  // "A loja da Poliana" is Poliana's job, where "a Loja da Poliana" is a business.
  const isOwner =
    isParticle(before) &&
    (titleOf(token) || (!first.capitalised && (token.capitalised || isFirstName(token))));
  if (isOwner) return false;
  if (token.capitalised) return !LINE_HEADINGS.has(token.singular);
  const capitalsEnded = before !== first && before.capitalised;
  return !capitalsEnded && (token.wordClass === "unknown" || token.wordClass === "term");
}

function continuesPerson({ speech, taken }: NameSearch, first: Token, at: number): boolean {
  const [before, token, after] = [at - 1, at, at + 1].map((index) =>
    tokenAt(speech.tokens, index),
  ) as [Token, Token, Token];
  const isUnknown = token.wordClass === "unknown";
  if (titleOf(token)) return false;
  if (token.capitalised) return isPersonal(token) || (isUnknown && !/\d/.test(token.key));
  if (first.capitalised) return isUnknown && isSurname(token);
  if (isPersonal(token)) return isUnknown || isParticle(before);
  // With no capitals to go by, an unknown word between a name and the work is a surname.
  return (
    isUnknown &&
    token.key.length > 2 &&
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
        ? continuesBusiness(first, token, tokenAt(tokens, at - 1))
        : continuesPerson(search, first, at));
    if (!continues) break;
    to = at + 1;
  }
  return to;
}
