import * as z from "zod";

import type { Card } from "../model/card";
import type { User } from "../model/user";
import type { COLLECTIONS, CollectionType, Records } from "./records";

/** What a phone needs to write the addresses of public pages. */
export interface LinkSettings {
  /** Null where the pages are at the API's own address. */
  publicUrl: string | null;
  /** A browser that has shown this key is the owner's, and its visits are not views. */
  ownerKey: string;
}

export interface SignInReply {
  token: string;
  user: User;
  links: LinkSettings;
}

export type Changes = {
  [Type in CollectionType as (typeof COLLECTIONS)[Type]]: Records[Type][];
} & {
  deleted: { type: CollectionType; id: string }[];
  user: User;
  card: Card | null;
  links: LinkSettings;
};

/** With nothing new, a page holds the two counters alone. */
export type SyncPage = {
  /** The `since` of the next call. */
  cursor: number;
  /** The account's counter. More pages wait while the cursor is below it. */
  latest: number;
} & (Changes | { user?: undefined });

export const CONFLICT_CAUSES = [
  "answeredFirst",
  "editedElsewhere",
  "deletedElsewhere",
  "deletionRefused",
] as const;
export type ConflictCause = (typeof CONFLICT_CAUSES)[number];

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  notFound: 404,
  answeredFirst: 409,
  editedElsewhere: 409,
  deletedElsewhere: 409,
  deletionRefused: 409,
  notPaid: 409,
  alreadyAnswered: 409,
  expired: 409,
  accountDeleted: 410,
  quoteUpdated: 410,
  tooLarge: 413,
  badImage: 422,
  tooManyRequests: 429,
  internal: 500,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  /** An ErrorCode, or one that a newer server has added. */
  error: z.string(),
  message: z.string(),
  /** Such as "items.0.quantity". */
  field: z.string().optional(),
  /** With a conflict: the record as the server has it, or null if it was deleted. */
  current: z.unknown().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
