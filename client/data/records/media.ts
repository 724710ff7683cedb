import { LIMITS } from "@shared/model/limits";
import { logoPath, PNG_DATA_URI } from "@shared/sync/media";

import type { Environment } from "../environment";
import { readImage, writeImage } from "../storage/images";
import type { Transaction } from "../storage/sql";
import { enqueue } from "../sync/outbox";
import type { Account } from "../types";
import type { Workspace } from "./workspace";

/** The image and its hash as the server will work them out, which lets the phone name it offline. */
export async function hashedPng(given: string, maxBytes: number, { sha256Hex }: Environment) {
  // Some Android encoders break base64 into lines.
  const dataUri = given.replace(/\s/g, "");
  if (!dataUri.startsWith(PNG_DATA_URI)) throw new Error("The image must be a PNG data URI");
  const bytes = Math.floor(((dataUri.replace(/=+$/, "").length - PNG_DATA_URI.length) * 3) / 4);
  if (bytes > maxBytes) throw new Error(`The image must be at most ${maxBytes / 1000} kB`);
  return { dataUri, hash: await sha256Hex(dataUri) };
}

export async function stageImage(
  tx: Transaction,
  image: { path: string; dataUri: string; label: string; uploadTo: string },
): Promise<void> {
  const { path, dataUri, label, uploadTo } = image;
  await writeImage(tx, path, dataUri);
  await enqueue(tx, { type: "media", id: path, label }, { method: "PUT", path: uploadTo });
}

export function mediaRecords({ read, edit, environment }: Workspace): Account["media"] {
  return {
    async saveLogo(given) {
      const { dataUri, hash } = await hashedPng(given, LIMITS.logoBytes, environment);
      const path = logoPath(hash);
      await edit((tx) => stageImage(tx, { path, dataUri, label: "Logo", uploadTo: "/media/logo" }));
      return path;
    },
    read: (path) => read((sql) => readImage(sql, path)),
  };
}
