import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import ChartLine from "lucide-react-native/icons/chart-line"
import Grip from "lucide-react-native/icons/grip"
import History from "lucide-react-native/icons/history"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { TabParamList } from "navigation/routes"
import { fontScaleLimits, sizes, spacing } from "styles/theme"

import { styles } from "./styles"

const tabIcons: Record<keyof TabParamList, IconGlyph> = {
  Calls: History,
  Keypad: Grip,
  Insights: ChartLine,
  Coach: MessageCircle,
  Team: Users,
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList
        const isSelected = index === state.index

        function selectTab() {
          const event = navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
          })
          if (!isSelected && !event.defaultPrevented) navigation.navigate(name)
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon
              glyph={tabIcons[name]}
              size={sizes.iconLarge}
              color={isSelected ? "accent" : "textMuted"}
            />
            <Text
              variant="tag"
              color={isSelected ? "text" : "textMuted"}
              numberOfLines={1}
              maxFontSizeMultiplier={fontScaleLimits.compact}
              style={!isSelected && styles.inactiveLabel}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
