import { findMentions, type Mention } from "../knowledge/mentions";
import type { PriceList } from "../knowledge/price-list";
import type { Speech } from "../numbers/speech";
import { findSeams, type Seam } from "./seams";

/** All that is known of a dictation before its clauses are found, token by token. */
export interface Scene extends Speech {
  taken: readonly boolean[];
  seams: readonly Seam[];
  mentions: readonly Mention[];
}

export function sceneOf(
  { transcript, tokens, numerals, amounts }: Speech,
  taken: readonly boolean[],
  priceList: PriceList,
): Scene {
  return {
    transcript,
    tokens,
    numerals,
    amounts,
    taken,
    seams: findSeams(tokens, taken),
    mentions: findMentions(tokens, priceList),
  };
}

export const seamAt = (scene: Scene, at: number): Seam => scene.seams[at] as Seam;
