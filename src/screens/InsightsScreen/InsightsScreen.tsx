import ChartLine from "lucide-react-native/icons/chart-line"
import Grip from "lucide-react-native/icons/grip"
import { useTranslation } from "react-i18next"

import { EmptyState } from "components/EmptyState/EmptyState"
import { PeriodChips } from "components/PeriodChips/PeriodChips"
import { QueryView } from "components/QueryView/QueryView"
import { Screen, ScrollContent } from "components/Screen/Screen"
import { TabHeader } from "components/TabHeader/TabHeader"
import { EmptyPeriod } from "components/TrendsView/EmptyPeriod"
import { TrendsSkeleton } from "components/TrendsView/TrendsSkeleton"
import { TrendsView } from "components/TrendsView/TrendsView"
import { usePeriod } from "hooks/usePeriod"
import type { TabScreenProps } from "navigation/routes"
import { useGetInsightsQuery } from "services/api"

import { TopObjections } from "./components/TopObjections"
import { styles } from "./styles"

const minCallCount = 2

export function InsightsScreen({ navigation }: TabScreenProps<"Insights">) {
  const { t } = useTranslation()
  const { period, setDays } = usePeriod()
  const query = useGetInsightsQuery(period)
  const totalCallCount = query.data?.totalCallCount
  const hasTooFewCalls =
    totalCallCount !== undefined && totalCallCount < minCallCount

  return (
    <Screen header={<TabHeader title={t("common.tabs.Insights")} />}>
      {hasTooFewCalls ? (
        <EmptyState
          icon={ChartLine}
          title={t("insights.emptyTitle")}
          message={t(
            totalCallCount === 0
              ? "insights.needsTwoCalls"
              : "insights.needsOneCall"
          )}
          action={{
            label: t("common.actions.openKeypad"),
            icon: Grip,
            onPress: () => navigation.navigate("Keypad"),
          }}
        />
      ) : (
        <>
          <PeriodChips days={period.days} onChange={setDays} />
          <QueryView
            query={query}
            skeleton={<TrendsSkeleton />}
            isEmpty={({ trends }) => trends.callCount === 0}
            empty={<EmptyPeriod days={period.days} onChange={setDays} />}
          >
            {({ trends, topObjections, periodStart }) => (
              <ScrollContent style={styles.content}>
                <TrendsView
                  trends={trends}
                  weakestLabel={t("insights.workOn")}
                />
                <TopObjections
                  objections={topObjections}
                  periodStart={periodStart}
                />
              </ScrollContent>
            )}
          </QueryView>
        </>
      )}
    </Screen>
  )
}
