import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import { useTranslation } from "react-i18next"

import { Card } from "components/Card/Card"
import { IconTextRow } from "components/IconTextRow/IconTextRow"
import { Notice } from "components/Notice/Notice"
import { ScrollContent } from "components/Screen/Screen"
import { Text } from "components/Text/Text"
import type { Analysis, Call } from "services/api"

import { hasJustEnded } from "../../callProgress"
import { useCallActions } from "../../hooks/useCallActions"
import { useCallUpdates } from "../../hooks/useCallUpdates"
import { EvidenceRow, EvidenceSection } from "../Evidence/Evidence"
import { OutcomeChips } from "../OutcomeChips/OutcomeChips"
import { NextStepCheckbox } from "./NextStepCheckbox"
import { ObjectionCard } from "./ObjectionCard"
import { styles } from "./styles"

const itemSections = [
  {
    name: "landed",
    emptyKey: "noLanded",
    icon: CircleCheck,
    color: "goodText",
  },
  {
    name: "refine",
    emptyKey: "noRefine",
    icon: CircleArrowUp,
    color: "warnText",
  },
] as const

type FeedbackPanelProps = {
  call: Call
  analysis: Analysis
  onOpenTimestamp: (startMs: number) => void
}

export function FeedbackPanel({
  call,
  analysis,
  onOpenTimestamp,
}: FeedbackPanelProps) {
  const { t } = useTranslation()
  const { practiceObjection } = useCallActions(call)
  const { setStepCompleted } = useCallUpdates(call.id)
  const { endReason } = call
  const asksOutcomeFirst = hasJustEnded(call)

  return (
    <ScrollContent>
      {(endReason === "time_limit" || endReason === "connection_lost") && (
        <Notice
          tone="neutral"
          icon={Info}
          message={t(`callDetail.endNotices.${endReason}`)}
          style={styles.leadingCard}
        />
      )}
      <Card tone="accent" style={[styles.leadingCard, styles.focus]}>
        <Text role="heading" variant="label" color="accent">
          {t("callDetail.feedback.focus")}
        </Text>
        <Text variant="rowTitle">{analysis.focus}</Text>
      </Card>
      {asksOutcomeFirst && <OutcomeChips call={call} />}

      {itemSections.map(({ name, emptyKey, icon, color }) => (
        <EvidenceSection
          key={name}
          label={t(`callDetail.feedback.${name}`)}
          emptyText={t(`callDetail.feedback.${emptyKey}`)}
        >
          {analysis[name].map((item, index) => (
            <EvidenceRow
              key={index}
              startMs={item.startMs}
              onOpenTimestamp={onOpenTimestamp}
            >
              <IconTextRow icon={icon} color={color} text={item.text} />
            </EvidenceRow>
          ))}
        </EvidenceSection>
      ))}

      <EvidenceSection
        label={t("callDetail.feedback.objections")}
        emptyText={t("callDetail.feedback.noObjections")}
      >
        {analysis.objections.map((objection, index) => (
          <ObjectionCard
            key={index}
            objection={objection}
            onPlay={() => onOpenTimestamp(objection.startMs)}
            onPractice={() => practiceObjection(objection.type)}
          />
        ))}
      </EvidenceSection>

      <EvidenceSection
        label={t("callDetail.feedback.nextSteps")}
        emptyText={t("callDetail.feedback.noNextSteps")}
      >
        {analysis.nextSteps.map((step, index) => (
          <EvidenceRow
            key={index}
            startMs={step.startMs}
            onOpenTimestamp={onOpenTimestamp}
          >
            <NextStepCheckbox
              step={step}
              onChange={(isCompleted) => setStepCompleted(index, isCompleted)}
            />
          </EvidenceRow>
        ))}
      </EvidenceSection>
      {!asksOutcomeFirst && <OutcomeChips call={call} />}
    </ScrollContent>
  )
}
