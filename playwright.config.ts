import { defineConfig } from "@playwright/test";

import { chromiumPath } from "./scripts/chromium";

export default defineConfig({
  testDir: "tests",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: "en-US",
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: { executablePath: chromiumPath() },
    screenshot: "only-on-failure",
  },
});
