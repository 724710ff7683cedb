import { addTo } from "../tokens/keys";
import type { PriceListEntry } from "../types";
import { countShared, isNear, sizesClash, soundOf, type Terms, termsOf } from "./terms";

export interface Listed {
  entry: PriceListEntry;
  terms: Terms;
}

export interface PriceList {
  /** Entries under each of their nouns, or under their actions if they have no noun. */
  byTerm: ReadonlyMap<string, readonly Listed[]>;
  byAction: ReadonlyMap<string, readonly Listed[]>;
  /** The nouns by their first letter's sound, to look for mishearings in. */
  nounsByInitial: ReadonlyMap<string, readonly { noun: string; sound: string }[]>;
}

export function indexPriceList(entries: readonly PriceListEntry[]): PriceList {
  const byTerm = new Map<string, Listed[]>();
  const byAction = new Map<string, Listed[]>();
  const nounsByInitial = new Map<string, { noun: string; sound: string }[]>();
  for (const entry of entries) {
    const listed = { entry, terms: termsOf(entry.description) };
    const { nouns, actions } = listed.terms;
    for (const noun of nouns.filter((term) => !byTerm.has(term))) {
      const sound = soundOf(noun);
      addTo(nounsByInitial, sound.charAt(0), { noun, sound });
    }
    for (const term of new Set(nouns.length > 0 ? nouns : actions)) addTo(byTerm, term, listed);
    for (const action of new Set(actions)) addTo(byAction, action, listed);
  }
  return { byTerm, byAction, nounsByInitial };
}

/** The list's own word for a noun that may have been misheard or clipped. */
export function listedNoun(list: PriceList, noun: string): string {
  if (list.byTerm.size === 0 || list.byTerm.has(noun)) return noun;
  const heard = soundOf(noun);
  const near = list.nounsByInitial.get(heard.charAt(0))?.find(({ sound }) => isNear(sound, heard));
  return near?.noun ?? noun;
}

/** A spoken price makes the line whole, so only a close match may reword it. */
const LEAST_FIT = { priced: 0.8, unpriced: 0.45 };
const TOO_CLOSE_TO_CALL = 0.02;

/** From 0, for another thing, to about 1 for the same words. */
function fitOf(said: Terms, { entry, terms }: Listed, unit: string | undefined): number {
  if (sizesClash(said, terms)) return 0;
  const actions = countShared(said.actions, terms.actions);
  const nouns = countShared(said.nouns, terms.nouns);
  if (said.actions.length > 0 && actions === 0) {
    if (terms.actions.length > 0 || entry.kind === "material") return 0;
  }
  // Each side has a word that the other lacks: "faxina leve" is not "faxina pesada".
  const differ = nouns < said.nouns.length && nouns < terms.nouns.length;
  if (differ && (said.nouns[0] !== terms.nouns[0] || nouns * 2 <= terms.nouns.length)) return 0;
  if (terms.nouns.length > 0 && said.nouns.length > 0 && actions === 0) {
    if (!terms.nouns.includes(said.nouns[0] ?? "")) return 0;
  }

  const words = said.actions.length + said.nouns.length + terms.actions.length + terms.nouns.length;
  const sizes = countShared(said.sizes, terms.sizes);
  const sizeFit = sizes > 0 ? 0.1 : said.sizes.length > 0 ? -0.21 : 0;
  const unitFit = unit === undefined ? 0 : unit === entry.unit ? 0.05 : -0.05;
  return (2 * (actions + nouns)) / words + sizeFit + unitFit;
}

/** The entry that a description means, followed by any that fit it equally well. */
export function findListed(
  list: PriceList,
  heard: Terms,
  said: { priced: boolean; unit?: string },
): PriceListEntry[] {
  const terms = { ...heard, nouns: heard.nouns.map((noun) => listedNoun(list, noun)) };
  const candidates = new Set([
    ...[...terms.nouns, ...terms.actions].flatMap((term) => list.byTerm.get(term) ?? []),
    ...(terms.nouns.length === 0
      ? terms.actions.flatMap((term) => list.byAction.get(term) ?? [])
      : []),
  ]);
  const least = said.priced ? LEAST_FIT.priced : LEAST_FIT.unpriced;
  const fits = [...candidates]
    .map((listed) => ({ entry: listed.entry, fit: fitOf(terms, listed, said.unit) }))
    .filter(({ fit }) => fit >= least)
    .sort((a, b) => b.fit - a.fit);
  const best = fits[0]?.fit ?? 0;
  return fits.filter(({ fit }) => fit > best - TOO_CLOSE_TO_CALL).map(({ entry }) => entry);
}
