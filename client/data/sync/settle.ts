import { sameContent, type Sources } from "@shared/quote/changes";
import type { Records, RevisedQuote } from "@shared/sync/records";
import { CONFLICT_CAUSES, type ConflictCause, type ErrorReply } from "@shared/sync/replies";

import type { Transaction } from "../storage/sql";
import { readRecord, writeRecords, type StoredType } from "../storage/tables";
import {
  dropEntries,
  entriesOf,
  releaseRecord,
  setRefusal,
  unsentState,
  type Entry,
  type RecordKey,
} from "./outbox";
import { leaveNotice, stageConflictCopy } from "./quote-uploads";
import { receive } from "./receive";

/** Takes uploads of one record off the outbox, given the record as the server now has it. */
export async function settle(
  tx: Transaction,
  { type, id }: RecordKey,
  entries: Entry[],
  serverCopy: unknown,
): Promise<void> {
  await dropEntries(tx, entries);
  if (type === "media") await releaseRecord(tx, { type, id });
  else await receive(tx, type, [[id, serverCopy as Records[StoredType] | null]]);
}

/** The server's version stands, and this phone's latest content lives on in a new draft. */
async function settleLostEdit(
  tx: Transaction,
  entry: Entry,
  cause: ConflictCause,
  current: RevisedQuote | null,
  sources: Sources,
): Promise<void> {
  const local = await readRecord(tx, "quote", entry.id);
  const entries = await entriesOf(tx, entry);
  // Later edits build on the lost one. Switches and a deletion still apply, if the quote exists.
  const lost = entries.filter(({ upload }) => !current || upload.method === "PUT");
  await settle(tx, entry, lost, current);
  if (!local) return;

  if (current && lost.length < entries.length) {
    const { paid, paidAt, pixEnabled } = local;
    await writeRecords(tx, "quote", [[entry.id, { ...current, paid, paidAt, pixEnabled }]]);
  }
  if (!current || !sameContent(local, current)) await stageConflictCopy(tx, cause, local, sources);
}

/** A conflict is settled here and now. Any other refusal waits for the provider. */
export async function settleRefusal(
  tx: Transaction,
  entry: Entry,
  reply: ErrorReply,
  sources: Sources,
): Promise<void> {
  const cause = CONFLICT_CAUSES.find((known) => known === reply.error);
  if (!cause) return setRefusal(tx, entry, reply);
  if (entry.type !== "quote") return settle(tx, entry, [entry], reply.current);

  const current = reply.current as RevisedQuote | null;
  if (entry.upload.method === "PUT") return settleLostEdit(tx, entry, cause, current, sources);
  await settle(tx, entry, [entry], current);
  if (current) await leaveNotice(tx, cause, current, sources);
}

export async function discardRefused(tx: Transaction, key: RecordKey): Promise<void> {
  const unsent = await unsentState(tx, key);
  if (unsent?.refused) await settle(tx, key, await entriesOf(tx, key), unsent.serverCopy);
}
