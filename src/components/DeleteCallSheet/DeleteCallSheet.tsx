import { useTranslation } from "react-i18next"

import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { useCallName } from "hooks/useCallName"
import { useDeleteCallMutation, type Call } from "services/api"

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
  const name = useCallName(call)
  const [deleteCall] = useDeleteCallMutation()

  return (
    <ConfirmRequestSheet
      isOpen={!!call}
      title={t("calls.delete.title")}
      message={t("calls.delete.message", { name })}
      confirmLabel={t("calls.delete.action")}
      successText={t("calls.delete.done")}
      sendRequest={async () => call && deleteCall({ callId: call.id }).unwrap()}
      onClose={onClose}
      onCompleted={onDeleted}
    />
  )
}
