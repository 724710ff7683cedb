import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The built local mode, as `npm start` runs it, on a fresh data folder and a free port. */
export async function startLocalServer() {
  const folder = await mkdtemp(join(tmpdir(), "quotes-"));
  const server = spawn(process.execPath, ["dist/server/local.mjs"], {
    env: { ...process.env, PORT: "0", DATA_DIR: folder },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(server, "exit");
  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on("data", (chunk) => {
      const address = /http:\/\/\S+/.exec(String(chunk));
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error("The server did not start; run `npm run build` first")));
  });
  return {
    url,
    async stop() {
      server.kill("SIGKILL");
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
