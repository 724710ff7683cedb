import type { Client } from "@shared/model/client";
import type { OpenLine } from "@shared/voice/types";
import { formatCents } from "@shared/brazil/money";

import {
  clientText,
  isBlank,
  lineText,
  type Draft,
  type DraftLine,
  type FieldName,
  type Question,
} from "./draft";
import { draftTotals } from "./read-draft";

export type Edit = (draft: Draft) => Draft;

const dropQuestions = (draft: Draft, isSettled: (question: Question) => boolean): Draft => ({
  ...draft,
  questions: draft.questions.filter((question) => !isSettled(question)),
});
const isAbout = (lineKey: string) => (question: Question) =>
  "lineKey" in question && question.lineKey === lineKey;
const isAboutClient = (question: Question) => question.type === "whichClient";

export const dismissQuestion =
  (key: string): Edit =>
  (draft) =>
    dropQuestions(draft, (question) => question.key === key);

export const setField =
  (field: FieldName, text: string): Edit =>
  (draft) => {
    const next = {
      ...draft,
      fields: { ...draft.fields, [field]: text },
      heard: { ...draft.heard, [field]: undefined },
    };
    if (field === "name") return dropQuestions({ ...next, clientId: null }, isAboutClient);
    return field === "discount" ? { ...next, closeAt: null } : next;
  };

/** Takes a saved client's details, except where the provider has just said others. */
export const chooseClient =
  (client: Client): Edit =>
  (draft) => {
    const { phone, address } = draft.fields;
    const said = { ...(draft.heard.phone && { phone }), ...(draft.heard.address && { address }) };
    const named = setField("name", client.name)(draft);
    return {
      ...named,
      clientId: client.id,
      fields: { ...named.fields, ...clientText(client), ...said },
    };
  };

export const addLine =
  (line: OpenLine, origin: Partial<Pick<DraftLine, "heard" | "priceFromList">> = {}): Edit =>
  (draft) => ({
    ...draft,
    lines: [
      ...draft.lines,
      {
        ...lineText(line),
        key: String(draft.keysUsed),
        kind: line.kind,
        heard: null,
        priceFromList: false,
        ...origin,
      },
    ],
    keysUsed: draft.keysUsed + 1,
    // A closing price covered the lines of that moment; its discount stays as an amount.
    closeAt: null,
  });

export const addBlankLine = addLine({
  kind: "service",
  description: "",
  quantity: 1,
  unit: "un",
  unitPrice: null,
});

export const withoutBlankLines: Edit = (draft) => ({
  ...draft,
  lines: draft.lines.filter((line) => !isBlank(line)),
});

/** Setting a quantity or a price settles the doubt about that line. */
export const changeLine =
  (key: string, patch: Partial<DraftLine>): Edit =>
  (draft) => {
    const repriced = "unitPrice" in patch;
    const lines = draft.lines.map((line) =>
      line.key === key ? { ...line, ...(repriced && { priceFromList: false }), ...patch } : line,
    );
    const next = { ...draft, lines };
    return repriced || "quantity" in patch ? dropQuestions(next, isAbout(key)) : next;
  };

export const removeLine =
  (key: string): Edit =>
  (draft) => {
    const lines = draft.lines.filter((line) => line.key !== key);
    return dropQuestions({ ...draft, lines, closeAt: null }, isAbout(key));
  };

export const removeLeftover =
  (words: string): Edit =>
  (draft) => {
    const lines = draft.fields.notes.split("\n");
    const notes = lines.filter((line) => line !== words).join("\n");
    return {
      ...draft,
      fields: { ...draft.fields, notes },
      heard: notes ? draft.heard : { ...draft.heard, notes: undefined },
    };
  };

/** Brings what depends on the lines and the notes back in step. Runs after every edit. */
export function reconciled(draft: Draft): Draft {
  const { subtotal, total, discount } = draftTotals(draft);
  const noteLines = draft.fields.notes.split("\n");
  const fields =
    draft.closeAt === null ? draft.fields : { ...draft.fields, discount: formatCents(discount) };
  const leftovers = draft.leftovers.filter((words) => noteLines.includes(words));
  return dropQuestions(
    { ...draft, fields, leftovers },
    (question) => question.type === "spokenSum" && [subtotal, total].includes(question.spoken),
  );
}

/** The draft after an edit by hand. Undoing a dictation would now undo that too, so it ends. */
export function edited(draft: Draft, edit: Edit): Draft {
  return reconciled({ ...edit(draft), dirty: true, undo: null });
}
