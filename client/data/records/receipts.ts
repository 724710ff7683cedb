import { amountInWords } from "@shared/brazil/amount-in-words";
import { LIMITS } from "@shared/model/limits";
import { receiptSchema, type Receipt } from "@shared/model/receipt";
import { receiptSignatureFolder, receiptSignaturePath } from "@shared/sync/media";

import { first, type Sql } from "../storage/sql";
import { readRecord } from "../storage/tables";
import { stage } from "../sync/outbox";
import type { Account } from "../types";
import { hashedPng, stageImage } from "./media";
import type { Workspace } from "./workspace";

async function receiptOf(sql: Sql, quoteId: string): Promise<Receipt | null> {
  const query = "select data from records where type = 'receipt' and sort_key = ? order by id";
  const row = await first<{ data: string }>(sql, query, [quoteId]);
  return row && (JSON.parse(row.data) as Receipt);
}

export function receiptRecords({ read, edit, environment }: Workspace): Account["receipts"] {
  return {
    ofQuote: (quoteId) => read((sql) => receiptOf(sql, quoteId)),

    async issue(quoteId, content, signature) {
      const { dataUri, hash } = await hashedPng(signature, LIMITS.signatureBytes, environment);
      return edit(async (tx) => {
        const quote = await readRecord(tx, "quote", quoteId);
        if (!quote?.paid) throw new Error("Only a paid quote can have a receipt");
        const record = receiptSchema.parse({
          ...content,
          // With the quote's own id, two phones that each issue one offline write the same record.
          id: (await receiptOf(tx, quoteId))?.id ?? quoteId,
          quoteId,
          amountWords: amountInWords(content.amount),
          signaturePath: receiptSignaturePath(quoteId, hash),
          createdAt: environment.now().toISOString(),
        });
        const { id, payerName: label, signaturePath: path } = record;
        await stageImage(tx, { path, dataUri, label, uploadTo: receiptSignatureFolder(quoteId) });
        const body = { ...record, uploadId: environment.newId() };
        const change = { type: "receipt", id, label, record } as const;
        await stage(tx, change, { method: "PUT", path: `/receipts/${id}`, body });
        return record;
      });
    },
  };
}
