import { addTo, keyOf, spreadWords } from "../tokens/keys";
import type { SavedClient } from "../types";
import { TITLES } from "../vocabulary/names";
import { isNear, soundOf } from "./terms";

interface Filed {
  client: SavedClient;
  sounds: string[];
}

export interface ClientBook {
  bySound: ReadonlyMap<string, readonly Filed[]>;
  soundsByInitial: ReadonlyMap<string, readonly string[]>;
}

const titles = spreadWords(TITLES);
const PARTICLE = /^(d[aeo]s?|e|[oa])$/;

function soundsOf(name: string): string[] {
  const keys = (name.match(/[\p{L}\p{M}\d']+/gu) ?? []).map(keyOf);
  return keys.filter((key) => !titles.has(key) && !PARTICLE.test(key)).map(soundOf);
}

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
  return { bySound, soundsByInitial };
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

/** The last letter must agree: Renata is not Renato, nor Daniel Daniela. */
const mayBeMisheard = (a: string, b: string) => a.slice(-1) === b.slice(-1) && isNear(a, b);

/** The saved clients that a spoken name may mean: those whose name has every word of it. */
export function findClients(book: ClientBook, name: string): SavedClient[] {
  const heard = soundsOf(name);
  const first = heard[0];
  if (first === undefined) return [];
  const spellings = book.bySound.has(first)
    ? [first]
    : (book.soundsByInitial.get(first.charAt(0)) ?? []).filter((sound) =>
        mayBeMisheard(sound, first),
      );
  const fitting = spellings
    .flatMap((sound) => book.bySound.get(sound) ?? [])
    .filter(({ sounds }) =>
      heard.every((word) => sounds.some((sound) => sound === word || mayBeMisheard(sound, word))),
    );

  const whole = fitting.filter(({ sounds }) => sounds.length === heard.length);
  const byFirstName = fitting.filter(({ sounds }) => spellings.includes(sounds[0] ?? ""));
  const closest = [whole, byFirstName].find((group) => group.length > 0) ?? fitting;
  return closest.map(({ client }) => client);
}
