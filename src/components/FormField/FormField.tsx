import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from "react-hook-form"

import { TextField, type TextFieldProps } from "components/TextField/TextField"

type FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string | undefined>,
> = Pick<UseControllerProps<Values, Name>, "control" | "name" | "rules"> &
  Omit<
    TextFieldProps,
    "value" | "onChangeText" | "onBlur" | "errorText" | "ref"
  >

/** A `TextField` bound to one string value of a react-hook-form form. */
export function FormField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string | undefined>,
>({ control, name, rules, ...props }: FormFieldProps<Values, Name>) {
  const { field, fieldState } = useController({ control, name, rules })

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorText={fieldState.error?.message}
      {...props}
    />
  )
}
