import { addTo, keyOf, spreadWords } from "../tokens/keys";
import type { SavedClient } from "../types";
import { NICKNAMES, TITLES } from "../vocabulary/names";
import { isNear, soundOf } from "./terms";

interface Filed {
  client: SavedClient;
  sounds: string[];
}

export interface ClientBook {
  bySound: ReadonlyMap<string, readonly Filed[]>;
  soundsByInitial: ReadonlyMap<string, readonly string[]>;
  /** The words as they are spelled, for a quick look before comparing sounds. */
  keys: ReadonlySet<string>;
}

const titles = spreadWords(TITLES);
const PARTICLE = /^(d[aeo]s?|e|[oa])$/;

function keysOf(name: string): string[] {
  const keys = (name.match(/[\p{L}\p{M}\d']+/gu) ?? []).map(keyOf);
  return keys.filter((key) => !titles.has(key) && !PARTICLE.test(key));
}

const soundsOf = (name: string) => keysOf(name).map(soundOf);

export function indexClients(clients: readonly SavedClient[]): ClientBook {
  const bySound = new Map<string, Filed[]>();
  const soundsByInitial = new Map<string, string[]>();
  for (const client of clients) {
    const filed = { client, sounds: soundsOf(client.name) };
    for (const sound of new Set(filed.sounds)) {
      if (!bySound.has(sound)) addTo(soundsByInitial, sound.charAt(0), sound);
      addTo(bySound, sound, filed);
    }
  }
  return { bySound, soundsByInitial, keys: new Set(clients.flatMap(({ name }) => keysOf(name))) };
}

/** Whether a saved client's name has this word. */
export const isSavedWord = (book: ClientBook, key: string): boolean =>
  book.bySound.size > 0 && book.bySound.has(soundOf(key));

/** Whether one saved client's name has both words. */
export function inOneName(book: ClientBook, key: string, otherKey: string): boolean {
  if (book.bySound.size === 0) return false;
  const other = soundOf(otherKey);
  return book.bySound.get(soundOf(key))?.some(({ sounds }) => sounds.includes(other)) ?? false;
}

const fullNames = new Map(
  [...spreadWords(NICKNAMES)].map(([short, names]) => [soundOf(short), soundsOf(names)]),
);

/** The last letter must agree: Renata is not Renato, nor Daniel Daniela. */
const mayBeMisheard = (saved: string, heard: string) =>
  saved.slice(-1) === heard.slice(-1) && isNear(saved, heard);

/** The saved words that a first word may stand for, if it is not one itself. */
function spellingsOf(book: ClientBook, heard: string, hasSurname: boolean): string[] {
  if (book.bySound.has(heard) && !hasSurname) return [heard];
  const alike = (book.soundsByInitial.get(heard.charAt(0)) ?? []).filter(
    (saved) =>
      mayBeMisheard(saved, heard) ||
      (hasSurname && saved.length > heard.length + 1 && saved.startsWith(heard)),
  );
  return [...alike, ...(fullNames.get(heard) ?? [])];
}

/** The saved clients that a spoken name may mean: those whose name has every word of it. */
export function findClients(book: ClientBook, name: string): SavedClient[] {
  const [first, ...rest] = soundsOf(name);
  if (first === undefined) return [];
  const spellings = spellingsOf(book, first, rest.length > 0);
  let fitting = [...new Set(spellings.flatMap((sound) => book.bySound.get(sound) ?? []))].filter(
    ({ sounds }) => rest.every((word) => sounds.some((sound) => mayBeMisheard(sound, word))),
  );
  const preferences: ((filed: Filed) => boolean)[] = [
    ({ sounds }) => [first, ...rest].every((word) => sounds.includes(word)),
    ({ sounds }) => spellings.includes(sounds[0] ?? ""),
    ({ sounds }) => sounds.length === rest.length + 1,
  ];
  for (const isCloser of preferences)
    if (fitting.some(isCloser)) fitting = fitting.filter(isCloser);
  return fitting.map(({ client }) => client);
}
