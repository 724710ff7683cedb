import type { Scene } from "../clauses/scene";
import { termsOf } from "../knowledge/terms";
import { keySet } from "../tokens/keys";
import { isAction } from "../tokens/token";
import type { Entry } from "./entry";

const WORKED_ON = keySet(
  "porta janela grade portão parede teto muro cadeira poltrona tapete colchão sofá cortina",
);

const TENDING = termsOf(
  "limpar pintar montar desmontar impermeabilizar faxina podar envernizar",
).actions;

const lowerFirst = (text: string) => text.charAt(0).toLowerCase() + text.slice(1);

function reword(entry: Entry, description: string, from: Entry): void {
  entry.description = description;
  entry.terms = termsOf(description);
  entry.words = [...from.words.slice(0, 1), ...entry.words];
  entry.kind = from.kind;
}

/** Gives a line the words that it leaves out because the line before had them. */
export function completeFrom(scene: Scene, entry: Entry, before: Entry): void {
  const [head] = entry.words;
  const [verb] = before.words;
  // "Um split de 12 mil por 550 e um de 18 mil por 700".
  if (!head && entry.terms.sizes.length > 0) {
    const stem = before.description.replace(/\s\d.*$/, "");
    return reword(entry, `${stem} ${entry.description}`, before);
  }
  // "Instalar o cooktop 100, a coifa 180".
  const seam = scene.seams[entry.from];
  // "Trocar o reparo 110, e o reparo 58": what was worked on is now sold.
  const isPart =
    entry.words.length === 1 &&
    before.words.slice(1).some((word) => word.singular === head?.singular);
  if (isPart && !entry.announced && entry.kind === "service" && head?.wordClass === "work")
    entry.kind = "material";
  if (!head || entry.announced || entry.words.some(isAction)) return;
  const isWorkedOn = head.wordClass === "fixture" || head.wordClass === "place";
  const isSold =
    before.terms.nouns.includes(head.singular) ||
    scene.tokens.slice(entry.from, entry.to).some((token) => token.wordClass === "lead");
  if (before.kind !== "service" || entry.kind === "labour") return;
  // Whoever cleans, paints or assembles things does not sell them.
  const isTended =
    before.terms.actions.some((action) => TENDING.includes(action)) ||
    (before.terms.actions.length === 0 && before.words.length > 0 && before.tended);
  const isGoods = !isWorkedOn && !entry.words.some((word) => word.wordClass === "place");
  if (isTended && !isGoods && !entry.unit) Object.assign(entry, { kind: "service", tended: true });
  if (!isWorkedOn || isSold) return;
  if (WORKED_ON.has(head.singular)) entry.kind = "service";
  if (verb?.wordClass === "verb" && seam?.article && !entry.unit)
    reword(entry, `${before.description.split(" ")[0]} ${lowerFirst(entry.description)}`, before);
}
