import { sql } from "drizzle-orm";

import { accountService } from "./accounts";
import { cardService } from "./cards";
import type { Context } from "./context";
import { mediaService } from "./media";
import { publicQuoteService } from "./public-quotes";
import { pullService } from "./pull";
import { quoteService } from "./quotes";
import { recordService } from "./records";

export function createServices(context: Context) {
  return {
    now: context.now,
    accounts: accountService(context),
    cards: cardService(context),
    media: mediaService(context),
    publicQuotes: publicQuoteService(context),
    pull: pullService(context),
    quotes: quoteService(context),
    records: recordService(context),
    async checkHealth(): Promise<void> {
      await context.db.execute(sql`select 1`);
    },
  };
}
export type Services = ReturnType<typeof createServices>;
