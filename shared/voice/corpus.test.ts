import { readdirSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { judge, readCases } from "./testing/score";

const files = readdirSync(new URL("corpus", import.meta.url)).filter((file) =>
  file.endsWith(".jsonl"),
);

describe.each(files.map((file) => file.replace(".jsonl", "")))("the corpus file %s", (name) => {
  const verdicts = readCases(name).map(judge);

  it("is ready with no edit in 97% of cases", () => {
    const missed = verdicts.filter(({ ready }) => !ready).map(({ id }) => id);
    expect(missed.length, missed.join(" ")).toBeLessThanOrEqual(0.03 * verdicts.length);
  });

  it("never gets a total wrong without raising a doubt", () => {
    expect(verdicts.filter(({ silent }) => silent).map(({ id }) => id)).toEqual([]);
  });

  it("raises a needless doubt in at most 10% of the right drafts", () => {
    const clear = verdicts.filter((verdict) => verdict.clear);
    expect(clear.filter(({ doubted }) => doubted).length).toBeLessThanOrEqual(0.1 * clear.length);
  });
});
