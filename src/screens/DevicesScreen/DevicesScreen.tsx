import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { QueryView } from "components/QueryView/QueryView"
import { Screen, ScrollContent } from "components/Screen/Screen"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { StackHeader } from "components/StackHeader/StackHeader"
import { Text } from "components/Text/Text"
import {
  useListAuthSessionsQuery,
  useRevokeAuthSessionMutation,
  type AuthSession,
} from "services/api"

import { DeviceRow } from "./components/DeviceRow"
import { styles } from "./styles"

function sortCurrentFirst(sessions: AuthSession[]) {
  return [...sessions].sort(
    (first, second) => Number(second.isCurrent) - Number(first.isCurrent)
  )
}

export function DevicesScreen() {
  const { t } = useTranslation()
  const query = useListAuthSessionsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  })
  const [revokeSession] = useRevokeAuthSessionMutation()
  const [selectedSession, setSelectedSession] = useState<AuthSession>()

  return (
    <Screen header={<StackHeader title={t("settings.devices.title")} />}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {({ items }) => (
          <ScrollContent style={styles.content}>
            {sortCurrentFirst(items).map((session) => (
              <DeviceRow
                key={session.id}
                session={session}
                onSignOut={() => setSelectedSession(session)}
              />
            ))}
            <Text variant="small" color="textMuted" style={styles.message}>
              {t("settings.devices.message")}
            </Text>
          </ScrollContent>
        )}
      </QueryView>
      <ConfirmRequestSheet
        isOpen={!!selectedSession}
        title={t("settings.devices.confirmTitle")}
        message={t("settings.devices.confirmMessage", {
          name: selectedSession?.deviceName,
        })}
        confirmLabel={t("settings.devices.confirm")}
        successText={t("settings.devices.signedOut")}
        sendRequest={async () =>
          selectedSession &&
          revokeSession({ sessionId: selectedSession.id }).unwrap()
        }
        onClose={() => setSelectedSession(undefined)}
      />
    </Screen>
  )
}
