import Ellipsis from "lucide-react-native/icons/ellipsis"
import Grip from "lucide-react-native/icons/grip"
import MicOff from "lucide-react-native/icons/mic-off"
import Volume2 from "lucide-react-native/icons/volume-2"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CallButton } from "components/CallButton/CallButton"
import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useIsShortScreen } from "hooks/useIsShortScreen"
import { useCallController } from "services/call/CallControllerContext"
import { useServices } from "services/device/ServicesContext"
import type { CallSession } from "store/activeCall"
import { fontScaleLimits, sizes } from "styles/theme"

import { styles } from "../styles"

const compactButtonSize = 58

function useButtonSize() {
  return useIsShortScreen() ? compactButtonSize : sizes.keypadKey
}

type ControlButtonProps = {
  icon: IconGlyph
  label: string
  /** Makes the button a switch. */
  isOn?: boolean
  isDisabled?: boolean
  onPress(): void
}

function ControlButton({
  icon,
  label,
  isOn,
  isDisabled,
  onPress,
}: ControlButtonProps) {
  const { haptics } = useServices()
  const size = useButtonSize()

  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      disabled={isDisabled}
      onPressIn={() => haptics.playTick()}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View
        style={[
          styles.controlCircle,
          isOn && styles.activeControlCircle,
          { width: size, height: size },
        ]}
      >
        <Icon
          glyph={icon}
          size={size * 0.36}
          color={isOn ? "callBackgroundBottom" : "textInverse"}
        />
      </View>
      <Text
        variant="small"
        color="textInverse"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {label}
      </Text>
    </Touchable>
  )
}

type CallControlsProps = {
  session: CallSession
  onOpenTonePad(): void
  onOpenMenu(): void
}

export function CallControls({
  session,
  onOpenTonePad,
  onOpenMenu,
}: CallControlsProps) {
  const { t } = useTranslation()
  const callController = useCallController()
  const isShortScreen = useIsShortScreen()
  const buttonSize = useButtonSize()
  const { call, isMuted, isSpeakerOn } = session

  return (
    <View style={[styles.controls, isShortScreen && styles.compactControls]}>
      <View style={styles.controlRow}>
        <ControlButton
          icon={MicOff}
          label={t("activeCall.mute")}
          isOn={isMuted}
          onPress={() => callController.setMuted(!isMuted)}
        />
        <ControlButton
          icon={Grip}
          label={t("activeCall.keypad")}
          isDisabled={call.state !== "live"}
          onPress={onOpenTonePad}
        />
        <ControlButton
          icon={Volume2}
          label={t("activeCall.speaker")}
          isOn={isSpeakerOn}
          onPress={() => callController.setSpeakerOn(!isSpeakerOn)}
        />
        <ControlButton
          icon={Ellipsis}
          label={t("activeCall.more")}
          onPress={onOpenMenu}
        />
      </View>
      <CallButton
        variant="hangUp"
        label={t("activeCall.hangUp")}
        size={buttonSize}
        onPress={() => callController.hangUp()}
      />
    </View>
  )
}
