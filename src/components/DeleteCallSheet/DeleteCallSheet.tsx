import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "components/ConfirmSheet/ConfirmSheet"
import { useToast } from "components/Toast/useToast"
import { useRegion } from "hooks/useRegion"
import { useDeleteCallMutation, type Call } from "services/api"
import { getErrorText } from "services/api/errors"
import { formatPhoneNumber } from "utils/formatPhoneNumber"

type DeleteCallSheetProps = {
  /** The sheet is open while this is set. */
  call: Call | undefined
  onClose: () => void
  /** Called once the call is deleted and the sheet has closed. */
  onDeleted?: () => void
}

export function DeleteCallSheet({
  call,
  onClose,
  onDeleted,
}: DeleteCallSheetProps) {
  const { t } = useTranslation()
  const region = useRegion()
  const { showToast } = useToast()
  const [deleteCall, { isLoading, isSuccess, error, reset }] =
    useDeleteCallMutation()

  async function confirmDeletion() {
    if (!call) return
    const result = await deleteCall({ callId: call.id })
    if (result.error) return
    showToast(t("calls.delete.done"))
    onClose()
  }

  function finishDeletion() {
    if (isSuccess) onDeleted?.()
    reset()
  }

  return (
    <ConfirmSheet
      isOpen={!!call}
      title={t("calls.delete.title")}
      message={t("calls.delete.message", {
        name: call && (call.contact?.name ?? formatPhoneNumber(call, region)),
      })}
      confirmLabel={t("calls.delete.action")}
      isLoading={isLoading}
      errorText={error && getErrorText(error)}
      onConfirm={confirmDeletion}
      onClose={onClose}
      onClosed={finishDeletion}
    />
  )
}
