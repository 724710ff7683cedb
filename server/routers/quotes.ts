import { Router } from "express";

import { quoteDeletionSchema, quoteUploadSchema, switchesSchema } from "@shared/sync/requests";

import type { Services } from "../services/services";
import { bodyWithId, idOf, sendRecord, writerOf } from "./requests";

export function quotesRouter({ quotes }: Services) {
  return Router()
    .put("/quotes/:id", async (request, response) => {
      const upload = quoteUploadSchema.parse(bodyWithId(request));
      sendRecord(response, await quotes.save(response.locals.ownerId, upload));
    })
    .patch("/quotes/:id", async (request, response) => {
      const switches = switchesSchema.parse(request.body);
      const writer = writerOf(request, response);
      sendRecord(response, await quotes.setSwitches(writer, idOf(request), switches));
    })
    .get("/quotes/:id", async (request, response) => {
      response.json(await quotes.get(response.locals.ownerId, idOf(request)));
    })
    .post("/quotes/:id/number", async (request, response) => {
      const { number } = await quotes.get(response.locals.ownerId, idOf(request));
      response.json({ number });
    })
    .delete("/quotes/:id", async (request, response) => {
      const { knownStatus } = quoteDeletionSchema.parse(request.query);
      await quotes.remove(response.locals.ownerId, idOf(request), knownStatus);
      response.status(204).end();
    });
}
