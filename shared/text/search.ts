import { fold } from "./fold";

/** A test of folded text: true when it holds every word of the query, in any order. */
export function searchFor(query: string): (foldedText: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}
