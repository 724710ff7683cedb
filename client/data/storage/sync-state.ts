import type { LinkSettings } from "@shared/sync/replies";

import { first, type Sql } from "./sql";

interface SyncState {
  cursor: number;
  /** Set once a pull has reached the end. Until then, a quote's past is not news. */
  caughtUp: boolean;
  links: LinkSettings;
}

export async function readSyncState<Key extends keyof SyncState>(sql: Sql, key: Key) {
  const query = "select value from sync_state where key = ?";
  const row = await first<{ value: string }>(sql, query, [key]);
  return row && (JSON.parse(row.value) as SyncState[Key]);
}

export function writeSyncState<Key extends keyof SyncState>(
  sql: Sql,
  key: Key,
  value: SyncState[Key],
): Promise<void> {
  return sql.run("replace into sync_state values (?, ?)", [key, JSON.stringify(value)]);
}
