import type { RevisedQuote } from "@shared/sync/records";

import { insertRows, type Sql } from "../storage/sql";
import type { Store } from "../storage/store";
import { readSyncState } from "../storage/sync-state";
import type { PushChannel, QuoteEvent } from "../types";

function eventBetween(before: RevisedQuote | null, after: RevisedQuote): QuoteEvent | null {
  const { status, id, publicToken, clientSnapshot } = after;
  if (status === "draft" || status === "sent") return null;
  if (before?.status === status && before.publicToken === publicToken) return null;
  return { type: status, quoteId: id, clientName: clientSnapshot.name };
}

/** Stored with the change that caused them, so that a restart neither loses nor repeats one. */
export async function recordEvents(
  sql: Sql,
  changes: { before: RevisedQuote | null; after: RevisedQuote }[],
): Promise<void> {
  const caughtUp = await readSyncState(sql, "caughtUp");
  const events = changes.flatMap(
    ({ before, after }) => (before || caughtUp ? eventBetween(before, after) : null) ?? [],
  );
  const rows = events.map((event) => [JSON.stringify(event)]);
  await insertRows(sql, "insert into events (data)", rows);
}

/** The PushChannel that polling feeds. Events wait in the database until someone listens. */
export function pollingChannel(store: Store, reportFault: (error: unknown) => void) {
  const listeners = new Set<(event: QuoteEvent) => void>();
  let registered = false;

  async function deliver(): Promise<void> {
    const rows = await store.read(async (sql) => {
      if (!registered || listeners.size === 0) return [];
      const waiting = await sql.all<{ data: string }>("select * from events order by position", []);
      if (waiting.length > 0) await sql.run("delete from events", []);
      return waiting;
    });
    for (const { data } of rows) {
      for (const listener of listeners) listener(JSON.parse(data) as QuoteEvent);
    }
  }

  const channel: PushChannel = {
    register() {
      registered = true;
      return deliver();
    },
    onMessage(listener) {
      listeners.add(listener);
      deliver().catch(reportFault);
      return () => void listeners.delete(listener);
    },
  };
  return { channel, deliver };
}
