import type { Scene } from "../clauses/scene";
import { discountFor } from "../discount";
import { termOf } from "../knowledge/terms";
import { following, isGlue, type Range, tokenAt } from "../tokens/token";
import type { DiscountRule } from "../types";
import { APPLIES_TO } from "../vocabulary/markers";
import { type PricedLine, sumOf } from "./lines";

/** The lines that "só na mão de obra" or "nas peças" points at, if such words come here. */
function linesNamedAt({ tokens }: Scene, from: number, lines: readonly PricedLine[]): PricedLine[] {
  let at = from;
  while (following(tokens, at).key && isGlue(tokenAt(tokens, at))) at++;
  if (!tokens.slice(from, at).some(({ key }) => APPLIES_TO.has(key))) return [];
  const word = following(tokens, at);
  const term = termOf(word) ?? "";
  const byName = lines.filter(({ entry }) =>
    [...entry.terms.nouns, ...entry.terms.actions].includes(term),
  );
  if (byName.length > 0) return byName;
  if (word.singular === "material" || word.singular === "peca")
    return lines.filter(({ line }) => line.kind === "material");
  return word.singular === "mao-de-obra"
    ? lines.filter(({ line }) => line.kind !== "material")
    : [];
}

/** A discount that was said of some lines only, as an amount off the whole; any other, unchanged. */
export function inScope(
  scene: Scene,
  rule: DiscountRule,
  said: Range,
  lines: readonly PricedLine[],
): DiscountRule {
  const off = (value: number): DiscountRule => ({ type: "amount", value });
  if (rule.type === "percent") {
    const named = linesNamedAt(scene, said.to, lines);
    return named.length > 0 && named.length < lines.length
      ? off(discountFor(rule, sumOf(named)))
      : rule;
  }
  // "Pintura 800, mas faço por 700, e limpeza 100": an offer covers only what came before it.
  const soFar = lines.filter(({ entry }) => entry.from < said.from);
  if (rule.type !== "closeAt" || soFar.length === 0) return rule;
  const [all, last] = [sumOf(soFar), sumOf(soFar.slice(-1))];
  if (rule.value < last && 2 * rule.value < all) return off(last - rule.value);
  return soFar.length < lines.length && rule.value < all ? off(all - rule.value) : rule;
}
