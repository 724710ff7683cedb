import type { Clauses } from "../clauses/clauses";
import type { Piece } from "../clauses/piece";
import { type Scene, seamAt } from "../clauses/scene";
import { capitalise } from "../contact/proper-names";
import { following, isContent, isGlue, PAUSE, type Range, tokenAt } from "../tokens/token";
import type { Topic } from "../vocabulary/terms";

export type Subject = Exclude<Topic, "time">;

/** A stretch of prose about one subject. */
export interface Passage extends Range {
  subject: Subject;
  /** It holds a number that nothing explains. */
  strayNumber: boolean;
}

function subjectOf({ meaning }: Piece): Topic | undefined {
  if (meaning.type === "term") return meaning.topic;
  return meaning.type === "heading"
    ? meaning.heading === "payment"
      ? "payment"
      : "notes"
    : undefined;
}

/** Cuts a run at each heading and sentence, and where its phrases turn to another subject. */
function splitRun(scene: Scene, run: readonly Piece[]): Piece[][] {
  const parts: Piece[][] = [];
  let [subject, cut]: [Topic | undefined, number | undefined] = [undefined, undefined];
  for (const piece of run) {
    const seam = seamAt(scene, piece.from);
    const said = subjectOf(piece);
    const part = parts[parts.length - 1];
    const isBreak =
      seam.link ||
      seam.pause > PAUSE.none ||
      /^(el[ea]|se|mas)$/.test(tokenAt(scene.tokens, piece.from).key);
    if (part && isBreak) cut = part.length;
    const afterHeading = part?.length === 1 && part[0]?.meaning.type === "heading";
    if (
      !part ||
      piece.meaning.type === "heading" ||
      (seam.pause >= PAUSE.stop && !afterHeading) ||
      seam.contact
    ) {
      parts.push([]);
      subject = undefined;
    } else if (
      said &&
      said !== "time" &&
      said !== subject &&
      (subject ? subject !== "time" : cut !== undefined)
    ) {
      parts.push(part.splice(cut ?? part.length));
    }
    parts[parts.length - 1]?.push(piece);
    if (said && (said !== "time" || !subject)) subject = said;
    if (said || parts[parts.length - 1]?.length === 1) cut = undefined;
  }
  return parts.filter((part) => part.length > 0);
}

/** Takes in the small words that lead up to a passage: the "no" of "no pix". */
function withLeadIn({ tokens, taken }: Scene, from: number, floor: number): number {
  let start = from;
  while (start > floor && tokenAt(tokens, start).pause === PAUSE.none && !taken[start - 1]) {
    const before = tokenAt(tokens, start - 1);
    if (!isGlue(before) || before.wordClass === "link" || before.wordClass === "noise") break;
    start--;
  }
  return start;
}

export function findPassages(scene: Scene, runs: Clauses["prose"]): Passage[] {
  const passages: Passage[] = [];
  for (const { after, pieces: run } of runs) {
    let section: Subject | undefined;
    for (const part of splitRun(scene, run)) {
      const [first] = part as [Piece];
      const isHeaded = first.meaning.type === "heading";
      const topics = part.map(subjectOf).filter((topic) => topic !== undefined);
      const topic = topics.find((said) => said !== "time");
      if (isHeaded) section = topic;
      else if (seamAt(scene, first.from).pause === PAUSE.line && topic && section === "payment")
        section = undefined;
      const subject = topic ?? section ?? (topics.length > 0 ? "schedule" : "leftover");
      const from = isHeaded
        ? first.to
        : withLeadIn(scene, first.from, Math.max(after, passages[passages.length - 1]?.to ?? 0));
      let to = part[part.length - 1]?.to ?? from;
      // "Metade depois" ends on a word that elsewhere only joins two lines.
      if (following(scene.tokens, to).key === "depois") to++;
      const strayNumber =
        !section && part.some(({ meaning }) => meaning.type === "prose" && meaning.money);
      if (to > from) passages.push({ from, to, subject, strayNumber });
    }
  }
  return passages;
}

/** Whether some words say anything, or are only "não", "que" and the like. */
export function saysSomething({ tokens, taken }: Scene, { from, to }: Range): boolean {
  const said = tokens.slice(from, to).filter((token) => !isGlue(token));
  // The "casa" of "casa do seu Jorge".
  if (
    said.length === 1 &&
    (said[0]?.wordClass === "place" || said[0]?.key === "material") &&
    taken[to]
  )
    return false;
  return said.length > 3 || said.some((token) => isContent(token) || token.wordClass === "number");
}

/** The words as they were said, less the noises and the client's details. */
export function printProse({ transcript, tokens, taken }: Scene, { from, to }: Range): string {
  let text = "";
  for (let at = from; at < to; at++) {
    const token = tokenAt(tokens, at);
    if (taken[at] || token.wordClass === "noise") continue;
    const gap = text
      ? transcript.slice(tokenAt(tokens, at - 1).end, token.start).replace(/\s+/g, " ")
      : "";
    text += (gap || (token.glued || !text ? "" : " ")) + token.text;
  }
  return capitalise(text);
}
