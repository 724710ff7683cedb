/** A sign to look for, and what it adds to a reading's score, in rough log-odds. */
export type Rule<T> = readonly [weight: number, holds: (subject: T) => boolean];

/** The weights of all the rules that hold, added up. */
export function sumOf<T>(rules: readonly Rule<T>[], subject: T): number {
  let score = 0;
  for (const rule of rules) if (rule[1](subject)) score += rule[0];
  return score;
}

/** The weight of the first rule that holds, or 0. */
export function firstOf<T>(rules: readonly Rule<T>[], subject: T): number {
  for (const rule of rules) if (rule[1](subject)) return rule[0];
  return 0;
}

export const otherwise = (): boolean => true;
