import compression from "compression";
import { Router, type Request, type RequestHandler } from "express";
import multer, { MulterError } from "multer";

import { mediaPath } from "@shared/model/fields";
import { LIMITS } from "@shared/model/limits";

import { fieldError, notFound } from "../services/errors";
import { dataUriOf } from "../services/images";
import type { Services } from "../services/services";
import type { RateLimits } from "./rate-limits";
import { idOf } from "./requests";

function readFile(maxBytes: number): RequestHandler {
  // One over, so that the service refuses what is too large in its own words.
  const limits = { fileSize: maxBytes + 1, files: 1, fields: 10, fieldSize: 1_000 };
  const read = multer({ limits }).single("file");
  return (request, response, next) =>
    read(request, response, (error: unknown) => {
      // A broken form arrives as a plain Error, which would pass for a fault of ours.
      const broken = error && !(error instanceof MulterError);
      next(broken ? fieldError("invalid", "file", "the form cannot be read") : error);
    });
}

function fileOf({ file }: Request): Buffer {
  if (!file) throw fieldError("invalid", "file", "must be a file in a multipart form");
  return file.buffer;
}

export function mediaRouter({ media }: Services, limits: RateLimits) {
  const readLogo = readFile(LIMITS.logoBytes);
  const readSignature = readFile(LIMITS.signatureBytes);
  return Router()
    .put("/media/logo", limits.images, readLogo, async (request, response) => {
      response.json({ path: await media.saveLogo(response.locals.ownerId, fileOf(request)) });
    })
    .put("/media/signature/:id", limits.images, readSignature, async (request, response) => {
      const { ownerId } = response.locals;
      const path = await media.saveReceiptSignature(ownerId, idOf(request), fileOf(request));
      response.json({ path });
    })
    .get("/media/*path", compression(), async (request, response) => {
      if (!mediaPath.safeParse(request.path).success) throw notFound("image");
      const png = await media.read(response.locals.ownerId, request.path);
      if (request.query.as === "dataUri") response.json({ dataUri: dataUriOf(png) });
      else response.type("png").send(png);
    });
}
