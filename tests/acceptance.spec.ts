import { approve, visit } from "./support/client-page";
import { expect, test } from "./support/fixtures";
import { drawSignature, Provider } from "./support/provider";
import { readPdf, scanQr, squeezed } from "./support/read-pdf";

test("acceptance 1: new price-list item", async ({ app }) => {
  await app.tab("Price list");
  await expect(app.text("Save the services you charge often")).toBeVisible();
  await app.addPrice("Pintura de parede", "m²", "R$ 25,00");
  await expect(app.button(/Pintura de parede/)).toContainText(/R\$\s25,00.*m²/);

  await app.tab("Quotes");
  await app.tap("New quote");
  await app.tap("Add from price list");
  await app.button(/Pintura de parede/, app.page.getByRole("dialog")).click();
  await expect(app.line(1)).toContainText("1 m² × R$ 25,00");
  await expect(app.line(2)).toHaveCount(0);
});

test("acceptance 2: totals and draft", async ({ app }) => {
  await app.tap("New quote");
  await app.fill({ "Client name": "Ana" });
  await app.typeLine(1, ["Pintura", "12.5", "m²", "25,00"]);
  await app.tap("Add item");
  await app.typeLine(2, ["Lixa", "1", "un", "80"]);
  await app.fill({ "Discount (R$ or %)": "10,00" });
  await expect(app.group("Subtotal")).toContainText("R$ 392,50");
  await expect(app.total()).toContainText("R$ 382,50");
  await app.tap("Save");
  await expect(app.summary()).toContainText("Draft");
  await expect(app.summary()).toContainText("R$ 382,50");
});

test("acceptance 3: missing client name", async ({ app }) => {
  await app.tap("New quote");
  await app.typeLine(1, ["Pintura", "1", "un", "25"]);
  await app.tap("Save");
  await expect(app.page.getByRole("alert")).toHaveText("Enter the client's name.");
  await expect(app.field("Client name")).toBeFocused();
  await app.page.reload();
  await expect(app.text("No quotes yet – create your first")).toBeVisible();
});

test("acceptance 4: voice parsing", async ({ app }) => {
  await app.dictate("cliente João, troca de tomada, três unidades, trinta reais cada");
  await expect(app.field("Client name")).toHaveValue("João");
  await expect(app.line(1)).toContainText("Troca de tomada");
  await expect(app.line(1)).toContainText("3 un × R$ 30,00");
  await expect(app.line(2)).toHaveCount(0);
  await expect(app.text("Check what is highlighted.")).toBeVisible();
});

test("acceptance 5: share marks sent", async ({ app }) => {
  await app.createQuote();
  await app.tap("Preview PDF");
  await app.tap("Share");
  await expect(app.summary()).toContainText("Sent");
  await expect(app.text(/Reminder set for/)).toBeVisible();
  const pdf = await readPdf(await app.printedPdf());
  expect(pdf.text).toContain("0001");
  expect(pdf.pages[0].links).toContain(await app.copyLink());
});

test("acceptance 6: first view", async ({ app, otherBrowser }) => {
  await app.createQuote();
  await visit(await otherBrowser(), await app.copyLink());
  // Left alone, the app finds out by polling.
  await expect(app.text("João Conceição viewed the quote")).toBeVisible({ timeout: 60_000 });
  await expect(app.summary()).toContainText("Viewed");
  await expect(app.group("Timeline")).toContainText(/Viewed\d\d\/\d\d\/\d{4} at \d\d:\d\d/);
});

test("acceptance 7: approve and sign", async ({ app, otherBrowser }) => {
  await app.createQuote();
  const client = await visit(await otherBrowser(), await app.copyLink());
  await app.resume();
  await expect(app.summary()).toContainText("Viewed");
  await expect(app.text(/Reminder set for/)).toBeVisible();

  await approve(client);
  await app.resume();
  await expect(app.summary()).toContainText("Approved");
  await expect(app.page.getByRole("img", { name: "Client's signature" })).toHaveAttribute(
    "src",
    /^data:image\/png/,
  );
  await expect(app.text(/Reminder set for/)).toHaveCount(0);
  await expect(app.button("Edit")).toHaveCount(0);
});

test("acceptance 8: edit after sending", async ({ app, otherBrowser }) => {
  await app.createQuote();
  const oldLink = await app.copyLink();
  await app.tap("Edit");
  await app.answer("Edit");
  await app.fill({ Notes: "Inclui material" });
  await app.tap("Save");
  await expect(app.summary()).toContainText("Draft");
  await expect(app.summary()).not.toContainText("Not synced yet");

  const client = await otherBrowser();
  await client.goto(oldLink);
  await expect(client.getByRole("heading", { name: "This quote was updated" })).toBeVisible();
  expect(await app.copyLink()).not.toBe(oldLink);
});

test("acceptance 9: Pix on the quote", async ({ app }) => {
  await app.createQuote("Ana", "150,00");
  await expect(app.page.getByRole("switch", { name: "Include Pix" })).toBeChecked();
  await app.tap("Copy Pix code");
  await expect.poll(app.clipboard).toContain("br.gov.bcb.pix");
  const code = await app.clipboard();
  expect(code).toContain("150.00");
  await app.tap("Share PDF");
  expect(await scanQr(await app.printedPdf())).toBe(code);
});

test("acceptance 10: receipt", async ({ app }) => {
  const words = "cento e cinquenta reais e vinte centavos";
  await app.createQuote("Ana", "150,20");
  await app.tap("Mark paid");
  await expect(app.text(words)).toBeVisible();
  await app.tap("Generate and share");
  await expect(app.page.getByRole("alert")).toHaveText(/Sign in the box/);
  await drawSignature(app.page.getByRole("img", { name: "Sign with your finger" }));
  await app.tap("Generate and share");
  const pdf = await readPdf(await app.printedPdf());
  expect(squeezed(pdf.text)).toContain(squeezed(words));
  expect(squeezed(pdf.text)).toContain(squeezed("São Paulo"));
  expect(pdf.pages[0].images).toBe(1);
});

test("acceptance 11: offline quote", async ({ app, url, otherBrowser }) => {
  await app.page.context().setOffline(true);
  await app.createQuote("Ana Offline");
  await expect(app.summary()).toContainText("Not synced yet");
  await expect(app.page.getByRole("heading", { name: /Quote Ref\./ })).toBeVisible();

  await app.page.context().setOffline(false);
  await expect(app.page.getByRole("heading", { name: "Quote Nº 0001" })).toBeVisible({
    timeout: 60_000,
  });
  await expect(app.summary()).not.toContainText("Not synced yet");
  const second = new Provider(await otherBrowser(), url);
  await second.signIn();
  await expect(second.button(/Ana Offline/)).toBeVisible();
});

test("acceptance 12: card views", async ({ app, otherBrowser }) => {
  await app.tab("Settings");
  await app.tap("Business card");
  await expect(app.field("Name")).toHaveValue("Silva Elétrica");
  await app.tap("Save");
  const link = await app.copyLink();
  const visitor = await visit(await otherBrowser(), link);
  await visit(visitor, link);
  await visit(await otherBrowser(), link);
  await app.resume();
  await expect(app.text(/\b2 views/)).toBeVisible();
  await expect(visitor.getByRole("link", { name: "Message on WhatsApp" })).toHaveAttribute(
    "href",
    /^https:\/\/wa\.me\/5511987654321/,
  );
});
