import { and, eq, sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { links, quotes, uploads, users } from "../db/schema";
import { isQuote } from "./quote-rows";

const ownerId = sql.placeholder("ownerId");
const id = sql.placeholder("id");
const uploadId = sql.placeholder("uploadId");
const token = sql.placeholder("token");

const fields = {
  authored: sql`${sql.param(sql.placeholder("authored"), quotes.authored)}`,
  response: sql`nullif(${sql.param(sql.placeholder("response"), quotes.response)}::jsonb, 'null')`,
  revision: sql`${sql.placeholder("revision")}`,
  changedAt: sql`(select counter from account)`,
};

/**
 * Saving a quote is the busiest write, so it takes two prepared statements instead of a transaction
 * of seven: one reads all that the decision needs, and one writes all that follows from it. A write
 * that lost a race does nothing (`update`) or breaks a unique key (`insert`), and is decided again.
 */
export function quoteStatements(db: Database) {
  const account = (numbersTaken: 0 | 1) =>
    db.$with("account").as(
      db
        .update(users)
        .set({
          counter: sql`${users.counter} + 1`,
          nextQuoteNumber: sql`${users.nextQuoteNumber} + ${numbersTaken}`,
        })
        .where(eq(users.id, ownerId))
        .returning({ counter: users.counter, next: users.nextQuoteNumber }),
    );

  const written = { ownerId: quotes.ownerId, id: quotes.id, number: quotes.number };
  const inserted = db.$with("saved").as(
    db
      .insert(quotes)
      .values({ ownerId, id, number: sql`(select next_quote_number - 1 from account)`, ...fields })
      .returning(written),
  );
  const updated = db.$with("saved").as(
    db
      .update(quotes)
      .set(fields)
      .where(and(isQuote(ownerId, id), eq(quotes.changedAt, sql.placeholder("readAt"))))
      .returning(written),
  );

  const link = db.$with("link").as(
    db
      .insert(links)
      .select(sql`select ${token}, owner_id, id from saved`)
      .onConflictDoNothing(),
  );
  const upload = db
    .$with("upload")
    .as(db.insert(uploads).select(sql`select owner_id, ${uploadId}::uuid from saved`));

  const write = (name: string, numbersTaken: 0 | 1, saved: typeof inserted) =>
    db
      .with(account(numbersTaken), saved, link, upload)
      .select({ number: saved.number })
      .from(saved)
      .prepare(name);

  return {
    read: db
      .select({
        row: quotes,
        applied: uploads.id,
        link: { ownerId: links.ownerId, quoteId: links.quoteId },
      })
      .from(users)
      .leftJoin(quotes, isQuote(ownerId, id))
      .leftJoin(uploads, and(eq(uploads.ownerId, ownerId), eq(uploads.id, uploadId)))
      .leftJoin(links, eq(links.token, token))
      .where(eq(users.id, ownerId))
      .prepare("quote_read"),
    insert: write("quote_insert", 1, inserted),
    update: write("quote_update", 0, updated),
  };
}
