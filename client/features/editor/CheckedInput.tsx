import { useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { Field, type FieldProps } from "@/components/Field";

import type { Obstacle } from "./read-draft";

/** An error waits for a save, or for the provider to leave a field that has text in it. */
export function useVisibleError(obstacle: Obstacle | null) {
  const [focusedField, setFocusedField] = useState<string | null>(null);
  return {
    showsError: (field: string, text: string) =>
      obstacle !== null || (text !== "" && field !== focusedField),
    focusHandlers: (field: string) => ({
      onFocus: () => setFocusedField(field),
      onBlur: () => setFocusedField(null),
    }),
  };
}

interface Props extends FieldProps {
  field: string;
  lineKey?: string;
  obstacle: Obstacle | null;
}

/** A field that takes the focus, and so scrolls into view, when it is what stopped a save. */
export function CheckedInput({ field, lineKey, obstacle, ...props }: Props) {
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (obstacle?.at === "field" && obstacle.field === field && obstacle.lineKey === lineKey) {
      input.current?.focus();
    }
  }, [obstacle, field, lineKey]);
  return <Field {...props} ref={input} />;
}
