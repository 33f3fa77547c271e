import ArrowDown from "lucide-react-native/icons/arrow-down"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "components/Icon/Icon"
import type { BenchmarkValue, MetricKey } from "services/api"
import { formatAverageLabel } from "utils/formatAverageLabel"
import { formatMetricValue } from "utils/formatMetric"

import { styles } from "../styles"
import { TableText } from "./TableText"

const comparisonColors = {
  better: "goodText",
  similar: "text",
  worse: "warnText",
} as const

export function ValueCells({
  keys,
  values,
}: {
  keys: MetricKey[]
  values: BenchmarkValue[]
}) {
  return (
    <View style={styles.values}>
      {keys.map((key) => (
        <ValueCell key={key} metricKey={key} values={values} />
      ))}
    </View>
  )
}

type ValueCellProps = { metricKey: MetricKey; values: BenchmarkValue[] }

/** The arrow points up for better than the median, also where a lower value is better. */
export function ValueCell({ metricKey, values }: ValueCellProps) {
  const { t } = useTranslation()
  const { value, comparison } =
    values.find(({ key }) => key === metricKey) ?? {}
  const text = formatMetricValue(metricKey, value)
  const color = comparisonColors[comparison ?? "similar"]
  const label = t(`team.benchmarks.values.${comparison ?? "plain"}`, {
    label: formatAverageLabel(metricKey),
    value: text,
  })

  return (
    <View role="img" aria-label={label} style={styles.cell}>
      {color !== "text" && (
        <Icon
          glyph={comparison === "better" ? ArrowUp : ArrowDown}
          size={12}
          color={color}
        />
      )}
      <TableText variant="smallStrong" color={color}>
        {text}
      </TableText>
    </View>
  )
}
