import { useNavigation } from "@react-navigation/native"
import Columns3 from "lucide-react-native/icons/columns-3"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { useIsCompactLayout } from "hooks/useIsCompactLayout"
import type { PeriodDays } from "hooks/usePeriod"
import type { MetricKey, TeamBenchmarks } from "services/api"
import { formatAverageLabel } from "utils/formatAverageLabel"

import { sortMembers, type MemberSort } from "../sortMembers"
import { styles } from "../styles"
import { MemberRow } from "./MemberRow"
import { MissingMedianNotice } from "./MissingMedianNotice"
import { SortButton } from "./SortButton"
import { TableText } from "./TableText"
import { ValueCells } from "./ValueCells"

const COLLAPSED_ROW_COUNT = 8

// A phone is too narrow for ten columns, so the table shows one group at a time.
const COLUMN_GROUPS: MetricKey[][] = [
  ["overall", "talkRatio", "questionQuality", "commitmentLanguage"],
  ["questionCount", "openQuestionRatio", "longestMonologueSec"],
  ["repWordsPerMinute", "interruptionCount", "responseLatencyMs"],
]
const COMPACT_COLUMN_GROUPS: MetricKey[][] = [
  ["overall", "talkRatio"],
  ["questionQuality", "commitmentLanguage"],
  ["questionCount", "openQuestionRatio"],
  ["longestMonologueSec", "repWordsPerMinute"],
  ["interruptionCount", "responseLatencyMs"],
]

type MemberTableProps = { benchmarks: TeamBenchmarks; days: PeriodDays }

export function MemberTable({ benchmarks, days }: MemberTableProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const groups = useIsCompactLayout() ? COMPACT_COLUMN_GROUPS : COLUMN_GROUPS
  const [groupIndex, setGroupIndex] = useState(0)
  const [sort, setSort] = useState<MemberSort>({
    key: "overall",
    isDescending: true,
  })
  const [isExpanded, setIsExpanded] = useState(false)
  const keys = groups[groupIndex % groups.length] ?? []
  const members = sortMembers(benchmarks.members, sort)
  const shownMembers = isExpanded
    ? members
    : members.slice(0, COLLAPSED_ROW_COUNT)

  return (
    <>
      <View style={styles.tableActions}>
        <TableText variant="label" color="textMuted">
          {t("team.settings.members", { count: members.length })}
        </TableText>
        <Button
          variant="link"
          isInBar
          icon={Columns3}
          label={t("team.benchmarks.moreMetrics")}
          onPress={() => setGroupIndex(groupIndex + 1)}
        />
      </View>
      <View style={styles.row}>
        <SortButton
          title={t("team.benchmarks.member")}
          label={t("team.benchmarks.member")}
          sort={sort}
          onChange={setSort}
        />
        <View style={styles.values}>
          {keys.map((key) => (
            <SortButton
              key={key}
              metricKey={key}
              title={t(`team.benchmarks.columns.${key}`)}
              label={formatAverageLabel(key)}
              sort={sort}
              onChange={setSort}
            />
          ))}
        </View>
      </View>
      <View accessible style={[styles.row, styles.medianRow]}>
        <TableText variant="bodyStrong" style={styles.nameCell}>
          {t("team.benchmarks.median")}
        </TableText>
        <ValueCells keys={keys} values={benchmarks.median} />
      </View>
      {shownMembers.map((member) => (
        <MemberRow
          key={member.userId}
          member={member}
          keys={keys}
          onPress={() =>
            navigation.navigate("MemberTrend", { userId: member.userId, days })
          }
        />
      ))}
      {shownMembers.length < members.length && (
        <Button
          variant="link"
          label={t("team.benchmarks.showAll", { count: members.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {benchmarks.median.length === 0 && (
        <MissingMedianNotice memberCount={members.length} />
      )}
    </>
  )
}
