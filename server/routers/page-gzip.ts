import { constants, crc32, deflateRawSync, gzipSync, type ZlibOptions } from "node:zlib";

import { remember } from "@shared/document/remember";

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 255]);
const LAST_BLOCK = Buffer.from([3, 0]);

const THOROUGH = { level: constants.Z_BEST_COMPRESSION };
// For a few kilobytes, clearing zlib's default tables takes longer than filling them.
const QUICK = { level: constants.Z_BEST_SPEED, windowBits: 13, memLevel: 5 };

/** Ends on a byte boundary and refers to nothing before it, so such pieces can be joined. */
function deflated(text: string, effort: ZlibOptions) {
  const plain = Buffer.from(text);
  const packed = deflateRawSync(plain, { ...effort, finishFlush: constants.Z_SYNC_FLUSH });
  return { plain, packed };
}

const deflatedOnce = remember(100, (text) => deflated(text, THOROUGH));

/**
 * Gzips a page. Its script is most of its weight and the same for everyone, so that is compressed
 * once and spliced in: compressing it for each visitor cost more than all the rest of the request.
 */
export function gzipPage(page: string, nonce: string): Buffer {
  const opening = `<script nonce="${nonce}">`;
  const at = page.indexOf(opening);
  if (at < 0) return gzipSync(page);
  const scriptStart = at + opening.length;
  const pieces = [
    deflated(page.slice(0, scriptStart), QUICK),
    deflatedOnce(page.slice(scriptStart)),
  ];
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(pieces.reduce((sum, { plain }) => crc32(plain, sum), 0));
  trailer.writeUInt32LE(
    pieces.reduce((size, { plain }) => size + plain.length, 0),
    4,
  );
  return Buffer.concat([GZIP_HEADER, ...pieces.map(({ packed }) => packed), LAST_BLOCK, trailer]);
}
