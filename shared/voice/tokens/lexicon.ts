import { LABOUR, NOT_FIRST_PERSON, NOT_WORK, WORK_NOUNS, WORK_VERBS } from "../vocabulary/actions";
import * as small from "../vocabulary/grammar-words";
import { UNITS } from "../vocabulary/measures";
import { FIRST_NAMES, SURNAMES } from "../vocabulary/names";
import { CARDINALS, SCALES } from "../vocabulary/numbers";
import { TERM_WORDS } from "../vocabulary/terms";
import { FIXTURES, PLACES, SET_PHRASES, SUPPLIES, VEHICLES } from "../vocabulary/things";
import { addTo, keyOf, keySet, singularOf, wordsOf } from "./keys";

/** A word that is in several lists takes the first. */
const LISTS = {
  article: small.ARTICLES,
  preposition: small.PREPOSITIONS,
  link: small.LINKS,
  noise: small.NOISES,
  filler: small.FILLERS,
  lead: small.LEADS,
  number: `${Object.values({ ...CARDINALS, ...SCALES }).join(" ")} meio meia`,
  talk: small.TALK,
  labour: LABOUR,
  verb: WORK_VERBS,
  work: `${WORK_NOUNS} serviço`,
  place: PLACES,
  fixture: FIXTURES,
  supply: SUPPLIES,
  term: TERM_WORDS,
  vehicle: VEHICLES,
  other: `${SET_PHRASES} ${Object.values(UNITS).join(" ")}`,
};

export type WordClass = keyof typeof LISTS | "unknown" | "symbol";

const classes = new Map<string, WordClass>();
const spellings = new Map<string, string>();
const compounds = new Map<string, string[][]>();

for (const [wordClass, list] of Object.entries(LISTS)) {
  for (const word of wordsOf(list)) {
    const key = keyOf(word);
    if (classes.has(key)) continue;
    classes.set(key, wordClass as WordClass);
    if (key !== word) spellings.set(key, word);
    if (key.includes("-")) {
      const parts = word.split("-").map((part) => singularOf(keyOf(part)));
      addTo(compounds, parts[0] ?? "", [key, ...parts]);
    }
  }
}

// "Eu troco" and "troquei" name the same work as "trocar", and are printed as it.
const notFirstPerson = keySet(NOT_FIRST_PERSON);
for (const verb of wordsOf(WORK_VERBS).filter((word) => word.endsWith("ar"))) {
  const stem = verb.slice(0, -2);
  const past = `${stem.replace(/c$/, "qu").replace(/g$/, "gu")}ei`;
  for (const key of [`${stem}o`, past].map(keyOf)) {
    if (classes.has(key) || notFirstPerson.has(key)) continue;
    classes.set(key, "verb");
    spellings.set(key, verb);
  }
}

const personalNames = keySet(`${FIRST_NAMES} ${SURNAMES}`);
const notWork = keySet(NOT_WORK);
const notTalk = keySet(small.NOT_TALK);
const NOUN_CLASSES = new Set<WordClass>([
  "labour",
  "work",
  "place",
  "fixture",
  "supply",
  "term",
  "vehicle",
  "other",
]);

function classByEnding(singular: string): WordClass {
  if (singular.length < 5 || notWork.has(singular) || notTalk.has(singular)) return "unknown";
  if (/[aei]r$/.test(singular)) return "verb";
  if (singular.length > 7 && singular.endsWith("mente")) return "filler";
  if (/(cao|assao|mento|agem)$/.test(singular)) return "work";
  return /(ou|iu|[aei]ndo|[aei]ram|ava|ei|amos|emos)$/.test(singular) ? "talk" : "unknown";
}

export function classOf(key: string, singular: string, isName = false): WordClass {
  const listed = classes.get(key);
  // The "São" of São Paulo.
  if (listed) return isName && key === "sao" ? "unknown" : listed;
  const asNoun = classes.get(singular);
  if (asNoun && NOUN_CLASSES.has(asNoun)) return asNoun;
  const prefix = singular.startsWith("re") ? 2 : singular.startsWith("des") ? 3 : 0;
  if (prefix && classes.get(singular.slice(prefix)) === "work") return "work";
  return isName || personalNames.has(key) ? "unknown" : classByEnding(singular);
}

export const isListed = ({ key, singular }: { key: string; singular: string }): boolean =>
  classes.has(key) || classes.has(singular);

/** A listed word with its accents, for text that was typed without them. */
export const spellingOf = (key: string): string | undefined => spellings.get(key);

/** Names of several words that start with this one, each as its key and then its words. */
export const compoundsFrom = (singular: string): string[][] | undefined => compounds.get(singular);
