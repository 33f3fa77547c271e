import Columns3 from "lucide-react-native/icons/columns-3"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import type { TeamBenchmarks } from "services/api"
import { formatAverageLabel } from "utils/formatAverageLabel"

import { styles } from "../styles"
import type { MemberTable } from "../useMemberTable"
import { MissingMedianNotice } from "./MissingMedianNotice"
import { SortButton } from "./SortButton"
import { TableText } from "./TableText"
import { ValueCells } from "./ValueCells"

type MemberTableProps = { benchmarks: TeamBenchmarks; table: MemberTable }

/** What precedes the members, whose rows the screen's list virtualizes. */
export function MemberTableHeader({ benchmarks, table }: MemberTableProps) {
  const { t } = useTranslation()
  const { keys, sort, setSort } = table

  return (
    <>
      <View style={styles.tableActions}>
        <TableText variant="label" color="textMuted">
          {t("team.settings.members", { count: benchmarks.members.length })}
        </TableText>
        <Button
          variant="link"
          isInBar
          icon={Columns3}
          label={t("team.benchmarks.moreMetrics")}
          onPress={table.showNextColumns}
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
    </>
  )
}

export function MemberTableFooter({ benchmarks, table }: MemberTableProps) {
  const { t } = useTranslation()
  const { members } = benchmarks

  return (
    <>
      {table.shownMembers.length < members.length && (
        <Button
          variant="link"
          label={t("team.benchmarks.showAll", { count: members.length })}
          onPress={table.showAllMembers}
        />
      )}
      {benchmarks.median.length === 0 && (
        <MissingMedianNotice memberCount={members.length} />
      )}
    </>
  )
}
