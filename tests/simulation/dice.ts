import { createHash } from "node:crypto";

/** Every choice of a run, ids included, follows from its seed, so that a failure can be replayed. */
export function diceFor(seed: number) {
  let rolls = 0;
  const bytes = () => createHash("sha256").update(`${seed}:${rolls++}`).digest();
  const below = (bound: number) => bytes().readUInt32BE() % bound;
  const newToken = () => bytes().toString("hex", 0, 16);
  return {
    below,
    newToken,
    newId: () => newToken().replace(/(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-"),
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length || 1)],
    weighted: <Name extends string>(weights: Partial<Record<Name, number>>): Name => {
      const tickets = Object.entries(weights).flatMap(([name, count]) => Array(count).fill(name));
      return tickets[below(tickets.length)];
    },
  };
}
export type Dice = ReturnType<typeof diceFor>;
