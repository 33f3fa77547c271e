import { ScrollView, View } from "react-native"

import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { fontScaleLimits } from "styles/theme"

import { styles } from "./styles"

type UnderlineTabsProps<Value> = {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>) {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text
                variant={isSelected ? "smallStrong" : "small"}
                color={isSelected ? "accent" : "textMuted"}
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {option.label}
              </Text>
            </Touchable>
          )
        })}
      </ScrollView>
    </View>
  )
}
