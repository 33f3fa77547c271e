import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { CoachMode } from "services/api"

import { styles } from "./styles"

export type ChatTopic = CoachMode | "call" | "segment"

const questionKeys = ["first", "second", "third"] as const

type StarterQuestionsProps = {
  topic: ChatTopic
  isDisabled: boolean
  onSelect: (question: string) => void
  children?: ReactNode
}

export function StarterQuestions({
  topic,
  isDisabled,
  onSelect,
  children,
}: StarterQuestionsProps) {
  const { t } = useTranslation()
  const questions = questionKeys.map((key) =>
    t(`coach.starters.${topic}.${key}`)
  )

  return (
    <>
      {(topic === "coach" || topic === "memory") && (
        <View style={styles.introduction}>
          <Text role="heading" variant="subtitle">
            {t(`coach.starters.${topic}.title`)}
          </Text>
          <Text color="textMuted">{t(`coach.starters.${topic}.message`)}</Text>
        </View>
      )}
      <View style={styles.starters}>
        <Text role="heading" variant="label" color="textMuted">
          {t("coach.tryAsking")}
        </Text>
        {questions.map((question) => (
          <Touchable
            key={question}
            disabled={isDisabled}
            onPress={() => onSelect(question)}
            style={styles.starter}
          >
            <Text style={styles.filling}>{question}</Text>
            <Icon glyph={ArrowUpRight} size={16} color="accent" />
          </Touchable>
        ))}
      </View>
      {children}
    </>
  )
}
