import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { NOW, sampleLine, sampleQuote, sourcesAt } from "@shared/testing/samples";

import { draftQuote, onboarded, sentQuote, serverForTests, SIGNED } from "../testing/provider";

const server = serverForTests();
const { newToken } = sourcesAt();
const pathOf = (quote) => `/quotes/${quote.id}`;
const approve = (quote) =>
  server.browser().post(`/public/quotes/${quote.publicToken}/approve`, SIGNED);
/** As a phone uploads it. */
const editOf = (quote, changes) => ({
  ...quote,
  uploadId: randomUUID(),
  baseRevision: quote.revision,
  ...changes,
});

describe("saving a quote", () => {
  it("works out the totals, number and status itself", async () => {
    const api = await onboarded(server);
    const items = [
      sampleLine({ quantity: 12.5, unitPrice: 2500 }),
      sampleLine({ quantity: 1, unitPrice: 8000 }),
    ];
    const claims = { total: 1, number: 99, status: "approved", respondedAt: NOW.toISOString() };
    const quote = { ...sampleQuote({ items, discount: 1000 }), ...claims };
    const { body } = await api.put(pathOf(quote), quote);
    expect(body).toMatchObject({ subtotal: 39_250, total: 38_250, number: 1, status: "draft" });
    expect((await api.get(pathOf(quote))).body).toEqual(body);
  });

  it.each([
    ["clientSnapshot.name", { clientSnapshot: { name: " \u0000" } }],
    ["items", { items: [] }],
    ["items", { items: Array(201).fill(sampleLine()) }],
    ["items", { items: [sampleLine({ quantity: 99_999, unitPrice: 999_999 })] }],
    ["items.0.quantity", { items: [sampleLine({ quantity: 0 })] }],
    ["items.0.unitPrice", { items: [sampleLine({ unitPrice: 10.5 })] }],
    ["validityDays", { validityDays: 366 }],
    ["notes", { notes: "x".repeat(5001) }],
    ["publicToken", { publicToken: "short" }],
    ["id", { id: randomUUID() }],
    ["body", { notes: "x".repeat(1_000_001) }],
  ])("names %s when it is wrong, and writes nothing", async (field, wrong) => {
    const api = await server.signIn();
    const quote = sampleQuote();
    const { status, body } = await api.put(pathOf(quote), { ...quote, ...wrong });
    expect(status).toBe(field === "body" ? 413 : 400);
    expect(body).toMatchObject({ field, message: expect.stringContaining(field) });
    expect((await api.get("/sync?since=1")).body).toEqual({ cursor: 1, latest: 1 });
  });

  it.each(["{", "null", "[]", undefined])("refuses the body %s", async (body) => {
    const api = await server.signIn();
    expect((await api.put(pathOf(sampleQuote()), body)).status).toBe(400);
    expect((await api.put("/profile", body)).status).toBe(400);
  });

  it("freezes the business details at sending", async () => {
    const api = await onboarded(server);
    const quote = await sentQuote(api);
    await api.put("/profile", { businessName: "Outro Nome" });
    const { body } = await api.put(pathOf(quote), { ...quote, issuer: null });
    expect(body.issuer.businessName).toBe("Silva Elétrica");
  });

  it("makes an edited sent quote a draft with a new token, even if the caller did not", async () => {
    const api = await onboarded(server);
    const quote = await sentQuote(api);
    await server.browser().post(`/public/quotes/${quote.publicToken}/view`);
    const { body } = await api.put(pathOf(quote), { ...quote, notes: "Mudou" });
    expect(body).toMatchObject({ status: "draft", viewedAt: null, notes: "Mudou", number: 1 });
    expect(body.publicToken).not.toBe(quote.publicToken);

    expect((await api.put(pathOf(quote), quote)).body.error).toBe("editedElsewhere");
    expect((await server.browser().get(`/q/${quote.publicToken}`)).status).toBe(410);
  });

  it("refuses a token that another quote has, or had", async () => {
    const [api, other] = [await onboarded(server), await onboarded(server)];
    const quote = await sentQuote(api);
    await api.put(pathOf(quote), { ...quote, publicToken: newToken(), sentAt: null });
    const { body } = await other.put(pathOf(quote), quote);
    expect(body).toMatchObject({ error: "invalid", field: "publicToken" });
  });
});

describe("numbers", () => {
  it("are given once, however often and however concurrently they are asked for", async () => {
    const api = await server.signIn();
    const quote = { ...sampleQuote(), uploadId: randomUUID(), baseRevision: null };
    const saves = await Promise.all(
      Array.from({ length: 12 }, () => api.put(pathOf(quote), quote)),
    );
    expect(saves.map(({ body }) => body.number)).toEqual(Array(12).fill(1));
    expect((await api.post(`${pathOf(quote)}/number`)).body).toEqual({ number: 1 });
    expect((await api.get("/profile")).body.nextQuoteNumber).toBe(2);
  });

  it("are not reused after a deletion", async () => {
    const api = await server.signIn();
    await api.delete(pathOf(await draftQuote(api)));
    expect((await draftQuote(api)).number).toBe(2);
  });
});

describe("conflicts", () => {
  it("do not arise from a retry, a view or a switch", async () => {
    const api = await onboarded(server);
    const quote = await sentQuote(api);
    await server.browser().post(`/public/quotes/${quote.publicToken}/view`);
    await api.patch(pathOf(quote), { pixEnabled: true });
    const first = editOf(quote, { notes: "1", publicToken: newToken(), sentAt: null });
    const second = { ...first, notes: "2", uploadId: randomUUID(), baseRevision: first.uploadId };
    for (const upload of [first, first, second, first]) {
      expect((await api.put(pathOf(quote), upload)).status).toBe(200);
    }
    expect((await api.get(pathOf(quote))).body).toMatchObject({ notes: "2", pixEnabled: true });
  });

  it("let exactly one of several simultaneous edits in", async () => {
    const api = await server.signIn();
    const quote = await draftQuote(api);
    const edits = Array.from({ length: 10 }, (_, index) => editOf(quote, { notes: `${index}` }));
    const replies = await Promise.all(edits.map((edit) => api.put(pathOf(quote), edit)));
    const [winner, ...others] = replies.sort((a, b) => a.status - b.status);
    expect(winner.status).toBe(200);
    for (const { body } of others) {
      expect(body).toMatchObject({ error: "editedElsewhere", current: winner.body });
    }
  });

  it("never undo an approval", async () => {
    const api = await onboarded(server);
    const quote = await sentQuote(api);
    await approve(quote);
    const withdrawal = { publicToken: newToken(), sentAt: null };
    const edit = await api.put(pathOf(quote), editOf(quote, { ...withdrawal, notes: "Tarde" }));
    expect(edit).toMatchObject({ status: 409, body: { error: "answeredFirst" } });
    await api.put(pathOf(quote), editOf(quote, withdrawal));
    await api.put(pathOf(quote), quote);
    const deletion = await api.delete(`${pathOf(quote)}?knownStatus=sent`);
    expect(deletion.body).toMatchObject({ error: "deletionRefused", current: edit.body.current });
    expect(deletion.body.current).toMatchObject({ status: "approved", notes: "" });

    expect((await api.delete(`${pathOf(quote)}?knownStatus=approved`)).status).toBe(204);
  });

  it("give a race between an approval and an edit one winner", async () => {
    const api = await onboarded(server);
    for (let round = 0; round < 20; round++) {
      const quote = await sentQuote(api);
      const edit = editOf(quote, { notes: "Mudou", publicToken: newToken(), sentAt: null });
      const [approval, save] = await Promise.all([
        approve(quote),
        new Promise((go) => setTimeout(go, round / 2)).then(() => api.put(pathOf(quote), edit)),
      ]);
      const { status } = (await api.get(pathOf(quote))).body;
      expect([
        [200, 409, "approved"],
        [410, 200, "draft"],
      ]).toContainEqual([approval.status, save.status, status]);
    }
  });

  it("do not let a late upload revive a deleted quote", async () => {
    const api = await server.signIn();
    const creation = { ...sampleQuote(), uploadId: randomUUID(), baseRevision: null };
    const quote = (await api.put(pathOf(creation), creation)).body;
    await api.delete(pathOf(quote));
    expect((await api.put(pathOf(quote), creation)).status).toBe(204);
    expect((await api.put(pathOf(quote), quote)).body.error).toBe("deletedElsewhere");
    expect((await api.patch(pathOf(quote), { paid: true })).body.error).toBe("deletedElsewhere");
    expect((await api.get(pathOf(quote))).status).toBe(404);
  });
});

describe("switches", () => {
  it("change in any status, and a straggler does not change them back", async () => {
    const api = await onboarded(server);
    const quote = await sentQuote(api);
    await approve(quote);
    const paying = { paid: true, uploadId: randomUUID() };
    const paid = (await api.patch(pathOf(quote), paying)).body;
    expect(paid).toMatchObject({ status: "approved", paid: true, paidAt: NOW.toISOString() });
    await api.patch(pathOf(quote), { paid: false });
    expect((await api.patch(pathOf(quote), paying)).body).toMatchObject({
      paid: false,
      paidAt: null,
    });
    const plain = (await api.put(pathOf(quote), { ...quote, paid: true, pixEnabled: true })).body;
    expect(plain).toMatchObject({ status: "approved", paid: true, pixEnabled: true });
  });
});
