import { useTranslation } from "react-i18next"

import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { useDeleteSharedInsightMutation } from "services/api"

type DeleteInsightSheetProps = { insightId?: string; onClose: () => void }

export function DeleteInsightSheet({
  insightId,
  onClose,
}: DeleteInsightSheetProps) {
  const { t } = useTranslation()
  const [deleteInsight] = useDeleteSharedInsightMutation()

  return (
    <ConfirmRequestSheet
      isOpen={!!insightId}
      title={t("team.feed.deleteTitle")}
      message={t("team.feed.deleteMessage")}
      confirmLabel={t("common.actions.delete")}
      successText={t("team.feed.deleted")}
      sendRequest={async () =>
        insightId && deleteInsight({ insightId }).unwrap()
      }
      onClose={onClose}
    />
  )
}
