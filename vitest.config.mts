import { fileURLToPath } from "node:url";
import { configDefaults, defineConfig } from "vitest/config";

const folder = (name: string) => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: { alias: { "@": folder("client"), "@shared": folder("shared") } },
  test: {
    include: ["{client,server,shared,scripts,tests}/**/*.test.ts"],
    // Vitest cannot import react-native; jest-expo runs these.
    exclude: [...configDefaults.exclude, "**/*.device.test.ts"],
    setupFiles: ["tests/support/seed-properties.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
