import { useRef, type ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { useIsOnline } from "hooks/useIsOnline"
import { spacing } from "styles/theme"

import { Composer } from "./components/Composer"
import { StarterQuestions, type ChatTopic } from "./components/StarterQuestions"
import { TurnView } from "./components/TurnView"
import { styles } from "./styles"
import type { CoachChatState } from "./useCoachChat"

type CoachChatProps = {
  chat: CoachChatState
  /** Selects the sample questions and the placeholder. */
  topic: ChatTopic
  /** Scrolls above the messages. */
  header?: ReactNode
  /** Follows the sample questions of an empty conversation. */
  emptyFooter?: ReactNode
}

/** A conversation with Coach: its messages, suggested questions and the composer. */
export function CoachChat({
  chat,
  topic,
  header,
  emptyFooter,
}: CoachChatProps) {
  const isOnline = useIsOnline()
  const scrollRef = useRef<ScrollView>(null)
  const lastTurnOffset = useRef(0)
  const lastTurn = chat.turns.at(-1)
  const suggestions = lastTurn?.answer?.suggestedQuestions ?? []

  // The start of the turn, not the end of the list, so that a long answer is read from its top.
  function scrollToLastTurn() {
    const y = lastTurn ? Math.max(lastTurnOffset.current - spacing.md, 0) : 0
    scrollRef.current?.scrollTo({ y })
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.chat}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onContentSizeChange={scrollToLastTurn}
        contentContainerStyle={styles.messages}
      >
        {header}
        {!lastTurn && (
          <StarterQuestions
            topic={topic}
            isDisabled={!isOnline}
            onSelect={chat.sendQuestion}
          >
            {emptyFooter}
          </StarterQuestions>
        )}
        {chat.turns.map((turn) => (
          <View
            key={turn.id}
            onLayout={({ nativeEvent }) => {
              if (turn !== lastTurn) return
              lastTurnOffset.current = nativeEvent.layout.y
              scrollToLastTurn()
            }}
          >
            <TurnView
              turn={turn}
              onRetry={() => chat.sendQuestion(turn.text, turn.id)}
              onEdit={chat.editFailedQuestion}
            />
          </View>
        ))}
      </ScrollView>
      {suggestions.length > 0 && chat.draft === "" && (
        <ChipRow>
          {suggestions.map((question) => (
            <Chip
              key={question}
              label={question}
              isDisabled={!isOnline}
              onPress={() => chat.sendQuestion(question)}
            />
          ))}
        </ChipRow>
      )}
      <Composer
        topic={topic}
        value={chat.draft}
        isOnline={isOnline}
        isAnswering={chat.isAnswering}
        onChangeText={chat.setDraft}
        onSend={chat.sendDraft}
      />
    </KeyboardAvoidingView>
  )
}
