import { describe, expect, it } from "vitest";

import { allQuotes, content, worldOfPhones } from "../testing/world";

const { provider, secondPhoneOf, sentQuote, clientDoes } = worldOfPhones();

/** Two phones that know the same sent quote, the first of which then loses its signal. */
async function apart() {
  const away = await provider();
  const quote = await sentQuote(away);
  const home = await secondPhoneOf(away);
  away.online = false;
  async function meet() {
    await home.sync();
    away.online = true;
    await away.sync();
    await home.sync();
    const quotes = await allQuotes(away);
    expect(await allQuotes(home)).toEqual(quotes);
    return {
      original: quotes.find(({ id }) => id === quote.id),
      copies: quotes.filter(({ id }) => id !== quote.id),
      notices: away.state.notices,
    };
  }
  return { away, home, quote, meet };
}

const OTHER_SIDES = {
  answeredFirst: [({ quote }) => clientDoes("approve", quote), { status: "approved", notes: "" }],
  editedElsewhere: [
    ({ home, quote }) => home.account.quotes.save(quote.id, content({ notes: "Em casa" })),
    { status: "draft", notes: "Em casa" },
  ],
  deletedElsewhere: [({ home, quote }) => home.account.quotes.remove(quote.id), undefined],
};

describe.each(Object.entries(OTHER_SIDES))("%s", (cause, [happen, survivor]) => {
  function expectOneCopy({ original, copies, notices }, notes) {
    expect(original).toEqual(survivor && expect.objectContaining(survivor));
    expect(copies).toMatchObject([{ status: "draft", notes, number: 2 }]);
    expect(notices).toMatchObject([{ cause, quoteId: copies[0].id, clientName: "João" }]);
  }

  it("turns a run of offline edits into one new draft", async () => {
    const scene = await apart();
    const { away, quote, meet } = scene;
    await away.account.quotes.save(quote.id, content({ notes: "Primeira" }));
    await away.account.quotes.save(quote.id, content({ notes: "Segunda" }));
    await happen(scene);
    expectOneCopy(await meet(), "Segunda");

    await away.restart();
    await away.account.sync.dismissNotice(away.state.notices[0].id);
    expect(away.state.notices).toEqual([]);
  });

  it("does the same when the news comes while the editor is open", async () => {
    const scene = await apart();
    const { away, quote, meet } = scene;
    await happen(scene);
    await meet();
    await away.account.quotes.save(quote.id, content({ notes: "No editor" }), quote);
    expectOneCopy(await meet(), "No editor");
  });
});

describe("two phones", () => {
  it("do not conflict over a view or a switch", async () => {
    const { away, home, quote, meet } = await apart();
    await clientDoes("view", quote);
    await home.account.quotes.setPix(quote.id, true);
    await away.account.quotes.save(quote.id, content({ notes: "Na obra" }));
    await away.account.quotes.setPaid(quote.id, true);
    expect(await meet()).toMatchObject({
      original: { notes: "Na obra", status: "draft", paid: true, pixEnabled: true },
      copies: [],
      notices: [],
    });
  });

  it("keep an approval that one of them deleted without knowing of it", async () => {
    const { away, quote, meet } = await apart();
    await away.account.quotes.remove(quote.id);
    await clientDoes("approve", quote);
    const { original, notices } = await meet();
    expect(original.status).toBe("approved");
    expect(notices).toMatchObject([{ cause: "deletionRefused", quoteId: quote.id }]);
    expect(await away.account.media.read(original.signaturePath)).not.toBeNull();
  });

  it("keep an approval of a quote that one of them took back", async () => {
    const { away, quote, meet } = await apart();
    await away.account.quotes.withdraw(quote.id);
    await clientDoes("approve", quote);
    expect(await meet()).toMatchObject({ original: { status: "approved" }, copies: [] });
  });

  it("let the last arrival win for a client, unless it was deleted", async () => {
    const away = await provider();
    const kept = await away.account.clients.save(null, { name: "Ana" });
    const gone = await away.account.clients.save(null, { name: "Bia" });
    await away.sync();
    const home = await secondPhoneOf(away);
    away.online = false;
    await away.account.clients.save(kept.id, { name: "Ana da obra" });
    await away.account.clients.save(gone.id, { name: "Bia da obra" });
    await home.account.clients.save(kept.id, { name: "Ana de casa" });
    await home.account.clients.remove(gone.id);
    away.online = true;
    for (const phone of [home, away, home]) await phone.sync();
    for (const { account } of [home, away]) {
      expect(await account.clients.list()).toMatchObject([{ name: "Ana da obra" }]);
    }
  });
});
