import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type * as z from "zod";

import { confirm } from "@/components/Dialog";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { t } from "@/i18n";

const LEAVING = {
  title: t.common.leaveTitle,
  message: t.common.leaveMessage,
  cancel: t.common.keepEditing,
};

/** A validated form that asks before its screen is left with unsaved text. */
export function useGuardedForm<Typed extends FieldValues, Read>(
  schema: z.ZodType<Read, Typed>,
  defaultValues: Typed & DefaultValues<Typed>,
) {
  const navigation = useAppNavigation();
  const form = useForm<Typed, unknown, Read>({ resolver: zodResolver(schema), defaultValues });
  const finished = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (finished.current || (await confirm(LEAVING, t.common.discard))) {
      navigation.dispatch(data.action);
    }
  });

  /** Leaves without asking, once the form has been saved. */
  const close = () => {
    finished.current = true;
    navigation.goBack();
  };
  return { form, close };
}
