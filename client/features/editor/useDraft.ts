import { useCallback } from "react";
import { useShallow } from "zustand/react/shallow";

import { EMPTY_DRAFT, type Draft } from "./draft";
import { edited, type Edit } from "./edits";
import type { Obstacle } from "./read-draft";
import { useUnsaved, useUnsavedState } from "./unsaved";

/** What every part of the editor is given. */
export interface EditorPart {
  draftKey: string;
  /** What stopped the last attempt to save. From then on, every error shows. */
  obstacle: Obstacle | null;
}

/** A slice of a draft, so that a keystroke redraws only what it changed. */
export function useDraft<Slice>(draftKey: string, select: (draft: Draft) => Slice): Slice {
  // A discarded draft is still drawn while its screen slides away.
  return useUnsavedState(useShallow(({ drafts }) => select(drafts[draftKey] ?? EMPTY_DRAFT)));
}

export function useEdit(draftKey: string) {
  const { store, putDraft } = useUnsaved();
  return useCallback(
    (edit: Edit) => {
      const draft = store.getState().drafts[draftKey];
      if (draft) putDraft(draftKey, edited(draft, edit));
    },
    [store, putDraft, draftKey],
  );
}
