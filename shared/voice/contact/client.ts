import { type ClientBook, inOneName, isSavedWord } from "../knowledge/clients";
import type { Speech } from "../numbers/speech";
import { unitOf } from "../numbers/units";
import { keySet, spreadWords } from "../tokens/keys";
import { isListed } from "../tokens/lexicon";
import { phraseBook, phrasesAt } from "../tokens/patterns";
import {
  following,
  isAction,
  isContent,
  isPlural,
  isGlue,
  PAUSE,
  type Range,
  type Token,
  tokenAt,
} from "../tokens/token";
import { BUSINESSES, NAME_CUES, SELF_CUES, TITLES } from "../vocabulary/names";
import { CORRECTIONS } from "../vocabulary/phrases";
import type { Found } from "./phone";
import { isFirstName, isParticle, isSurname, printName } from "./proper-names";

const businesses = keySet(BUSINESSES);
const titles = spreadWords(TITLES);

/** What each sign adds to the odds that some words are the client's name. */
const WEIGHT = {
  sureCue: 6,
  likelyCue: 2.5,
  possibleCue: 1,
  title: 4,
  firstName: 3,
  saved: 3,
  business: 1.5,
  capital: 1.5,
  capitalisedStranger: 3,
  opening: 1,
  ownLine: 1.5,
  beforeDetails: 2,
  commonWord: -3,
  enough: 4,
};
const LONGEST_NAME = 6;

const cues = phraseBook([
  [NAME_CUES.sure, WEIGHT.sureCue],
  [NAME_CUES.likely, WEIGHT.likelyCue],
  [NAME_CUES.possible, WEIGHT.possibleCue],
]);
const selfCues = phraseBook([[SELF_CUES, true]]);
const corrections = phraseBook([[[...CORRECTIONS, "não"], true]]);

interface Candidate extends Found<string> {
  score: number;
  name: Range;
}

interface Scene {
  speech: Speech;
  book: ClientBook;
  taken: readonly boolean[];
}

const isPersonal = (token: Token) => isFirstName(token) || isSurname(token);
const isWordy = (token: Token) => token.wordClass !== "symbol" && !token.digits;

/** Whether a name that starts with `first` goes on with `token`. */
function continuesName(
  { book }: Scene,
  first: Token,
  token: Token,
  afterParticle: boolean,
): boolean {
  if (!isWordy(token)) return false;
  if (!isGlue(token) && inOneName(book, first.key, token.key)) return true;
  const isBusiness = businesses.has(first.key);
  if (titles.has(token.key) && (!isBusiness || afterParticle)) return false;
  // "A loja da Poliana" is Poliana's job, "a Loja da Poliana" is a business.
  if (
    isBusiness &&
    !first.capitalised &&
    afterParticle &&
    (token.capitalised || isFirstName(token))
  )
    return false;
  if (token.capitalised) {
    if (isBusiness) return token.singular !== "servico" && token.key !== "material";
    return isPersonal(token) || (token.wordClass === "unknown" && !/\d/.test(token.key));
  }
  if (isBusiness) return token.wordClass === "unknown" || token.wordClass === "term";
  if (first.capitalised) return token.wordClass === "unknown" && isSurname(token);
  return isPersonal(token) && (token.wordClass === "unknown" || afterParticle);
}

function endOfName(scene: Scene, from: number): number {
  const { tokens } = scene.speech;
  const first = tokenAt(tokens, from);
  let to = from + 1;
  while (to < from + LONGEST_NAME) {
    const next = following(tokens, to);
    const joins = isParticle(next) || (next.key === "e" && businesses.has(first.key));
    const at = to + (joins ? 1 : 0);
    const token = following(tokens, at);
    const after = tokenAt(tokens, at + 1);
    // With no capitals to go by, an unknown word between a name and the work is a surname.
    const isLastWord = after.pause > PAUSE.none || isAction(after) || scene.taken[at + 1] === true;
    const fitsAsSurname =
      !first.capitalised &&
      !joins &&
      at === from + 1 &&
      token.wordClass === "unknown" &&
      isLastWord;
    if (scene.taken[at] || !(fitsAsSurname || continuesName(scene, first, token, joins))) break;
    const inCapitals = tokenAt(tokens, to - 1).capitalised && to > from + 1;
    if (inCapitals && !token.capitalised && businesses.has(first.key)) break;
    to = at + 1;
  }
  return to;
}

/** Whether a whole line starts here, so that the word before cannot be part of it. */
function startsLine({ tokens, numerals }: Speech, at: number): boolean {
  const count = numerals[at]?.[0];
  const word = tokenAt(tokens, count?.to ?? at);
  return count
    ? (isPlural(word) && word.wordClass !== "term" && !unitOf(word) && count.value <= 20) ||
        (unitOf(word) !== undefined && following(tokens, count.to + 1).key === "de")
    : isAction(word) || /^(quer|pediu|precisa)$/.test(word.key);
}

function scoreName({ speech, book, taken }: Scene, name: Range): number {
  const { tokens } = speech;
  const first = tokenAt(tokens, name.from);
  const second = name.to > name.from + 1 ? tokenAt(tokens, name.to - 1) : undefined;
  const isCommon =
    first.wordClass !== "unknown" &&
    (isListed(first) || !(first.capitalised || isFirstName(first) || isSavedWord(book, first.key)));
  const opensSentence = first.pause >= PAUSE.stop;
  let score = 0;
  if (businesses.has(first.key) && second)
    score += WEIGHT.business + (second.capitalised ? WEIGHT.capital : 0);
  else if (isFirstName(first)) score += isCommon && !first.capitalised ? 0 : WEIGHT.firstName;
  else if (isCommon) score += WEIGHT.commonWord;
  else if (second && isPersonal(second)) score += WEIGHT.capital;
  if (first.capitalised && !opensSentence)
    score += isCommon ? WEIGHT.capital : WEIGHT.capitalisedStranger;
  const isSaved = second
    ? inOneName(book, first.key, second.key)
    : !isCommon && isSavedWord(book, first.key);
  if (isSaved) score += WEIGHT.saved;
  if (opensSentence && first.capitalised && tokenAt(tokens, name.to).pause > PAUSE.none)
    score += WEIGHT.ownLine;
  if (taken[name.to] && !isCommon) score += WEIGHT.beforeDetails;
  if (name.from === 0 && first.wordClass === "unknown" && first.capitalised) {
    score += WEIGHT.ownLine + (startsLine(speech, name.to) ? WEIGHT.ownLine : 0);
  }
  return score;
}

function candidateAt(
  scene: Scene,
  from: number,
  afterCue: number,
  cueWeight: number,
): Candidate | undefined {
  const { tokens } = scene.speech;
  const title = titles.get(tokenAt(tokens, afterCue).key);
  const start = afterCue + (title ? 1 : 0);
  const first = tokenAt(tokens, start);
  const couldBeName = isContent(first) || (first.capitalised && isPersonal(first));
  if (scene.taken[from] || scene.taken[start] || !couldBeName || /\d/.test(first.key))
    return undefined;

  const name = { from: start, to: endOfName(scene, start) };
  const score =
    cueWeight +
    (title ? WEIGHT.title + (first.capitalised ? WEIGHT.capital : 0) : 0) +
    (from === 0 ? WEIGHT.opening : 0) +
    scoreName(scene, name);
  if (score < WEIGHT.enough) return undefined;
  const value = `${title ?? ""} ${printName(tokens.slice(name.from, name.to))}`.trim();
  return { value, from, to: name.to, name, score };
}

/** Where a correction starts, if one comes just before this position: "não, é Célio". */
function correctionBefore({ speech }: Scene, from: number, earliest: number): number | undefined {
  let start: number | undefined;
  for (let at = from - 1; at >= Math.max(earliest, from - 6); at--) {
    const token = tokenAt(speech.tokens, at);
    if (phrasesAt(speech, corrections, at).length > 0) start = at;
    else if (token.wordClass === "number") break;
  }
  return start;
}

/**
 * The likeliest name for the client, and every stretch of words that names them. The first of
 * equals wins, unless a later one corrects it.
 */
export function findClient(
  speech: Speech,
  book: ClientBook,
  taken: readonly boolean[],
): { name: Found<string>; mentions: Range[] } | undefined {
  const scene = { speech, book, taken };
  const candidates: Candidate[] = [];
  for (let at = 0; at < speech.tokens.length; at++) {
    const openings = [...phrasesAt(speech, cues, at), { to: at, meaning: 0 }];
    for (const { to, meaning } of openings) {
      const candidate = candidateAt(scene, at, to, meaning);
      const last = candidates[candidates.length - 1];
      if (!candidate) continue;
      if (!last || candidate.name.from >= last.to) candidates.push(candidate);
      else if (candidate.name.from === last.name.from && candidate.score > last.score)
        last.score = candidate.score;
    }
  }

  let best = candidates.reduce<Candidate | undefined>(
    (a, b) => (a && a.score + 1 >= b.score ? a : b),
    undefined,
  );
  if (!best) return undefined;
  const mentions: Range[] = [best];
  let corrected = false;
  for (const other of candidates) {
    const correction =
      other.from >= best.to ? correctionBefore(scene, other.name.from, best.to) : undefined;
    if (correction === undefined && corrected && other.from === best.to) {
      // "Não é Sérgio, é Célio".
      mentions.push((best = other));
      continue;
    }
    corrected = correction !== undefined;
    if (correction !== undefined) best = other;
    if (correction !== undefined || other.value === best.value)
      mentions.push({ from: Math.min(correction ?? other.from, other.from), to: other.to });
  }
  return { name: { value: best.value, ...best.name }, mentions };
}

/** "Aqui é o Deivid montador": the speaker's own name, which is neither the client nor a line. */
export function findSpeaker(speech: Speech): Range | undefined {
  const { tokens } = speech;
  for (let from = 0; from < tokens.length; from++) {
    const cue = phrasesAt(speech, selfCues, from)[0];
    const name = cue && following(tokens, cue.to);
    if (!name || name.wordClass !== "unknown" || !(name.capitalised || isFirstName(name))) continue;
    let to = cue.to + 1;
    while (to < cue.to + 3 && /^(unknown|labour)$/.test(following(tokens, to).wordClass)) to++;
    return { from, to };
  }
  return undefined;
}
