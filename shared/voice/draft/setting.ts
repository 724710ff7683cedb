import type { ProseRun } from "../clauses/clauses";
import { type Scene, seamAt } from "../clauses/scene";
import { isAction, isGlue, isThing, PAUSE, type Range, tokenAt } from "../tokens/token";
import { ERRANDS, NEEDS } from "../vocabulary/markers";
import { isOpen, isUnpriced } from "./entry";
import type { PricedLine } from "./lines";

// Words with no price are a line if something shows that they were meant as one. Otherwise they only
// set the scene, as "reforma da cozinha" does before the priced lines that make it up.

/** The positions of words that are talk or a note, as against the terms of the deal. */
function talkIn(runs: readonly ProseRun[]): Set<number> {
  const talk = new Set<number>();
  for (const { pieces } of runs) {
    for (const { meaning, from, to } of pieces) {
      if (meaning.type !== "prose" && !(meaning.type === "term" && meaning.topic === "notes"))
        break;
      talk.add(from).add(to - 1);
    }
  }
  return talk;
}

/** Whether the sentence runs on into talk, backwards (-1) or forwards (1). */
function runsIntoTalk(
  { tokens }: Scene,
  { from, to }: Range,
  talk: ReadonlySet<number>,
  step: -1 | 1,
): boolean {
  for (
    let at = step > 0 ? to : from - 1;
    tokenAt(tokens, step > 0 ? at : at + 1).pause < PAUSE.stop;
    at += step
  ) {
    if (talk.has(at)) return true;
    if (!isGlue(tokenAt(tokens, at))) break;
  }
  return false;
}

/** For each candidate, whether it is a line. */
export function whichAreLines(
  scene: Scene,
  candidates: readonly PricedLine[],
  runs: readonly ProseRun[],
): boolean[] {
  const talk = talkIn(runs);
  const firstPriced = candidates.findIndex(({ entry }) => !isUnpriced(entry) && !isOpen(entry));

  return candidates.map(({ entry, line }, at) => {
    const { words, terms, quantity, unit } = entry;
    const [head] = words;
    if (isOpen(entry)) return true;
    if (!line.description) return false;
    if (!isUnpriced(entry) || entry.priceToCome || entry.announced) return true;
    if (head?.wordClass === "term") return false;
    if (quantity !== undefined && (quantity !== 1 || unit || line.unitPrice !== null)) return true;

    const isSubject = runsIntoTalk(scene, entry, talk, 1);
    const inTalk = isSubject || runsIntoTalk(scene, entry, talk, -1);
    if (line.unitPrice !== null) {
      // "Lavadora 12 kg" says what is to be mended; it does not order the list's "limpeza de lavadora".
      const namesOnlyThing =
        terms.actions.length === 0 &&
        line.kind === "service" &&
        terms.sizes.length > 0 &&
        at < firstPriced;
      return (
        !namesOnlyThing &&
        (terms.actions.length > 0 || !(isSubject || (inTalk && terms.nouns.length < 2)))
      );
    }
    if (!head || !(isAction(head) || isThing(head) || head.wordClass === "labour")) return false;
    if (candidates[at + 1]?.entry.priceToCome) return true;
    if (inTalk || firstPriced < 0) return !inTalk;
    const isReminder =
      ERRANDS.has(head.key) || NEEDS.has(tokenAt(scene.tokens, entry.from - 1).key);
    const isItem = isAction(head) || seamAt(scene, entry.from).link || head.pause > PAUSE.none;
    return at > firstPriced && isItem && !isReminder && !scene.taken[entry.to];
  });
}
