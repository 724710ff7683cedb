import { numberOrReference } from "@shared/quote/reference";
import type { Records, RevisedQuote } from "@shared/sync/records";
import { fold } from "@shared/text/fold";

import type { SqlValue } from "@/platform/database";

import { insertRows, slots, type Condition, type Sql, type Transaction } from "./sql";

export type StoredType = keyof Records;
type ListedType = Exclude<StoredType, "quote">;

/** The id of the profile and of the card, of which an account has one each. */
export const SELF = "self";

/** A record by its id; null where there is none, or no longer one. */
export type Copy<Type extends StoredType> = [id: string, record: Records[Type] | null];

const LIST_KEYS: { [Type in ListedType]: (record: Records[Type]) => [string, string] } = {
  profile: () => ["", ""],
  card: () => ["", ""],
  client: ({ name, phone }) => [fold(name), `${fold(name)} ${phone ?? ""}`],
  catalogItem: ({ description }) => [fold(description), fold(description)],
  receipt: ({ quoteId }) => [quoteId, ""],
};

function recordRow<Type extends ListedType>(type: Type, id: string, record: Records[Type]) {
  const [sortKey, search] = LIST_KEYS[type](record);
  return [type, id, sortKey, search, JSON.stringify(record)];
}

function quoteRow(quote: RevisedQuote): SqlValue[] {
  const { id, createdAt, sentAt, number, status, paid, total, clientId } = quote;
  const { name } = quote.clientSnapshot;
  const search = fold(`${name} ${numberOrReference(quote)}`);
  const data = JSON.stringify(quote);
  return [id, createdAt, sentAt, number, status, Number(paid), total, clientId, name, search, data];
}

function withIds(type: StoredType, ids: string[]): Condition {
  return type === "quote"
    ? [`quotes where id in ${slots(ids)}`, ...ids]
    : [`records where type = ? and id in ${slots(ids)}`, type, ...ids];
}

export async function readRecords<Type extends StoredType>(sql: Sql, type: Type, ids: string[]) {
  const [source, ...params] = withIds(type, ids);
  const rows = await sql.all<{ id: string; data: string }>(
    `select id, data from ${source}`,
    params,
  );
  return new Map(rows.map(({ id, data }) => [id, JSON.parse(data) as Records[Type]]));
}

export async function readRecord<Type extends StoredType>(sql: Sql, type: Type, id: string) {
  return (await readRecords(sql, type, [id])).get(id) ?? null;
}

/** Writes to the tables alone. An edit goes through the outbox, and the server's word through `receive`. */
export async function writeRecords<Type extends StoredType>(
  tx: Transaction,
  type: Type,
  copies: Copy<Type>[],
): Promise<void> {
  if (copies.length === 0) return;
  tx.touched.add(type);

  const gone = copies.flatMap(([id, record]) => (record ? [] : id));
  if (gone.length > 0) {
    const [source, ...params] = withIds(type, gone);
    await tx.run(`delete from ${source}`, params);
  }

  const rows = copies.flatMap(([id, record]) => {
    if (!record) return [];
    return [
      type === "quote"
        ? quoteRow(record as RevisedQuote)
        : recordRow<ListedType>(type, id, record as Records[ListedType]),
    ];
  });
  await insertRows(tx, `replace into ${type === "quote" ? "quotes" : "records"}`, rows);
}
