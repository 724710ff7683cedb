import type { Records } from "@shared/sync/records";

import { eraseSignatures, wantImages } from "../storage/images";
import { slots, type Transaction } from "../storage/sql";
import { readRecords, writeRecords, type Copy, type StoredType } from "../storage/tables";
import { recordEvents } from "./events";
import { releaseRecord } from "./outbox";

interface HeldRow {
  id: string;
  server_copy: string | null;
  /** 1 while uploads of the record are still queued. */
  waiting: number;
}

function imagesOf(record: Records[StoredType] | null): string[] {
  if (!record) return [];
  return [
    "logoPath" in record && record.logoPath,
    "issuer" in record && record.issuer?.logoPath,
    "signaturePath" in record && record.signaturePath,
  ].flatMap((path) => path || []);
}

async function noteQuoteNews(tx: Transaction, copies: Copy<"quote">[], held: HeldRow[]) {
  const ids = copies.map(([id]) => id);
  const known = await readRecords(tx, "quote", ids);
  for (const { id, server_copy } of held) {
    if (server_copy) known.set(id, JSON.parse(server_copy) as Records["quote"]);
  }
  await recordEvents(
    tx,
    copies.flatMap(([id, after]) => (after ? { before: known.get(id) ?? null, after } : [])),
  );
  for (const [id, quote] of copies) if (!quote && known.has(id)) await eraseSignatures(tx, id);
}

/**
 * Takes in the server's copies. One whose record has unsent edits is set aside instead of
 * overwriting them; the reply to the last of those uploads then brings the record up to date.
 */
export async function receive<Type extends StoredType>(
  tx: Transaction,
  type: Type,
  copies: Copy<Type>[],
): Promise<void> {
  if (copies.length === 0) return;
  const ids = copies.map(([id]) => id);
  const held = await tx.all<HeldRow>(
    `select id, server_copy,
       exists (select 1 from outbox where type = unsent.type and id = unsent.id) as waiting
     from unsent where type = ? and id in ${slots(ids)}`,
    [type, ...ids],
  );
  if (type === "quote") await noteQuoteNews(tx, copies as Copy<"quote">[], held);
  await wantImages(
    tx,
    copies.flatMap(([, record]) => imagesOf(record)),
  );

  const toWrite = new Map(copies);
  for (const { id, waiting } of held) {
    if (!waiting) {
      await releaseRecord(tx, { type, id });
      continue;
    }
    const record = toWrite.get(id);
    toWrite.delete(id);
    const params = [record ? JSON.stringify(record) : null, type, id];
    await tx.run("update unsent set server_copy = ? where type = ? and id = ?", params);
  }
  await writeRecords(tx, type, [...toWrite]);
}
