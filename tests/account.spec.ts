import { expect, test } from "./support/fixtures";
import { Provider } from "./support/provider";

test("signing in with no connection says to try again", async ({ newcomer: app, page }) => {
  await app.open();
  await app.button("Sign in with Google").waitFor();
  await page.context().setOffline(true);
  await app.tap("Sign in with Google");
  await expect(app.text(/Could not sign in/)).toBeVisible();
  await page.context().setOffline(false);
  await app.tap("Sign in with Google");
  await expect(app.field("Business name")).toBeVisible();
});

test("unsent work waits out a sign-out", async ({ app, page }) => {
  await page.context().setOffline(true);
  await app.createQuote("Ana Lima");
  await app.back();
  await app.tab("Settings");
  await app.tap("Sign out");
  await expect(app.text(/stays on this device/)).toBeVisible();
  await app.answer("Sign out");
  await page.context().setOffline(false);
  await app.tap("Sign in with Google");
  await expect(app.button(/Ana Lima.*Nº 0001/)).toBeVisible();
});

test("a session that the server ended leads back to sign-in", async ({ app, page, url }) => {
  const poll = page.waitForRequest(/\/sync/);
  await app.resume();
  const { authorization } = await (await poll).allHeaders();
  await fetch(`${url}/session`, { method: "DELETE", headers: { authorization } });
  await app.resume();
  await expect(app.button("Sign in with Google")).toBeVisible();
});

test("deleting the account erases it here, on another phone and on the web", async ({
  app,
  url,
  otherBrowser,
}) => {
  await app.createQuote();
  const link = await app.copyLink();
  const second = new Provider(await otherBrowser(), url);
  await second.signIn();
  await second.button(/João/).waitFor();

  await app.back();
  await app.tab("Settings");
  await app.tap("Delete account");
  await app.answer("Delete account");
  await app.button("Sign in with Google").waitFor();
  expect(await (await fetch(link)).text()).not.toContain("João");

  await second.resume();
  await second.tap("Sign in with Google");
  await second.fill({ "Business name": "Outra" });
  await second.tap("Save");
  await expect(second.text("No quotes yet – create your first")).toBeVisible();
});
