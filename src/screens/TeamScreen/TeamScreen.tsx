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
  type MemberBenchmark,
  type SharedInsight,
} from "services/api"

import { DeleteInsightSheet } from "./components/DeleteInsightSheet"
import { FeedHeader } from "./components/FeedHeader"
import { InsightCard } from "./components/InsightCard"
import { MemberRow } from "./components/MemberRow"
import { MemberTableFooter, MemberTableHeader } from "./components/MemberTable"
import { OwnBenchmark } from "./components/OwnBenchmark"
import { styles } from "./styles"
import { useMemberTable } from "./useMemberTable"

type ListItem =
  | { kind: "member"; key: string; member: MemberBenchmark }
  | { kind: "feedHeader"; key: string }
  | { kind: "insight"; key: string; insight: SharedInsight }

function buildListItems(
  members: MemberBenchmark[],
  insights: SharedInsight[]
): ListItem[] {
  return [
    // FlashList does not reorder mounted rows, so a key by rank keeps the
    // screen reader's order equal to the sorted one.
    ...members.map((member, index): ListItem => ({
      kind: "member",
      key: String(index),
      member,
    })),
    { kind: "feedHeader", key: "feedHeader" },
    ...insights.map((insight): ListItem => ({
      kind: "insight",
      key: insight.id,
      insight,
    })),
  ]
}

export function TeamScreen({ navigation }: TabScreenProps<"Team">) {
  const { t } = useTranslation()
  const user = useSignedInUser()
  const isLead = user.teamRole === "lead"
  // Two buttons would cover the period chips on a narrow phone. Settings has the same link.
  const hasSettingsButton = !useIsCompactLayout() || !isLead
  const { period, setDays } = usePeriod()
  const team = useGetTeamQuery().data
  const benchmarks = useGetTeamBenchmarksQuery(period)
  const feed = useSharedInsightPagesInfiniteQuery()
  const [insightIdToDelete, setInsightIdToDelete] = useState<string>()
  // As in the `QueryView` below, the table stays while another period loads.
  const shownBenchmarks = benchmarks.isFetching
    ? benchmarks.data
    : benchmarks.currentData
  const leadBenchmarks = isLead ? shownBenchmarks : undefined
  const table = useMemberTable(leadBenchmarks?.members ?? [])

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
    <QueryView
      isCompact
      keepsPreviousData
      query={benchmarks}
      skeleton={
        <SkeletonRows rowCount={4} hasAvatar={false} style={styles.skeleton} />
      }
    >
      {(data) =>
        isLead ? (
          <MemberTableHeader benchmarks={data} table={table} />
        ) : (
          <OwnBenchmark benchmarks={data} />
        )
      }
    </QueryView>
  )

  function renderItem({ item }: { item: ListItem }) {
    switch (item.kind) {
      case "member":
        return (
          <MemberRow
            member={item.member}
            keys={table.keys}
            days={period.days}
          />
        )
      case "feedHeader":
        return (
          <>
            {leadBenchmarks && (
              <MemberTableFooter benchmarks={leadBenchmarks} table={table} />
            )}
            <FeedHeader feed={feed} isLead={isLead} />
          </>
        )
      case "insight": {
        const { id, authorId } = item.insight
        const canDelete = isLead || authorId === user.id
        return (
          <InsightCard
            insight={item.insight}
            onDelete={canDelete ? () => setInsightIdToDelete(id) : undefined}
          />
        )
      }
    }
  }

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
        data={buildListItems(table.shownMembers, flattenPages(feed.data))}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        renderItem={renderItem}
      />
      <DeleteInsightSheet
        insightId={insightIdToDelete}
        onClose={() => setInsightIdToDelete(undefined)}
      />
    </Screen>
  )
}
