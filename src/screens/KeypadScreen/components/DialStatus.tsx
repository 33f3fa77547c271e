import { useNavigation } from "@react-navigation/native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import Mail from "lucide-react-native/icons/mail"
import MicOff from "lucide-react-native/icons/mic-off"
import Siren from "lucide-react-native/icons/siren"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"

import { useIsOnline } from "hooks/useIsOnline"
import { useMicrophonePermission } from "hooks/useMicrophonePermission"
import { useSignedInUser } from "hooks/useSignedInUser"

import type { Dialer } from "../useDialer"
import { MatchCard } from "./MatchCard"
import { StatusCard } from "./StatusCard"

type StatusName =
  "emergency" | "microphone" | "offline" | "invalid" | "verifyEmail"

/** Shows the most important thing to know before pressing Call. */
export function DialStatus({ dialer }: { dialer: Dialer }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const microphone = useMicrophonePermission()
  const { needsEmailVerification } = useSignedInUser()

  const getTexts = (name: StatusName) => ({
    title: t(`keypad.${name}.title`),
    message: t(`keypad.${name}.message`),
  })

  if (dialer.isEmergency) {
    return <StatusCard {...getTexts("emergency")} tone="warn" icon={Siren} />
  }
  if (microphone.status === "denied") {
    const action = {
      label: t("keypad.microphone.action"),
      spokenLabel: t("keypad.microphone.actionLabel"),
      onPress: microphone.openSettings,
    }
    return (
      <StatusCard
        {...getTexts("microphone")}
        tone="warn"
        icon={MicOff}
        action={action}
      />
    )
  }
  if (!isOnline) {
    return <StatusCard {...getTexts("offline")} tone="neutral" icon={WifiOff} />
  }
  if (dialer.isInvalid) {
    return (
      <StatusCard {...getTexts("invalid")} tone="poor" icon={CircleAlert} />
    )
  }
  if (needsEmailVerification) {
    const action = {
      label: t("keypad.verifyEmail.action"),
      onPress: () => navigation.navigate("VerifyEmail"),
    }
    return (
      <StatusCard
        {...getTexts("verifyEmail")}
        tone="accent"
        icon={Mail}
        action={action}
      />
    )
  }
  return dialer.contact ? <MatchCard contact={dialer.contact} /> : null
}
