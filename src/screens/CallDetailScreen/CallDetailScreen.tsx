import Ellipsis from "lucide-react-native/icons/ellipsis"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "components/EmptyState/EmptyState"
import { IconButton } from "components/IconButton/IconButton"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useCallName } from "hooks/useCallName"
import type { StackScreenProps } from "navigation/routes"
import { useGetCallQuery } from "services/api"
import { toApiError } from "services/api/errors"

import { CallFooter } from "./components/CallFooter/CallFooter"
import { CallMenu } from "./components/CallMenu/CallMenu"
import { CallPanels } from "./components/CallPanels/CallPanels"
import { CallDetailSkeleton } from "./components/Skeletons/Skeletons"
import { PlaybackProvider } from "./playback/PlaybackProvider"

const pollingIntervalMs = 10_000

export function CallDetailScreen({
  navigation,
  route,
}: StackScreenProps<"CallDetail">) {
  const { t } = useTranslation()
  const { callId, startMs } = route.params
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const query = useGetCallQuery({ callId })

  const isDeleted = toApiError(query.error).code === "not_found"
  const detail = isDeleted ? undefined : query.currentData
  const call = detail?.call
  const name = useCallName(call)

  // The WebSocket can drop the event that ends the wait.
  const isWaiting =
    call?.status === "processing" || detail?.audioStatus === "preparing"
  useGetCallQuery(
    { callId },
    { pollingInterval: isWaiting ? pollingIntervalMs : 0 }
  )

  return (
    <>
      {/* The key resets the panels and the player when a notification or citation changes the route. */}
      <PlaybackProvider
        key={`${callId}:${startMs}`}
        callId={callId}
        initialPositionMs={startMs}
      >
        <Screen
          header={
            <StackHeader
              title={name || t("callDetail.title")}
              actions={
                call && (
                  <IconButton
                    icon={Ellipsis}
                    label={t("callDetail.actions.menu")}
                    onPress={() => setIsMenuOpen(true)}
                  />
                )
              }
            />
          }
          footer={
            detail &&
            detail.call.status !== "active" && <CallFooter detail={detail} />
          }
        >
          {isDeleted ? (
            <EmptyState
              icon={Trash}
              tone="neutral"
              title={t("callDetail.missing.title")}
              message={t("callDetail.missing.message")}
              action={{
                label: t("callDetail.missing.action"),
                onPress: () => navigation.goBack(),
              }}
            />
          ) : (
            <QueryView query={query} skeleton={<CallDetailSkeleton />}>
              {(data) => (
                <CallPanels
                  detail={data}
                  opensTranscript={startMs !== undefined}
                />
              )}
            </QueryView>
          )}
        </Screen>
      </PlaybackProvider>
      {/* `query.data` outlives the deletion, so the menu's sheet can finish closing. */}
      {query.data && (
        <CallMenu
          call={query.data.call}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  )
}
