import { pt } from "../client/i18n/pt";
import { expect, test } from "./support/fixtures";
import { Provider } from "./support/provider";
import { readPdf, squeezed } from "./support/read-pdf";

test.use({ locale: "pt-BR" });

test("a newcomer goes from sign-in to a spoken quote printed as a PDF", async ({ page, url }) => {
  const app = new Provider(page, url, pt);
  await app.signIn();
  await app.fill({ "Nome do negócio": "Silva Elétrica" });
  await app.pickLogo("tests/pdf/images/square.png");
  await app.choose("Petróleo");
  await expect(page.frameLocator("iframe").getByText("Silva Elétrica")).toBeVisible();
  await app.tap("Salvar");

  await app.dictate("cliente João, troca de tomada, três unidades, trinta reais cada");
  await expect(app.total()).toContainText("R$ 90,00");
  await app.tap("Salvar");
  await expect(app.summary()).toContainText("Rascunho");

  await page.reload();
  await app.tap(/João/);
  await app.tap("Ver PDF");
  await app.tap("Imprimir");
  const { pages, text } = await readPdf(await app.printedPdf());
  expect(pages).toHaveLength(1);
  expect([pages[0].width, pages[0].height].map(Math.round)).toEqual([595, 842]);
  expect(pages[0].images).toBe(1);
  expect(squeezed(text)).toContain("joão");
  expect(squeezed(text)).toContain("r$90,00");
});
