import MessageCircleOff from "lucide-react-native/icons/message-circle-off"
import { useTranslation } from "react-i18next"

import { CoachChat } from "components/CoachChat/CoachChat"
import { useCoachChat } from "components/CoachChat/useCoachChat"
import { DiscardGuard } from "components/DiscardGuard/DiscardGuard"
import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"
import type { StackScreenProps } from "navigation/routes"

import { ChatSkeleton } from "./components/ChatSkeleton"
import { SubjectCard } from "./components/SubjectCard"

export function CoachThreadScreen({
  navigation,
  route: { params },
}: StackScreenProps<"CoachThread">) {
  const { t } = useTranslation()
  const chat = useCoachChat({ mode: "coach", ...params })
  const mode = chat.thread?.mode ?? "coach"
  const callId = params.callId ?? chat.thread?.callId
  const callTopic = params.segmentStartMs === undefined ? "call" : "segment"

  function renderChat() {
    return (
      <CoachChat
        chat={chat}
        topic={callId ? callTopic : mode}
        header={
          !!callId && (
            <SubjectCard callId={callId} startMs={params.segmentStartMs} />
          )
        }
      />
    )
  }

  function renderContent() {
    if (chat.isDeleted) {
      return (
        <EmptyState
          icon={MessageCircleOff}
          tone="neutral"
          title={t("coach.deleted.title")}
          message={t("coach.deleted.message")}
          action={{
            label: t("common.actions.back"),
            onPress: () => navigation.goBack(),
          }}
        />
      )
    }
    if (!params.threadId) return renderChat()
    return (
      <QueryView query={chat.query} skeleton={<ChatSkeleton />}>
        {renderChat}
      </QueryView>
    )
  }

  return (
    <Screen header={<StackHeader title={t(`coach.modes.${mode}`)} />}>
      {renderContent()}
      <DiscardGuard hasChanges={chat.hasUnsentText && !chat.isDeleted} />
    </Screen>
  )
}
