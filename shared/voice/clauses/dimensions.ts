import type { Numeral } from "../numbers/cardinals";
import { andAHalf } from "../numbers/numerals";
import type { Speech } from "../numbers/speech";
import { unitOf } from "../numbers/units";
import { keySet } from "../tokens/keys";
import { following, tokenAt } from "../tokens/token";

/** "Três por quatro", "1,20x0,80", "2 metros de largura por 1 e meio de altura". */
export interface Dimensions {
  text: string;
  to: number;
  cost: number;
  /** In square metres, where there are two sides and they are plausible. */
  area: number | undefined;
}

interface Side extends Numeral {
  text: string;
  small: boolean;
}

const directions = keySet(
  "largura altura comprimento fundo profundidade frente largo alto comprido",
);
const smallUnits = keySet("cm centímetro mm milímetro");
const LONGEST_SIDE = 100;

export const printNumber = (value: number): string =>
  String(Math.round(value * 1_000) / 1_000).replace(".", ",");

function sidesAt({ tokens, amounts }: Speech, from: number): Side[] {
  // "Um e vinte" is 1,20 for a length just as it is for a price.
  return (amounts[from] ?? [])
    .filter(({ marked }) => !marked)
    .slice(0, 2)
    .map(({ value, to, cost }) => {
      const text =
        to === from + 1 && tokenAt(tokens, from).digits ? tokenAt(tokens, from).text : undefined;
      const unit = following(tokens, to);
      const small = smallUnits.has(unit.singular);
      if (small || unitOf(unit) === "m") to++;
      if (unitOf(unit) === "m" && andAHalf(tokens, to)) [value, to] = [value + 0.5, to + 2];
      if (following(tokens, to).key === "de" && directions.has(following(tokens, to + 1).key))
        to += 2;
      return { value, to, cost, small, text: text ?? printNumber(value) };
    });
}

const isTimes = (speech: Speech, at: number) => /^(por|x)$/.test(following(speech.tokens, at).key);

export function dimensionsAt(speech: Speech, from: number): Dimensions[] {
  if (!speech.numerals[from]?.length) return [];
  return sidesAt(speech, from).flatMap((first) => {
    if (!isTimes(speech, first.to)) return [];
    return sidesAt(speech, first.to + 1).map((second) => {
      const third =
        following(speech.tokens, second.to).key === "x"
          ? sidesAt(speech, second.to + 1)[0]
          : undefined;
      const sides = third ? [first, second, third] : [first, second];
      // "Um e vinte por oitenta": the second side is in centimetres.
      const mixed = first.value < 3 && second.value >= 30;
      const small = first.small || second.small;
      const area =
        (first.value / (small && first.value >= 10 ? 100 : 1)) *
        (second.value / (mixed || (small && second.value >= 10) ? 100 : 1));
      return {
        text: sides.map(({ text }) => text).join("x"),
        to: (third ?? second).to,
        cost: first.cost + second.cost,
        area:
          !third && (small || Math.max(first.value, second.value) <= LONGEST_SIDE)
            ? area
            : undefined,
      };
    });
  });
}
