import { secureStore, sqlite } from "./testing/fake-storage";

import { deleteDatabase, openDatabase } from "./database";
import { readSecret, writeSecret } from "./secrets";
import { readSetting, writeSetting } from "./settings";

it("runs SQL with its parameters, and reads rows back", async () => {
  const database = await openDatabase("account.db");
  await database.exec("create table a (name text, cents int); create table b (id int)");
  await database.run("insert into a values (?, ?), (?, ?)", ["João", 9000, "D'Ávila", null]);

  expect(await database.all("select * from a", [])).toEqual([
    { name: "João", cents: 9000 },
    { name: "D'Ávila", cents: null },
  ]);
  expect(await database.all("select * from b where id = ?", [1])).toEqual([]);

  await database.close();
  await expect(database.exec("select 1")).rejects.toThrow();
  await deleteDatabase("account.db");
  expect(sqlite.deleteDatabaseAsync).toHaveBeenCalledWith("/databases/account.db");
});

it.each([
  ["secret", readSecret, writeSecret],
  ["setting", readSetting, writeSetting],
])("keeps a %s until null erases it", async (_, read, write) => {
  expect(await read("session")).toBeNull();
  await write("session", "abc");
  expect(await read("session")).toBe("abc");
  await write("session", null);
  expect(await read("session")).toBeNull();
});

it("keeps secrets readable while the phone is locked", async () => {
  await writeSecret("session", "abc");
  expect(secureStore.setValueWithKeyAsync).toHaveBeenLastCalledWith("abc", "session", {
    keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
