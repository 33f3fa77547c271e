import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from "react-hook-form"

import { getErrorText, toApiError, type ApiError } from "services/api/errors"

type ServerFormOptions<Values extends FieldValues> = {
  defaultValues: DefaultValues<Values>
  /** Receives valid values, and rejects with the request's error. */
  onSubmit: (values: Values) => Promise<unknown>
  /** The field beside which each error code is shown. Other errors become `errorText`. */
  errorFields?: Partial<Record<ApiError["code"], FieldPath<Values>>>
}

/** The part of `useServerForm`'s result that a submit button and its error need. */
export type FormSubmission = {
  submit: () => void
  isSubmitting: boolean
  errorText?: string
}

/** A react-hook-form form that shows why the server refused it. */
export function useServerForm<Values extends FieldValues>({
  defaultValues,
  onSubmit,
  errorFields,
}: ServerFormOptions<Values>) {
  const form = useForm<Values>({ defaultValues })
  const { errors, isSubmitting } = form.formState

  async function sendValues(values: Values) {
    try {
      await onSubmit(values)
    } catch (error) {
      const field = errorFields?.[toApiError(error).code] ?? "root"
      form.setError(field, { message: getErrorText(error) })
    }
  }

  function submit() {
    if (!isSubmitting) void form.handleSubmit(sendValues)()
  }

  return { ...form, submit, isSubmitting, errorText: errors.root?.message }
}
