import type { ReactNode } from "react"
import { View, type StyleProp, type ViewStyle } from "react-native"

import { Text } from "components/Text/Text"

import { styles } from "./styles"

type SectionLabelProps = {
  label: string
  trailing?: ReactNode
  style?: StyleProp<ViewStyle>
}

/** Brings the vertical space that separates a section from the previous one. */
export function SectionLabel({ label, trailing, style }: SectionLabelProps) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="label" color="textMuted">
        {label}
      </Text>
      {trailing}
    </View>
  )
}
