import { useEffect } from "react";

import { Banner } from "@/components/Banner";
import { useAccount, useQuoteLink } from "@/data/hooks";
import { t } from "@/i18n";
import type { Quote } from "@shared/model/quote";

import { forgetSending, sendPdf, useSending } from "./sending";

/** How the last sharing of this quote's PDF went, and what to do next. */
export function SendingBanner({ quote }: { quote: Quote }) {
  const account = useAccount();
  const link = useQuoteLink(quote.id);
  const { current } = useSending();
  // The outcome belongs to this visit; a job still running is left to finish.
  useEffect(
    () => () => {
      if (useSending.getState().current?.phase !== "working") forgetSending();
    },
    [],
  );
  if (current?.quoteId !== quote.id) return null;

  const { phase, firstTime } = current;
  const takeBack = firstTime &&
    quote.status === "sent" && {
      label: t.sending.notSent,
      onPress: () => account.quotes.withdraw(quote.id).then(forgetSending),
    };
  if (phase === "working") return <Banner tint="info" icon="loader" message={t.sending.working} />;
  if (phase === "failed") {
    const retry = { label: t.common.retry, onPress: () => sendPdf(account, quote.id, firstTime) };
    return (
      <Banner
        tint="error"
        icon="alert-circle"
        message={t.sending.failed}
        actions={[retry, takeBack]}
      />
    );
  }
  if (!link) {
    return (
      <Banner
        tint="warning"
        icon="cloud-off"
        message={t.sending.sharedOffline}
        actions={[takeBack]}
      />
    );
  }
  if (quote.status !== "sent") return null;
  return (
    <Banner tint="success" icon="check-circle" message={t.sending.shared} actions={[takeBack]} />
  );
}
