import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable, type TouchableProps } from "components/Touchable/Touchable"
import { useFontScale } from "hooks/useFontScale"
import { fontScaleLimits } from "styles/theme"

import { styles } from "./styles"

type ListRowProps = Pick<
  TouchableProps,
  "onPress" | "onPressIn" | "role" | "aria-label" | "aria-checked" | "style"
> & {
  title: string
  subtitle?: string
  icon?: IconGlyph
  leading?: ReactNode
  /** The current value of a setting, shown after the title. */
  value?: string
  /** Not a control when the row has `onPress`: screen readers cannot reach nested controls. */
  trailing?: ReactNode
  hasChevron?: boolean
  hasDivider?: boolean
  isDestructive?: boolean
  isDisabled?: boolean
}

/** A flat, divided row. Its container supplies the gutters. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  hasChevron = false,
  hasDivider = true,
  isDestructive = false,
  isDisabled,
  style,
  ...props
}: ListRowProps) {
  const color = isDestructive ? "poorText" : "text"
  // Beside large text, a value would break the title in the middle of a word.
  const isValueStacked = useFontScale() > fontScaleLimits.compact
  const rowStyle = [styles.row, hasDivider && styles.divider, style]
  const content = (
    <>
      {icon && <Icon glyph={icon} color={color} />}
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle" color={color} numberOfLines={2}>
          {title}
        </Text>
        {!!value && isValueStacked && <Text color="textMuted">{value}</Text>}
        {!!subtitle && (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && !isValueStacked && (
        <Text
          color="textMuted"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon glyph={ChevronRight} size={18} color="textMuted" />}
    </>
  )

  return props.onPress ? (
    <Touchable disabled={isDisabled} style={rowStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  )
}
