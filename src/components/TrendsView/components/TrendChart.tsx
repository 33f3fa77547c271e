import { eachDayOfInterval } from "date-fns/eachDayOfInterval"
import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LineChart, type CartesianChartTheme } from "react-native-chart-kit/v2"

import type { MetricTrend } from "services/api"
import { colors, fonts } from "styles/theme"
import { formatAverageLabel } from "utils/formatAverageLabel"
import { formatMetricValue } from "utils/formatMetric"

const chartHeight = 180
const frameStyle = { height: chartHeight }

const chartTheme: CartesianChartTheme = {
  background: colors.background,
  plotBackground: colors.background,
  grid: colors.divider,
  text: colors.text,
  mutedText: colors.textMuted,
  series: [colors.accent],
  typography: { fontFamily: fonts.medium, axisLabelSize: 11 },
}

type TrendChartProps = {
  trend: MetricTrend
  startDate: string
  endDate: string
}

/** One entry for each day of the period. A day without calls is null, which the chart draws as a gap. */
export function listDailyValues({
  trend,
  startDate,
  endDate,
}: TrendChartProps) {
  const valuesByDate = new Map(
    trend.points.map(({ date, value }) => [date, value])
  )
  return eachDayOfInterval({
    start: parseISO(startDate),
    end: parseISO(endDate),
  }).map((day) => ({
    day: format(day, "MMM d"),
    value: valuesByDate.get(format(day, "yyyy-MM-dd")) ?? null,
  }))
}

/** A line over the target range. A touch shows that day's value. */
export function TrendChart(props: TrendChartProps) {
  const { t } = useTranslation()
  const [width, setWidth] = useState(0)
  const { key, targetMin, targetMax } = props.trend.average
  const label = formatAverageLabel(key)
  const dailyValues = listDailyValues(props)
  const callDays = dailyValues.filter(({ value }) => value !== null)

  const shownValues = [
    ...props.trend.points.map(({ value }) => value),
    targetMin,
    targetMax,
  ].filter((value) => value !== undefined)
  const lowest = Math.min(...shownValues)
  const highest = Math.max(...shownValues)
  const margin = (highest - lowest || highest) * 0.15
  const axisMin = Math.max(0, lowest - margin)
  const axisMax = highest + margin

  return (
    <View
      style={frameStyle}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          data={dailyValues}
          xKey="day"
          series={[{ yKey: "value", label, strokeWidth: 2.5 }]}
          width={width}
          height={chartHeight}
          theme={chartTheme}
          legend={false}
          connectNulls={false}
          dots={{
            radius: dailyValues.length > 30 ? 2 : 3,
            fill: "series",
            strokeWidth: 0,
          }}
          yDomain={[axisMin, axisMax]}
          referenceBands={[
            {
              y1: targetMin ?? axisMin,
              y2: targetMax ?? axisMax,
              color: colors.goodRange,
              opacity: 0.45,
            },
          ]}
          showHorizontalGridLines
          labelStrategy="skip"
          labelMinGap={28}
          formatYLabel={(value) => formatMetricValue(key, value)}
          interaction="scrub"
          crosshair
          tooltip
          accessibilityLabel={t("insights.chartSummary", {
            label,
            first: formatMetricValue(key, callDays[0]?.value),
            firstDay: callDays[0]?.day,
            last: formatMetricValue(key, callDays.at(-1)?.value),
            lastDay: callDays.at(-1)?.day,
          })}
        />
      )}
    </View>
  )
}
