import AudioLines from "lucide-react-native/icons/audio-lines"
import BookUser from "lucide-react-native/icons/book-user"
import MessageCircle from "lucide-react-native/icons/message-circle"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Smartphone from "lucide-react-native/icons/smartphone"
import User from "lucide-react-native/icons/user"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BulletIcon } from "components/BulletIcon/BulletIcon"
import { Screen, ScrollContent } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"
import { Text } from "components/Text/Text"

import { styles } from "./styles"

const topics = [
  { key: "account", icon: User },
  { key: "contacts", icon: BookUser },
  { key: "calls", icon: AudioLines },
  { key: "coaching", icon: MessageCircle },
  { key: "devices", icon: Smartphone },
  { key: "team", icon: Users },
  { key: "control", icon: ShieldCheck },
] as const

export function PrivacyScreen() {
  const { t } = useTranslation()

  return (
    <Screen header={<StackHeader title={t("settings.privacy.title")} />}>
      <ScrollContent>
        <Text style={styles.message}>{t("settings.privacy.message")}</Text>
        {topics.map(({ key, icon }) => (
          <View key={key} style={styles.topic}>
            <BulletIcon glyph={icon} color="accent" />
            <View style={styles.topicText}>
              <Text role="heading" variant="rowTitle">
                {t(`settings.privacy.topics.${key}.title`)}
              </Text>
              <Text variant="small" color="textMuted">
                {t(`settings.privacy.topics.${key}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  )
}
