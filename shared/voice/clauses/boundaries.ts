import { unitOf } from "../numbers/units";
import { isThing, following, isAction, isContent, isPlural, PAUSE, tokenAt } from "../tokens/token";
import type { Piece } from "./piece";
import { type Scene, seamAt } from "./scene";
import { isPurpose, isTight } from "./seams";

// Recognisers give little punctuation, so where a line ends is judged from the small words around
// each piece. Scores are indexed by the pause before it: none, comma, full stop, new line.

const OPEN_AFTER_PAUSE = [0, 0.3, 0.5, 0.5];
const WORD_ACROSS_PAUSE = [0, -1.5, -5, -8];
const NUMBER_ACROSS_PAUSE = [0, 0, -1.2, -4];

/** How a piece scores in each place that it could take, given what comes just before it. */
export interface Boundary {
  /** As the start of a new line. */
  opens: number;
  /** As more of a line that has its description. */
  joins: number;
  /** As the first word after a quantity. */
  followsCount: number;
  /** As the first word after a price that was said first: "80 pra podar". */
  followsPrice: number;
  /** As more of a line that has its description and its price. */
  trails: number;
  /** As the start of prose. */
  digresses: number;
  /** A new line of text ends what "observação" began. */
  endsSection: boolean;
  /** It comes after a preposition. */
  hangs: boolean;
}

function openingScore(scene: Scene, piece: Piece): number {
  const seam = seamAt(scene, piece.from);
  const token = tokenAt(scene.tokens, piece.from);
  const { previous } = seam;
  if (scene.mentions[piece.from] === "inside" && piece.meaning.type === "word") return -4;
  if (previous.singular === "servico" || previous.singular === "material") return 0.3;
  if (/^(que|porque|se|quando)$/.test(previous.key) && !seam.lead && seam.pause === PAUSE.none)
    return -3;
  if (seam.preposition) {
    if (seam.lead || seam.contact) return -0.5;
    if (isPurpose(seam) || /^pel/.test(seam.preposition))
      return isContent(previous) && !seam.link && seam.pause === 0 ? -2.5 : -0.5;
    const isAbout =
      piece.meaning.type !== "word" || token.wordClass === "labour" || !isContent(previous);
    return seam.pause > PAUSE.none || (seam.link && isAbout) ? -0.5 : seam.link ? -3 : -6;
  }
  if (seam.pause > PAUSE.none) return OPEN_AFTER_PAUSE[seam.pause] ?? 0;
  if (seam.link) return 0.4;
  if (seam.contact && isContent(previous) && previous.wordClass !== "verb") return 0.8;
  if (previous.wordClass === "verb" && !seam.lead && !seam.contact) return -4;
  if (isTight(seam) && previous.wordClass === "number" && isPlural(token)) return -1;
  if (!isTight(seam) || !isContent(previous)) return 0;
  return piece.meaning.type !== "word" ||
    isAction(token) ||
    token.wordClass === "labour" ||
    scene.mentions[piece.from] === "starts"
    ? -0.3
    : -1;
}

function wordJoinScore(scene: Scene, at: number): number {
  const seam = seamAt(scene, at);
  const token = tokenAt(scene.tokens, at);
  const afterAction = isAction(seam.previous);
  let score = WORD_ACROSS_PAUSE[seam.pause] ?? 0;
  if (seam.lead) score -= isPurpose(seam) ? 1 : 3;
  if (seam.preposition) return score - (seam.link ? 1 : 0);
  if (seam.link) score -= 0.7;
  if (seam.contact) score -= 2;
  if (/^(material|servico)$/.test(token.key)) score -= 2;
  if (seam.article && !afterAction && !seam.link) score -= 2.5;
  const isMidList = seam.link || seam.pause > PAUSE.none;
  if (
    (isAction(token) || token.wordClass === "labour") &&
    !isMidList &&
    seam.previous.wordClass !== "verb" &&
    seam.previous.wordClass !== "number"
  )
    score -= token.wordClass === "verb" ? 2.5 : 1.5;
  const afterUnit = unitOf(seam.previous) && tokenAt(scene.tokens, at - 2).wordClass === "number";
  if (afterUnit && !isMidList) score -= 1.2;
  if (scene.mentions[at] === "inside") return Math.max(score, -0.5) + 0.5;
  if (scene.mentions[at - 1] === "inside" && isThing(token)) score -= 1.5;
  if (
    scene.mentions[at] === "starts" &&
    seam.previous.wordClass !== "number" &&
    (!afterAction || isMidList || isAction(token))
  )
    score -= 1.5;
  return score;
}

function numberJoinScore(scene: Scene, piece: Piece): number {
  const seam = seamAt(scene, piece.from);
  const { type } = piece.meaning;
  let score = NUMBER_ACROSS_PAUSE[seam.pause] ?? 0;
  if (seam.link && type !== "priceToCome") score -= type === "price" ? 1.2 : seam.lead ? 1.5 : 3;
  if (type === "size") return score - (seam.pause > PAUSE.comma ? 3 : 0);
  if (type !== "quantity") return score;
  // A count goes with the noun after it, which belongs to this line only if the work takes it.
  const next = following(scene.tokens, piece.to);
  const counts = piece.meaning.unit ? next.key === "de" : isContent(next);
  const isObject = isAction(seam.previous) || (seam.preposition !== "" && !seam.link);
  if (counts && (!isObject || seam.pause > PAUSE.none || seam.lead))
    score -= piece.meaning.unit ? 1.5 : 3;
  if (counts && seam.contact && seam.previous.wordClass !== "verb") score -= 2;
  return score;
}

/** "4 unidades instalação" does not start a line as "4 metros de cano" does. */
function danglingUnit(scene: Scene, { meaning, from, to }: Piece): number {
  if (
    meaning.type !== "quantity" ||
    !meaning.unit ||
    meaning.noun ||
    seamAt(scene, from).pause === PAUSE.line
  )
    return 0;
  const next = following(scene.tokens, to);
  return next.key === "de" ? 0 : isAction(next) || meaning.unit === "un" ? -1.5 : -0.7;
}

export function boundaryOf(scene: Scene, piece: Piece): Boundary {
  const seam = seamAt(scene, piece.from);
  const token = tokenAt(scene.tokens, piece.from);
  const isWord = piece.meaning.type === "word";
  const joins = isWord ? wordJoinScore(scene, piece.from) : numberJoinScore(scene, piece);
  const attached = seam.preposition !== "" || seam.article;
  const isMidPhrase =
    isContent(seam.previous) &&
    seam.pause === PAUSE.none &&
    !seam.link &&
    !seam.lead &&
    !seam.contact;
  const startsProse = token.wordClass === "talk" || piece.meaning.type === "term";
  return {
    opens:
      openingScore(scene, piece) +
      danglingUnit(scene, piece) -
      (isWord && token.wordClass === "term" ? 4 : 0) -
      (isWord && token.wordClass === "vehicle" ? 2 : 0),
    joins,
    endsSection: seam.pause === PAUSE.line,
    hangs: seam.preposition !== "",
    followsCount:
      (WORD_ACROSS_PAUSE[seam.pause] ?? 0) -
      (seam.link || (seam.article && !seam.preposition) ? 3 : 0),
    followsPrice:
      (seam.link ? -4 : attached ? 0 : -1.5) +
      (WORD_ACROSS_PAUSE[seam.pause] ?? 0) / 2 -
      (token.wordClass === "term" ? 4 : 0),
    trails: joins - (isPurpose(seam) && token.wordClass === "verb" ? 1.5 : 4.5),
    digresses:
      (seam.pause >= PAUSE.stop || piece.from === 0 ? -1 : -1.5) -
      (isMidPhrase && !startsProse ? 1.5 : 0) -
      (seam.preposition === "de" && !seam.link && seam.pause === PAUSE.none ? 1.5 : 0),
  };
}
