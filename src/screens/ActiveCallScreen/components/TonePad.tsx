import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CallButton } from "components/CallButton/CallButton"
import { CallStatusText } from "components/CallStatusText/CallStatusText"
import { DialPad } from "components/DialPad/DialPad"
import { Text } from "components/Text/Text"
import { useToast } from "components/Toast/useToast"
import { Touchable } from "components/Touchable/Touchable"
import { useAndroidBackButton } from "hooks/useAndroidBackButton"
import { useCallName } from "hooks/useCallName"
import { getErrorText } from "services/api/errors"
import { useCallController } from "services/call/CallControllerContext"
import type { CallSession } from "store/activeCall"
import { fontScaleLimits } from "styles/theme"

import { styles } from "../styles"

type TonePadProps = { session: CallSession; onClose(): void }

const visibleDigitCount = 12

/** Sends DTMF digits, as to a phone menu. */
export function TonePad({ session, onClose }: TonePadProps) {
  const { t } = useTranslation()
  useAndroidBackButton(onClose)
  const { showErrorToast } = useToast()
  const callController = useCallController()
  const name = useCallName(session.call)
  const [digits, setDigits] = useState("")

  function sendDigit(digit: string) {
    setDigits((previousDigits) =>
      (previousDigits + digit).slice(-visibleDigitCount)
    )
    callController
      .sendDigits(digit)
      .catch((error) => showErrorToast(getErrorText(error)))
  }

  return (
    <View style={styles.tonePad}>
      <View style={styles.toneDisplay}>
        <Text
          role="heading"
          variant="display"
          color="textInverse"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {digits || name}
        </Text>
        <CallStatusText session={session} color="textInverseMuted" />
      </View>
      <DialPad
        isDark
        onKeyPress={sendDigit}
        renderControls={(keySize) => [
          null,
          <CallButton
            variant="hangUp"
            label={t("activeCall.hangUp")}
            size={keySize}
            onPress={() => callController.hangUp()}
          />,
          <Touchable
            aria-label={t("activeCall.hideKeypad")}
            onPress={() => onClose()}
            style={styles.hideButton}
          >
            <Text
              variant="rowTitle"
              color="textInverse"
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {t("activeCall.hide")}
            </Text>
          </Touchable>,
        ]}
      />
    </View>
  )
}
