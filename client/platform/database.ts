import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { claimStorage } from "./storage-claim";

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs any number of statements, with no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: readonly SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Rejects in a second browser tab. */
export async function openDatabase(name: string): Promise<SqlConnection> {
  await claimStorage();
  const database = await openDatabaseAsync(name);
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params) => {
      await database.runAsync(sql, [...params]);
    },
    all: (sql, params) => database.getAllAsync(sql, [...params]),
    close: () => database.closeAsync(),
  };
}

/** The database must be closed first. */
export async function deleteDatabase(name: string): Promise<void> {
  await claimStorage();
  await deleteDatabaseAsync(name);
}
