import { View } from "react-native"

import { Text } from "components/Text/Text"

import { styles } from "./styles"

type ScreenIntroProps = {
  title: string
  message: string
  variant?: "title" | "display"
}

/** The large heading and its explanation at the top of a form. */
export function ScreenIntro({
  title,
  message,
  variant = "title",
}: ScreenIntroProps) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant={variant} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  )
}
