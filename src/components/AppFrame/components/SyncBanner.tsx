import { useNavigation } from "@react-navigation/native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CloudOff from "lucide-react-native/icons/cloud-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useIsOnline } from "hooks/useIsOnline"
import { selectIsServerReachable } from "store/connection"
import { useAppSelector } from "store/hooks"
import { selectChanges, type QueuedChange } from "store/syncQueue"
import { colors, fontScaleLimits, tones } from "styles/theme"

import { styles } from "../styles"

type SyncStatus = { message: string; failedChange?: QueuedChange }

/** Returns undefined while the app is connected and nothing has failed. */
export function useSyncStatus(): SyncStatus | undefined {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const isServerReachable = useAppSelector(selectIsServerReachable)
  const changes = useAppSelector(selectChanges)
  const failedChanges = changes.filter(({ status }) => status !== "pending")
  const pendingCount = changes.length - failedChanges.length

  if (!isOnline || !isServerReachable) {
    const message =
      pendingCount > 0
        ? t("offline.offlineWithChanges", { count: pendingCount })
        : t(isOnline ? "offline.unreachable" : "offline.offline")
    return { message }
  }
  if (failedChanges.length > 0) {
    return {
      message: t("offline.syncFailed", { count: failedChanges.length }),
      failedChange: failedChanges[0],
    }
  }
  return undefined
}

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
