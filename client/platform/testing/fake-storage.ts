import { fakeExpoModule } from "./native";

const keychain = new Map();
export const secureStore = fakeExpoModule("ExpoSecureStore", {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: jest.fn(async (value, key) => keychain.set(key, value)),
  deleteValueWithKeyAsync: async (key) => keychain.delete(key),
});

// expo-sqlite's native classes, over a real SQLite in memory.
const { Database } = jest.requireActual("node-sqlite3-wasm");
export const sqlite = fakeExpoModule("ExpoSQLite", {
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
