import express, { type Request, type Response } from "express";
import * as z from "zod";

import { id } from "@shared/model/fields";
import { LIMITS } from "@shared/model/limits";
import { uploadMarkSchema } from "@shared/sync/requests";

import type { Writer } from "../services/account-change";
import { fieldError, notFound } from "../services/errors";

export const readJson = express.json({ limit: LIMITS.jsonBytes });

const idParameters = z.object({ id: id.toLowerCase() });
export const idOf = (request: Request) => idParameters.parse(request.params).id;

/** The body of a PUT, which need not repeat the id in its address but must not contradict it. */
export function bodyWithId(request: Request): unknown {
  const { body } = request;
  if (typeof body !== "object") throw fieldError("invalid", "body", "must be a JSON object");
  const id = idOf(request);
  if (body.id !== undefined && String(body.id).toLowerCase() !== id) {
    throw fieldError("invalid", "id", "must be the id in the address");
  }
  return { ...body, id };
}

export function writerOf(request: Request, response: Response): Writer {
  return { ownerId: response.locals.ownerId, ...uploadMarkSchema.parse(request.body) };
}

/** A path segment that is looked up as it is. A malformed one can name nothing. */
export function lookupKey(segment: unknown, what: string): string {
  if (typeof segment !== "string" || !/^[\w-]{1,64}$/.test(segment)) throw notFound(what);
  return segment;
}

/** A write answers with the record as it now stands, or with 204 once it is gone. */
export function sendRecord(response: Response, record: object | null): void {
  if (record) response.json(record);
  else response.status(204).end();
}
