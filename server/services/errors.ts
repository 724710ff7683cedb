import type { ConflictCause, ErrorCode, ErrorReply } from "@shared/sync/replies";

/** A refusal that the caller is meant to read. Thrown in a transaction, it undoes the writes. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ErrorReply, "field" | "current"> = {},
  ) {
    super(message);
  }
}

export const fieldError = (code: ErrorCode, field: string, problem: string) =>
  new ApiError(code, `${field}: ${problem}`, { field });

export const notFound = (what: string) => new ApiError("notFound", `No such ${what}`);

export const accountDeleted = () => new ApiError("accountDeleted", "This account was deleted");

const CONFLICTS: Record<ConflictCause, string> = {
  answeredFirst: "The client has answered this quote, so it can only be duplicated",
  editedElsewhere: "This quote was changed on another device",
  deletedElsewhere: "This record was deleted",
  deletionRefused: "The client has approved this quote in the meantime",
};

export const conflict = (cause: ConflictCause, current: unknown) =>
  new ApiError(cause, CONFLICTS[cause], { current });
