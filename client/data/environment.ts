import type { Sources } from "@shared/quote/changes";

import type { Http } from "./api/http";

/** All that an account needs of the world besides its database, so that it also runs in Node. */
export interface Environment extends Sources {
  apiUrl: string;
  http: Http;
  sha256Hex(text: string): Promise<string>;
  /** Calls `task` later. Returns the way to cancel it. */
  after(delayMs: number, task: () => void): () => void;
  /** For a fault in work that nobody awaits. */
  reportFault(error: unknown): void;
}
