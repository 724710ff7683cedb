import { fold } from "./fold";

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

/** A test of folded text: true when it holds every word of the query, in any order. */
export function searchFor(query: string): (foldedText: string) => boolean {
  const words = searchWords(query);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}
