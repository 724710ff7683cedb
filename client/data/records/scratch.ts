import { first } from "../storage/sql";
import type { Store } from "../storage/store";
import type { Account } from "../types";

export function scratchRecords(store: Store): Account["scratch"] {
  return {
    async read(key) {
      const query = "select value from scratch where key = ?";
      const row = await store.read((sql) => first<{ value: string }>(sql, query, [key]));
      return row?.value ?? null;
    },
    write: (key, value) =>
      store.write((tx) =>
        value === null
          ? tx.run("delete from scratch where key = ?", [key])
          : tx.run("replace into scratch values (?, ?)", [key, value]),
      ),
  };
}
