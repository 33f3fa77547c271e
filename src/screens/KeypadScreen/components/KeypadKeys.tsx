import Delete from "lucide-react-native/icons/delete"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { CallButton } from "components/CallButton/CallButton"
import { DialPad } from "components/DialPad/DialPad"
import { IconButton } from "components/IconButton/IconButton"
import { useToast } from "components/Toast/useToast"
import { useRegion } from "hooks/useRegion"
import { useServices } from "services/device/ServicesContext"
import { parsePhoneInput, toDialString } from "utils/phoneNumber"

import type { Dialer } from "../useDialer"

/** Paste on an empty Keypad, and Ext. once the number is complete. */
function SecondaryButton({ dialer }: { dialer: Dialer }) {
  const { t } = useTranslation()
  const { showErrorToast } = useToast()
  const { clipboard } = useServices()
  const region = useRegion()

  async function pasteNumber() {
    const text = await clipboard.readText()
    const number = parsePhoneInput(text, region)
    if (number) {
      dialer.setNumber(number)
    } else if (toDialString(text)) {
      dialer.setText(text)
    } else {
      showErrorToast(t("keypad.nothingToPaste"))
    }
  }

  if (!dialer.dialString) {
    return (
      <Button
        variant="link"
        isInBar
        label={t("keypad.paste")}
        onPress={pasteNumber}
      />
    )
  }
  if (!dialer.number || dialer.dialString.includes("x")) {
    return null
  }
  return (
    <Button
      variant="link"
      isInBar
      label={t("keypad.extension")}
      aria-label={t("keypad.addExtension")}
      onPress={() => dialer.setText(`${dialer.dialString}x`)}
    />
  )
}

export function KeypadKeys({ dialer }: { dialer: Dialer }) {
  const { t } = useTranslation()
  const { dialString, setText } = dialer

  return (
    <DialPad
      hasPlusKey
      onKeyPress={(key) => setText(dialString + key)}
      renderControls={(keySize) => [
        <SecondaryButton dialer={dialer} />,
        <CallButton
          variant="dial"
          label={t("keypad.call")}
          size={keySize}
          isLoading={dialer.isStarting}
          isDisabled={!dialer.canCall}
          onPress={dialer.pressCall}
        />,
        !!dialString && (
          <IconButton
            icon={Delete}
            color="textMuted"
            size={keySize}
            label={t("keypad.deleteDigit")}
            accessibilityHint={t("keypad.deleteHint")}
            onPress={() => setText(dialString.slice(0, -1))}
            onLongPress={() => setText("")}
          />
        ),
      ]}
    />
  )
}
