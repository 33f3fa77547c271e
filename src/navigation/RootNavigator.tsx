import { TrueSheetProvider } from "@lodev09/react-native-true-sheet"
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native"
import { StatusBar } from "react-native"

import { AppFrame } from "components/AppFrame/AppFrame"
import { ToastProvider } from "components/Toast/ToastProvider"
import { colors } from "styles/theme"

import { navigationRef } from "./navigationRef"
import { StackNavigator } from "./StackNavigator"

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.background,
    text: colors.text,
    border: colors.divider,
  },
}

export function RootNavigator() {
  return (
    <TrueSheetProvider>
      <ToastProvider>
        <StatusBar barStyle="dark-content" />
        <NavigationContainer
          ref={navigationRef}
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
        >
          <AppFrame>
            <StackNavigator />
          </AppFrame>
        </NavigationContainer>
      </ToastProvider>
    </TrueSheetProvider>
  )
}
