import { useState, type ComponentProps } from "react"

import { ConfirmSheet } from "components/ConfirmSheet/ConfirmSheet"
import { useToast } from "components/Toast/useToast"
import { getErrorText } from "services/api/errors"

type ConfirmRequestSheetProps = Pick<
  ComponentProps<typeof ConfirmSheet>,
  "isOpen" | "onClose" | "title" | "message" | "confirmLabel"
> & {
  /** Rejects with the request's error, which the sheet then shows. */
  sendRequest: () => Promise<unknown>
  /** The toast that follows a success. */
  successText: string
}

/** A `ConfirmSheet` that sends a request, and closes when it succeeds. */
export function ConfirmRequestSheet({
  sendRequest,
  successText,
  ...props
}: ConfirmRequestSheetProps) {
  const { showToast } = useToast()
  const [isLoading, setIsLoading] = useState(false)
  const [errorText, setErrorText] = useState<string>()

  async function confirmRequest() {
    setIsLoading(true)
    try {
      await sendRequest()
      props.onClose()
      showToast(successText)
    } catch (error) {
      setErrorText(getErrorText(error))
    }
    setIsLoading(false)
  }

  return (
    <ConfirmSheet
      {...props}
      isLoading={isLoading}
      errorText={errorText}
      onConfirm={confirmRequest}
      onClosed={() => setErrorText(undefined)}
    />
  )
}
