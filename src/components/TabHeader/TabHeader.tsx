import { useNavigation } from "@react-navigation/native"
import BookUser from "lucide-react-native/icons/book-user"
import Settings from "lucide-react-native/icons/settings"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import { fontScaleLimits } from "styles/theme"

import { styles } from "./styles"

type TabHeaderProps = {
  title?: string
  /** Takes the position of the title. */
  children?: ReactNode
  /** `IconButton`s, shown before Contacts and Settings. */
  actions?: ReactNode
}

export function TabHeader({ title, children, actions }: TabHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {children ?? (
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
      <IconButton
        variant="surface"
        icon={BookUser}
        label={t("common.contacts")}
        onPress={() => navigation.navigate("Contacts")}
      />
      <IconButton
        variant="surface"
        icon={Settings}
        label={t("common.settings")}
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  )
}
