import type { TextInputProps } from "react-native";

// iOS reads spellCheck and Android reads autoCorrect, so both are always set.
const checked = { spellCheck: true, autoCorrect: true } as const;
const verbatim = { spellCheck: false, autoCorrect: false, autoCapitalize: "none" } as const;

/** The keyboard and spell checking that each kind of text needs. */
export const KEYBOARDS = {
  prose: { ...checked, autoCapitalize: "sentences", multiline: true },
  sentence: { ...checked, autoCapitalize: "sentences" },
  name: { ...checked, autoCapitalize: "words" },
  code: verbatim,
  email: { ...verbatim, inputMode: "email" },
  phone: { ...verbatim, inputMode: "tel" },
  decimal: { ...verbatim, inputMode: "decimal", selectTextOnFocus: true },
  integer: { ...verbatim, inputMode: "numeric", selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

export type Keyboard = keyof typeof KEYBOARDS;
