import { PNG } from "pngjs";

import { LIMITS } from "@shared/model/limits";
import { PNG_DATA_URI } from "@shared/sync/media";

import { fieldError } from "./errors";

const MAX_PIXELS = 4_000_000;
const FIRST_CHUNK = 8;
/** A chunk's length, type and checksum. */
const CHUNK_FRAME = 12;
const HEADER_END = 33;

/** A mark must cover this share of the width, and this many pixels, to be more than a dot. */
const MIN_STROKE_SHARE = 0.04;
const MIN_STROKE_PIXELS = 16;
const MAX_INK_SHARE = 0.6;
/** Of 255, as seen on white paper. */
const MIN_INK_DARKNESS = 64;

export const dataUriOf = (png: Buffer) => PNG_DATA_URI + png.toString("base64");

export function pngFromDataUri(dataUri: string, field: string): Buffer {
  if (!dataUri.startsWith(PNG_DATA_URI)) {
    throw fieldError("badImage", field, "must be a PNG data URI");
  }
  return Buffer.from(dataUri.slice(PNG_DATA_URI.length), "base64");
}

function headerOffsets(png: Buffer): number[] {
  const offsets = [];
  for (let at = FIRST_CHUNK; at + CHUNK_FRAME <= png.length;) {
    if (png.toString("latin1", at + 4, at + 8) === "IHDR") offsets.push(at);
    at += CHUNK_FRAME + png.readUInt32BE(at);
  }
  return offsets;
}

/**
 * A small file can inflate to gigabytes. The decoder stops at the size that the last header
 * declares, and only if the image is not interlaced, so both are checked before it runs.
 */
function decoded(png: Buffer, field: string, maxBytes: number): PNG {
  const bad = (problem: string) => fieldError("badImage", field, problem);
  if (png.length > maxBytes) {
    throw fieldError("tooLarge", field, `must be at most ${maxBytes / 1000} kB`);
  }
  const [first, ...others] = headerOffsets(png);
  if (first !== FIRST_CHUNK || others.length > 0 || png.length < HEADER_END) {
    throw bad("must be a PNG image");
  }
  const pixels = png.readUInt32BE(16) * png.readUInt32BE(20);
  if (pixels === 0 || pixels > MAX_PIXELS) throw bad("must have from 1 to 4 million pixels");
  if (png[28] !== 0) throw bad("must not be interlaced");
  try {
    return PNG.sync.read(png);
  } catch {
    throw bad("is a damaged PNG image");
  }
}

function holdsStroke({ width, height, data }: PNG): boolean {
  const inkedColumns = new Uint8Array(width);
  const inkedRows = new Uint8Array(height);
  let ink = 0;
  for (let pixel = 0; pixel < width * height; pixel++) {
    const at = pixel * 4;
    const lightness = ((data[at] ?? 0) + (data[at + 1] ?? 0) + (data[at + 2] ?? 0)) / 3;
    if (((255 - lightness) * (data[at + 3] ?? 0)) / 255 < MIN_INK_DARKNESS) continue;
    inkedColumns[pixel % width] = inkedRows[Math.floor(pixel / width)] = 1;
    ink++;
  }
  const count = (marks: Uint8Array) => marks.reduce((sum, mark) => sum + mark, 0);
  const reach = Math.max(count(inkedColumns), count(inkedRows));
  const longEnough = reach >= Math.max(MIN_STROKE_PIXELS, width * MIN_STROKE_SHARE);
  return longEnough && ink <= width * height * MAX_INK_SHARE;
}

export function checkLogo(png: Buffer, field: string): void {
  decoded(png, field, LIMITS.logoBytes);
}

export function checkSignature(png: Buffer, field: string): void {
  if (!holdsStroke(decoded(png, field, LIMITS.signatureBytes))) {
    throw fieldError("badImage", field, "is blank, or no more than a dot");
  }
}
