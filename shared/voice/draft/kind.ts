import type { ItemKind } from "../../model/item";
import type { Statement } from "../clauses/clauses";
import { keySet } from "../tokens/keys";
import { isAction, type Token } from "../tokens/token";
import { PACKAGING_UNITS } from "../vocabulary/measures";

/** Verbs that name a type of thing: "spot de embutir". */
const TYPES = keySet("embutir sobrepor correr enrolar abrir lavar passar bater jantar estar");

const isAmong = (units: readonly string[], unit: string | undefined) => units.includes(unit ?? "");

/** A keyword decides; then the first word; then the unit. */
export function kindOf(
  words: readonly Token[],
  unit: string | undefined,
  heading: Statement["heading"],
): ItemKind {
  const [head] = words;
  const byTime = isAmong(["h", "diária"], unit);
  if (!head) return byTime ? "labour" : unit === "ponto" ? "service" : "material";
  if (head.wordClass === "labour" || /^(diaria|hora)$/.test(head.singular)) return "labour";
  if (heading?.direct) return heading.name === "material" ? "material" : "service";
  if (isAmong(PACKAGING_UNITS, unit) && head.wordClass === "work" && words.length === 1)
    return "material";
  if (isAction(head) || head.singular === "ponto" || unit === "ponto") return "service";
  if (words.some((word) => word.wordClass === "labour") && byTime) return "labour";
  if (isAmong(PACKAGING_UNITS, unit)) return "material";
  if (
    head.wordClass !== "supply" &&
    words.some((word) => word.wordClass === "verb" && !TYPES.has(word.key))
  )
    return "service";
  if (heading?.name === "material") return "material";
  const isLaid = isAmong(["m", "m²"], unit) && /^(gesso|massa|drywall)$/.test(head.singular);
  if (head.wordClass === "supply" && !isLaid) return "material";
  if (isLaid || byTime || unit === "m²" || unit === "mês" || head.wordClass === "place")
    return "service";
  if (
    heading ||
    words.some(isAction) ||
    /^(parede|teto|muro|piso|forro|telhado|laje|rampa|base|alicerce|escada|pilar|viga)$/.test(
      head.singular,
    )
  )
    return "service";
  return "material";
}
