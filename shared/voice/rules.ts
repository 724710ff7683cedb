/** A sign to look for, and what it adds to a reading's score, in rough log-odds. */
export type Rule<T> = readonly [weight: number, holds: (subject: T) => boolean];

// These run thousands of times in a parse, and without a JIT an index is faster than an iterator.

/** The weights of all the rules that hold, added up. */
export function sumOf<T>(rules: readonly Rule<T>[], subject: T): number {
  let score = 0;
  for (let at = 0, rule; (rule = rules[at]); at++) if (rule[1](subject)) score += rule[0];
  return score;
}

/** The weight of the first rule that holds, or 0. */
export function firstOf<T>(rules: readonly Rule<T>[], subject: T): number {
  for (let at = 0, rule; (rule = rules[at]); at++) if (rule[1](subject)) return rule[0];
  return 0;
}

export const otherwise = (): boolean => true;
