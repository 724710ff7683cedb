import { eq, sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { uploads, users } from "../db/schema";
import { accountDeleted } from "./errors";

/** Who is writing and, if a phone sent it, the id under which it may send the write again. */
export interface Writer {
  ownerId: number;
  uploadId?: string;
}

/** Raises the account's counter, which also locks the account until the transaction ends. */
export async function nextChange(tx: Database, ownerId: number): Promise<number> {
  const [account] = await tx
    .update(users)
    .set({ counter: sql`${users.counter} + 1` })
    .where(eq(users.id, ownerId))
    .returning({ counter: users.counter });
  if (!account) throw accountDeleted();
  return account.counter;
}

/** One transaction, alone in its account. `write` is skipped if this upload was applied before. */
export function changeAccount(
  db: Database,
  { ownerId, uploadId }: Writer,
  write: (tx: Database, changedAt: number) => Promise<unknown>,
): Promise<void> {
  return db.transaction(async (tx) => {
    const changedAt = await nextChange(tx, ownerId);
    if (uploadId) {
      const upload = { ownerId, id: uploadId };
      const [fresh] = await tx.insert(uploads).values(upload).onConflictDoNothing().returning();
      if (!fresh) return;
    }
    await write(tx, changedAt);
  });
}
