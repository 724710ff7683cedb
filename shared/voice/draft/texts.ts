import { LIMITS } from "../../model/limits";
import type { Scene } from "../clauses/scene";
import { isGlue, PAUSE, spanOf } from "../tokens/token";
import type { Heard, VoiceDraft } from "../types";
import { type Passage, printProse, saysSomething, type Subject } from "./prose";

type Texts = Pick<VoiceDraft, "paymentTerms" | "schedule" | "warranty" | "notes" | "leftovers">;

/** Puts passages in order, and makes one of those that are one sentence about one subject. */
function joinNeighbours({ tokens }: Scene, passages: readonly Passage[]): Passage[] {
  const joined: Passage[] = [];
  for (const passage of [...passages].sort((a, b) => a.from - b.from)) {
    const last = joined[joined.length - 1];
    const runsOn =
      last !== undefined &&
      (last.subject === passage.subject ||
        (last.subject === "leftover" && passage.subject === "notes" && last.to === passage.from)) &&
      tokens.slice(last.to, passage.from).every(isGlue) &&
      tokens.slice(last.to, passage.from + 1).every(({ pause }) => pause < PAUSE.stop);
    if (runsOn)
      Object.assign(last, { subject: passage.subject, to: Math.max(last.to, passage.to) });
    else joined.push({ ...passage });
  }
  return joined;
}

/** Files each passage under its field. What would overflow a field is left over, not lost. */
export function fileTexts(scene: Scene, passages: readonly Passage[]): Texts {
  const fields: Partial<Record<Subject, Heard<string>>> = {};
  const leftovers: Heard<string>[] = [];
  for (const passage of joinNeighbours(scene, passages)) {
    const { subject } = passage;
    if (subject === "leftover" && !saysSomething(scene, passage)) continue;
    const heard = { value: printProse(scene, passage), span: spanOf(scene.tokens, passage) };
    if (!heard.value) continue;
    const held = fields[subject];
    const value = held ? `${held.value}. ${heard.value}` : heard.value;
    if (
      subject === "leftover" ||
      value.length > (subject === "notes" ? LIMITS.notes : LIMITS.terms)
    )
      leftovers.push(heard);
    else
      fields[subject] = { value, span: { start: (held ?? heard).span.start, end: heard.span.end } };
  }
  return {
    paymentTerms: fields.payment ?? null,
    schedule: fields.schedule ?? null,
    warranty: fields.warranty ?? null,
    notes: fields.notes ?? null,
    leftovers,
  };
}
