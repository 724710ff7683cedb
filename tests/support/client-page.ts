import type { Page } from "@playwright/test";

import { drawSignature } from "./provider";

/** Opens a public page and waits until its view has been counted. */
export async function visit(browser: Page, link: string): Promise<Page> {
  await Promise.all([browser.waitForResponse(/\/view$/), browser.goto(link)]);
  return browser;
}

export async function approve(client: Page) {
  await client.getByRole("button", { name: "Approve" }).click();
  await drawSignature(client.locator("canvas"));
  await client.getByRole("button", { name: "Confirm approval" }).click();
  await client.getByRole("heading", { name: "Approved" }).waitFor();
}

export async function reject(client: Page, reason: string) {
  await client.getByRole("button", { name: "Reject" }).click();
  await client.getByLabel("Reason (optional)").fill(reason);
  await client.getByRole("button", { name: "Confirm rejection" }).click();
  await client.getByRole("heading", { name: "Rejected" }).waitFor();
}
