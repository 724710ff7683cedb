import { errorReplySchema, type ErrorReply } from "@shared/sync/replies";

import type { Http, HttpRequest } from "./http";

/** No usable reply came. The same request may well work later. */
export class Unreachable extends Error {}

export class SessionEnded extends Error {
  constructor(readonly why: "unauthorized" | "accountDeleted") {
    super(why);
  }
}

/** The same request would be refused again. */
export class Refused extends Error {
  constructor(readonly reply: ErrorReply) {
    super(reply.message);
  }
}

/** A call within a session. */
export type Api = <Reply>(request: HttpRequest) => Promise<Reply | null>;

const isTransient = (status: number) =>
  status < 400 || status >= 500 || status === 408 || status === 429;

/** The reply's JSON, or null for a 204. Anything else is thrown as one of the errors above. */
export async function call<Reply>(http: Http, request: HttpRequest): Promise<Reply | null> {
  const { status, body } = await http(request).catch((cause: unknown) => {
    throw new Unreachable("No reply", { cause });
  });
  if (status === 204) return null;
  // A Wi-Fi portal also answers 200, but with a page, and must not pass for an acknowledgement.
  if (status === 200 && typeof body === "object" && body !== null) return body as Reply;
  if (isTransient(status)) throw new Unreachable(`HTTP ${status}`);
  if (status === 401) throw new SessionEnded("unauthorized");

  const reply = errorReplySchema.safeParse(body).data;
  // This one wipes the phone, so a proxy's bare 410 is not enough.
  if (reply?.error === "accountDeleted") throw new SessionEnded("accountDeleted");
  throw new Refused(reply ?? { error: "unknown", message: `HTTP ${status}` });
}
