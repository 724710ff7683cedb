import { createHash, randomFillSync } from "node:crypto";

import { fakeExpoModule } from "./native";

fakeExpoModule("ExpoCrypto", {
  getRandomValues: (array) => randomFillSync(array),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm.replace("-", "")).update(text).digest(encoding),
});
