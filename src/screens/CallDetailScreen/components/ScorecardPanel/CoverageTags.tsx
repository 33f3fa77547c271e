import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Tag } from "components/Tag/Tag"
import { Touchable } from "components/Touchable/Touchable"
import type { CoverageItem, Methodology } from "services/api"
import { formatTimestamp } from "utils/formatDuration"
import { joinDetails } from "utils/joinDetails"

import { styles } from "./styles"

type CoverageTagsProps = {
  methodology: Methodology
  coverage: CoverageItem[]
  onOpenTimestamp: (startMs: number) => void
}

export function CoverageTags({
  methodology,
  coverage,
  onOpenTimestamp,
}: CoverageTagsProps) {
  const { t } = useTranslation()

  function renderItem({ element: key, startMs }: CoverageItem) {
    const element = t(`callDetail.scorecard.elements.${key}`)
    if (startMs === undefined) {
      return (
        <View
          key={key}
          accessible
          role="group"
          aria-label={t("callDetail.scorecard.notCovered", { element })}
          style={styles.coverageItem}
        >
          <Tag label={element} />
        </View>
      )
    }

    const time = formatTimestamp(startMs)
    return (
      <Touchable
        key={key}
        aria-label={t("callDetail.scorecard.covered", { element, time })}
        onPress={() => onOpenTimestamp(startMs)}
        style={styles.coverageItem}
      >
        <Tag label={joinDetails(element, time)} tone="good" icon={Check} />
      </Touchable>
    )
  }

  return (
    <>
      <SectionLabel
        label={t(`callDetail.scorecard.coverage.${methodology}`)}
        style={styles.coverageLabel}
      />
      <View style={styles.coverage}>{coverage.map(renderItem)}</View>
    </>
  )
}
