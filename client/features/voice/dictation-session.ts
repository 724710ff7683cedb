import { onForegroundChange } from "@/platform/app-state";
import { reportError } from "@/platform/crash-reports";
import {
  abortListening,
  onSpeech,
  requestSpeechAccess,
  startListening,
  STOP_DELAY_MS,
  stopListening,
} from "@/platform/speech";

import { advance, NO_TAKE, type DictationEvent, type Step, type Take } from "./dictation-machine";
import { fullText } from "./heard-text";

export interface DictationObserver {
  hints(): string[];
  onChange(take: Take): void;
  onText(spoken: string): void;
  onLevel(level: number): void;
}

export interface DictationSession {
  start(): void;
  stop(): Promise<string>;
  /** Ends the take and stops observing. */
  dispose(): void;
}

/** Runs the machine against the device's recogniser and clock. */
export function openDictationSession(observer: DictationObserver): DictationSession {
  let take = NO_TAKE;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const awaitingEnd: ((spoken: string) => void)[] = [];

  function send(event: DictationEvent): void {
    const before = take;
    const step = advance(take, event);
    take = step.take;

    if (take.stage !== before.stage || step.timeoutMs) clearTimeout(timer);
    if (step.timeoutMs) timer = setTimeout(() => send({ type: "timedOut" }), step.timeoutMs);

    const spoken = fullText(take.heard);
    if (spoken !== "" && spoken !== fullText(before.heard)) observer.onText(spoken);
    observer.onChange(take);
    if (take.stage === "idle") awaitingEnd.splice(0).forEach((resolve) => resolve(spoken));

    obey(step.command).catch((error: unknown) => {
      reportError(error);
      if (step.command === "ask") send({ type: "answered", access: "unavailable" });
      else send({ type: "failed", failure: "unavailable" });
    });
  }

  async function obey(command: Step["command"]): Promise<void> {
    if (command === "ask") send({ type: "answered", access: await requestSpeechAccess() });
    if (command === "listen") startListening(observer.hints());
    if (command === "stop") stopListening();
    if (command === "abort") abortListening();
  }

  const subscriptions = [
    onSpeech(send, (level) => take.stage !== "idle" && observer.onLevel(level)),
    onForegroundChange((active) => active || send({ type: "backgrounded" })),
  ];

  return {
    start: () => send({ type: "pressed" }),
    stop: () =>
      new Promise((resolve) => {
        awaitingEnd.push(resolve);
        send({ type: "released", stopDelayMs: STOP_DELAY_MS });
      }),
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      send({ type: "abandoned" });
    },
  };
}
