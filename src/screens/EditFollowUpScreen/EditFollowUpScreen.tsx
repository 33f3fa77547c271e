import FileText from "lucide-react-native/icons/file-text"
import { useTranslation } from "react-i18next"

import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { StackHeader } from "components/StackHeader/StackHeader"
import type { StackScreenProps } from "navigation/routes"
import { useGetCallQuery } from "services/api"

import { FollowUpForm } from "./components/FollowUpForm"

export function EditFollowUpScreen({
  route,
}: StackScreenProps<"EditFollowUp">) {
  const { t } = useTranslation()
  const { callId } = route.params
  const query = useGetCallQuery({ callId })
  const analysis = query.data?.analysis
  const header = <StackHeader title={t("callDetail.followUp.editTitle")} />

  if (analysis)
    return <FollowUpForm header={header} callId={callId} analysis={analysis} />

  return (
    <Screen header={header}>
      <QueryView
        query={query}
        skeleton={<SkeletonRows rowCount={4} hasAvatar={false} />}
      >
        {() => (
          <EmptyState
            icon={FileText}
            title={t("callDetail.followUp.unavailableTitle")}
            message={t("callDetail.followUp.unavailableMessage")}
          />
        )}
      </QueryView>
    </Screen>
  )
}
