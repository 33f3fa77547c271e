import { useFocusEffect } from "@react-navigation/native"
import UserCog from "lucide-react-native/icons/user-cog"
import UserPlus from "lucide-react-native/icons/user-plus"
import { useCallback, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "components/IconButton/IconButton"
import { PagedList } from "components/PagedList/PagedList"
import { PeriodChips } from "components/PeriodChips/PeriodChips"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { TabHeader } from "components/TabHeader/TabHeader"
import { useIsCompactLayout } from "hooks/useIsCompactLayout"
import { usePeriod } from "hooks/usePeriod"
import { useSignedInUser } from "hooks/useSignedInUser"
import type { TabScreenProps } from "navigation/routes"
import {
  flattenPages,
  useGetTeamBenchmarksQuery,
  useGetTeamQuery,
  useSharedInsightPagesInfiniteQuery,
} from "services/api"

import { DeleteInsightSheet } from "./components/DeleteInsightSheet"
import { FeedHeader } from "./components/FeedHeader"
import { InsightCard } from "./components/InsightCard"
import { MemberTable } from "./components/MemberTable"
import { OwnBenchmark } from "./components/OwnBenchmark"
import { styles } from "./styles"

export function TeamScreen({ navigation }: TabScreenProps<"Team">) {
  const { t } = useTranslation()
  const isLead = useSignedInUser().teamRole === "lead"
  // Two buttons would cover the period chips on a narrow phone. Settings has the same link.
  const hasSettingsButton = !useIsCompactLayout() || !isLead
  const { period, setDays } = usePeriod()
  const team = useGetTeamQuery().data
  const benchmarks = useGetTeamBenchmarksQuery(period)
  const feed = useSharedInsightPagesInfiniteQuery()
  const [insightIdToDelete, setInsightIdToDelete] = useState<string>()

  // No live update reports the calls of other members.
  const refetchBenchmarks = benchmarks.refetch
  useFocusEffect(
    useCallback(() => void refetchBenchmarks(), [refetchBenchmarks])
  )

  function refetchAll() {
    void refetchBenchmarks()
    return feed.refetch()
  }

  const header = (
    <>
      <QueryView
        isCompact
        // A change of period keeps the table mounted, with its order and columns.
        keepsPreviousData
        query={benchmarks}
        skeleton={
          <SkeletonRows
            rowCount={4}
            hasAvatar={false}
            style={styles.skeleton}
          />
        }
      >
        {(data) =>
          isLead ? (
            <MemberTable benchmarks={data} days={period.days} />
          ) : (
            <OwnBenchmark benchmarks={data} />
          )
        }
      </QueryView>
      <FeedHeader feed={feed} isLead={isLead} />
    </>
  )

  return (
    <Screen header={<TabHeader title={team?.name ?? t("common.tabs.Team")} />}>
      <View style={styles.toolbar}>
        <View style={styles.toolbarChips}>
          <PeriodChips days={period.days} onChange={setDays} />
        </View>
        {hasSettingsButton && (
          <IconButton
            variant="surface"
            icon={UserCog}
            label={t("team.settings.title")}
            onPress={() => navigation.navigate("TeamSettings")}
          />
        )}
        {isLead && (
          <IconButton
            variant="primary"
            icon={UserPlus}
            label={t("team.invites.title")}
            onPress={() => navigation.navigate("TeamInvites")}
          />
        )}
      </View>
      <PagedList
        query={{ ...feed, refetch: refetchAll }}
        data={flattenPages(feed.data)}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <InsightCard
            insight={item}
            onDelete={isLead ? () => setInsightIdToDelete(item.id) : undefined}
          />
        )}
      />
      <DeleteInsightSheet
        insightId={insightIdToDelete}
        onClose={() => setInsightIdToDelete(undefined)}
      />
    </Screen>
  )
}
