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

export type State = number;
export type Move = readonly [state: State, score: number];

const has = (state: State, flags: number) => (state & flags) !== 0;

const RESUMING = { word: -2.5, number: -0.3 };

/** What it is worth to end the clause here: a whole line gains, half of one loses. */
export function closingScore(state: State): number {
  if (!has(state, IN_LINE)) return 0;
  const [described, priced, counted] = [
    has(state, DESCRIBED),
    has(state, PRICED),
    has(state, COUNTED),
  ];
  if (has(state, CORRECTING)) {
    if (priced || counted) return described && priced ? 2 : 1.5;
    return has(state, EXCUSED) ? 0 : described ? -1.5 : -2;
  }
  if (!described) return has(state, EXCUSED) && !priced && !counted ? 0 : -6;
  if (!priced)
    return has(state, EXCUSED)
      ? 1.5
      : has(state, LISTED)
        ? counted
          ? 1
          : 0.3
        : counted
          ? -1.5
          : -2;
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
  if (has(state, SEALED)) return boundary.trails;
  if (has(state, DESCRIBED)) return boundary.joins + (has(state, IN_PROSE) ? RESUMING.word : 0);
  if (has(state, PRICED)) return isWord ? boundary.followsPrice : -4;
  if (has(state, COUNTED)) return isWord ? boundary.followsCount : -0.5;
  return isWord || has(state, CORRECTING) ? 0 : -5;
}

/** The line with one more piece in it, or nothing where it has no room for one. */
export function extend(state: State, meaning: Meaning, boundary: Boundary): Move | undefined {
  const next = state & ~IN_PROSE;
  const started = has(state, DESCRIBED | COUNTED | PRICED);
  const joining = (started ? boundary.joins : 0) + (has(state, IN_PROSE) ? RESUMING.number : 0);
  const sealing = has(state, DESCRIBED) ? SEALED : 0;
  switch (meaning.type) {
    case "word":
      return [next | DESCRIBED | (meaning.listed ? LISTED : 0), describe(state, boundary, true)];
    case "size":
      return [next | DESCRIBED, describe(state, boundary, false)];
    case "quantity": {
      if (has(state, COUNTED)) return undefined;
      const late = has(state, SEALED) ? (has(state, PER_UNIT) ? -0.5 : -2) : 0;
      const score = has(state, PRICED) && !has(state, DESCRIBED) ? boundary.followsPrice : joining;
      return [next | COUNTED | (meaning.value === 1 ? 0 : SEVERAL), score + late];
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
      return [next | PRICED | BASED | sealing, joining - (has(state, PRICED) ? 2.5 : 0)];
    case "priceToCome":
      return has(state, PRICED) ? undefined : [next | EXCUSED, joining];
    default:
      return undefined;
  }
}
