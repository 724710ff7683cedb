import { isEditable } from "@shared/quote/status";

import type { Phone } from "@/data/testing/phone";
import { content, PROVIDER_SIGNATURE, RECEIPT, SIGNATURE } from "@/data/testing/world";

import type { Caller } from "../../server/testing/caller";
import type { Dice } from "./dice";
import type { Witness } from "./witness";

const PROVIDER_HABITS = {
  create: 3,
  edit: 9,
  send: 7,
  withdraw: 3,
  pay: 2,
  pix: 2,
  receipt: 2,
  remove: 2,
  saveClient: 3,
  removeClient: 1,
};

export function peopleOf(dice: Dice, witness: Witness, browser: Caller) {
  /** Every link that was ever handed out, with the quote as it then was. */
  const links = new Map<string, { id: string }>();

  async function provider({ account }: Phone): Promise<void> {
    const { quotes, clients, receipts } = account;
    // Few enough that the phones keep running into each other.
    const recent = dice.pick(await quotes.list({ limit: 3 }));
    const quote = recent && (await quotes.get(recent.id));
    const client = dice.pick(await clients.list());
    const remove = (records, record) => (witness.deleting(record), records.remove(record.id));
    const marked = () => ({ ...quote, notes: `${quote.notes} ${witness.newMark()}` });

    await {
      create: () => quotes.save(null, content({ notes: witness.newMark() })),
      edit: () => isEditable(quote) && quotes.save(quote.id, marked()),
      send: () => quotes.markSent(quote.id),
      withdraw: () => quotes.withdraw(quote.id),
      pay: () => quotes.setPaid(quote.id, !quote.paid),
      pix: () => quotes.setPix(quote.id, !quote.pixEnabled),
      receipt: () =>
        quote.paid &&
        receipts.issue(quote.id, { ...RECEIPT, amount: 1 + dice.below(1e6) }, PROVIDER_SIGNATURE),
      remove: () => remove(quotes, quote),
      saveClient: () => clients.save(client?.id ?? null, { name: dice.newToken() }),
      removeClient: () => client && remove(clients, client),
    }[quote ? dice.weighted(PROVIDER_HABITS) : "create"]();
  }

  async function client({ account }: Phone, answers: boolean): Promise<void> {
    for (const { id } of await account.quotes.list({ limit: 20 })) {
      const link = await account.quotes.link(id);
      if (link) links.set(link.forClient.split("/").at(-1)!, { id });
    }
    const [token, quote] = dice.pick([...links].slice(-3)) ?? [];
    if (!token) return;
    const action = answers ? dice.weighted({ view: 2, approve: 3, reject: 1 }) : "view";
    const reply = await browser.post(`/public/quotes/${token}/${action}`, { signature: SIGNATURE });
    if (action === "approve" && reply.status === 200) witness.approved({ ...reply.body, ...quote });
  }

  return { provider, client };
}
