import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Tag } from "components/Tag/Tag"
import { Touchable } from "components/Touchable/Touchable"
import type { PeriodDays } from "hooks/usePeriod"
import { useSignedInUser } from "hooks/useSignedInUser"
import type { MemberBenchmark, MetricKey } from "services/api"

import { styles } from "../styles"
import { TableText } from "./TableText"
import { ValueCells } from "./ValueCells"

type MemberRowProps = {
  member: MemberBenchmark
  keys: MetricKey[]
  days: PeriodDays
}

export function MemberRow({ member, keys, days }: MemberRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isViewer = useSignedInUser().id === member.userId

  return (
    <Touchable
      style={[styles.row, styles.memberRow]}
      onPress={() =>
        navigation.navigate("MemberTrend", { userId: member.userId, days })
      }
    >
      <View style={styles.nameCell}>
        <TableText variant="bodyStrong" numberOfLines={2}>
          {isViewer ? t("common.you") : member.displayName}
        </TableText>
        <TableText variant="caption" color="textMuted">
          {t("insights.callCount", { count: member.callCount })}
        </TableText>
      </View>
      {member.hasEnoughCalls ? (
        <ValueCells keys={keys} values={member.values} />
      ) : (
        <View style={styles.values}>
          <Tag label={t("team.benchmarks.notEnoughCalls")} tone="neutral" />
        </View>
      )}
    </Touchable>
  )
}
