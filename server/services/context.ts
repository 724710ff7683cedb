import type { Database } from "../db/database";

/** What every service is handed. */
export interface Context {
  db: Database;
  now(): Date;
  /** Where clients reach the public pages; null in the local mode. */
  publicUrl: string | null;
}
