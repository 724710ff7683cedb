import type { Mention } from "../knowledge/mentions";
import type { Speech } from "../numbers/speech";
import type { Seam } from "./seams";

/** All that is known of a dictation before its clauses are found, token by token. */
export interface Scene extends Speech {
  taken: readonly boolean[];
  seams: readonly Seam[];
  mentions: readonly Mention[];
}

export const seamAt = (scene: Scene, at: number): Seam => scene.seams[at] as Seam;
