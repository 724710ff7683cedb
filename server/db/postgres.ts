import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

import type { Connection } from "./database";

const MIGRATION_LOCK = 1;

export async function openPostgres(migrationsFolder: string, url: string): Promise<Connection> {
  const settings = { connectionString: url, connectionTimeoutMillis: 10_000 };

  // Servers that start together take turns; the lock goes with the connection.
  const migrator = new pg.Client(settings);
  await migrator.connect();
  try {
    await migrator.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(migrator), { migrationsFolder });
  } finally {
    await migrator.end();
  }

  const pool = new pg.Pool(settings);
  // Unheard, a dropped connection would end the process. The pool replaces it by itself.
  const report = (error: Error) => console.error(`Lost a database connection: ${error.message}`);
  pool.on("error", () => {}).on("connect", (client) => client.on("error", report));
  return { db: drizzle(pool), close: () => pool.end() };
}
