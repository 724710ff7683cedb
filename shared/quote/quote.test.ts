import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  NOW,
  sampleContent,
  sampleLine,
  sampleQuote,
  sampleUser,
  sourcesAt,
} from "../testing/samples";
import { edited, newDraft, sent, withdrawn, withPaid, withPix } from "./changes";
import { quoteLabel } from "./reference";
import { quoteFrom } from "./status";
import { lineTotal, totalsOf } from "./totals";
import { isExpired, lastValidDay } from "./validity";

const sources = sourcesAt();
const sentQuote = () => sent(sampleQuote(), sampleUser(), sources);
const approve = (quote) =>
  quoteFrom({ ...quote, respondedAt: NOW.toISOString(), signaturePath: "/media/signature/a" });

describe("totals", () => {
  it("rounds halves up", () => expect(lineTotal({ quantity: 1.015, unitPrice: 2500 })).toBe(2538));

  it("agrees with exact arithmetic and never goes below zero", () => {
    const line = fc.tuple(fc.integer({ min: 1, max: 99_999_999 }), fc.nat(9_999_999));
    fc.assert(
      fc.property(fc.array(line), fc.nat(), (lines, discount) => {
        const exact = lines.reduce(
          (sum, [q, p]) => sum + (BigInt(q) * BigInt(p) + 500n) / 1000n,
          0n,
        );
        const priced = lines.map(([q, unitPrice]) => ({ quantity: q / 1000, unitPrice }));
        expect(totalsOf(priced, discount)).toEqual({
          subtotal: Number(exact),
          total: Math.max(0, Number(exact) - discount),
        });
      }),
    );
  });
});

describe("changes", () => {
  it("freezes the issuer at the first sending only", () => {
    const quote = sentQuote();
    expect(quote).toMatchObject({ status: "sent", issuer: { businessName: "Silva Elétrica" } });
    expect(quote.issuer).not.toHaveProperty("pixKey");
    expect(sent(quote, sampleUser({ businessName: "Outra" }), sources)).toBe(quote);
  });

  it("retires the link at the first real edit of a sent quote", () => {
    const quote = sentQuote();
    expect(edited(quote, sampleContent(), sources)).toBe(quote);
    const draft = edited(quote, sampleContent({ items: [sampleLine({ quantity: 4 })] }), sources);
    expect(draft).toMatchObject({ status: "draft", total: 12000, issuer: null });
    expect(draft.publicToken).not.toBe(quote.publicToken);
  });

  it("refuses to edit an approved or paid quote", () => {
    const content = sampleContent({ notes: "Outra" });
    expect(() => edited(approve(sentQuote()), content, sources)).toThrow(/duplicated/);
    expect(() => edited(withPaid(sampleQuote(), true, sources), content, sources)).toThrow();
  });

  it("duplicates the content and the Pix switch alone", () => {
    const original = {
      ...withPaid(approve(sentQuote()), true, sources),
      number: 7,
      pixEnabled: true,
    };
    const copy = newDraft(original, sources);
    expect(copy).toMatchObject({ status: "draft", number: null, paid: false, pixEnabled: true });
    expect(copy.items).toEqual(original.items);
    expect(copy.publicToken).not.toBe(original.publicToken);
  });

  it("keeps an approval through anything the provider does", () => {
    const action = fc.constantFrom(
      (quote) => sent(quote, sampleUser(), sources),
      (quote) => withdrawn(quote, sources),
      (quote) => withPaid(quote, !quote.paid, sources),
      (quote) => withPix(quote, !quote.pixEnabled, sources),
    );
    const start = approve(sentQuote());
    fc.assert(
      fc.property(fc.array(action), (actions) => {
        const end = actions.reduce((quote, act) => act(quote), start);
        expect(end).toMatchObject({ status: "approved", publicToken: start.publicToken });
      }),
    );
  });
});

describe("validity", () => {
  it("lasts to midnight in Brasília on the printed day", () => {
    const quote = sentQuote();
    expect(lastValidDay(quote, NOW)).toBe("2027-01-13");
    expect(isExpired(quote, new Date("2027-01-14T02:59:59Z"))).toBe(false);
    expect(isExpired(quote, new Date("2027-01-14T03:00:00Z"))).toBe(true);
    expect(isExpired(approve(quote), new Date("2030-01-01"))).toBe(false);
  });
});

it("names a quote by its reference until it has a number", () => {
  const id = "3f2b8c1e-7a4d-4e5f-9b6a-0c1d2e3f4a5b";
  expect(quoteLabel({ id, number: null })).toBe("Ref. 3F2B8C");
  expect(quoteLabel({ id, number: 42 })).toBe("Nº 0042");
});
