import { create } from "zustand";

import type { Account } from "@/data/types";
import { reportError } from "@/platform/crash-reports";
import { makePdf } from "@/platform/print";

import { askForNotifications } from "../alerts/permission";
import { loadQuoteDocument } from "../preview/load-document";

/** On a bad signal the PDF goes without its number and link rather than keep the provider waiting. */
const SYNC_PATIENCE_MS = 3_000;

export interface Sending {
  quoteId: string;
  phase: "working" | "shared" | "failed";
  /** Android cannot report a cancelled share, so a first sending can be taken back. */
  firstTime: boolean;
}

export const useSending = create<{ current: Sending | null }>(() => ({ current: null }));

export const forgetSending = () => useSending.setState({ current: null });

/** Marks the quote as sent and gives the server a moment to publish it. Returns its link, if ready. */
export async function publish({ quotes, sync }: Account, quoteId: string) {
  await quotes.markSent(quoteId);
  const ready = await quotes.link(quoteId);
  if (ready) return ready;
  await Promise.race([sync.run(), new Promise((resolve) => setTimeout(resolve, SYNC_PATIENCE_MS))]);
  return quotes.link(quoteId);
}

/** Never rejects: the quote's screen shows how it went. */
export async function sendPdf(
  account: Account,
  quoteId: string,
  firstTime: boolean,
): Promise<void> {
  if (useSending.getState().current?.phase === "working") return;
  const enter = (phase: Sending["phase"]) =>
    useSending.setState({ current: { quoteId, phase, firstTime } });
  enter("working");
  try {
    await publish(account, quoteId);
    const pdf = await makePdf(await loadQuoteDocument(account, quoteId));
    enter("shared");
    await pdf.share();
  } catch (error) {
    reportError(error);
    return enter("failed");
  }
  await askForNotifications();
}
