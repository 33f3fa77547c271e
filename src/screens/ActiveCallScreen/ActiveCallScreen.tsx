import { useIsFocused } from "@react-navigation/native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StatusBar, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "components/IconButton/IconButton"
import { RecordingIndicator } from "components/RecordingIndicator/RecordingIndicator"
import type { StackScreenProps } from "navigation/routes"
import { selectCallSession } from "store/activeCall"
import { useAppSelector } from "store/hooks"

import { CallBackground } from "./components/CallBackground"
import { CallControls } from "./components/CallControls"
import { CallIdentity } from "./components/CallIdentity"
import { CallNotices } from "./components/CallNotices"
import { MoreSheets } from "./components/MoreSheets"
import { TalkMeter } from "./components/TalkMeter"
import { TonePad } from "./components/TonePad"
import { styles } from "./styles"

export function ActiveCallScreen({
  navigation,
}: StackScreenProps<"ActiveCall">) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const [isTonePadOpen, setIsTonePadOpen] = useState(false)
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  // The last session stays on screen during the transition to Call Detail.
  const currentSession = useAppSelector(selectCallSession)
  const [session, setSession] = useState(currentSession)
  if (currentSession && currentSession !== session) {
    setSession(currentSession)
  }

  const hasEnded = !currentSession
  const callId = session?.call.id
  useEffect(() => {
    if (!hasEnded || !isFocused) {
      return
    }
    if (callId) {
      navigation.replace("CallDetail", { callId })
    } else {
      navigation.goBack()
    }
  }, [hasEnded, isFocused, callId, navigation])

  if (!session) {
    return null
  }
  const { call } = session

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <CallBackground />
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.header}>
        <IconButton
          icon={ChevronDown}
          color="textInverse"
          label={t("activeCall.minimize")}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.indicator}>
          <RecordingIndicator call={call} />
        </View>
      </View>

      {isTonePadOpen ? (
        <TonePad session={session} onClose={() => setIsTonePadOpen(false)} />
      ) : (
        <>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <CallIdentity session={session} />
            <CallNotices session={session} />
            {call.recordingState === "recording" && (
              <TalkMeter contactName={call.contact?.name} />
            )}
          </ScrollView>
          <CallControls
            session={session}
            onOpenTonePad={() => setIsTonePadOpen(true)}
            onOpenMenu={() => setIsMenuOpen(true)}
          />
        </>
      )}
      <MoreSheets
        call={call}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  )
}
