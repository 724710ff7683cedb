import type { ItemKind } from "../../model/item";
import type { Statement } from "../clauses/clauses";
import type { Scene } from "../clauses/scene";
import { unitOf } from "../numbers/units";
import { isAction, type Token } from "../tokens/token";
import {
  APPLIED_SUPPLIES,
  BUILT_THINGS,
  TYPE_VERBS,
  WHOLE_SYSTEMS,
  WORK_LEADS,
} from "../vocabulary/markers";
import { PACKAGING_UNITS, type Unit } from "../vocabulary/measures";
import { isQuantity } from "./wording";

interface Evidence {
  head: Token;
  words: readonly Token[];
  unit: Unit | undefined;
  heading: Statement["heading"];
  /** The price is of a whole job, as "eu faço por" or "a fiação da casa" tells. */
  isJob: boolean;
  countedFirst: boolean;
}

const isTime = (unit: Unit | undefined) => unit === "h" || unit === "diária";
const isPackaged = ({ unit }: Evidence) => unit !== undefined && PACKAGING_UNITS.includes(unit);
const isLabour = (word: Token) => word.wordClass === "labour";

/** The first that holds decides: a keyword, then the first word, then the unit. */
const KINDS: [ItemKind, (evidence: Evidence) => boolean][] = [
  ["labour", ({ head }) => isLabour(head) || isTime(unitOf(head))],
  ["labour", ({ head, words }) => head.wordClass === "term" && words.some(isLabour)],
  ["material", ({ heading }) => !!heading?.direct && heading.name === "material"],
  ["service", ({ heading }) => !!heading?.direct],
  [
    "labour",
    ({ words, unit }) =>
      isTime(unit) && words.every(({ key }) => key === "servico" || key === "trabalho"),
  ],
  // "Três sacos de grafiato".
  [
    "material",
    (e) => isPackaged(e) && e.head.wordClass === "work" && (e.words.length === 1 || e.countedFirst),
  ],
  ["service", ({ head, unit }) => isAction(head) || head.singular === "ponto" || unit === "ponto"],
  ["labour", ({ words, unit }) => isTime(unit) && words.some(isLabour)],
  ["material", isPackaged],
  [
    "service",
    ({ head, words }) =>
      head.wordClass !== "supply" &&
      words.some((word) => word.wordClass === "verb" && !TYPE_VERBS.has(word.key)),
  ],
  ["service", ({ unit }) => unit === "mês" || unit === "km"],
  ["material", ({ heading }) => heading?.name === "material"],
  [
    "service",
    ({ head, unit }) => APPLIED_SUPPLIES.has(head.singular) && (unit === "m" || unit === "m²"),
  ],
  [
    "service",
    ({ isJob, head, words }) =>
      isJob &&
      (head.wordClass !== "supply" || words.some(({ wordClass }) => wordClass === "place")),
  ],
  ["material", ({ head }) => head.wordClass === "supply"],
  ["service", ({ unit }) => isTime(unit) || unit === "m²"],
  ["service", ({ head }) => head.wordClass === "place" || BUILT_THINGS.has(head.singular)],
  ["service", ({ heading, words }) => heading !== undefined || words.some(isAction)],
];

export function kindOf(
  { tokens }: Scene,
  { heading, from, to, quantity, wording }: Statement,
  words: readonly Token[],
  unit: Unit | undefined,
): ItemKind {
  const [head] = words;
  if (!head) return isTime(unit) ? "labour" : unit === "ponto" ? "service" : "material";
  const saysWork = tokens.slice(from, to).some(({ key }) => WORK_LEADS.has(key));
  const isJob = !quantity && (saysWork || WHOLE_SYSTEMS.has(head.singular));
  const evidence = {
    head,
    words,
    unit,
    heading,
    isJob,
    countedFirst: !!wording[0] && isQuantity(wording[0]),
  };
  return KINDS.find(([, holds]) => holds(evidence))?.[0] ?? "material";
}
