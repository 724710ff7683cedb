import { useState } from "react";

import { toast } from "@/components/Toast";
import { useAccount } from "@/data/hooks";
import { t } from "@/i18n";
import type { Quote } from "@shared/model/quote";
import { sameContent } from "@shared/quote/changes";

import { draftOf } from "./draft";
import { readDraft, type Obstacle } from "./read-draft";
import { useUnsaved } from "./unsaved";

// Save, Preview and Send each save, and two at once would make two quotes of one draft.
const saving = new Set<string>();

export function useSaveDraft(draftKey: string) {
  const { quotes } = useAccount();
  const { store, putDraft } = useUnsaved();
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);

  /** The stored quote, or null if something in the editor is in the way. */
  async function write(): Promise<Quote | null> {
    const draft = store.getState().drafts[draftKey];
    if (!draft) return null;
    const reading = readDraft(draft);
    setObstacle("obstacle" in reading ? reading.obstacle : null);
    if ("obstacle" in reading) return null;

    const stored = draft.saved && (await quotes.get(draft.saved.quoteId));
    if (stored && !draft.dirty) return stored;
    // Another phone's edit arrived while this one was open; saving over it would lose it.
    const overtaken = stored && draft.saved && !sameContent(stored, draft.saved.content);
    const id = stored && !overtaken ? stored.id : null;
    const quote = await quotes.save(id, { ...reading.content, pixEnabled: draft.pixEnabled });
    if (draft.saved && quote.id !== draft.saved.quoteId) toast(t.editor.savedAsCopy);
    putDraft(draftKey, { ...draft, saved: draftOf(quote).saved, dirty: false, undo: null });
    return quote;
  }

  async function save() {
    if (saving.has(draftKey)) return null;
    saving.add(draftKey);
    return write().finally(() => saving.delete(draftKey));
  }

  return { save, obstacle };
}
