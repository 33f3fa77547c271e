import Circle from "lucide-react-native/icons/circle"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "components/Card/Card"
import { Icon } from "components/Icon/Icon"
import { ScrollContent } from "components/Screen/Screen"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Skeleton } from "components/Skeleton/Skeleton"
import { Spinner } from "components/Spinner/Spinner"
import { Text } from "components/Text/Text"
import type { Call, CallState } from "services/api"
import { sizes } from "styles/theme"

import { OutcomeChips } from "../OutcomeChips/OutcomeChips"
import { ParagraphSkeletonBlocks } from "../Skeletons/Skeletons"
import { styles } from "./styles"

const stages = [
  { name: "recording", state: "ended" },
  { name: "transcript", state: "transcribing" },
  { name: "feedback", state: "analysing" },
] as const satisfies { name: string; state: CallState }[]

const stageIcons = {
  done: <Icon glyph={CircleCheck} size={sizes.iconLarge} color="goodText" />,
  running: <Spinner size={sizes.iconLarge} />,
  waiting: <Icon glyph={Circle} size={sizes.iconLarge} color="border" />,
}

function getStageProgress(index: number, runningIndex: number) {
  if (index === runningIndex) return "running"
  return index < runningIndex ? "done" : "waiting"
}

export function ProcessingPanel({ call }: { call: Call }) {
  const { t } = useTranslation()
  const runningIndex = stages.findIndex(({ state }) => state === call.state)

  return (
    <ScrollContent>
      <Card tone="accent" aria-live="polite" style={styles.card}>
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {t("callDetail.processing.title")}
          </Text>
          <Text variant="small" color="textMuted">
            {t("callDetail.processing.message")}
          </Text>
        </View>
        {stages.map(({ name }, index) => {
          const progress = getStageProgress(index, runningIndex)
          return (
            <View key={name} style={styles.stage}>
              {stageIcons[progress]}
              <Text
                variant="bodyStrong"
                color={progress === "waiting" ? "textMuted" : "text"}
                style={styles.stageName}
              >
                {t(`callDetail.processing.${name}.${progress}`)}
              </Text>
            </View>
          )
        })}
      </Card>
      <OutcomeChips call={call} />
      {(["landed", "refine", "nextSteps"] as const).map((section) => (
        <View key={section}>
          <SectionLabel label={t(`callDetail.feedback.${section}`)} />
          <Skeleton style={styles.paragraph}>
            <ParagraphSkeletonBlocks />
          </Skeleton>
        </View>
      ))}
    </ScrollContent>
  )
}
