import { type Boundary, boundaryOf } from "./boundaries";
import * as grammar from "./grammar";
import { CORRECTING, EXCUSED, IN_LINE, IN_PROSE, IN_SECTION, type State } from "./grammar";
import { piecesAt } from "./lattice";
import type { Piece } from "./piece";
import type { Scene } from "./scene";

/** A piece, and whether it starts a clause or carries one on. */
export interface Step {
  piece: Piece;
  opens: boolean;
}

/** The best way found of reading the tokens up to some position that ends in some state. */
interface Path {
  state: State;
  score: number;
  step: Step | undefined;
  previous: Path | undefined;
  /** Differs between two paths if they heard different prices or quantities. */
  figures: number;
  /** The closest path with other figures that lost to this one here. */
  rival: Path | undefined;
}

export interface Readings {
  best: Step[];
  /** Readings with other figures that scored nearly as well, the closest first. */
  rivals: Step[][];
}

const BEAM = 9;
const RIVAL_MARGIN = 0.75;
const MOST_RIVALS = 3;
/** Under a heading, prose runs on until something that is plainly a line. */
const LEAVING_SECTION = -3;
const PROSE_IN_SECTION = 0;

function figuresOf({ meaning }: Piece): number {
  if (meaning.type === "price") return meaning.cents;
  if (meaning.type === "quantity") return (meaning.value - 1) * Math.PI;
  return meaning.type === "basis" && meaning.basis === "total" ? Math.E : 0;
}

/** Keeps the better of two paths, and notes the other if it was close. */
function contest(held: Path | undefined, path: Path): Path {
  if (!held) return path;
  const [winner, loser] = path.score > held.score ? [path, held] : [held, path];
  const rival = Math.abs(winner.figures - loser.figures) > 1e-6 ? loser : loser.rival;
  if (
    rival &&
    winner.score - rival.score < RIVAL_MARGIN &&
    rival.score > (winner.rival?.score ?? -Infinity)
  ) {
    winner.rival = rival;
  }
  return winner;
}

/** The best way to have every clause finished at this position. */
function closeAll(paths: Path[], scoreOf: (state: State) => number): Path {
  let best: Path | undefined;
  for (const path of paths) {
    const score = path.score + scoreOf(path.state);
    if (best && score < best.score - RIVAL_MARGIN) continue;
    best = contest(best, {
      state: 0,
      score,
      step: undefined,
      previous: path,
      figures: path.figures,
      rival: undefined,
    });
  }
  return best as Path;
}

const leavingScore = (state: State) =>
  grammar.closingScore(state) + (state & IN_SECTION ? LEAVING_SECTION : 0);

class Search {
  private readonly columns: Map<State, Path>[];

  constructor(private readonly scene: Scene) {
    const start = {
      state: 0,
      score: 0,
      step: undefined,
      previous: undefined,
      figures: 0,
      rival: undefined,
    };
    this.columns = [new Map([[0, start]])];
  }

  run(): Path {
    const { length } = this.scene.tokens;
    for (let at = 0; at < length; at++) {
      const paths = this.survivors(at);
      if (paths.length === 0) continue;
      for (const piece of piecesAt(this.scene, at)) this.advance(paths, piece);
    }
    return closeAll(this.survivors(length), grammar.closingScore);
  }

  private survivors(at: number): Path[] {
    const paths = [...(this.columns[at]?.values() ?? [])];
    const floor = Math.max(...paths.map((path) => path.score)) - BEAM;
    return paths.filter((path) => path.score >= floor);
  }

  private offer(previous: Path, piece: Piece, opens: boolean, state: State, gain: number): void {
    const column = (this.columns[piece.to] ??= new Map<State, Path>());
    const held = column.get(state);
    const score = previous.score + gain;
    if (held && score < held.score - RIVAL_MARGIN) return;
    const figures = previous.figures + figuresOf(piece);
    column.set(
      state,
      contest(held, { state, score, step: { piece, opens }, previous, figures, rival: undefined }),
    );
  }

  private advance(paths: Path[], piece: Piece): void {
    const { meaning, score } = piece;
    switch (meaning.type) {
      case "skip":
        for (const path of paths) this.offer(path, piece, false, path.state, score);
        return;
      case "heading": {
        const state =
          meaning.heading === "payment" || meaning.heading === "notes" ? IN_PROSE | IN_SECTION : 0;
        const named = closeAll(paths, state ? grammar.closingScore : leavingScore);
        return this.offer(named, piece, true, state, score);
      }
      case "deal":
        return this.offer(closeAll(paths, grammar.closingScore), piece, true, IN_PROSE, score);
      case "cue": {
        const state =
          IN_LINE |
          (meaning.intent === "remove" ? EXCUSED : CORRECTING | (meaning.certain ? EXCUSED : 0));
        return this.offer(
          closeAll(
            paths,
            (s) => grammar.interruptedScore(s) + (s & IN_SECTION ? LEAVING_SECTION : 0),
          ),
          piece,
          true,
          state,
          score,
        );
      }
      case "term":
      case "prose":
        return this.digress(paths, piece, boundaryOf(this.scene, piece));
      default:
        return this.buildLine(paths, piece, boundaryOf(this.scene, piece));
    }
  }

  private digress(paths: Path[], piece: Piece, boundary: Boundary): void {
    for (const path of paths) {
      const { state } = path;
      if (state & IN_SECTION && !boundary.endsSection) {
        this.offer(path, piece, false, state, Math.max(piece.score, PROSE_IN_SECTION));
      } else if (state & IN_PROSE) {
        this.offer(path, piece, false, state & ~IN_SECTION, piece.score);
      } else {
        const gain = piece.score + boundary.digresses;
        if (grammar.mayResume(state)) this.offer(path, piece, false, state | IN_PROSE, gain);
        this.offer(path, piece, true, IN_PROSE, gain + grammar.closingScore(state));
      }
    }
  }

  private buildLine(paths: Path[], piece: Piece, boundary: Boundary): void {
    for (const path of paths) {
      const move =
        path.state & IN_LINE ? grammar.extend(path.state, piece.meaning, boundary) : undefined;
      if (move) this.offer(path, piece, false, move[0], piece.score + move[1]);
    }
    const first = grammar.extend(IN_LINE, piece.meaning, boundary);
    if (!first) return;
    const closed = closeAll(paths, boundary.endsSection ? grammar.closingScore : leavingScore);
    this.offer(closed, piece, true, first[0], piece.score + first[1] + boundary.opens);
  }
}

function stepsOf(path: Path | undefined, until?: Path): Step[] {
  const steps: Step[] = [];
  for (let at = path; at && at !== until; at = at.previous) if (at.step) steps.push(at.step);
  return steps.reverse();
}

/**
 * The row of pieces that best explains the whole dictation. It is a Viterbi search: at each token
 * only the best path into each state of the grammar is kept, so the time grows with the length.
 */
export function findReadings(scene: Scene): Readings {
  const end = new Search(scene).run();
  const contested: Path[] = [];
  for (let path: Path | undefined = end; path; path = path.previous)
    if (path.rival) contested.push(path);
  const gapAt = (path: Path) => path.score - (path.rival?.score ?? 0);
  const closest = contested.sort((a, b) => gapAt(a) - gapAt(b)).slice(0, MOST_RIVALS);
  return {
    best: stepsOf(end),
    rivals: closest.map((path) => [...stepsOf(path.rival), ...stepsOf(end, path)]),
  };
}
