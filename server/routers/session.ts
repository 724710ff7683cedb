import type { Request, RequestHandler } from "express";

import type { Services } from "../services/services";

declare module "express-serve-static-core" {
  interface Locals {
    /** Set by `requireSession`. Every private query is scoped to it. */
    ownerId: number;
  }
}

export const bearerToken = (request: Request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";

export function requireSession({ accounts }: Services): RequestHandler {
  return async (request, response, next) => {
    response.locals.ownerId = await accounts.ownerOf(bearerToken(request));
    next();
  };
}
