import type { Environment } from "../environment";
import type { Store } from "../storage/store";

/** What each kind of record is handed. */
export interface Workspace {
  state: Store["state"];
  read: Store["read"];
  /** A transaction, after which a sync starts without being awaited. */
  edit: Store["write"];
  environment: Environment;
}
