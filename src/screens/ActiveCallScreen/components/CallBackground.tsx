import { StyleSheet, View } from "react-native"
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg"

import { colors } from "styles/theme"

export function CallBackground() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="callBackground" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.callBackgroundTop} />
            <Stop offset="0.6" stopColor={colors.callBackgroundBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#callBackground)" />
      </Svg>
    </View>
  )
}
