import { useTranslation } from "react-i18next"

import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { useDeleteCoachThreadMutation, type CoachThread } from "services/api"

type DeleteThreadSheetProps = {
  /** The sheet is open while this is set. */
  thread?: CoachThread
  onClose: () => void
}

export function DeleteThreadSheet({ thread, onClose }: DeleteThreadSheetProps) {
  const { t } = useTranslation()
  const [deleteThread] = useDeleteCoachThreadMutation()

  return (
    <ConfirmRequestSheet
      isOpen={!!thread}
      title={t("coach.history.deleteTitle")}
      message={t("coach.history.deleteMessage", { title: thread?.title })}
      confirmLabel={t("coach.history.deleteConfirm")}
      successText={t("coach.history.deleted")}
      sendRequest={async () =>
        thread && deleteThread({ threadId: thread.id }).unwrap()
      }
      onClose={onClose}
    />
  )
}
