import { useRef, useState, type ComponentProps } from "react"

import { ConfirmSheet } from "components/ConfirmSheet/ConfirmSheet"
import { useToast } from "components/Toast/useToast"
import { getErrorText } from "services/api/errors"

type ConfirmRequestSheetProps = Pick<
  ComponentProps<typeof ConfirmSheet>,
  | "isOpen"
  | "onClose"
  | "title"
  | "message"
  | "confirmLabel"
  | "cancelLabel"
  | "isDestructive"
> & {
  /** Rejects with the request's error, which the sheet then shows. */
  sendRequest: () => Promise<unknown>
  /** The toast that follows a success. */
  successText?: string
  /** Called after a success, once the sheet has closed. */
  onCompleted?: () => void
}

/** A `ConfirmSheet` that sends a request, and closes when it succeeds. */
export function ConfirmRequestSheet({
  sendRequest,
  successText,
  onCompleted,
  ...props
}: ConfirmRequestSheetProps) {
  const { showToast } = useToast()
  const [isLoading, setIsLoading] = useState(false)
  const [errorText, setErrorText] = useState<string>()
  const hasSucceeded = useRef(false)

  async function confirmRequest() {
    setIsLoading(true)
    try {
      await sendRequest()
      hasSucceeded.current = true
      props.onClose()
      if (successText) showToast(successText)
    } catch (error) {
      setErrorText(getErrorText(error))
    }
    setIsLoading(false)
  }

  function handleClosed() {
    if (hasSucceeded.current) onCompleted?.()
    hasSucceeded.current = false
    setErrorText(undefined)
  }

  return (
    <ConfirmSheet
      {...props}
      isLoading={isLoading}
      errorText={errorText}
      onConfirm={confirmRequest}
      onClosed={handleClosed}
    />
  )
}
