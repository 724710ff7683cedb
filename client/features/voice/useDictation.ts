import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import {
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { useScreenAwake } from "@/platform/keep-awake";
import { reportsLevel } from "@/platform/speech";

import type { DictationProblem, Stage } from "./dictation-machine";
import { openDictationSession, type DictationSession } from "./dictation-session";

export type DictationPhase = "idle" | "starting" | "listening" | "finishing";

export interface Dictation {
  phase: DictationPhase;
  /** Why the last take ended early or empty. Cleared by the next start. */
  problem: DictationProblem | null;
  /** How loud the voice is, from 0 to 1. */
  level: SharedValue<number>;
  start(): void;
  /** Always resolves, with all the words of the take, even if it had already ended. */
  stop(): Promise<string>;
}

interface Options {
  /** Names and services that the recogniser should expect, likeliest first. */
  hints: string[];
  /** Gets all the words of the current take, each time they change. */
  onText(spoken: string): void;
}

const PHASES: Record<Stage, DictationPhase> = {
  idle: "idle",
  asking: "starting",
  opening: "starting",
  listening: "listening",
  reopening: "listening",
  trailing: "finishing",
  closing: "finishing",
};

export function useDictation({ hints, onText }: Options): Dictation {
  const [phase, setPhase] = useState<DictationPhase>("idle");
  const [problem, setProblem] = useState<DictationProblem | null>(null);
  const level = useSharedValue(0);
  const session = useRef<DictationSession>(null);
  useScreenAwake(phase !== "idle");

  const currentHints = useEffectEvent(() => hints);
  const handleText = useEffectEvent((spoken: string) => {
    // With no volume to show, each new word makes the meter beat.
    if (!reportsLevel) level.set(withSequence(withTiming(0.8, RISE), withTiming(0, FALL)));
    onText(spoken);
  });

  useEffect(() => {
    session.current = openDictationSession({
      hints: () => currentHints(),
      onText: (spoken) => handleText(spoken),
      onLevel: (value) => level.set(withTiming(value, RISE)),
      onChange(take) {
        setPhase(PHASES[take.stage]);
        setProblem(take.problem);
        if (take.stage === "idle") level.set(0);
      },
    });
    return session.current.dispose;
  }, [level]);

  const start = useCallback(() => session.current?.start(), []);
  const stop = useCallback(async () => (await session.current?.stop()) ?? "", []);
  return { phase, problem, level, start, stop };
}

const RISE = { duration: 100 };
const FALL = { duration: 500 };
