import { ScrollView, View } from "react-native"

import { Button } from "components/Button/Button"
import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { useIsShortScreen } from "hooks/useIsShortScreen"
import { colors, tones, type Tone } from "styles/theme"

import { styles } from "./styles"

type EmptyStateProps = {
  icon: IconGlyph
  title: string
  message?: string
  action?: {
    label: string
    onPress: () => void
    icon?: IconGlyph
    isLoading?: boolean
  }
  tone?: Tone
  /** For one section of a screen: smaller, and it does not fill or scroll. */
  isCompact?: boolean
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = "accent",
  isCompact = false,
}: EmptyStateProps) {
  const { text, tint } = tones[tone]
  const hasSmallIllustration = useIsShortScreen() || isCompact
  const tintStyle = { backgroundColor: colors[tint] }
  const content = (
    <>
      <View
        style={[
          styles.illustration,
          hasSmallIllustration && styles.compactIllustration,
        ]}
      >
        <View style={[styles.halo, tintStyle]} />
        <View style={[styles.circle, tintStyle]}>
          <Icon
            glyph={icon}
            size={hasSmallIllustration ? 24 : 40}
            color={text}
          />
        </View>
      </View>
      <Text
        role="heading"
        variant={isCompact ? "rowTitle" : "subtitle"}
        align="center"
      >
        {title}
      </Text>
      {!!message && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <Button
          {...action}
          variant={isCompact ? "secondary" : "primary"}
          size={isCompact ? "small" : "regular"}
          style={styles.action}
        />
      )}
    </>
  )

  return isCompact ? (
    <View style={styles.content}>{content}</View>
  ) : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.filling]}
    >
      {content}
    </ScrollView>
  )
}
