import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";

import { build } from "esbuild";

import { openPostgres } from "../db/postgres";
import { accountService } from "../services/accounts";

/** Bundles entry points as the build does, two folders deep so that they find the migrations. */
export async function bundleServers(entryPoints: string[]) {
  mkdirSync("dist", { recursive: true });
  const outdir = mkdtempSync("dist/servers-");
  const { metafile } = await build({
    entryPoints,
    outdir,
    entryNames: "[name]",
    outExtension: { ".js": ".mjs" },
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
    metafile: true,
  });
  const running = new Set<() => Promise<unknown>>();

  function launch(name: string, env: Record<string, string>) {
    const child = spawn(process.execPath, [`${outdir}/${name}.mjs`], {
      env: { NODE_ENV: "production", PORT: "0", ...env },
    });
    let output = "";
    const ended = once(child, "close").then(([code]) => ({ code: code as number | null, output }));
    const kill = (signal: NodeJS.Signals = "SIGKILL") => (child.kill(signal), ended);
    running.add(kill);
    const address = new Promise<string | null>((resolve) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.on("data", (text) => {
          output += text;
          const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(output) ?? [];
          if (url) resolve(url);
        });
      }
      void ended.then(() => resolve(null));
    });
    return { pid: child.pid, address, ended, kill };
  }

  return {
    launch,
    sourcesOf: (name: string) =>
      Object.keys(metafile.outputs[`${outdir}/${name}.mjs`]?.inputs ?? {}),
    async start(name: string, env: Record<string, string>) {
      const launched = launch(name, env);
      const url = await launched.address;
      if (!url) throw new Error((await launched.ended).output);
      return { ...launched, url };
    },
    async remove() {
      await Promise.all([...running].map((kill) => kill()));
      rmSync(outdir, { recursive: true });
    },
  };
}

export const productionEnv = (databaseUrl: string) => ({
  DATABASE_URL: databaseUrl,
  GOOGLE_CLIENT_IDS: "web-id",
  PUBLIC_URL: "https://quotes.example.com",
  HOST: "127.0.0.1",
  RATE_LIMIT_FACTOR: "10000",
});

/** Session tokens made in the database, since production has no way in but Google. */
export async function sessionsFor(databaseUrl: string, uids: string[]): Promise<string[]> {
  const { db, close } = await openPostgres("migrations", databaseUrl);
  const accounts = accountService({ db, now: () => new Date(), publicUrl: null });
  const replies = await Promise.all(uids.map(accounts.signIn)).finally(close);
  return replies.map(({ token }) => token);
}
