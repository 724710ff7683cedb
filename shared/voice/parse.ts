import { LIMITS } from "../model/limits";
import type { Scene } from "./clauses/scene";
import { findSeams } from "./clauses/seams";
import { findReadings } from "./clauses/search";
import { findContact } from "./contact";
import { settleClient } from "./draft/client";
import { compose, type Composition } from "./draft/compose";
import { settleDeals } from "./draft/deals";
import { isNew, lineDoubts, rivalDoubt, withoutRepeats } from "./draft/doubts";
import { findPassages, type Passage } from "./draft/prose";
import { fileTexts } from "./draft/texts";
import type { Knowledge } from "./knowledge";
import { findMentions } from "./knowledge/mentions";
import { readSpeech } from "./numbers/speech";
import { type Range, spanOf } from "./tokens/token";
import type {
  Amendment,
  AmendmentResult,
  DictationResult,
  Doubt,
  LineValues,
  OpenLine,
  VoiceDraft,
} from "./types";

function leftover({ tokens }: Scene, { from, to }: Range): Passage {
  const strayNumber = tokens
    .slice(from, to)
    .some(({ wordClass, key }) => wordClass === "number" && !/^uma?$/.test(key));
  return { from, to, subject: "leftover", strayNumber };
}

function parse(transcript: string, knowledge: Knowledge, openLines: readonly OpenLine[]) {
  const speech = readSpeech(transcript);
  const { tokens } = speech;
  const contact = findContact(speech, knowledge.clients);
  const { taken } = contact;
  const scene = {
    ...speech,
    taken,
    seams: findSeams(tokens, taken),
    mentions: findMentions(tokens, knowledge.priceList),
  };

  const readings = findReadings(scene);
  const [best, ...rivals] = [readings.best, ...readings.rivals].map((steps) =>
    compose(scene, steps, knowledge.priceList, openLines),
  ) as [Composition];
  const rivalDoubts = rivals.flatMap((rival) => rivalDoubt(scene, best, rival) ?? []);
  const { refused, doubts: dealDoubts, ...deals } = settleDeals(scene, best);
  const { doubts: clientDoubts, ...client } = settleClient(tokens, contact, knowledge.clients);
  const passages = [
    ...findPassages(scene, best.clauses.prose),
    ...[...best.unplaced, ...refused].map((range) => leftover(scene, range)),
  ];
  const strayDoubts = passages
    .filter(({ strayNumber }) => strayNumber)
    .map((passage): Doubt => ({ type: "unclear", span: spanOf(tokens, passage) }));

  const added = best.lines.filter(isNew);
  const draft: VoiceDraft = {
    ...client,
    lines: added.map(({ line, priceFromList, entry }) => ({
      ...line,
      priceFromList,
      span: spanOf(tokens, entry),
    })),
    ...deals,
    ...fileTexts(scene, passages),
    doubts: withoutRepeats([
      ...clientDoubts,
      ...lineDoubts(scene, added),
      ...rivalDoubts,
      ...dealDoubts,
      ...strayDoubts,
    ]),
  };
  return { draft, best, tokens };
}

const TOO_LONG = { ok: false, reason: "too-long" } as const;

/** Turns what was said or typed into a draft quote. Any text within the limit gives one. */
export function parseDictation(transcript: string, knowledge: Knowledge): DictationResult {
  if (transcript.length > LIMITS.transcript) return TOO_LONG;
  return { ok: true, draft: parse(transcript, knowledge, []).draft };
}

function patchBetween(before: LineValues, after: LineValues): Partial<LineValues> {
  const fields = ["description", "quantity", "unit", "unitPrice"] as const;
  return Object.fromEntries(
    fields.filter((field) => before[field] !== after[field]).map((field) => [field, after[field]]),
  );
}

/** Reads more speech against the lines of an open draft: what it adds, changes and removes. */
export function parseAmendment(
  transcript: string,
  knowledge: Knowledge,
  openLines: readonly OpenLine[],
): AmendmentResult {
  if (transcript.length > LIMITS.transcript) return TOO_LONG;
  const { draft, best, tokens } = parse(transcript, knowledge, openLines);
  const amendment: Amendment = { ...draft, changes: [], removals: [] };
  for (const { entry, line: after } of best.lines) {
    const before = openLines[entry.openIndex ?? -1];
    if (entry.openIndex === undefined || !before || entry.to === 0) continue;
    const patch = patchBetween(before, after);
    if (Object.keys(patch).length > 0)
      amendment.changes.push({ line: entry.openIndex, patch, span: spanOf(tokens, entry) });
  }
  for (const entry of best.removed) {
    if (entry.openIndex !== undefined)
      amendment.removals.push({ line: entry.openIndex, span: spanOf(tokens, entry) });
  }
  return { ok: true, amendment };
}
