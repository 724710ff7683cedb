import { authoredQuoteSchema, type Quote, type QuoteContent } from "@shared/model/quote";
import { newDraft, type Sources } from "@shared/quote/changes";
import type { RevisedQuote } from "@shared/sync/records";
import type { ConflictCause } from "@shared/sync/replies";
import type { QuoteUpload, Switches } from "@shared/sync/requests";

import type { Transaction } from "../storage/sql";
import type { ConflictNotice } from "../types";
import { stage, type Upload } from "./outbox";

function stageQuote(tx: Transaction, quote: Quote, record: RevisedQuote | null, upload: Upload) {
  const label = quote.clientSnapshot.name;
  return stage(tx, { type: "quote", id: quote.id, label, record }, upload);
}

/**
 * Stages new content or a new sending. The upload's id becomes the quote's revision, here at once
 * and on the server on arrival, so a run of offline edits forms a chain that never conflicts.
 */
export async function stageVersion(
  tx: Transaction,
  quote: Quote,
  baseRevision: string | null,
  sources: Sources,
): Promise<RevisedQuote> {
  const uploadId = sources.newId();
  const record = { ...quote, revision: uploadId };
  const body = {
    ...authoredQuoteSchema.parse(quote),
    uploadId,
    baseRevision,
  } satisfies QuoteUpload;
  await stageQuote(tx, quote, record, { method: "PUT", path: `/quotes/${quote.id}`, body });
  return record;
}

/** Uploads only the named switches, so that it cannot undo another phone's change to the rest. */
export function stageSwitches(
  tx: Transaction,
  quote: RevisedQuote,
  switches: Switches,
  sources: Sources,
): Promise<void> {
  const body = { ...switches, uploadId: sources.newId() };
  return stageQuote(tx, quote, quote, { method: "PATCH", path: `/quotes/${quote.id}`, body });
}

export function stageDeletion(tx: Transaction, quote: Quote): Promise<void> {
  const path = `/quotes/${quote.id}?knownStatus=${quote.status}`;
  return stageQuote(tx, quote, null, { method: "DELETE", path });
}

export async function leaveNotice(
  tx: Transaction,
  cause: ConflictCause,
  quote: Quote,
  sources: Sources,
): Promise<void> {
  const id = sources.newId();
  const clientName = quote.clientSnapshot.name;
  const notice: ConflictNotice = { id, cause, clientName, quoteId: quote.id };
  await tx.run("insert into notices values (?, ?)", [id, JSON.stringify(notice)]);
  tx.touched.add("quote");
}

/** Keeps an edit that can no longer go into its quote as a new draft, and tells the provider. */
export async function stageConflictCopy(
  tx: Transaction,
  cause: ConflictCause,
  edit: QuoteContent & { pixEnabled: boolean },
  sources: Sources,
): Promise<RevisedQuote> {
  const copy = await stageVersion(tx, newDraft(edit, sources), null, sources);
  await leaveNotice(tx, cause, copy, sources);
  return copy;
}
