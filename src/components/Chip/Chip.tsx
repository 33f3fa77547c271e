import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useContext, useEffect, useState } from "react"
import { View, type LayoutRectangle } from "react-native"

import { ChipRowContext } from "components/ChipRow/ChipRowContext"
import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable, type TouchableProps } from "components/Touchable/Touchable"

import { styles } from "./styles"

type ChipProps = Omit<TouchableProps, "children" | "disabled"> & {
  label: string
  icon?: IconGlyph
  /** Makes the chip a radio button, unless it opens a menu. */
  isSelected?: boolean
  hasMenu?: boolean
  isDisabled?: boolean
}

export function Chip({
  label,
  icon,
  isSelected,
  hasMenu = false,
  isDisabled,
  style,
  ...props
}: ChipProps) {
  const isRadio = isSelected !== undefined && !hasMenu
  const color = isSelected ? "accent" : "textMuted"

  const centerChip = useContext(ChipRowContext)
  const [layout, setLayout] = useState<LayoutRectangle>()
  useEffect(() => {
    if (isSelected && layout) centerChip?.(layout)
  }, [isSelected, layout, centerChip])

  return (
    <Touchable
      role={isRadio ? "radio" : "button"}
      aria-checked={isRadio ? isSelected : undefined}
      disabled={isDisabled}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon glyph={icon} size={16} color="accent" />}
        <Text
          variant={isSelected ? "smallStrong" : "small"}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {hasMenu && <Icon glyph={ChevronDown} size={14} color={color} />}
      </View>
    </Touchable>
  )
}
