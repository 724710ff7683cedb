import { and, between, eq, sql, type SQL } from "drizzle-orm";

import type { PlainType, Records } from "@shared/sync/records";
import type { Changes, SyncPage } from "@shared/sync/replies";

import { quotes, records, users } from "../db/schema";
import { linksFrom, userFrom } from "./accounts";
import { cardOf } from "./cards";
import type { Context } from "./context";
import { accountDeleted } from "./errors";
import { quoteOf } from "./quote-rows";

export const PAGE_RECORDS = 250;
/** A page ends after the record that takes it past this, so that a weak signal can carry it. */
const PAGE_BYTES = 500_000;

type Synced = typeof quotes | typeof records;
type Within = (table: Synced) => SQL | undefined;

const changesOf =
  (ownerId: number, since: number, until: number): Within =>
  (table) =>
    and(eq(table.ownerId, ownerId), between(table.changedAt, since + 1, until));

/**
 * Needs no transaction. Writes commit in the counter's order, so all up to the counter read here
 * are visible; a row that changes meanwhile moves past it, and comes with the next pull.
 */
export function pullService({ db, publicUrl }: Context) {
  const userById = db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder("ownerId")))
    .prepare("user_by_id");

  async function firstLeftOut(within: Within): Promise<number | null> {
    const sizes = (table: Synced, data: typeof quotes.authored | typeof records.data) => sql`(
      select changed_at, coalesce(octet_length(${data}::text), 0) as bytes from ${table}
      where ${within(table)} order by changed_at limit ${PAGE_RECORDS + 1})`;
    const ranked = sql`(
      select changed_at, row_number() over so_far as place, sum(bytes) over so_far - bytes as before
      from (${sizes(quotes, quotes.authored)} union all ${sizes(records, records.data)}) as sizes
      window so_far as (order by changed_at)) as ranked`;
    const [row] = await db
      .select({ changedAt: sql`min(changed_at)`.mapWith(Number) })
      .from(ranked)
      .where(sql`place > ${PAGE_RECORDS} or before > ${PAGE_BYTES}`);
    return row?.changedAt ?? null;
  }

  async function changedRecords(within: Within): Promise<Omit<Changes, "user" | "card" | "links">> {
    const quoteRows = await db.select().from(quotes).where(within(quotes));
    const rows = await db.select().from(records).where(within(records));
    const live = <Type extends PlainType>(type: Type) =>
      rows.flatMap((row) => (row.type === type && row.data ? [row.data as Records[Type]] : []));
    return {
      quotes: quoteRows.flatMap((row) => quoteOf(row) ?? []),
      clients: live("client"),
      catalogItems: live("catalogItem"),
      receipts: live("receipt"),
      deleted: [
        ...quoteRows.flatMap(({ id, authored }) =>
          authored ? [] : { type: "quote" as const, id },
        ),
        ...rows.flatMap(({ type, id, data }) => (data ? [] : { type, id })),
      ],
    };
  }

  return async function pull(ownerId: number, requestedSince: number): Promise<SyncPage> {
    const [owner] = await userById.execute({ ownerId });
    if (!owner) throw accountDeleted();
    const latest = owner.counter;
    if (requestedSince === latest) return { cursor: latest, latest };

    // A cursor from the future means that the database was restored from a backup: start over.
    const since = requestedSince > latest ? 0 : requestedSince;
    const cursor = ((await firstLeftOut(changesOf(ownerId, since, latest))) ?? latest + 1) - 1;
    return {
      cursor,
      latest,
      user: userFrom(owner),
      card: await cardOf(db, ownerId),
      links: linksFrom(owner, publicUrl),
      ...(await changedRecords(changesOf(ownerId, since, cursor))),
    };
  };
}
