import Circle from "lucide-react-native/icons/circle"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { View } from "react-native"

import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"

import { styles } from "./styles"

type RadioCardProps = {
  title: string
  description?: string
  isSelected: boolean
  onPress: () => void
}

export function RadioCard({
  title,
  description,
  isSelected,
  onPress,
}: RadioCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {!!description && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <Icon
        glyph={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? "accent" : "border"}
      />
    </Touchable>
  )
}
