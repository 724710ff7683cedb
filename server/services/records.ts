import { and, eq, isNotNull } from "drizzle-orm";

import { amountInWords } from "@shared/brazil/amount-in-words";
import type { Receipt } from "@shared/model/receipt";
import { receiptSignatureFolder } from "@shared/sync/media";
import type { PlainType, Records } from "@shared/sync/records";

import type { Database } from "../db/database";
import { records } from "../db/schema";
import { changeAccount, type Writer } from "./account-change";
import type { Context } from "./context";
import { conflict, fieldError } from "./errors";
import { quoteRow } from "./quote-rows";

interface RecordKey {
  ownerId: number;
  type: PlainType;
  id: string;
}

const isRecord = ({ ownerId, type, id }: RecordKey) =>
  and(eq(records.ownerId, ownerId), eq(records.type, type), eq(records.id, id));

export async function buryRecord(tx: Database, key: RecordKey, changedAt: number): Promise<void> {
  await tx.update(records).set({ data: null, changedAt }).where(isRecord(key));
}

async function checkedReceipt(tx: Database, ownerId: number, receipt: Receipt): Promise<Receipt> {
  const { authored } = await quoteRow(tx, ownerId, receipt.quoteId);
  if (!authored) throw conflict("deletedElsewhere", null);
  if (!authored.paid) throw fieldError("notPaid", "quoteId", "the quote is not marked as paid");
  if (!receipt.signaturePath.startsWith(`${receiptSignatureFolder(receipt.quoteId)}/`)) {
    throw fieldError("invalid", "signaturePath", "must be the provider's signature for this quote");
  }
  return { ...receipt, amountWords: amountInWords(receipt.amount) };
}

/** Clients, price-list entries and receipts: the last arrival wins, and a deletion is final. */
export function recordService({ db }: Context) {
  async function get(key: RecordKey): Promise<Records[PlainType] | null> {
    const [row] = await db.select({ data: records.data }).from(records).where(isRecord(key));
    return row?.data ?? null;
  }

  return {
    get,

    async save(writer: Writer, type: PlainType, record: Records[PlainType]) {
      const key = { ownerId: writer.ownerId, type, id: record.id };
      await changeAccount(db, writer, async (tx, changedAt) => {
        const data = "quoteId" in record ? await checkedReceipt(tx, key.ownerId, record) : record;
        const [saved] = await tx
          .insert(records)
          .values({ ...key, data, changedAt })
          .onConflictDoUpdate({
            target: [records.ownerId, records.type, records.id],
            set: { data, changedAt },
            setWhere: isNotNull(records.data),
          })
          .returning({ id: records.id });
        if (!saved) throw conflict("deletedElsewhere", null);
      });
      return get(key);
    },

    remove(key: RecordKey): Promise<void> {
      return changeAccount(db, key, (tx, changedAt) => buryRecord(tx, key, changedAt));
    },
  };
}
