import type { Token } from "../tokens/token";

/** The "de" of "Maria de Lourdes". */
export const isParticle = (token: Token): boolean => /^d[aeo]s?$/.test(token.key);

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Capitals where a name has them, whatever the recogniser gave. */
export function printName(tokens: readonly Token[]): string {
  return tokens
    .map((token, at) => {
      if (at > 0 && (isParticle(token) || token.key === "e")) return token.text.toLowerCase();
      const shouted = token.text.length > 3 && token.text === token.text.toUpperCase();
      return capitalise(shouted ? token.text.toLowerCase() : token.text);
    })
    .join(" ");
}
