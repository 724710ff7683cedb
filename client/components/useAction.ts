import { useRef, useState } from "react";

import { t } from "@/i18n";
import { reportError } from "@/platform/crash-reports";

import { toast } from "./Toast";

export type Action = () => unknown;

/** Runs an action and tells the user if it fails. */
export async function attempt(action: Action): Promise<void> {
  try {
    await action();
  } catch (error) {
    reportError(error);
    toast(t.common.failed);
  }
}

/** The same, one run at a time, so that a double tap acts once. */
export function useAction(action: Action) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async () => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await attempt(action);
    running.current = false;
    setBusy(false);
  };
  return { run, busy };
}
