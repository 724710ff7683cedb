import { formatQuantity, toThousandths } from "../../brazil/quantity";
import { LIMITS } from "../../model/limits";
import type { Basis } from "../clauses/piece";
import { findListed, type PriceList } from "../knowledge/price-list";
import type { LineValues, OpenLine, PriceListEntry } from "../types";
import type { Entry } from "./entry";

/** A line with its price settled, and the other ways in which it could have been. */
export interface PricedLine {
  entry: Entry;
  line: OpenLine;
  priceFromList: boolean;
  /** Set where a price was said after a quantity with nothing to tell each from total. */
  eachOrTotal?: { each: LineValues; total: LineValues };
  /** Other entries of the price list that fit as well. */
  alternatives: LineValues[];
}

const roundQuantity = (quantity: number) => toThousandths(quantity) / 1_000;

/** A total that does not divide stays whole, as one unit with the count in its description. */
export function splitTotal(line: LineValues, cents: number): LineValues {
  const unitPrice = (cents * 1_000) / toThousandths(line.quantity);
  if (Number.isInteger(unitPrice)) return { ...line, unitPrice };
  const description = `${line.description} (${formatQuantity(line.quantity)} ${line.unit})`;
  return {
    description: description.slice(0, LIMITS.description),
    quantity: 1,
    unit: "un",
    unitPrice: cents,
  };
}

/** The likelier basis of an unmarked price. */
function guessBasis(
  { quantity, unit }: LineValues,
  cents: number,
  listed: PriceListEntry | undefined,
): Basis {
  const perUnit = cents / quantity;
  if (listed)
    return Math.abs(Math.log(cents / listed.unitPrice)) <=
      Math.abs(Math.log(perUnit / listed.unitPrice))
      ? "each"
      : "total";
  if (quantity < 1) return "total";
  if (cents % 100 !== 0 || !Number.isInteger(perUnit / 10))
    return unit === "m²" && cents >= 20_000 ? "total" : "each";
  if (unit === "m²" || unit === "m") return perUnit >= 500 && cents >= 10_000 ? "total" : "each";
  return unit === "un" ? "total" : "each";
}

export function priceLine(entry: Entry, priceList: PriceList): PricedLine {
  const { cents } = entry;
  const said = { priced: cents !== undefined, unit: entry.unit };
  const [listed, ...others] =
    entry.openIndex === undefined ? findListed(priceList, entry.terms, said) : [];
  const valuesFrom = (source: PriceListEntry | undefined): LineValues => ({
    description: source?.description ?? entry.description.slice(0, LIMITS.description),
    quantity: roundQuantity(entry.quantity ?? 1),
    unit: source?.unit ?? entry.unit ?? "un",
    unitPrice: cents ?? (entry.priceToCome ? null : (source?.unitPrice ?? null)),
  });
  const each = valuesFrom(listed);
  const kind = listed?.kind ?? entry.kind;
  const priceFromList = cents === undefined && each.unitPrice !== null;
  const alternatives = priceFromList ? others.slice(0, 3).map(valuesFrom) : [];
  const priced = { entry, priceFromList, alternatives };
  if (!cents || each.quantity === 1 || entry.basis === "each")
    return { ...priced, line: { kind, ...each } };

  const total = splitTotal(each, cents);
  const basis = entry.basis ?? guessBasis(each, cents, listed);
  const line = { kind, ...(basis === "each" ? each : total) };
  return { ...priced, line, eachOrTotal: entry.basis ? undefined : { each, total } };
}

export function isWithinLimits({ quantity, unitPrice }: LineValues): boolean {
  const cents = unitPrice ?? 0;
  return (
    quantity > 0 &&
    quantity < LIMITS.quantity &&
    cents < LIMITS.cents &&
    quantity * cents < LIMITS.cents
  );
}
