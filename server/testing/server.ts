import { randomUUID } from "node:crypto";
import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { NOW } from "@shared/testing/samples";

import { createApp, type AppOptions } from "../app";
import type { Connection } from "../db/database";
import { caller } from "./caller";
import { openTestDatabase } from "./database";

/** The real app on a real database. Only Google is replaced: an ID token is taken as the uid. */
export async function startServer(options: Partial<AppOptions> = {}, shared?: Connection) {
  const { db, close } = shared ?? (await openTestDatabase());
  const clock = { now: NOW };
  const app = createApp({
    db,
    now: () => clock.now,
    publicUrl: null,
    verifyIdentity: async ({ idToken }) => idToken,
    webFolder: "no-web-build",
    rateLimitFactor: 1_000,
    ...options,
  });
  const listener = app.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;

  return {
    app,
    url,
    db,
    clock,
    browser: () => caller(url),
    async signIn(uid: string = randomUUID()) {
      const { body } = await caller(url).post("/auth/google", { idToken: uid });
      return { ...caller(url, body.token), uid, ownerKey: body.links.ownerKey };
    },
    async stop() {
      listener.closeAllConnections();
      listener.close();
      if (!shared) await close();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startServer>>;
