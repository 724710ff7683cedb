import { Router } from "express";

import { clientSchema } from "@shared/model/client";
import { catalogItemSchema } from "@shared/model/item";
import { receiptSchema } from "@shared/model/receipt";
import { COLLECTIONS } from "@shared/sync/records";

import { notFound } from "../services/errors";
import type { Services } from "../services/services";
import { bodyWithId, idOf, sendRecord, writerOf } from "./requests";

const PLAIN_RECORDS = [
  ["client", clientSchema],
  ["catalogItem", catalogItemSchema],
  ["receipt", receiptSchema],
] as const;

export function recordsRouter({ records }: Services) {
  const router = Router();
  for (const [type, schema] of PLAIN_RECORDS) {
    router
      .route(`/${COLLECTIONS[type]}/:id`)
      .get(async (request, response) => {
        const { ownerId } = response.locals;
        const record = await records.get({ ownerId, type, id: idOf(request) });
        if (!record) throw notFound(type);
        response.json(record);
      })
      .put(async (request, response) => {
        const record = schema.parse(bodyWithId(request));
        sendRecord(response, await records.save(writerOf(request, response), type, record));
      })
      .delete(async (request, response) => {
        await records.remove({ ownerId: response.locals.ownerId, type, id: idOf(request) });
        response.status(204).end();
      });
  }
  return router;
}
