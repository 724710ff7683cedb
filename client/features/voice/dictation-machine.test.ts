import fc from "fast-check";
import { expect, it } from "vitest";

import { advance, MAX_RESTARTS, NO_TAKE } from "./dictation-machine";
import { fullText } from "./heard-text";

const READY = { type: "ready" };
const ENDED = { type: "ended" };
const TIMED_OUT = { type: "timedOut" };
const GLITCH = { type: "failed", failure: "glitch" };
const OPENING = [{ type: "pressed" }, { type: "answered", access: "granted" }, READY];

function run(events, from = NO_TAKE) {
  const commands = [];
  const take = events.reduce((before, event) => {
    const step = advance(before, event);
    if (step.command) commands.push(step.command);
    return step.take;
  }, from);
  return { take, commands };
}

// Few words, so that a phrase often repeats the one before it, as real dictation does.
const words = fc.array(fc.constantFrom("dois", "metros", "de", "fio"), {
  minLength: 1,
  maxLength: 5,
});

const ENDINGS = {
  final: (text) => [{ type: "final", text }],
  finalTwice: (text) => [...ENDINGS.final(text), ...ENDINGS.final(text)],
  emptyFinal: () => ENDINGS.final(""),
  pause: (text) => [...ENDINGS.final(text), ENDED, READY],
  endWithNoFinal: () => [ENDED, READY],
  errorAndTwoEnds: () => [GLITCH, ENDED, ENDED, READY],
  silentSession: () => [ENDED, READY, { type: "failed", failure: "silence" }, ENDED, READY],
  restartThatHangs: () => [ENDED, TIMED_OUT, READY],
};

const phrase = fc.record({ words, ending: fc.constantFrom(...Object.keys(ENDINGS)) });

const partialsOf = (spoken) =>
  spoken.flatMap((_, index) => [
    { type: "partial", text: [...spoken.slice(0, index), "misheard"].join(" ") },
    { type: "partial", text: spoken.slice(0, index + 1).join(" ") },
  ]);

const released = (stopDelayMs) => ({ type: "released", stopDelayMs });
const LAST_EVENTS = {
  final: (text) => [released(0), ...ENDINGS.final(text), ENDED],
  finalAfterDelay: (text) => [released(400), TIMED_OUT, ...ENDINGS.final(text), ENDED, ENDED],
  emptyFinal: () => [released(0), ...ENDINGS.final(""), ENDED],
  clientError: () => [released(400), TIMED_OUT, GLITCH, ENDED],
  noAnswer: () => [released(0), TIMED_OUT],
  call: () => [{ type: "failed", failure: "interrupted" }, ENDED],
  background: () => [{ type: "backgrounded" }, ENDED],
};

it("loses no word and doubles none, however phrases and takes end", () => {
  const lastEvents = fc.constantFrom(...Object.keys(LAST_EVENTS));
  fc.assert(
    fc.property(fc.array(phrase), words, lastEvents, (phrases, lastWords, last) => {
      const { take } = run([
        ...OPENING,
        ...phrases.flatMap((p) => [
          ...partialsOf(p.words),
          ...ENDINGS[p.ending](p.words.join(" ")),
        ]),
        ...partialsOf(lastWords),
        ...LAST_EVENTS[last](lastWords.join(" ")),
      ]);
      expect(take.stage).toBe("idle");
      expect(fullText(take.heard)).toBe(
        [...phrases.flatMap((p) => p.words), ...lastWords].join(" "),
      );
    }),
    { numRuns: 2_000 },
  );
});

it("ends after a release by its own timers, whatever came before, and listens no more", () => {
  const anyEvent = fc.constantFrom(
    ...[...OPENING, ENDED, TIMED_OUT, GLITCH, released(0), released(400)],
    ...[{ type: "backgrounded" }, { type: "failed", failure: "network" }],
    ...[{ type: "partial", text: "fio" }, ...ENDINGS.final("fio")],
  );
  fc.assert(
    fc.property(fc.array(anyEvent, { maxLength: 30, size: "max" }), (events) => {
      let take = NO_TAKE;
      let timerIsSet = false;
      const send = (event) => {
        const step = advance(take, event);
        if (step.take.stage !== take.stage || event === TIMED_OUT) timerIsSet = false;
        if (step.timeoutMs) timerIsSet = true;
        take = step.take;
        return step.command;
      };
      [...OPENING, ...events].forEach(send);

      const commands = [send(released(400))];
      while (timerIsSet) commands.push(send(TIMED_OUT));
      expect(take.stage).toBe("idle");
      expect(commands).not.toContain("listen");
    }),
    { numRuns: 2_000 },
  );
});

it("stops restarting for a phone left listening to a radio", () => {
  const session = [...ENDINGS.final("gol"), ENDED, READY];
  const { take, commands } = run([...OPENING, ...Array(500).fill(session).flat()]);
  expect(commands.filter((command) => command === "listen")).toHaveLength(MAX_RESTARTS + 1);
  expect(take).toMatchObject({ stage: "idle", problem: "interrupted" });
});
