import { View, type StyleProp, type ViewStyle } from "react-native"

import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { fontScaleLimits } from "styles/theme"

import { styles } from "./styles"

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  style?: StyleProp<ViewStyle>
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? "smallStrong" : "small"}
                color={isSelected ? "text" : "textMuted"}
                align="center"
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
