import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "components/ConfirmSheet/ConfirmSheet"
import { useToast } from "components/Toast/useToast"
import { useRegion } from "hooks/useRegion"
import { useUnblockNumberMutation } from "services/api"
import { getErrorText } from "services/api/errors"
import { formatPhoneNumber } from "utils/formatPhoneNumber"

type UnblockNumberSheetProps = {
  /** The sheet is open while this is set. */
  phoneE164: string | undefined
  onClose: () => void
}

/** Asks before it clears the "Do not call" mark of a number. */
export function UnblockNumberSheet({
  phoneE164,
  onClose,
}: UnblockNumberSheetProps) {
  const { t } = useTranslation()
  const region = useRegion()
  const { showToast } = useToast()
  const [unblockNumber, { isLoading, error, reset }] =
    useUnblockNumberMutation()

  async function confirmUnblock() {
    if (!phoneE164) return
    const result = await unblockNumber({ phoneE164 })
    if (result.error) return
    showToast(t("contacts.blocked.allowed"))
    onClose()
  }

  return (
    <ConfirmSheet
      isOpen={!!phoneE164}
      title={t("contacts.blocked.allowTitle")}
      message={t("contacts.blocked.allowMessage", {
        number: phoneE164 && formatPhoneNumber({ phoneE164 }, region),
      })}
      confirmLabel={t("contacts.blocked.allow")}
      isDestructive={false}
      isLoading={isLoading}
      errorText={error && getErrorText(error)}
      onConfirm={confirmUnblock}
      onClose={onClose}
      onClosed={reset}
    />
  )
}
