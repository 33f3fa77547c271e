import { useNavigation } from "@react-navigation/native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CloudOff from "lucide-react-native/icons/cloud-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import type { QueuedChange } from "store/syncQueue"
import { colors, fontScaleLimits, tones } from "styles/theme"

import { styles } from "../styles"
import type { SyncStatus } from "../useSyncStatus"

type SyncBannerProps = { status: SyncStatus; topInset: number }

export function SyncBanner({ status, topInset }: SyncBannerProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { message, failedChange } = status
  const { text, tint } = tones[failedChange ? "warn" : "neutral"]
  useAnnouncement(message)

  function openChange({ kind, id }: QueuedChange) {
    if (kind === "contact") {
      navigation.navigate("Contacts")
    } else {
      navigation.navigate("CallDetail", { callId: id })
    }
  }

  return (
    <View style={{ paddingTop: topInset, backgroundColor: colors[tint] }}>
      <View style={styles.banner}>
        <Icon
          glyph={failedChange ? CircleAlert : CloudOff}
          size={14}
          color={text}
        />
        <Text
          role="status"
          variant="captionStrong"
          color={text}
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.bannerText}
        >
          {message}
        </Text>
        {failedChange && (
          <Button
            variant="link"
            isInBar
            label={t("offline.review")}
            onPress={() => openChange(failedChange)}
          />
        )}
      </View>
    </View>
  )
}
