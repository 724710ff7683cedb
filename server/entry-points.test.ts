import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, describe, expect, it, onTestFinished } from "vitest";

import { sampleQuote } from "@shared/testing/samples";

import { caller } from "./testing/caller";
import { createPostgresDatabase, POSTGRES_URL } from "./testing/database";
import { bundleServers, productionEnv, sessionsFor } from "./testing/processes";
import { draftQuote } from "./testing/provider";

const servers = await bundleServers(["server/local.ts", "server/production.ts"]);
afterAll(servers.remove);

/** Kills the server with eight writes in flight, and checks the next one for each that it answered. */
async function survivesKill(running, token, restart) {
  const acknowledged = [];
  async function keepWriting() {
    for (;;) {
      const quote = sampleQuote();
      const save = caller(running.url, token).put(`/quotes/${quote.id}`, quote);
      const reply = await save.catch(() => null);
      if (!reply) return;
      expect(reply.status).toBe(200);
      if (acknowledged.push(reply.body) === 60) running.kill();
    }
  }
  await Promise.all([...Array.from({ length: 8 }, keepWriting), running.ended]);

  const next = await restart();
  const { quotes, user } = (await caller(next.url, token).get("/sync")).body;
  expect(acknowledged.length).toBeGreaterThanOrEqual(60);
  expect(quotes).toEqual(expect.arrayContaining(acknowledged));
  expect(user.nextQuoteNumber).toBe(quotes.length + 1);
  expect((await next.kill("SIGTERM")).code).toBe(0);
}

describe("the local mode", () => {
  it("has its folder to itself, and loses nothing to kill -9", { timeout: 120_000 }, async () => {
    const env = { DATA_DIR: mkdtempSync(join(tmpdir(), "quotes-")) };
    onTestFinished(() => rmSync(env.DATA_DIR, { recursive: true }));
    const first = await servers.start("local", env);
    expect(await servers.launch("local", env).ended).toEqual({
      code: 1,
      output: expect.stringContaining("another server is using"),
    });
    const { token } = (await caller(first.url).post("/auth/google", { idToken: "any" })).body;
    await survivesKill(first, token, () => servers.start("local", env));
  });
});

describe("production", () => {
  it("names each setting that it lacks", async () => {
    const { code, output } = await servers.launch("production", { PUBLIC_URL: "" }).ended;
    expect(code).toBe(1);
    expect(output).toMatch(/DATABASE_URL.*GOOGLE_CLIENT_IDS.*PUBLIC_URL/);
  });

  it("is built without the stand-in sign-in", () => {
    expect(servers.sourcesOf("production")).toContain("server/services/google.ts");
    expect(servers.sourcesOf("production")).not.toContain("server/local.ts");
  });
});

describe.runIf(POSTGRES_URL)("production on PostgreSQL", () => {
  async function database() {
    const { url, drop } = await createPostgresDatabase();
    onTestFinished(drop);
    return { url, start: () => servers.start("production", productionEnv(url)) };
  }

  it("gives 200 numbers at once, from two processes, with no duplicate and no gap", async () => {
    const { url, start } = await database();
    const pair = await Promise.all([start(), start()]);
    const [token] = await sessionsFor(url, ["provider"]);
    const [one, other] = pair.map((running) => caller(running.url, token));
    expect((await one.post("/auth/google", { idToken: "any" })).status).toBe(401);

    const numbers = await Promise.all(
      Array.from({ length: 200 }, async (_, index) => {
        const [saver, asker] = index % 2 ? [one, other] : [other, one];
        const { id, number } = await draftQuote(saver);
        expect((await asker.post(`/quotes/${id}/number`)).body).toEqual({ number });
        return number;
      }),
    );
    expect(numbers.sort((a, b) => a - b)).toEqual(Array.from({ length: 200 }, (_, at) => at + 1));
  });

  it("loses no acknowledged write to kill -9", async () => {
    const { url, start } = await database();
    const [token] = await sessionsFor(url, ["provider"]);
    await survivesKill(await start(), token, start);
  });
});
