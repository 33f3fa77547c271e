import { View } from "react-native"

import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"

import { styles } from "../styles"

export type PromptLinkProps = {
  prompt: string
  label: string
  onPress: () => void
}

/** A question and the link that answers it, at the bottom of a form. */
export function PromptLink({ prompt, label, onPress }: PromptLinkProps) {
  return (
    <View style={styles.row}>
      <Text color="textMuted" align="center">
        {prompt}
      </Text>
      <Touchable role="link" onPress={onPress} style={styles.link}>
        <Text variant="bodyStrong" color="accent" align="center">
          {label}
        </Text>
      </Touchable>
    </View>
  )
}
