import { View } from "react-native"

import { Avatar } from "components/Avatar/Avatar"
import { CallStatusText } from "components/CallStatusText/CallStatusText"
import { Text } from "components/Text/Text"
import { useCallName } from "hooks/useCallName"
import { useIsShortScreen } from "hooks/useIsShortScreen"
import type { CallSession } from "store/activeCall"
import { fontScaleLimits } from "styles/theme"

import { styles } from "../styles"

const avatarSize = 96
const maxShortNameLength = 20

export function CallIdentity({ session }: { session: CallSession }) {
  const { contact } = session.call
  const name = useCallName(session.call)
  const isShortScreen = useIsShortScreen()
  const shortNameVariant = isShortScreen ? "title" : "display"

  return (
    <View style={styles.identity}>
      {!isShortScreen && (
        <View style={[styles.halo, styles.outerHalo]}>
          <View style={styles.halo}>
            <Avatar name={contact?.name} size={avatarSize} tone="contact" />
          </View>
        </View>
      )}
      <Text
        role="heading"
        variant={
          name.length > maxShortNameLength ? "subtitle" : shortNameVariant
        }
        color="textInverse"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {name}
      </Text>
      {!!contact?.company && (
        <Text
          color="textInverseMuted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {contact.company}
        </Text>
      )}
      <CallStatusText
        session={session}
        color="textInverse"
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.timer}
      />
    </View>
  )
}
