import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { sampleLine } from "@shared/testing/samples";

import { PAGE_RECORDS } from "../services/pull";
import {
  aClient,
  aPrice,
  aReceipt,
  draftQuote,
  furnished,
  serverForTests,
  stored,
} from "../testing/provider";

const server = serverForTests();

describe.each([
  ["clients", "client", aClient, "name"],
  ["catalogItems", "catalogItem", aPrice, "description"],
])("%s", (folder, type, make, field) => {
  it("take the last arrival, unless it is a straggler", async () => {
    const api = await server.signIn();
    const first = make({ uploadId: randomUUID() });
    await stored(api, folder, first);
    const text = `'; drop table records; -- 100% <b>`;
    await stored(api, folder, { ...first, [field]: text, uploadId: randomUUID() });
    expect(await stored(api, folder, first)).toMatchObject({ [field]: text });
  });

  it("stay deleted, and travel as tombstones", async () => {
    const api = await server.signIn();
    const record = await stored(api, folder, make());
    const path = `/${folder}/${record.id}`;
    expect((await api.delete(path)).status).toBe(204);
    expect((await api.delete(path)).status).toBe(204);
    expect((await api.put(path, record)).body.error).toBe("deletedElsewhere");
    expect((await api.get(path)).status).toBe(404);
    const { body } = await api.get("/sync");
    expect(body).toMatchObject({ [folder]: [], deleted: [{ type, id: record.id }] });
  });

  it("name the wrong field", async () => {
    const api = await server.signIn();
    const record = make({ [field]: "" });
    expect((await api.put(`/${folder}/${record.id}`, record)).body.field).toBe(field);
    expect((await api.put(`/${folder}/7`, make())).body.field).toBe("id");
  });
});

describe("receipts", () => {
  it("have their amount written out by the server", async () => {
    const { receipt } = await furnished(server);
    expect(receipt.amountWords).toBe("cento e cinquenta reais e vinte centavos");
  });

  it("need a paid quote, and the provider's signature rather than the client's", async () => {
    const { api, quote, receipt } = await furnished(server);
    const save = (record) => api.put(`/receipts/${record.id}`, record);
    expect((await save(aReceipt(quote.id, quote.signaturePath))).body.field).toBe("signaturePath");
    await api.patch(`/quotes/${quote.id}`, { paid: false });
    expect((await save(receipt)).body.error).toBe("notPaid");
  });

  it("go with their quote, as do both signatures and the public page", async () => {
    const { api, quote, receipt, logoPath } = await furnished(server);
    await api.delete(`/quotes/${quote.id}`);
    const paths = [`/receipts/${receipt.id}`, receipt.signaturePath, quote.signaturePath];
    for (const path of [...paths, `/q/${quote.publicToken}`]) {
      expect((await api.get(path)).status, path).toBe(404);
    }
    expect((await api.get(logoPath)).status).toBe(200);
  });
});

describe("a pull", () => {
  async function pages(api, since = 0) {
    const { body } = await api.get(`/sync?since=${since}`);
    return body.cursor === body.latest ? [body] : [body, ...(await pages(api, body.cursor))];
  }
  const idsIn = (all) =>
    all.flatMap((page) => [...page.quotes, ...page.clients].map(({ id }) => id));

  it("comes in pages that hold each record once", async () => {
    const api = await server.signIn();
    const ids = [];
    for (let index = 0; index < PAGE_RECORDS + 20; index++) {
      ids.push((await (index % 9 ? draftQuote(api) : stored(api, "clients", aClient()))).id);
    }
    const all = await pages(api);
    expect(all.map((page) => idsIn([page]).length)).toEqual([PAGE_RECORDS, 20]);
    expect(idsIn(all).sort()).toEqual(ids.sort());
  });

  it("has shorter pages for long quotes", async () => {
    const api = await server.signIn();
    const items = Array(200).fill(sampleLine({ description: "x".repeat(1000) }));
    for (let index = 0; index < 5; index++) await draftQuote(api, { items });
    expect((await pages(api)).map(({ quotes }) => quotes.length)).toEqual([3, 2]);
  });

  it("misses nothing that is written while it runs", async () => {
    const api = await server.signIn();
    let writing = true;
    const writes = Promise.all(
      Array.from({ length: 80 }, (_, index) =>
        index % 2 ? draftQuote(api) : stored(api, "clients", aClient()),
      ),
    ).finally(() => (writing = false));
    const seen = [];
    for (let since = 0, last = false; !last;) {
      last = !writing;
      const { body } = await api.get(`/sync?since=${since}`);
      if (body.user) seen.push(...idsIn([body]));
      since = body.cursor;
    }
    expect(seen.sort()).toEqual((await writes).map(({ id }) => id).sort());
  });

  it("is under 1 kB, headers and all, with nothing new", async () => {
    const { api } = await furnished(server);
    const [{ cursor }] = await pages(api);
    const { headers, bytes, body } = await api.get(`/sync?since=${cursor}`);
    expect(body).toEqual({ cursor, latest: cursor });
    expect(JSON.stringify([...headers]).length + bytes.length).toBeLessThan(1000);
  });

  it("starts over for a cursor from the future, and refuses one that is no counter", async () => {
    const { api } = await furnished(server);
    expect(await pages(api, 1e12)).toEqual(await pages(api));
    for (const since of ["-1", "yesterday", "1.5", "1e30"]) {
      expect((await api.get(`/sync?since=${since}`)).body.field).toBe("since");
    }
  });
});
