import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from "expo-speech-recognition";
import { Platform } from "react-native";

export type SpeechAccess = "granted" | "denied" | "unavailable";

export type SpeechFailure =
  | "denied"
  | "unavailable"
  | "language"
  | "network"
  | "silence"
  | "interrupted"
  /** A passing fault of the recogniser, worth another try. */
  | "glitch";

export type SpeechEvent =
  | { type: "ready" }
  /** The phrase in progress, whole each time. After a final, the next phrase starts afresh. */
  | { type: "partial" | "final"; text: string }
  | { type: "failed"; failure: SpeechFailure }
  | { type: "ended" };

/** Stopped right after the last word, Android's recogniser may fail instead of giving it. */
export const STOP_DELAY_MS = Platform.OS === "android" ? 400 : 0;

/** A browser's recogniser does not tell how loud the voice is. */
export const reportsLevel = Platform.OS !== "web";

const MAX_HINTS = 100;

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  "language-not-supported": "language",
  network: "network",
  "no-speech": "silence",
  "speech-timeout": "silence",
  interrupted: "interrupted",
};

/** The recogniser never asks for permission by itself. */
export async function requestSpeechAccess(): Promise<SpeechAccess> {
  if (!recogniser.isRecognitionAvailable()) return "unavailable";
  // A request pauses an Android app even when there is nothing to ask.
  if ((await recogniser.getPermissionsAsync()).granted) return "granted";
  return (await recogniser.requestPermissionsAsync()).granted ? "granted" : "denied";
}

/** Only the first hundred hints are used, so put the likeliest first. */
export function startListening(hints: string[]): void {
  recogniser.start({
    lang: "pt-BR",
    interimResults: true,
    continuous: true,
    maxAlternatives: 1,
    contextualStrings: [...new Set(hints)].slice(0, MAX_HINTS),
    iosTaskHint: "dictation",
    volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
  });
}

/** Asks for the final result, then the end. */
export function stopListening(): void {
  recogniser.stop();
}

/** Frees the microphone at once, with no result. */
export function abortListening(): void {
  recogniser.abort();
}

/** The level runs from 0 to 1. Returns the way to stop listening. */
export function onSpeech(
  onEvent: (event: SpeechEvent) => void,
  onLevel: (level: number) => void,
): () => void {
  // On the web, a removed listener stays attached to the recognition that was running.
  let subscribed = true;
  const emit = (event: SpeechEvent) => subscribed && onEvent(event);

  const subscriptions = [
    recogniser.addListener("start", () => emit({ type: "ready" })),
    recogniser.addListener("result", ({ isFinal, results }) =>
      emit({ type: isFinal ? "final" : "partial", text: results[0]?.transcript.trim() ?? "" }),
    ),
    recogniser.addListener("error", ({ error }) => {
      // The echo of abortListening, which may arrive when the next session has begun.
      if (error !== "aborted") emit({ type: "failed", failure: FAILURES[error] ?? "glitch" });
    }),
    recogniser.addListener("end", () => emit({ type: "ended" })),
    // The library's scale is -2 to 10, with nothing audible below 0.
    recogniser.addListener("volumechange", ({ value }) =>
      onLevel(Math.min(1, Math.max(0, value / 10))),
    ),
  ];
  return () => {
    subscribed = false;
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
