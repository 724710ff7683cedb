// Bundles the public pages' scripts into server/templates/browser/bundles.json. The result is
// committed, so that the server needs neither a bundler nor a file to read; a test keeps it fresh.
import { writeFileSync } from "node:fs";

import { bundlePageScripts } from "./page-scripts";

writeFileSync(
  "server/templates/browser/bundles.json",
  `${JSON.stringify(bundlePageScripts(), null, 2)}\n`,
);
