import type { Http, HttpRequest } from "@/data/api/http";

import type { Dice } from "./dice";

type Reply = Awaited<ReturnType<Http>>;

interface Packet {
  request: HttpRequest;
  send: Http;
  /** Set once the server has handled the request. */
  reply?: Reply;
  resolve(reply: Reply): void;
  reject(error: Error): void;
}

const take = <Item>(items: Item[], dice: Dice) => items.splice(dice.below(items.length), 1)[0]!;

/** Holds every request and reply until `step` moves it, so that the seed alone orders events. */
export function badNetwork(
  dice: Dice,
  deliver: (request: HttpRequest, send: Http) => Promise<Reply>,
) {
  const inFlight: Packet[] = [];
  /** Requests that their phone has given up on, and that may yet arrive. */
  const stragglers: Packet[] = [];
  // A request outlives the app that made it.
  const arrive = ({ request, send }: Packet) => deliver({ ...request, signal: undefined }, send);
  let holding = false;

  return {
    intercept:
      (send: Http): Http =>
      (request) =>
        holding
          ? new Promise((resolve, reject) => inFlight.push({ request, send, resolve, reject }))
          : deliver(request, send),

    hold: () => void (holding = true),

    /** Says what it did. */
    async step(): Promise<string> {
      if (stragglers.length > 0 && dice.below(12) === 0) {
        await arrive(take(stragglers, dice));
        return "late request";
      }
      if (inFlight.length === 0) return "quiet";
      const packet = take(inFlight, dice);
      if (dice.below(8) === 0) {
        packet.reject(new Error("Timed out"));
        if (packet.reply) return "lost reply";
        if (dice.below(2) === 0) stragglers.push(packet);
        return "dropped request";
      }
      if (packet.reply) packet.resolve(packet.reply);
      else inFlight.push({ ...packet, reply: await arrive(packet) });
      return "delivery";
    },

    /** From here on, everything gets through. */
    heal(): void {
      holding = false;
      for (const packet of inFlight.splice(0)) {
        packet.reject(new Error("Timed out"));
        if (!packet.reply) stragglers.push(packet);
      }
    },

    async flushStragglers(): Promise<void> {
      while (stragglers.length > 0) await arrive(take(stragglers, dice));
    },
  };
}
