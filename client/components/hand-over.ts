import { toast } from "./Toast";
import { t } from "@/i18n";
import { copyText } from "@/platform/clipboard";
import { shareText } from "@/platform/share-text";

export async function copyAndSay(text: string, confirmation = t.common.linkCopied): Promise<void> {
  await copyText(text);
  toast(confirmation);
}

/** A browser has no share sheet for text, and copies it instead. */
export async function shareAndSay(text: string): Promise<void> {
  if ((await shareText(text)) === "copied") toast(t.common.linkCopied);
}
