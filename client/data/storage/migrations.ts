import type { SqlConnection } from "@/platform/database";

import { first, inTransaction } from "./sql";

/** A released step is never edited: add another. `user_version` counts those applied. */
const MIGRATIONS = [
  `
  -- Every record but quotes. "data" is the record as JSON; the other columns serve lists.
  create table records (
    type text not null, id text not null, sort_key text not null, search text not null,
    data text not null, primary key (type, id)
  );
  create index records_listed on records (type, sort_key, id, search);

  create table quotes (
    id text primary key, created_at text not null, sent_at text, number integer,
    status text not null, paid integer not null, total integer not null, client_id text,
    client_name text not null, search text not null, data text not null
  );
  -- A filter or a search scans this index alone, and never the large rows.
  create index quotes_listed on quotes (created_at, id, status, paid, search);
  create index quotes_of_client on quotes (client_id, created_at, id);
  create index quotes_awaiting on quotes (sent_at, id, client_name, status, paid)
    where status in ('sent', 'viewed') and paid = 0;

  -- "data_uri" is null until downloaded; "missing" says that the server lacked it when asked.
  create table images (path text primary key, missing integer not null default 0, data_uri text);
  create index images_wanted on images (missing, path) where data_uri is null;

  create table outbox (
    position integer primary key autoincrement, type text not null, id text not null,
    upload text not null
  );
  create index outbox_of_record on outbox (type, id);

  -- One row for each record in the outbox. "server_copy" is null if the server has none.
  create table unsent (
    type text not null, id text not null, label text not null, refusal text, server_copy text,
    primary key (type, id)
  );

  create table notices (id text primary key, data text not null);
  create table events (position integer primary key, data text not null);
  create table sync_state (key text primary key, value text not null);
  create table scratch (key text primary key, value text not null);
  `,
];

export async function migrate(connection: SqlConnection): Promise<void> {
  const row = await first<{ user_version: number }>(connection, "pragma user_version", []);
  const applied = row?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new Error("The database is from a newer app");
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await inTransaction(connection, () =>
      connection.exec(`${step}; pragma user_version = ${index + 1}`),
    );
  }
}
