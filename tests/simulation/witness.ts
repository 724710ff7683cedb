import { expect } from "vitest";

import type { Http, HttpRequest } from "@/data/api/http";

import type { Caller } from "../../server/testing/caller";

const marksIn = (quote) => quote.notes?.split(" ").filter(Boolean) ?? [];

/** Notes what people did and what reached the server, and works out what must be true at the end. */
export function witnessOf(server: Caller) {
  const marks: string[] = [];
  const deletedMarks = new Set<string>();
  const deleted = new Set<string>();
  const deletedKnowingOfApproval = new Set<string>();
  const approvals = new Map<string, string>();
  const idsByNumber = new Map<number, string>();
  const arrived = new Set<string>();
  /** By record id: the fields that the last upload to arrive set. */
  const lastWords = new Map<string, object>();

  return {
    approvals,
    /** A word for an edit to add to a quote's notes, by which it can be found later. */
    newMark: () => marks[marks.push(`m${marks.length}`) - 1]!,
    approved: (quote) => void approvals.set(quote.id, quote.notes),

    deleting(record) {
      deleted.add(record.id);
      for (const mark of marksIn(record)) deletedMarks.add(mark);
      if (record.status === "approved") deletedKnowingOfApproval.add(record.id);
    },

    async deliver(request: HttpRequest, send: Http) {
      const { method, path, body = {} } = request;
      const [, folder, id] = path.split(/[/?]/);
      // A deletion also takes the edits that reached the server before it.
      const doomed = method === "DELETE" && (await server.get(`/${folder}/${id}`)).body;
      const reply = await send(request);
      expect(reply.status, `${method} ${path}`).toBeLessThan(500);
      if (doomed && reply.status === 204)
        for (const mark of marksIn(doomed)) deletedMarks.add(mark);

      const { number } = reply.body;
      if (number) expect(idsByNumber.get(number) ?? id, `number ${number}`).toBe(id);
      if (number) idsByNumber.set(number, id);

      const { uploadId, ...fields } = body;
      const lastArrivalWins = method === "PATCH" || ["clients", "receipts"].includes(folder);
      if (uploadId && lastArrivalWins && reply.status === 200 && !arrived.has(uploadId)) {
        arrived.add(uploadId);
        lastWords.set(`${folder}/${id}`, { ...lastWords.get(`${folder}/${id}`), ...fields });
      }
      return reply;
    },

    check(final: Record<"quotes" | "clients" | "receipts", { id: string }[]>) {
      const { quotes } = final;
      const kept = new Set(quotes.flatMap(marksIn));
      const lost = marks.filter((mark) => !kept.has(mark) && !deletedMarks.has(mark));
      expect(lost, "edits lost").toEqual([]);

      for (const [id, notes] of approvals) {
        const quote = quotes.find((quote) => quote.id === id);
        if (deletedKnowingOfApproval.has(id)) expect(quote, "deleted").toBeUndefined();
        else expect(quote, "approval").toMatchObject({ status: "approved", notes });
      }

      for (const { id, number } of quotes) expect(idsByNumber.get(number), "number").toBe(id);
      expect(new Set(idsByNumber.values()).size, "renumbered").toBe(idsByNumber.size);

      for (const [folder, records] of Object.entries(final)) {
        for (const record of records) {
          expect(deleted.has(record.id) && !approvals.has(record.id), "came back").toBe(false);
          expect(record).toMatchObject(lastWords.get(`${folder}/${record.id}`) ?? {});
        }
      }
    },
  };
}
export type Witness = ReturnType<typeof witnessOf>;
