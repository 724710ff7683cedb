/** A4, in the points that print services take. */
export const PAPER_PT = { width: 595, height: 842 } as const;

/** The same sheet in CSS pixels, which every layout is drawn in. */
export const PAPER_PX = { width: 793, height: 1122 } as const;

/** The sides are padded by the document itself, so that a band can reach the paper's edge. */
export const PAGE_MARGINS_PT = { top: 33, right: 0, bottom: 39, left: 0 } as const;
