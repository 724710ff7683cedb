import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { Field, type FieldProps } from "./Field";

interface Props<Typed extends FieldValues, Read> extends FieldProps {
  control: Control<Typed, unknown, Read>;
  name: FieldPath<Typed>;
}

/** A `Field` bound to a text value of a react-hook-form form. */
export function FormField<Typed extends FieldValues, Read>({
  control,
  name,
  ...props
}: Props<Typed, Read>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
