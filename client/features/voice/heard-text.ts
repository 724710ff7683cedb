/** The words of one take, put together from the recogniser's phrases. */
export interface HeardText {
  earlier: string;
  /** The latest phrase, which the recogniser may still revise or repeat. */
  phrase: string;
  phraseIsFinal: boolean;
}

export const NOTHING_HEARD: HeardText = { earlier: "", phrase: "", phraseIsFinal: false };

export function fullText({ earlier, phrase }: HeardText): string {
  return `${earlier} ${phrase}`.trim();
}

/** Keeps the latest phrase for good, even if its final never came. */
export function closePhrase(heard: HeardText): HeardText {
  return { ...NOTHING_HEARD, earlier: fullText(heard) };
}

export function addResult(heard: HeardText, text: string, isFinal: boolean): HeardText {
  // iOS 18 may end on an empty final, which must not erase the partial before it.
  if (text === "") return isFinal ? { ...heard, phraseIsFinal: true } : heard;
  // A final straight after another that it begins with is the same phrase, sent again.
  const revises = !heard.phraseIsFinal || (isFinal && `${text} `.startsWith(`${heard.phrase} `));
  const { earlier } = revises ? heard : closePhrase(heard);
  return { earlier, phrase: text, phraseIsFinal: isFinal };
}
