import type { State } from "./grammar";
import type { Piece } from "./piece";

/** A piece, and whether it starts a clause or carries one on. */
export interface Step {
  piece: Piece;
  opens: boolean;
}

/** The best way found of reading the tokens up to some position that ends in some state. */
export interface Path {
  state: State;
  score: number;
  step: Step | undefined;
  previous: Path | undefined;
  /** A checksum that differs between two paths if they heard different prices or quantities. */
  figures: number;
  /** The closest path with other figures that lost to this one here. */
  rival: Path | undefined;
}

export const RIVAL_MARGIN = 1.1;
const MOST_RIVALS = 3;

function checksumOf({ meaning }: Piece): number {
  if (meaning.type === "price") return meaning.cents;
  if (meaning.type === "quantity") return (meaning.value - 1) * Math.PI;
  return meaning.type === "basis" && meaning.basis === "total" ? Math.E : 0;
}

export function pathFrom(
  previous: Path | undefined,
  state: State,
  score: number,
  step?: Step,
): Path {
  const figures = (previous?.figures ?? 0) + (step ? checksumOf(step.piece) : 0);
  return { state, score, step, previous, figures, rival: undefined };
}

/** Keeps the better of two paths, and notes the other on it if it was close. */
export function contest(held: Path | undefined, path: Path): Path {
  if (!held) return path;
  const winner = path.score > held.score ? path : held;
  const loser = winner === path ? held : path;
  const rival = Math.abs(winner.figures - loser.figures) > 1e-6 ? loser : loser.rival;
  const toBeat = winner.rival?.score ?? winner.score - RIVAL_MARGIN;
  if (rival && rival.score > toBeat) winner.rival = rival;
  return winner;
}

export function stepsOf(path: Path | undefined, since?: Path): Step[] {
  const steps: Step[] = [];
  for (let at = path; at && at !== since; at = at.previous) if (at.step) steps.push(at.step);
  return steps.reverse();
}

/** The readings that came closest to this one. Each differs from it up to one point only. */
export function rivalsOf(end: Path): Step[][] {
  const contested: Path[] = [];
  for (let path: Path | undefined = end; path; path = path.previous) {
    if (path.rival) contested.push(path);
  }
  const leadAt = (path: Path) => path.score - (path.rival?.score ?? 0);
  return contested
    .sort((a, b) => leadAt(a) - leadAt(b))
    .slice(0, MOST_RIVALS)
    .map((path) => [...stepsOf(path.rival), ...stepsOf(end, path)]);
}
