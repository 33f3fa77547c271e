import LockKeyhole from "lucide-react-native/icons/lock-keyhole"
import { useTranslation } from "react-i18next"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { EmptyState } from "components/EmptyState/EmptyState"
import { Screen } from "components/Screen/Screen"

/** Shown when the encrypted storage cannot be opened, so it has no store. */
export function LaunchErrorScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation()

  return (
    <SafeAreaProvider>
      <Screen>
        <EmptyState
          icon={LockKeyhole}
          tone="warn"
          title={t("offline.storageError.title")}
          message={t("offline.storageError.message")}
          action={{ label: t("common.actions.retry"), onPress: onRetry }}
        />
      </Screen>
    </SafeAreaProvider>
  )
}
