import type { Boundary } from "./boundaries";
import type { Meaning } from "./piece";

// What has been heard of the clause in progress, as flags, so that equal states compare equal.
export const IN_LINE = 1 << 0;
export const IN_PROSE = 1 << 1;
/** Prose under "pagamento" or "observação", where anything may be said. */
export const IN_SECTION = 1 << 2;
export const CORRECTING = 1 << 3;
/** No price is needed: it is on the list, or still to come, or the line is being removed. */
export const EXCUSED = 1 << 4;
const DESCRIBED = 1 << 5;
const COUNTED = 1 << 6;
const SEVERAL = 1 << 7;
const PRICED = 1 << 8;
/** The price came after the description, which leaves little more to say. */
const SEALED = 1 << 9;
const BASED = 1 << 10;
const PER_UNIT = 1 << 11;
const LISTED = 1 << 12;
/** Its unit says enough: "duas diárias". */
const SELF_NAMED = 1 << 13;
const AWAITS_NOUN = 1 << 14;
/** "Vou ver o preço" came after the description, and ends it as a price would. */
const TO_COME = 1 << 15;

export type State = number;
export type Move = readonly [state: State, score: number];

const has = (state: State, flags: number) => (state & flags) !== 0;

const RESUMING = { word: -3.5, number: -0.8 };

/** What it is worth to end the clause here: a whole line gains, half of one loses. */
export function closingScore(state: State): number {
  if (!has(state, IN_LINE)) return 0;
  const [described, priced, counted] = [
    has(state, DESCRIBED | SELF_NAMED),
    has(state, PRICED),
    has(state, COUNTED),
  ];
  if (has(state, AWAITS_NOUN)) return -6;
  if (has(state, CORRECTING)) {
    if (priced || counted) return described && priced ? 2 : 1.5;
    return has(state, EXCUSED) && described ? 0 : -2;
  }
  if (!described) return has(state, EXCUSED) && !priced && !counted ? -2 : -6;
  if (!priced && has(state, EXCUSED)) return 1.5;
  if (!priced) return (has(state, LISTED) ? -0.2 : -2) + (counted ? 0.4 : 0);
  const rateWithoutCount = has(state, PER_UNIT) && !has(state, SEVERAL);
  const countWithoutRate = has(state, SEVERAL) && !has(state, BASED);
  return (
    2 - (rateWithoutCount ? 1.5 : 0) - (countWithoutRate ? 1.3 : 0) - (has(state, SEALED) ? 0 : 0.7)
  );
}

/** A line that is broken off by a correction is not blamed for being unfinished. */
export const interruptedScore = (state: State): number =>
  has(state, IN_LINE) && !has(state, DESCRIBED | COUNTED | PRICED)
    ? 0
    : Math.max(closingScore(state), has(state, DESCRIBED) ? -0.5 : -1.5);

/** A line that still lacks its price may be picked up again after an aside. */
export const mayResume = (state: State): boolean =>
  has(state, IN_LINE) && has(state, DESCRIBED) && !has(state, PRICED);

function describe(state: State, boundary: Boundary, isWord: boolean): number {
  if (has(state, SEALED))
    return has(state, DESCRIBED) ? boundary.trails : boundary.followsPrice - 1;
  if (has(state, TO_COME) && has(state, DESCRIBED)) return boundary.trails;
  if (has(state, DESCRIBED)) return boundary.joins + (has(state, IN_PROSE) ? RESUMING.word : 0);
  if (has(state, PRICED)) return isWord ? boundary.followsPrice : -4;
  if (has(state, COUNTED)) return isWord ? boundary.followsCount : boundary.hangs ? -0.5 : -4;
  return isWord || has(state, CORRECTING) ? 0 : -5;
}

/** The line with one more piece in it, or nothing where it has no room for one. */
export function extend(state: State, meaning: Meaning, boundary: Boundary): Move | undefined {
  const next = state & ~(IN_PROSE | AWAITS_NOUN);
  const started = has(state, DESCRIBED | COUNTED | PRICED);
  const joining = (started ? boundary.joins : 0) + (has(state, IN_PROSE) ? RESUMING.number : 0);
  const sealing = has(state, DESCRIBED | SELF_NAMED) ? SEALED : 0;
  switch (meaning.type) {
    case "word":
      return [next | DESCRIBED | (meaning.listed ? LISTED : 0), describe(state, boundary, true)];
    case "size":
      // "E uma de 12 mil" repeats the line before, which may well be on the list.
      return [
        next | DESCRIBED | (has(state, DESCRIBED) ? 0 : LISTED),
        describe(state, boundary, false),
      ];
    case "quantity": {
      if (has(state, COUNTED)) return undefined;
      const late = has(state, SEALED) ? (has(state, PER_UNIT) ? -0.5 : -2) : 0;
      const score = has(state, PRICED) && !has(state, DESCRIBED) ? boundary.followsPrice : joining;
      return [
        next |
          COUNTED |
          (meaning.value === 1 ? 0 : SEVERAL) |
          (meaning.noun ? SELF_NAMED : 0) |
          (meaning.awaitsNoun ? AWAITS_NOUN : 0),
        score + late,
      ];
    }
    case "price": {
      if (has(state, PRICED)) return undefined;
      const basis = meaning.basis ? BASED | (has(state, COUNTED) ? PER_UNIT : 0) : 0;
      return [next | PRICED | sealing | basis, joining];
    }
    case "basis": {
      const perUnit = meaning.basis === "each" ? PER_UNIT : 0;
      const counts = meaning.count === undefined ? 0 : SEVERAL;
      const misplaced = has(state, PRICED) ? 0 : has(state, COUNTED) ? -0.7 : -2.5;
      return started || has(state, CORRECTING)
        ? [next | BASED | perUnit | counts, joining + misplaced]
        : undefined;
    }
    case "free":
      return [
        next | PRICED | BASED | sealing,
        started ? joining - (has(state, PRICED) ? 2.5 : 0) : -1,
      ];
    case "priceToCome":
      return has(state, PRICED)
        ? undefined
        : [next | EXCUSED | (sealing ? TO_COME : 0), started ? joining : -1.5];
    default:
      return undefined;
  }
}
