import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, useState, type ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { useIsOnline } from "hooks/useIsOnline"

import { Composer } from "./components/Composer"
import { StarterQuestions, type ChatTopic } from "./components/StarterQuestions"
import { TurnView } from "./components/TurnView"
import { styles } from "./styles"
import type { Turn } from "./turns"
import type { CoachChatState } from "./useCoachChat"

type CoachChatProps = {
  chat: CoachChatState
  /** Selects the sample questions and the placeholder. */
  topic: ChatTopic
  /** Scrolls above the messages. */
  header?: ReactNode
  /** Follows the sample questions of an empty conversation. */
  emptyFooter?: ReactNode
  /** Precedes the suggested questions once the conversation has begun. */
  leadingChip?: ReactNode
}

/** A conversation with Coach: its messages, suggested questions and the composer. */
export function CoachChat({
  chat,
  topic,
  header,
  emptyFooter,
  leadingChip,
}: CoachChatProps) {
  const isOnline = useIsOnline()
  const listRef = useRef<FlashListRef<Turn>>(null)
  const [isLaidOut, setIsLaidOut] = useState(false)
  const lastTurn = chat.turns.at(-1)
  const suggestions = lastTurn?.answer?.suggestedQuestions ?? []

  const hasChips =
    !!lastTurn && (suggestions.length > 0 || !!leadingChip) && chat.draft === ""

  // The start of the turn, not the end of the list, so that a long answer is read from its top.
  const lastIndex = chat.turns.length - 1
  useEffect(() => {
    if (!isLaidOut || lastIndex < 0) return
    void listRef.current?.scrollToIndex({ index: lastIndex })
  }, [isLaidOut, lastIndex, lastTurn?.answer?.id, lastTurn?.error])

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.chat}
    >
      <FlashList
        ref={listRef}
        data={chat.turns}
        keyExtractor={(turn) => turn.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => setIsLaidOut(true)}
        contentContainerStyle={styles.messages}
        ListHeaderComponent={
          header ? <View style={styles.item}>{header}</View> : null
        }
        ListEmptyComponent={
          <View style={[styles.item, styles.starters]}>
            <StarterQuestions
              topic={topic}
              isDisabled={!isOnline}
              onSelect={chat.sendQuestion}
            >
              {emptyFooter}
            </StarterQuestions>
          </View>
        }
        renderItem={({ item: turn }) => (
          <View style={styles.item}>
            <TurnView
              turn={turn}
              onRetry={() => chat.sendQuestion(turn.text, turn.id)}
              onEdit={chat.editFailedQuestion}
            />
          </View>
        )}
      />
      {hasChips && (
        <ChipRow>
          {leadingChip}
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
