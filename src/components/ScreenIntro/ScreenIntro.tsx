import { View } from "react-native"

import { Text } from "components/Text/Text"
import { fontScaleLimits } from "styles/theme"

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
      <Text
        role="heading"
        variant={variant}
        maxFontSizeMultiplier={fontScaleLimits.heading}
      >
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  )
}
