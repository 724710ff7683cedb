import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, expect } from "vitest";

import { NOW, sampleQuote, sampleUser } from "@shared/testing/samples";

import type { Caller } from "./caller";
import { dataUriOf, logoPng, signaturePng } from "./images";
import { startServer, type TestServer } from "./server";

const stamps = { createdAt: NOW.toISOString(), updatedAt: NOW.toISOString() };

export const SIGNED = { signature: dataUriOf(signaturePng()) };
export const CARD = { name: "Zé da Luz", profession: "Eletricista", whatsapp: "+5511987654321" };

export const aClient = (changes = {}) => ({ id: randomUUID(), name: "Ana", ...stamps, ...changes });
export const aPrice = (changes = {}) => ({
  id: randomUUID(),
  kind: "service",
  description: "Pintura de parede",
  unit: "m²",
  unitPrice: 2500,
  ...stamps,
  ...changes,
});
export const aReceipt = (quoteId: string, signaturePath: string) => ({
  id: randomUUID(),
  quoteId,
  signaturePath,
  payerName: "João",
  amount: 15_020,
  amountWords: "",
  description: "Troca de tomada",
  date: "2027-01-06",
  ...stamps,
});

/** One server for the whole test file. */
export function serverForTests(options = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.stop());
  return server;
}

export async function stored(api: Caller, folder: string, record: { id: string }) {
  const { status, body } = await api.put(`/${folder}/${record.id}`, record);
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

export const draftQuote = (api: Caller, changes = {}) =>
  stored(api, "quotes", sampleQuote(changes));
export const sentQuote = (api: Caller, changes = {}) =>
  draftQuote(api, { sentAt: NOW.toISOString(), ...changes });

export async function onboarded(server: TestServer, changes = {}) {
  const api = await server.signIn();
  expect((await api.put("/profile", sampleUser(changes))).status).toBe(200);
  return api;
}

/** An account with one of everything. */
export async function furnished(server: TestServer) {
  const api = await server.signIn();
  const logoPath = (await api.upload("/media/logo", logoPng())).body.path;
  await api.put("/profile", sampleUser({ logoPath }));
  const { id, publicToken } = await sentQuote(api, { paid: true });
  await server.browser().post(`/public/quotes/${publicToken}/approve`, SIGNED);
  const signaturePath = (await api.upload(`/media/signature/${id}`, signaturePng(1))).body.path;
  const card = (await api.put("/card", { ...CARD, uploadId: randomUUID() })).body;
  await server.browser().post(`/public/cards/${card.slug}/view`);
  return {
    api,
    card,
    logoPath,
    quote: (await api.get(`/quotes/${id}`)).body,
    client: await stored(api, "clients", aClient()),
    price: await stored(api, "catalogItems", aPrice()),
    receipt: await stored(api, "receipts", aReceipt(id, signaturePath)),
  };
}
