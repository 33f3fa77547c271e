import { useNavigation } from "@react-navigation/native"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import { fontScaleLimits } from "styles/theme"

import { styles } from "./styles"

type StackHeaderProps = {
  /** Without a title, the header is only a back button and has no divider. */
  title?: string
  /** One or two `IconButton`s. */
  actions?: ReactNode
  onBack?: () => void
}

export function StackHeader({ title, actions, onBack }: StackHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View style={[styles.header, title !== undefined && styles.divider]}>
      <View style={styles.side}>
        <IconButton
          icon={ChevronLeft}
          label={t("common.actions.back")}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      {!!title && (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  )
}
