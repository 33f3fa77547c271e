import { useTranslation } from "react-i18next"

import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { useRegion } from "hooks/useRegion"
import { useUnblockNumberMutation } from "services/api"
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
  const [unblockNumber] = useUnblockNumberMutation()

  return (
    <ConfirmRequestSheet
      isOpen={!!phoneE164}
      title={t("contacts.blocked.allowTitle")}
      message={t("contacts.blocked.allowMessage", {
        number: phoneE164 && formatPhoneNumber({ phoneE164 }, region),
      })}
      confirmLabel={t("contacts.blocked.allow")}
      isDestructive={false}
      successText={t("contacts.blocked.allowed")}
      sendRequest={async () =>
        phoneE164 && unblockNumber({ phoneE164 }).unwrap()
      }
      onClose={onClose}
    />
  )
}
