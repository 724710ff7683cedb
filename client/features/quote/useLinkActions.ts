import { copyAndSay, shareAndSay } from "@/components/hand-over";
import { toast } from "@/components/Toast";
import { useAccount } from "@/data/hooks";
import { t } from "@/i18n";
import type { Quote } from "@shared/model/quote";

import { askForNotifications } from "../alerts/permission";
import { linkMessage } from "./messages";
import { publish } from "./sending";

/** Handing over the link is a sending too. */
export function useLinkActions({ id, status }: Quote) {
  const account = useAccount();
  const withLink = (handOver: (quote: Quote, link: string) => Promise<void>) => async () => {
    const link = await publish(account, id);
    const quote = await account.quotes.get(id);
    if (link && quote) return handOver(quote, link.forClient).then(askForNotifications);
    // Nothing left the phone, so a draft stays a draft.
    if (status === "draft") await account.quotes.withdraw(id);
    toast(t.sending.linkOffline);
  };
  return {
    copyLink: withLink((_, link) => copyAndSay(link)),
    shareLink: withLink((quote, link) => shareAndSay(linkMessage(quote, link))),
  };
}
