// Usage: node scripts/start.mjs local|production
import { existsSync } from "node:fs";

import { installMissingPackages } from "./lib/install.mjs";

installMissingPackages();
await import("./build.mjs");

if (existsSync(".env")) process.loadEnvFile();
// In this process, so that a signal reaches the server itself.
await import(`../dist/server/${process.argv[2]}.mjs`);
