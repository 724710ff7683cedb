import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import type { AuthoredQuote } from "@shared/model/quote";
import { issuerSchema } from "@shared/model/user";
import type { RevisedQuote } from "@shared/sync/records";
import type { QuoteUpload } from "@shared/sync/requests";

import { isUniqueViolation } from "../db/database";
import { users, type QuoteRow } from "../db/schema";
import type { Context } from "./context";
import { accountDeleted, conflict, fieldError } from "./errors";
import { judge, withSwitches } from "./quote-merge";
import { quoteOf } from "./quote-rows";
import { quoteStatements } from "./quote-statements";
import { randomToken } from "./secrets";

// Each lost race is another writer's success, so only a fault can use these up.
const MAX_TRIES = 50;

type Version = Pick<QuoteRow, "response" | "revision"> & { authored: AuthoredQuote };
type Upload = QuoteUpload & { uploadId: string };

/** The row as the upload leaves it. Throws on a conflict. */
function merged(row: QuoteRow | null, upload: Upload, tokenKnown: boolean, now: Date): Version {
  const { uploadId, baseRevision, ...uploaded } = upload;
  const fresh = { response: null, revision: uploadId };
  if (!row) return { ...fresh, authored: withSwitches(uploaded, {}, now) };

  const stored = quoteOf(row);
  if (!stored || !row.authored) throw conflict("deletedElsewhere", null);
  const verdict = judge(stored, upload, tokenKnown && upload.publicToken !== stored.publicToken);
  if (typeof verdict === "object") throw conflict(verdict.conflict, stored);

  // A phone sends its switches apart, so that an edit cannot undo one made on another phone.
  const switches = baseRevision === undefined ? uploaded : stored;
  if (verdict === "keep") return { ...row, authored: withSwitches(row.authored, switches, now) };
  const unsent = verdict === "replaceAndWithdraw" && {
    publicToken: randomToken(),
    sentAt: null,
    issuer: null,
  };
  return { ...fresh, authored: withSwitches({ ...uploaded, ...unsent }, switches, now) };
}

/** Makes `save`, which answers with the stored quote, or null for a retry of one since deleted. */
export function quoteSaver({ db, now }: Context) {
  const statements = quoteStatements(db);

  /** Sending freezes the business details, whether or not the caller sent them along. */
  async function withIssuer(ownerId: number, upload: QuoteUpload): Promise<QuoteUpload> {
    if (!upload.sentAt || upload.issuer) return upload;
    const [owner] = await db.select().from(users).where(eq(users.id, ownerId));
    return { ...upload, issuer: owner?.profile ? issuerSchema.parse(owner.profile) : null };
  }

  async function attempt(ownerId: number, upload: Upload): Promise<RevisedQuote | null | "raced"> {
    const { id, uploadId, publicToken } = upload;
    const key = { ownerId, id, uploadId };
    const [found] = await statements.read.execute({ ...key, token: publicToken });
    if (!found) throw accountDeleted();
    const { row, applied, link } = found;
    if (applied) return row && quoteOf(row);
    if (link && (link.ownerId !== ownerId || link.quoteId !== id)) {
      throw fieldError("invalid", "publicToken", "belongs to another quote");
    }

    const version = merged(row, upload, link !== null, now());
    const values = { ...key, ...version, token: version.authored.publicToken };
    const [saved] = await (row ? statements.update : statements.insert)
      .execute({ ...values, readAt: row?.changedAt })
      .catch((error: unknown) => {
        if (isUniqueViolation(error) && !row) return [];
        throw error;
      });
    return saved ? quoteOf({ ...values, number: saved.number }) : "raced";
  }

  return async function save(ownerId: number, upload: QuoteUpload) {
    const uploadId = upload.uploadId ?? randomUUID();
    const complete = { ...(await withIssuer(ownerId, upload)), uploadId };
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const outcome = await attempt(ownerId, complete);
      if (outcome !== "raced") return outcome;
    }
    throw new Error(`A quote lost ${MAX_TRIES} races in a row`);
  };
}
