import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "components/ConfirmSheet/ConfirmSheet"

/**
 * Asks before the screen is removed while `hasChanges` is true. To leave after
 * a save, render with `hasChanges` false first and navigate in an effect.
 */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction>()
  const [confirmedAction, setConfirmedAction] = useState<NavigationAction>()
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))

  return (
    <ConfirmSheet
      isOpen={!!blockedAction && !confirmedAction}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={() => setConfirmedAction(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
      onClosed={() => confirmedAction && navigation.dispatch(confirmedAction)}
    />
  )
}
