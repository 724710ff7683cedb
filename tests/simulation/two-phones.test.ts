// Two phones and a client, on the real sync code and the real server, over a bad network.
// To replay one run: npx vitest run simulation -t "seed 17$"
import { setImmediate as idle } from "node:timers/promises";

import { describe, expect, it } from "vitest";

import { DAY_MS } from "@shared/brazil/calendar";
import { NOW } from "@shared/testing/samples";

import { allQuotes, worldOfPhones } from "@/data/testing/world";

import { diceFor } from "./dice";
import { badNetwork } from "./network";
import { peopleOf } from "./people";
import { witnessOf } from "./witness";

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 50);
const STEPS = 300;

const { server, newPhone, provider } = worldOfPhones();
const happenings = new Set<string>();
let completedRuns = 0;

async function contentsOf(phone) {
  const { receipts, clients, media } = phone.account;
  const quotes = await allQuotes(phone);
  const issued = (await Promise.all(quotes.map(({ id }) => receipts.ofQuote(id)))).filter(Boolean);
  const signatures = [...quotes, ...issued].flatMap(({ signaturePath }) => signaturePath ?? []);
  for (const path of signatures) expect(await media.read(path), path).not.toBeNull();
  return { quotes, receipts: issued, clients: await clients.list() };
}

async function simulate(seed: number) {
  const dice = diceFor(seed);
  const uid = `seed ${seed}`;
  const witness = witnessOf(await server().signIn(uid));
  const network = badNetwork(dice, witness.deliver);
  const people = peopleOf(dice, witness, server().browser());
  // One run in five has a single writer and no answers, where any conflict would be a false one.
  const contested = seed % 5 !== 0;

  const device = () => {
    let clock = NOW.getTime() + (dice.below(9) - 4) * DAY_MS;
    const now = () => new Date((clock += (dice.below(100) - 20) * 1000));
    return { uid, now, newId: dice.newId, newToken: dice.newToken, intercept: network.intercept };
  };
  const phones = [await provider(device()), await newPhone(device()).signIn()];
  const heard = new Map(phones.map((phone) => [phone, []]));
  function listen(phone) {
    phone.account.push.onMessage((event) => heard.get(phone).push(event));
    return phone.account.push.register();
  }
  await Promise.all(phones.map(listen));

  const moveNetwork = async () => void happenings.add(await network.step());
  const events = {
    network: moveNetwork,
    provider: (phone) => people.provider(contested ? phone : phones[0]),
    client: (phone) => people.client(phone, contested),
    poll: (phone) => void phone.sync(),
    signal: (phone) => void (phone.online = dice.below(3) > 0),
    async crash(phone) {
      // Part of the way through whatever a reply set off, perhaps inside a transaction.
      await moveNetwork();
      for (let tick = dice.below(120); tick > 0; tick--) await Promise.resolve();
      if ([...phone.databases.values()][0].inTransaction) happenings.add("crash in a transaction");
      await phone.restart();
      await listen(phone);
    },
  };

  network.hold();
  for (let step = 0; step < STEPS; step++) {
    const odds = { network: 26, provider: 7, client: 5, poll: 3, signal: 1, crash: 2 };
    await events[dice.weighted(odds)](dice.pick(phones));
    await idle();
  }

  for (const phone of phones) phone.online = false;
  network.heal();
  await idle();
  for (const phone of phones) await Object.assign(phone, { online: true }).sync();
  await network.flushStragglers();
  for (const phone of phones) {
    await phone.sync();
    // The one refusal that people can cause: a receipt for a quote just marked unpaid elsewhere.
    for (const refusal of phone.state.refusals) {
      expect(refusal.code).toBe("notPaid");
      await phone.account.sync.discard(refusal);
    }
    await phone.sync();
  }

  const truth = await contentsOf(await newPhone({ uid }).signIn());
  witness.check(truth);
  for (const phone of phones) {
    expect(await contentsOf(phone)).toEqual(truth);
    expect(phone.state).toMatchObject({ pending: 0, refusals: [], offline: false });
    if (!contested) expect(phone.state.notices).toEqual([]);
    for (const { cause } of phone.state.notices) happenings.add(cause);
    for (const { id, status } of truth.quotes.filter(({ respondedAt }) => respondedAt)) {
      const told = heard
        .get(phone)
        .filter(({ quoteId, type }) => quoteId === id && type === status);
      expect(told, "told of an answer").toHaveLength(1);
    }
  }
  completedRuns++;
}

describe("two phones and a client converge and lose nothing", () => {
  it.each(Array.from({ length: SEEDS }, (_, index) => index + 1))("seed %i", simulate);

  it("through every kind of fault and conflict", ({ skip }) => {
    skip(completedRuns < 50, "needs all the seeds");
    expect([...happenings].sort()).toEqual([
      "answeredFirst",
      "crash in a transaction",
      "deletedElsewhere",
      "deletionRefused",
      "delivery",
      "dropped request",
      "editedElsewhere",
      "late request",
      "lost reply",
      "quiet",
    ]);
  });
});
