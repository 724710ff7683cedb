import { and, eq } from "drizzle-orm";

import { logoPath, receiptSignaturePath } from "@shared/sync/media";

import type { Database } from "../db/database";
import { media } from "../db/schema";
import { changeAccount } from "./account-change";
import type { Context } from "./context";
import { conflict, notFound } from "./errors";
import { checkLogo, checkSignature, dataUriOf } from "./images";
import { quoteRow } from "./quote-rows";
import { sha256Hex } from "./secrets";

const hashOf = (png: Buffer) => sha256Hex(dataUriOf(png));

export async function storeImage(tx: Database, image: typeof media.$inferInsert): Promise<void> {
  await tx.insert(media).values(image).onConflictDoNothing();
}

/** A path names its content, so an image never changes and uploading it twice is harmless. */
export function mediaService({ db }: Context) {
  return {
    async saveLogo(ownerId: number, png: Buffer): Promise<string> {
      checkLogo(png, "file");
      const path = logoPath(hashOf(png));
      await changeAccount(db, { ownerId }, (tx) => storeImage(tx, { ownerId, path, png }));
      return path;
    },

    async saveReceiptSignature(ownerId: number, quoteId: string, png: Buffer): Promise<string> {
      checkSignature(png, "file");
      const path = receiptSignaturePath(quoteId, hashOf(png));
      await changeAccount(db, { ownerId }, async (tx) => {
        const { authored } = await quoteRow(tx, ownerId, quoteId);
        if (!authored) throw conflict("deletedElsewhere", null);
        await storeImage(tx, { ownerId, path, png });
      });
      return path;
    },

    async read(ownerId: number, path: string): Promise<Buffer> {
      const [image] = await db
        .select({ png: media.png })
        .from(media)
        .where(and(eq(media.ownerId, ownerId), eq(media.path, path)));
      if (!image) throw notFound("image");
      return image.png;
    },
  };
}
