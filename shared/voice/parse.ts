import { LIMITS } from "../model/limits";
import { sceneOf } from "./clauses/scene";
import { findReadings } from "./clauses/search";
import { findContact } from "./contact";
import { writeDraft } from "./draft";
import type { Knowledge } from "./knowledge";
import { readSpeech } from "./numbers/speech";
import type { AmendmentResult, DictationResult, OpenLine } from "./types";

/** Reads more speech against the lines of an open draft: what it adds, changes and removes. */
export function parseAmendment(
  transcript: string,
  knowledge: Knowledge,
  openLines: readonly OpenLine[],
): AmendmentResult {
  if (transcript.length > LIMITS.transcript) return { ok: false, reason: "too-long" };

  const speech = readSpeech(transcript);
  const contact = findContact(speech, knowledge.clients);
  const scene = sceneOf(speech, contact.taken, knowledge.priceList);
  return {
    ok: true,
    amendment: writeDraft(scene, contact, findReadings(scene), knowledge, openLines),
  };
}

/** Turns what was said or typed into a draft quote: an amendment to an empty one. */
export function parseDictation(transcript: string, knowledge: Knowledge): DictationResult {
  const result = parseAmendment(transcript, knowledge, []);
  if (!result.ok) return result;
  const { changes, removals, ...draft } = result.amendment;
  return { ok: true, draft };
}
