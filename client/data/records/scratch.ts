import { first } from "../storage/sql";
import type { Store } from "../storage/store";
import type { Account } from "../types";

export function scratchRecords(store: Store): Account["scratch"] {
  // Typing outruns a slow disk, so a write that is still waiting its turn takes the newest value.
  const waiting = new Map<string, { value: string | null; written: Promise<void> }>();

  function flush(key: string): Promise<void> {
    const written = store.write((tx) => {
      const value = waiting.get(key)?.value ?? null;
      waiting.delete(key);
      return value === null
        ? tx.run("delete from scratch where key = ?", [key])
        : tx.run("replace into scratch values (?, ?)", [key, value]);
    });
    // A transaction that could not even begin must not be joined by later writes.
    written.catch(() => waiting.get(key)?.written === written && waiting.delete(key));
    return written;
  }

  return {
    async read(key) {
      const query = "select value from scratch where key = ?";
      const row = await store.read((sql) => first<{ value: string }>(sql, query, [key]));
      return row?.value ?? null;
    },
    write(key, value) {
      const written = waiting.get(key)?.written ?? flush(key);
      waiting.set(key, { value, written });
      return written;
    },
  };
}
