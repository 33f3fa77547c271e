import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "components/ConfirmSheet/ConfirmSheet"
import { useToast } from "components/Toast/useToast"
import { useDeleteCoachThreadMutation, type CoachThread } from "services/api"
import { getErrorText } from "services/api/errors"

type DeleteThreadSheetProps = {
  /** The sheet is open while this is set. */
  thread?: CoachThread
  onClose: () => void
}

export function DeleteThreadSheet({ thread, onClose }: DeleteThreadSheetProps) {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const [deleteThread, { isLoading, error, reset }] =
    useDeleteCoachThreadMutation()

  async function confirmDeletion(threadId: string) {
    const result = await deleteThread({ threadId })
    if (result.error) return
    onClose()
    showToast(t("coach.history.deleted"))
  }

  return (
    <ConfirmSheet
      isOpen={!!thread}
      title={t("coach.history.deleteTitle")}
      message={t("coach.history.deleteMessage", { title: thread?.title })}
      confirmLabel={t("coach.history.deleteConfirm")}
      isLoading={isLoading}
      errorText={error && getErrorText(error)}
      onConfirm={() => thread && confirmDeletion(thread.id)}
      onClose={onClose}
      onClosed={reset}
    />
  )
}
