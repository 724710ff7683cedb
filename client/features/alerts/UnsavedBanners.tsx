import { useIsFocused } from "@react-navigation/native";
import { useShallow } from "zustand/react/shallow";

import { Banner } from "@/components/Banner";
import { confirm } from "@/components/Dialog";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { t } from "@/i18n";

import { NEW_DICTATION, useUnsaved, useUnsavedState } from "../editor/unsaved";
import { useOpenEditor } from "../editor/useOpenEditor";

/** The way back to work that was left, or cut short by a restart. */
export function UnsavedBanners() {
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const { putDraft, putDictation } = useUnsaved();
  // Under the editor this would be redrawn at each keystroke, unseen.
  const focused = useIsFocused();
  const { drafts, dictations } = useUnsavedState(
    useShallow((state) => (focused ? { drafts: state.drafts, dictations: state.dictations } : {})),
  );

  const resumeOrDiscard = (message: string, resume: () => unknown, discard: () => void) => ({
    message,
    actions: [
      { label: t.common.continue, onPress: resume },
      {
        label: t.common.discard,
        async onPress() {
          if (await confirm({ title: message, message: t.common.cannotUndo }, t.common.discard))
            discard();
        },
      },
    ],
  });
  return (
    <>
      {dictations?.[NEW_DICTATION] !== undefined && (
        <Banner
          tint="warning"
          icon="mic"
          {...resumeOrDiscard(
            t.quotes.unfinishedDictation,
            () => navigation.navigate("Voice"),
            () => putDictation(NEW_DICTATION, ""),
          )}
        />
      )}
      {Object.entries(drafts ?? {}).map(
        ([key, draft]) =>
          draft?.dirty && (
            <Banner
              key={key}
              tint="warning"
              icon="edit-2"
              {...resumeOrDiscard(
                t.quotes.unsaved(draft.fields.name.trim()),
                () => openEditor.unsaved(key, draft),
                () => putDraft(key, undefined),
              )}
            />
          ),
      )}
    </>
  );
}
