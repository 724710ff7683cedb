import { randomUUID } from "node:crypto";

import { afterAll, afterEach, beforeAll, expect } from "vitest";

import { sampleContent } from "@shared/testing/samples";

import { dataUriOf, logoPng, signaturePng } from "../../../server/testing/images";
import { startServer, type TestServer } from "../../../server/testing/server";
import { testPhone, type Phone } from "./phone";

export const LOGO = dataUriOf(logoPng());
export const SIGNATURE = dataUriOf(signaturePng());
export const PROVIDER_SIGNATURE = dataUriOf(signaturePng(1));
export const RECEIPT = {
  payerName: "João",
  amount: 15_020,
  description: "Troca de tomada",
  city: "São Paulo",
  date: "2027-01-06",
};

export const content = (changes = {}, pixEnabled = false) => ({
  ...sampleContent(changes),
  pixEnabled,
});

export const allQuotes = async ({ account }: Phone) => {
  const summaries = await account.quotes.list({ limit: 10_000 });
  return Promise.all(summaries.map(async ({ id }) => (await account.quotes.get(id))!));
};

/** One real server for the test file, and phones to point at it. No phone may report a fault. */
export function worldOfPhones() {
  let server: TestServer;
  let phones: Phone[] = [];
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.stop());
  afterEach(() => {
    const faults = phones.flatMap((phone) => phone.faults);
    phones = [];
    expect(faults).toEqual([]);
  });

  function newPhone(options = {}) {
    phones.push(testPhone({ url: server.url, uid: randomUUID(), ...options }));
    return phones.at(-1)!;
  }

  async function provider(options = {}) {
    const phone = await newPhone(options).signIn();
    await phone.account.saveProfile({ businessName: "Silva Elétrica" });
    await phone.sync();
    return phone;
  }

  return {
    server: () => server,
    newPhone,
    provider,
    secondPhoneOf: ({ uid }: Phone) => newPhone({ uid }).signIn(),

    async sentQuote(phone: Phone, changes = {}) {
      const { id } = await phone.account.quotes.save(null, content(changes));
      await phone.account.quotes.markSent(id);
      await phone.sync();
      return (await phone.account.quotes.get(id))!;
    },

    async clientDoes(action: "view" | "approve" | "reject", quote: { publicToken: string }) {
      const path = `/public/quotes/${quote.publicToken}/${action}`;
      const { status } = await server.browser().post(path, { signature: SIGNATURE });
      expect(status).toBe(200);
    },
  };
}
