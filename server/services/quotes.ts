import { and, eq, like, or, sql } from "drizzle-orm";

import type { QuoteStatus } from "@shared/model/quote";
import { approvalPath, receiptSignatureFolder } from "@shared/sync/media";
import type { RevisedQuote } from "@shared/sync/records";
import type { Switches } from "@shared/sync/requests";

import type { Database } from "../db/database";
import { media, quotes, records } from "../db/schema";
import { changeAccount, nextChange, type Writer } from "./account-change";
import type { Context } from "./context";
import { conflict, notFound } from "./errors";
import { withSwitches } from "./quote-merge";
import { isQuote, quoteOf, quoteRow } from "./quote-rows";
import { quoteSaver } from "./quote-saving";
import { buryRecord } from "./records";

async function eraseBelongings(tx: Database, ownerId: number, quoteId: string) {
  const receipts = await tx
    .select({ id: records.id })
    .from(records)
    .where(
      and(
        eq(records.ownerId, ownerId),
        eq(records.type, "receipt"),
        sql`${records.data} ->> 'quoteId' = ${quoteId}`,
      ),
    );
  for (const { id } of receipts) {
    await buryRecord(tx, { ownerId, type: "receipt", id }, await nextChange(tx, ownerId));
  }
  const signatures = or(
    eq(media.path, approvalPath(quoteId)),
    like(media.path, `${receiptSignatureFolder(quoteId)}/%`),
  );
  await tx.delete(media).where(and(eq(media.ownerId, ownerId), signatures));
}

export function quoteService(context: Context) {
  const { db, now } = context;

  return {
    /** Also numbers a new quote, in the statement that raises `nextQuoteNumber`. */
    save: quoteSaver(context),

    async get(ownerId: number, id: string): Promise<RevisedQuote> {
      const quote = quoteOf(await quoteRow(db, ownerId, id));
      if (!quote) throw notFound("quote");
      return quote;
    },

    async setSwitches(writer: Writer, id: string, switches: Switches) {
      const { ownerId } = writer;
      await changeAccount(db, writer, async (tx, changedAt) => {
        const row = await quoteRow(tx, ownerId, id);
        if (!row.authored) throw conflict("deletedElsewhere", null);
        const authored = withSwitches(row.authored, switches, now());
        await tx.update(quotes).set({ authored, changedAt }).where(isQuote(ownerId, id));
      });
      return quoteOf(await quoteRow(db, ownerId, id));
    },

    /** The tombstone keeps the number, so that it is never given again. */
    remove(ownerId: number, id: string, knownStatus?: QuoteStatus): Promise<void> {
      return changeAccount(db, { ownerId }, async (tx, changedAt) => {
        const [row] = await tx.select().from(quotes).where(isQuote(ownerId, id));
        const quote = row && quoteOf(row);
        if (!quote) return;
        if (quote.status === "approved" && knownStatus && knownStatus !== "approved") {
          throw conflict("deletionRefused", quote);
        }
        const tombstone = { authored: null, response: null, changedAt };
        await tx.update(quotes).set(tombstone).where(isQuote(ownerId, id));
        await eraseBelongings(tx, ownerId, id);
      });
    },
  };
}
