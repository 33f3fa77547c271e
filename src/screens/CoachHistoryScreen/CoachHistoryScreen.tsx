import MessageCircle from "lucide-react-native/icons/message-circle"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "components/EmptyState/EmptyState"
import { PagedList } from "components/PagedList/PagedList"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { StackHeader } from "components/StackHeader/StackHeader"
import type { StackScreenProps } from "navigation/routes"
import {
  flattenPages,
  useCoachThreadPagesInfiniteQuery,
  type CoachThread,
} from "services/api"

import { DeleteThreadSheet } from "./components/DeleteThreadSheet"
import { ThreadRow } from "./components/ThreadRow"

export function CoachHistoryScreen({
  navigation,
}: StackScreenProps<"CoachHistory">) {
  const { t } = useTranslation()
  const query = useCoachThreadPagesInfiniteQuery()
  const [threadToDelete, setThreadToDelete] = useState<CoachThread>()

  return (
    <Screen header={<StackHeader title={t("coach.history.title")} />}>
      <QueryView
        query={query}
        skeleton={<SkeletonRows />}
        isEmpty={(pages) => flattenPages(pages).length === 0}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t("coach.history.emptyTitle")}
            message={t("coach.history.emptyMessage")}
            action={{
              label: t("coach.history.emptyAction"),
              onPress: () => navigation.popTo("Tabs", { screen: "Coach" }),
            }}
          />
        }
      >
        {(pages) => (
          <PagedList
            query={query}
            data={flattenPages(pages)}
            keyExtractor={(thread) => thread.id}
            renderItem={({ item }) => (
              <ThreadRow thread={item} onDelete={setThreadToDelete} />
            )}
          />
        )}
      </QueryView>
      <DeleteThreadSheet
        thread={threadToDelete}
        onClose={() => setThreadToDelete(undefined)}
      />
    </Screen>
  )
}
