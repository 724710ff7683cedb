import { fakeExpoModule } from "./testing/native";

const keychain = new Map();
const secureStore = fakeExpoModule("ExpoSecureStore", {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: jest.fn(async (value, key) => keychain.set(key, value)),
  deleteValueWithKeyAsync: async (key) => keychain.delete(key),
});

// expo-sqlite's native classes, over a real SQLite in memory.
const { Database } = jest.requireActual("node-sqlite3-wasm");
const sqlite = fakeExpoModule("ExpoSQLite", {
  defaultDatabaseDirectory: "/databases",
  ensureDatabasePathExistsAsync: async () => {},
  deleteDatabaseAsync: jest.fn(),
  NativeDatabase: class {
    engine = new Database();
    initAsync = async () => {};
    execAsync = async (sql) => this.engine.exec(sql);
    prepareAsync = async (statement, sql) => (statement.sql = sql);
    closeAsync = async () => this.engine.close();
  },
  NativeStatement: class {
    async runAsync({ engine }, params) {
      this.rows = engine.all(this.sql, Object.values(params));
      return { firstRowValues: Object.values(this.rows[0] ?? {}) };
    }
    getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
    getAllAsync = async () => this.rows.slice(1).map(Object.values);
    finalizeAsync = async () => {};
  },
});
// In development the library announces each database to Metro.
jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

const { openDatabase, deleteDatabase } = jest.requireActual("./database");
const { readSecret, writeSecret } = jest.requireActual("./secrets");
const { readSetting, writeSetting } = jest.requireActual("./settings");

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
