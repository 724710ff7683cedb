import { fold } from "./fold";

/** The words of a query, folded. A match holds all of them, in any order. */
export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}
