import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";

import { startLocalServer } from "./local-server";
import { Provider } from "./provider";

interface Fixtures {
  url: string;
  /** The app before sign-in. */
  newcomer: Provider;
  /** Signed in, with a profile and a Pix key. */
  app: Provider;
  /** A separate browser, for a client, a visitor or a second phone. */
  otherBrowser: () => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  async url({}, provide) {
    const server = await startLocalServer();
    await provide(server.url);
    await server.stop();
  },
  async newcomer({ page, url }, provide) {
    const crashes: Error[] = [];
    page.on("pageerror", (error) => crashes.push(error));
    await provide(new Provider(page, url));
    expect(crashes).toEqual([]);
  },
  async app({ newcomer }, provide) {
    await newcomer.onboard();
    await provide(newcomer);
  },
  async otherBrowser({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
