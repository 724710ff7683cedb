import { expect, test } from "./support/fixtures";
import { Provider } from "./support/provider";

test("a second tab says so, and works once the first is closed", async ({ app, context }) => {
  const second = new Provider(await context.newPage(), app.url);
  await second.open();
  await expect(second.text(app.t.trouble.otherTab)).toBeVisible();

  await app.page.close();
  await second.page.getByRole("button").click();
  await expect(second.button(app.t.quotes.voiceQuote)).toBeVisible();
});

test("a reload in the middle of a long query still opens the database", async ({ app }) => {
  const [sqlite] = app.page.workers();
  await sqlite.evaluate(() => {
    setTimeout(() => {
      for (const until = Date.now() + 10_000; Date.now() < until;);
    });
  });
  await app.page.reload();
  await expect(app.button(app.t.quotes.voiceQuote)).toBeVisible();
});
