// Every check, quickest first. Stops at the first that fails.
import { installMissingPackages } from "./lib/install.mjs";
import { run } from "./lib/run.mjs";

installMissingPackages();
run("npx", ["tsx", "scripts/install-chromium.ts"]);

for (const script of ["lint", "typecheck", "test:unit", "test:device", "build", "test:browser"]) {
  run("npm", ["run", script]);
}
