import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PeriodChips } from "components/PeriodChips/PeriodChips"
import { QueryView } from "components/QueryView/QueryView"
import { Screen, ScrollContent } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"
import { EmptyPeriod } from "components/TrendsView/EmptyPeriod"
import { TrendsSkeleton } from "components/TrendsView/TrendsSkeleton"
import { TrendsView } from "components/TrendsView/TrendsView"
import { usePeriod } from "hooks/usePeriod"
import type { StackScreenProps } from "navigation/routes"
import { useGetMemberTrendsQuery, useGetTeamQuery } from "services/api"

import { styles } from "./styles"

export function MemberTrendScreen({ route }: StackScreenProps<"MemberTrend">) {
  const { t } = useTranslation()
  const { userId, days } = route.params
  const { period, setDays } = usePeriod(days)
  const query = useGetMemberTrendsQuery(
    { userId, ...period },
    { refetchOnMountOrArgChange: true }
  )
  const member = useGetTeamQuery().data?.members.find(
    (candidate) => candidate.userId === userId
  )

  return (
    <Screen
      header={
        <StackHeader
          title={member?.displayName ?? t("team.benchmarks.member")}
        />
      }
    >
      <View style={styles.chips}>
        <PeriodChips days={period.days} onChange={setDays} />
      </View>
      <QueryView
        query={query}
        skeleton={<TrendsSkeleton />}
        isEmpty={({ callCount }) => callCount === 0}
        empty={<EmptyPeriod days={period.days} onChange={setDays} />}
      >
        {(trends) => (
          <ScrollContent style={styles.content}>
            <TrendsView trends={trends} weakestLabel={t("insights.coachOn")} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}
