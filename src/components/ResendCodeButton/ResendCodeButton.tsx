import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { useToast } from "components/Toast/useToast"
import { getErrorText } from "services/api/errors"

type ResendCodeButtonProps = {
  /** Resolves to the result of an RTK Query mutation. */
  requestCode: () => Promise<{ error?: unknown }>
}

export function ResendCodeButton({ requestCode }: ResendCodeButtonProps) {
  const { t } = useTranslation()
  const { showToast, showErrorToast } = useToast()
  const [isSending, setIsSending] = useState(false)

  async function resendCode() {
    setIsSending(true)
    const { error } = await requestCode()
    setIsSending(false)
    if (error) showErrorToast(getErrorText(error))
    else showToast(t("auth.code.resent"))
  }

  return (
    <Button
      variant="link"
      label={t("auth.code.resend")}
      isLoading={isSending}
      onPress={resendCode}
    />
  )
}
