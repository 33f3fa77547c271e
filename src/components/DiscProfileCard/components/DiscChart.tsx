import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { Bar } from "components/Bar/Bar"
import { Card } from "components/Card/Card"
import { Skeleton, SkeletonBlock } from "components/Skeleton/Skeleton"
import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import type { DiscProfile, DiscType } from "services/api"
import { radii, sizes } from "styles/theme"

import { styles } from "../styles"

const shareKeys = [
  ["D", "d"],
  ["I", "i"],
  ["S", "s"],
  ["C", "c"],
] as const
const labelWidth = 132
/** At this scale the label fills a small screen, and the bar wraps under it. */
const maxLabelScale = 1.8

type DiscChartProps = { profile: DiscProfile; isUpdating: boolean }

export function DiscChart({ profile, isUpdating }: DiscChartProps) {
  const { t } = useTranslation()
  const { primary } = profile
  return (
    <Card>
      <View style={styles.header}>
        <View aria-hidden style={styles.badge}>
          <Text variant="subtitle" color="textInverse" allowFontScaling={false}>
            {primary}
          </Text>
        </View>
        <View style={styles.names}>
          <Text role="heading" variant="rowTitle">
            {t(`profile.types.${primary}.name`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`profile.types.${primary}.motive`)}
          </Text>
        </View>
        <View>
          <Tag label={t(`profile.confidence.${profile.confidence}`)} />
        </View>
      </View>
      {shareKeys.map(([type, key]) => (
        <ShareRow
          key={type}
          type={type}
          value={profile[key]}
          isPrimary={type === primary}
        />
      ))}
      <Text variant="caption" color="textMuted" style={styles.basis}>
        {isUpdating
          ? t("profile.updating")
          : t("profile.basis", { count: profile.basedOnCallIds.length })}
      </Text>
    </Card>
  )
}

type ShareRowProps = { type: DiscType; value: number; isPrimary: boolean }

function ShareRow({ type, value, isPrimary }: ShareRowProps) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const label = t(`common.discTypes.${type}`)
  return (
    <View
      accessible
      role="img"
      aria-label={t("profile.share", { type: label, value })}
      style={styles.shareRow}
    >
      <Text
        variant={isPrimary ? "smallStrong" : "small"}
        style={{ minWidth: labelWidth * Math.min(fontScale, maxLabelScale) }}
      >
        {label}
      </Text>
      <View style={styles.shareValue}>
        <Bar
          fraction={value / 100}
          color={isPrimary ? "contact" : "textMuted"}
          style={styles.bar}
        />
        <Text variant="smallStrong" align="right" style={styles.percent}>
          {t("profile.percent", { value })}
        </Text>
      </View>
    </View>
  )
}

export function DiscChartSkeleton() {
  return (
    <Card>
      <Skeleton style={styles.skeleton}>
        <View style={styles.header}>
          <SkeletonBlock
            width={sizes.avatar}
            height={sizes.avatar}
            radius={radii.chip}
          />
          <SkeletonBlock width="40%" />
        </View>
        {shareKeys.map(([type]) => (
          <SkeletonBlock key={type} height={14} />
        ))}
        <SkeletonBlock width="60%" />
      </Skeleton>
    </Card>
  )
}
