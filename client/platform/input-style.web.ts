/** The box around an input shows its focus, and a focused input scrolls in with its error. */
export const INPUT_RESET = { outlineStyle: "none", scrollMarginBottom: 64, scrollMarginTop: 32 };
