import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { StatusBar, View } from "react-native"

import { CallStatusText } from "components/CallStatusText/CallStatusText"
import { RecordingIndicator } from "components/RecordingIndicator/RecordingIndicator"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { selectCallSession } from "store/activeCall"
import { useAppSelector } from "store/hooks"
import { fontScaleLimits } from "styles/theme"

import { styles } from "../styles"

export function ReturnToCallBar({ topInset }: { topInset: number }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const session = useAppSelector(selectCallSession)
  if (!session) {
    return null
  }

  return (
    <View style={[styles.callBar, { paddingTop: topInset }]}>
      <StatusBar barStyle="light-content" />
      <Touchable
        onPress={() =>
          navigation.navigate("ActiveCall", undefined, { pop: true })
        }
        style={styles.callBarContent}
      >
        <View style={styles.filling}>
          <Text
            variant="smallStrong"
            color="textInverse"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {t("activeCall.returnToCall")}
          </Text>
          <CallStatusText
            session={session}
            variant="caption"
            color="textInverseMuted"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          />
        </View>
        <RecordingIndicator call={session.call} isCompact />
      </Touchable>
    </View>
  )
}
