import { randomUUID } from "node:crypto";

import type { ErrorRequestHandler, Request, Response } from "express";

import { ERROR_STATUS } from "@shared/sync/replies";

import { ApiError } from "../services/errors";
import { renderNoticePage, type Notice } from "../templates/notice-page";
import type { PageContext } from "../templates/page";
import { gzipPage } from "./page-gzip";

const policy = (nonce: string) =>
  `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'nonce-${nonce}'; ` +
  "img-src 'self' data:; connect-src 'self'; " +
  "base-uri 'none'; form-action 'self'; frame-ancestors 'none'";

/** Sends a public page, which may run its own script and load nothing from another host. */
export function sendPage(
  request: Request,
  response: Response,
  render: (context: PageContext) => string,
): void {
  const language = request.acceptsLanguages("pt", "en") === "en" ? "en" : "pt";
  const nonce = randomUUID();
  const page = render({ language, nonce });
  response.set("Content-Security-Policy", policy(nonce)).type("html");
  if (request.acceptsEncodings("gzip"))
    response.set("Content-Encoding", "gzip").send(gzipPage(page, nonce));
  else response.send(page);
}

/** Answers a link that leads nowhere with a page instead of JSON. */
export function showDeadLink(whenMissing: Notice): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (!(error instanceof ApiError)) return next(error);
    const notice = error.code === "quoteUpdated" ? "updated" : whenMissing;
    response.status(ERROR_STATUS[error.code]);
    sendPage(request, response, (context) => renderNoticePage({ notice, ...context }));
  };
}
