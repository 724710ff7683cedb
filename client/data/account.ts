import type { SignInReply } from "@shared/sync/replies";

import type { SqlConnection } from "@/platform/database";

import { call, type Api, type SessionEnded } from "./api/call";
import type { Environment } from "./environment";
import { businessRecords } from "./records/business";
import { catalogRecords, clientRecords } from "./records/directories";
import { pageLinks } from "./records/links";
import { mediaRecords } from "./records/media";
import { quoteRecords } from "./records/quotes";
import { receiptRecords } from "./records/receipts";
import { scratchRecords } from "./records/scratch";
import type { Workspace } from "./records/workspace";
import { inTransaction } from "./storage/sql";
import { openStore, transactionOn } from "./storage/store";
import { writeSyncState } from "./storage/sync-state";
import { SELF } from "./storage/tables";
import { pollingChannel } from "./sync/events";
import { exchange } from "./sync/exchange";
import { setRefusal } from "./sync/outbox";
import { receive } from "./sync/receive";
import { syncRunner } from "./sync/runner";
import { discardRefused } from "./sync/settle";
import type { Account } from "./types";

export interface OpenAccount {
  account: Account;
  /** Ends syncing for good. The data can still be read and written. */
  stop(): void;
  close(): Promise<void>;
}

interface AccountOptions {
  /** Migrated, and holding a sign-in. */
  connection: SqlConnection;
  token: string;
  environment: Environment;
  onSessionEnded(why: SessionEnded["why"]): Promise<void>;
}

/** Stores what an account needs in order to open, so that it opens offline from then on. */
export function storeSignIn(connection: SqlConnection, { user, links }: SignInReply) {
  return inTransaction(connection, async () => {
    await receive(transactionOn(connection), "profile", [[SELF, user]]);
    await writeSyncState(connection, "links", links);
  });
}

export async function openAccount(options: AccountOptions): Promise<OpenAccount> {
  const { connection, token, environment, onSessionEnded } = options;
  const store = await openStore(connection);
  const { state, read } = store;
  const requests = new AbortController();
  const api: Api = (request) =>
    call(environment.http, { ...request, token, signal: requests.signal });
  const push = pollingChannel(store, environment.reportFault);
  const steps = exchange(store, api, environment);

  const runner = syncRunner({
    ...environment,
    state,
    onSessionEnded,
    async attempt(anotherWaits) {
      await steps.records().finally(push.deliver);
      state.setState({ offline: false, pullProgress: null });
      await steps.images(anotherWaits);
    },
  });

  const edit: Workspace["edit"] = async (work) => {
    const result = await store.write(work);
    void runner.run();
    return result;
  };
  const workspace = { state, read, edit, environment };

  const account: Account = {
    state,
    ...businessRecords(workspace),
    quotes: quoteRecords(workspace),
    clients: clientRecords(workspace),
    catalog: catalogRecords(workspace),
    receipts: receiptRecords(workspace),
    media: mediaRecords(workspace),
    scratch: scratchRecords(store),
    sync: {
      run: runner.run,
      retry: (refusal) => edit((tx) => setRefusal(tx, refusal, null)),
      discard: (refusal) => store.write((tx) => discardRefused(tx, refusal)),
      dismissNotice: (id) =>
        store.write((tx) => {
          tx.touched.add("quote");
          return tx.run("delete from notices where id = ?", [id]);
        }),
    },
    push: push.channel,
    cardLink: (slug) => pageLinks(state.getState().links, environment.apiUrl).card(slug),
  };

  function stop(): void {
    runner.stop();
    requests.abort();
  }

  return {
    account,
    stop,
    close() {
      stop();
      return store.close();
    },
  };
}
