import { randomUUID } from "node:crypto";
import { fileURLToPath, URL } from "node:url";

import pg from "pg";

import { openPglite } from "../db/pglite";
import { openPostgres } from "../db/postgres";

export const MIGRATIONS = fileURLToPath(new URL("../../migrations", import.meta.url));

/** A PostgreSQL whose role may create databases. Without it, tests run on PGlite in memory. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase(serverUrl = POSTGRES_URL!) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(serverUrl, `create database ${name} encoding 'UTF8' template template0`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}

export async function openTestDatabase() {
  if (!POSTGRES_URL) return openPglite(MIGRATIONS);
  const { url, drop } = await createPostgresDatabase();
  const { db, close } = await openPostgres(MIGRATIONS, url);
  return { db, close: () => close().then(drop) };
}
