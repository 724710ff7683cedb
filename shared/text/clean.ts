// PostgreSQL refuses NUL and half a surrogate pair; direction overrides would garble a document.
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\p{Cs}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;

/** Prose as it is stored: composed accents, plain line breaks, nothing unprintable. */
export function cleanProse(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(UNPRINTABLE, "").normalize("NFC").trim();
}

/** The same, for a field of one line. */
export function cleanLine(text: string): string {
  return cleanProse(text).replace(/\s+/g, " ");
}
