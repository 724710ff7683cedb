import { LIMITS } from "../../model/limits";
import type { Scene } from "../clauses/scene";
import { discountFor } from "../discount";
import { type Range, spanOf } from "../tokens/token";
import type { Doubt, VoiceDraft } from "../types";
import { type Composition, subtotalOfLines } from "./compose";

export interface Settlement extends Pick<VoiceDraft, "discount" | "discountRule" | "validityDays"> {
  doubts: Doubt[];
  /** Figures outside the limits. */
  refused: Range[];
}

/** A spoken sum answers "each or total?" where only one answer makes it come out. */
function settleBySum({ lines }: Composition, cents: number): void {
  const open = lines.filter(({ eachOrTotal }) => eachOrTotal);
  if (open.length === 0 || open.length > 6) return;
  const rest = subtotalOfLines(
    lines.filter(({ eachOrTotal }) => !eachOrTotal).map(({ line }) => line),
  );
  const choices = Array.from({ length: 2 ** open.length }, (_, bits) =>
    open.map(
      ({ eachOrTotal, line }, at) =>
        (bits & (1 << at) ? eachOrTotal?.each : eachOrTotal?.total) ?? line,
    ),
  );
  const [choice, another] = choices.filter((values) => rest + subtotalOfLines(values) === cents);
  if (!choice || another) return;
  open.forEach((priced, at) => {
    priced.line = { ...priced.line, ...choice[at] };
    priced.eachOrTotal = undefined;
  });
}

/** Works out the discount and the validity, the last said of each, and checks any spoken sum. */
export function settleDeals(scene: Scene, composition: Composition): Settlement {
  const { deals } = composition.clauses;
  for (const { deal } of deals) if (deal.type === "sum") settleBySum(composition, deal.cents);
  const subtotal = subtotalOfLines(composition.lines.map(({ line }) => line));
  const settlement: Settlement = {
    discount: null,
    discountRule: null,
    validityDays: null,
    doubts: [],
    refused: [],
  };

  for (const said of deals) {
    const { deal } = said;
    const span = spanOf(scene.tokens, said);
    const figure =
      deal.type === "discount" ? deal.rule.value : deal.type === "sum" ? deal.cents : deal.days;
    if (
      deal.type === "validity"
        ? !Number.isInteger(figure) || figure < 1 || figure > LIMITS.days
        : !(figure < LIMITS.cents)
    ) {
      settlement.refused.push(said);
    } else if (deal.type === "validity") {
      settlement.validityDays = { value: figure, span };
    } else if (deal.type === "discount") {
      settlement.discountRule = deal.rule;
      settlement.discount = { value: discountFor(deal.rule, subtotal), span };
      if (deal.rule.type === "closeAt" && figure > subtotal)
        settlement.doubts.push({ type: "spokenSum", span, spoken: figure, computed: subtotal });
      if (deal.rule.type === "amount" && figure >= subtotal && subtotal > 0)
        settlement.doubts.push({ type: "unclear", span });
    } else {
      const computed = subtotal - (settlement.discount?.value ?? 0);
      const soFar = subtotalOfLines(
        composition.lines.filter(({ entry }) => entry.from < said.from).map(({ line }) => line),
      );
      const previous = composition.lines.findLast(({ entry }) => entry.from < said.from);
      const agrees = [
        subtotal,
        computed,
        soFar,
        previous && subtotalOfLines([previous.line]),
      ].includes(figure);
      if (!agrees) settlement.doubts.push({ type: "spokenSum", span, spoken: figure, computed });
    }
  }
  return settlement;
}
