import RotateCw from "lucide-react-native/icons/rotate-cw"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { FadeIn } from "components/FadeIn/FadeIn"
import { Notice } from "components/Notice/Notice"
import { Text } from "components/Text/Text"
import type { CoachMessage } from "services/api"
import { getErrorText } from "services/api/errors"

import type { Turn } from "../turns"
import { CitationCard } from "./CitationCard"
import { styles } from "./styles"
import { TypingIndicator } from "./TypingIndicator"

const amountPattern = /([$€£]\d+(?:[,.]\d+)*[kKmM]?)/

type TurnViewProps = { turn: Turn; onRetry: () => void; onEdit: () => void }

export function TurnView(props: TurnViewProps) {
  return (
    <View style={styles.turn}>
      <View style={[styles.bubble, styles.question]}>
        <Text selectable color="textInverse">
          {props.turn.text}
        </Text>
      </View>
      <Reply {...props} />
    </View>
  )
}

function Reply({ turn, onRetry, onEdit }: TurnViewProps) {
  const { t } = useTranslation()
  if (turn.answer) return <Answer message={turn.answer} />
  if (!turn.isPending) {
    return (
      <Text variant="caption" color="textMuted">
        {t("coach.answerRemoved")}
      </Text>
    )
  }
  if (!turn.error) return <TypingIndicator />

  const isTimeout = turn.error.code === "timeout"
  return (
    <Notice
      message={getErrorText(isTimeout ? { code: "coach_busy" } : turn.error)}
    >
      <View style={styles.failureActions}>
        <Button
          size="small"
          icon={RotateCw}
          label={t("common.actions.retry")}
          onPress={onRetry}
        />
        <Button
          size="small"
          variant="secondary"
          label={t("common.actions.edit")}
          onPress={onEdit}
        />
      </View>
    </Notice>
  )
}

function Answer({ message }: { message: CoachMessage }) {
  return (
    <FadeIn style={styles.turn}>
      <View style={[styles.bubble, styles.answer]}>
        <Text selectable>
          {/* `split` puts each captured amount at an odd index. */}
          {message.text.split(amountPattern).map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} variant="bodyStrong">
                {part}
              </Text>
            )
          )}
        </Text>
      </View>
      {message.citations.map((citation, index) => (
        <CitationCard key={index} citation={citation} />
      ))}
    </FadeIn>
  )
}
