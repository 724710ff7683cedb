export const VOICE_LINK = "orcamento://voice";

/** The widget's link, or /voice in a browser. */
export function isVoiceLink(url: string): boolean {
  return /^(orcamento:\/\/\/?|https?:\/\/[^/?#]+\/)voice\/?([?#]|$)/i.test(url);
}
