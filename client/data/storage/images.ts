import { approvalPath, receiptSignatureFolder } from "@shared/sync/media";

import { first, insertRows, type Sql, type Transaction } from "./sql";

export async function readImage(sql: Sql, path: string): Promise<string | null> {
  const query = "select data_uri from images where path = ?";
  return (await first<{ data_uri: string | null }>(sql, query, [path]))?.data_uri ?? null;
}

export async function writeImage(tx: Transaction, path: string, dataUri: string): Promise<void> {
  await tx.run("replace into images (path, data_uri) values (?, ?)", [path, dataUri]);
  tx.touched.add("media");
}

/** Marks for download those that are not here yet. */
export function wantImages(sql: Sql, paths: string[]): Promise<void> {
  const rows = [...new Set(paths)].map((path) => [path]);
  return insertRows(sql, "insert or ignore into images (path)", rows);
}

/** Logos first, since every document needs one; then the most recent. */
export async function wantedImages(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ path: string }>(
    `select path from images where data_uri is null and missing = 0
     order by path glob '/media/logo/*' desc, rowid desc`,
    [],
  );
  return rows.map(({ path }) => path);
}

export function markImageMissing(sql: Sql, path: string): Promise<void> {
  return sql.run("update images set missing = 1 where path = ?", [path]);
}

export function wantMissingImagesAgain(sql: Sql): Promise<void> {
  return sql.run("update images set missing = 0 where data_uri is null and missing = 1", []);
}

export function eraseSignatures(sql: Sql, quoteId: string): Promise<void> {
  const folder = receiptSignatureFolder(quoteId);
  const params = [approvalPath(quoteId), `${folder}/`, `${folder}/~`];
  return sql.run("delete from images where path = ? or path between ? and ?", params);
}
