import { PAUSE } from "../tokens/token";
import { type Boundary, boundaryOf, digresses, opens } from "./boundaries";
import {
  closingScore,
  CORRECTING,
  EXCUSED,
  extend,
  has,
  IN_LINE,
  IN_NOTES,
  IN_PAYMENT,
  IN_PROSE,
  IN_SECTION,
  interruptedScore,
  mayResume,
  type State,
} from "./grammar";
import { piecesAt } from "./lattice";
import { contest, type Path, pathFrom, RIVAL_MARGIN, rivalsOf, type Step, stepsOf } from "./paths";
import { isLineHeading, type Piece } from "./piece";
import type { Scene } from "./scene";

export interface Readings {
  best: Step[];
  /** Readings with other figures that scored nearly as well, the closest first. */
  rivals: Step[][];
}

/** Paths further than this behind the best at their position are given up. */
const BEAM = 9;
/** Under a heading no word costs more than `floor`, and it takes a plain line to leave. */
const NOTES = { floor: 0, leaving: -3 };
const PAYMENT = { floor: -0.6, leaving: -1.5 };

const sectionOf = (state: State) => (has(state, IN_NOTES) ? NOTES : PAYMENT);
const leaving = (state: State) => (has(state, IN_SECTION) ? sectionOf(state).leaving : 0);
const leavingScore = (state: State) => closingScore(state) + leaving(state);
const cuttingInScore = (state: State) => interruptedScore(state) + leaving(state);

/** The best way to have every clause finished at this position. */
function closeAll(paths: readonly Path[], scoreOf: (state: State) => number): Path {
  let best: Path | undefined;
  for (const path of paths) {
    const score = path.score + scoreOf(path.state);
    if (!best || score >= best.score - RIVAL_MARGIN) best = contest(best, pathFrom(path, 0, score));
  }
  return best as Path;
}

class Search {
  /** For each position, the best path into each state. */
  private readonly columns = [new Map<State, Path>([[0, pathFrom(undefined, 0, 0)]])];

  constructor(private readonly scene: Scene) {}

  run(): Path {
    const { length } = this.scene.tokens;
    for (let at = 0; at < length; at++) {
      const paths = this.survivors(at);
      if (paths.length === 0) continue;
      for (const piece of piecesAt(this.scene, at)) this.advance(paths, piece);
    }
    return closeAll(this.survivors(length), closingScore);
  }

  private survivors(at: number): Path[] {
    const paths = [...(this.columns[at]?.values() ?? [])];
    const floor = Math.max(...paths.map((path) => path.score)) - BEAM;
    return paths.filter((path) => path.score >= floor);
  }

  private offer(previous: Path, step: Step, state: State, fit = 0): void {
    const column = (this.columns[step.piece.to] ??= new Map<State, Path>());
    const held = column.get(state);
    const score = previous.score + step.piece.score + fit;
    if (held && score < held.score - RIVAL_MARGIN) return;
    column.set(state, contest(held, pathFrom(previous, state, score, step)));
  }

  private advance(paths: readonly Path[], piece: Piece): void {
    const { meaning } = piece;
    const opening = { piece, opens: true };
    switch (meaning.type) {
      case "skip":
        return paths.forEach((path) => this.offer(path, { piece, opens: false }, path.state));
      case "heading":
        return isLineHeading(meaning.heading)
          ? this.offer(closeAll(paths, leavingScore), opening, 0)
          : this.offer(
              closeAll(paths, closingScore),
              opening,
              IN_PROSE | (meaning.heading === "notes" ? IN_NOTES : IN_PAYMENT),
            );
      case "deal":
        return this.offer(closeAll(paths, closingScore), opening, IN_PROSE);
      case "cue": {
        const correcting = CORRECTING | (meaning.certain ? EXCUSED : 0);
        const state = IN_LINE | (meaning.intent === "remove" ? EXCUSED : correcting);
        return this.offer(closeAll(paths, cuttingInScore), opening, state);
      }
      case "term":
      case "prose":
        return this.digress(paths, piece, boundaryOf(this.scene, piece));
      default:
        return this.buildLine(paths, piece, boundaryOf(this.scene, piece));
    }
  }

  private digress(paths: readonly Path[], piece: Piece, boundary: Boundary): void {
    const goingOn = { piece, opens: false };
    const entering = digresses(boundary);
    for (const path of paths) {
      const { state } = path;
      if (has(state, IN_SECTION) && boundary.pause < PAUSE.line) {
        this.offer(path, goingOn, state, Math.max(0, sectionOf(state).floor - piece.score));
      } else if (has(state, IN_PROSE)) {
        this.offer(path, goingOn, state & ~IN_SECTION);
      } else {
        if (mayResume(state)) this.offer(path, goingOn, state | IN_PROSE, entering);
        this.offer(path, goingOn, IN_PROSE, entering + closingScore(state));
      }
    }
  }

  private buildLine(paths: readonly Path[], piece: Piece, boundary: Boundary): void {
    const goingOn = { piece, opens: false };
    for (const path of paths) {
      const move = has(path.state, IN_LINE) ? extend(path.state, boundary) : undefined;
      if (move) this.offer(path, goingOn, move[0], move[1]);
    }
    const first = extend(IN_LINE, boundary);
    if (!first) return;
    const closed = closeAll(paths, boundary.pause === PAUSE.line ? closingScore : leavingScore);
    this.offer(closed, { piece, opens: true }, first[0], first[1] + opens(boundary));
  }
}

/**
 * The row of pieces that best explains the whole dictation. It is a Viterbi search: at each token
 * only the best path into each state of the grammar is kept, so the time grows with the length.
 */
export function findReadings(scene: Scene): Readings {
  const end = new Search(scene).run();
  return { best: stepsOf(end), rivals: rivalsOf(end) };
}
