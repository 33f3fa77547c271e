import type { NotificationAndroid } from "@notifee/react-native"
import { colors } from "styles/theme"

export const androidNotificationDefaults: NotificationAndroid = {
  // A drawable in android/app/src/main/res.
  smallIcon: "ic_notification",
  color: colors.accent,
  // Without this action a tap does not open the app.
  pressAction: { id: "default" },
}
