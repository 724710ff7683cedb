export { discountFor } from "./discount";
export { indexKnowledge, type Knowledge } from "./knowledge";
export { parseAmendment, parseDictation } from "./parse";
export type * from "./types";
