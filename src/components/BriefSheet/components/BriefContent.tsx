import Dot from "lucide-react-native/icons/dot"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "components/Card/Card"
import { IconTextRow } from "components/IconTextRow/IconTextRow"
import { Quote } from "components/Quote/Quote"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { TimestampChip } from "components/TimestampChip/TimestampChip"
import { Touchable } from "components/Touchable/Touchable"
import type { Brief, BriefItem } from "services/api"
import { formatDay } from "utils/formatDate"

import { styles } from "../styles"
import { OpenStepRow } from "./OpenStepRow"

type BriefContentProps = {
  brief: Brief
  onSelectItem: (item: BriefItem) => void
}

export function BriefContent({ brief, onSelectItem }: BriefContentProps) {
  const { t } = useTranslation()
  const { discType, lastCall, openNextSteps, dealFacts, objections } = brief
  return (
    <>
      {discType && (
        <Card tone="contact" style={styles.tip}>
          <Text variant="label" color="contactText">
            {t("profile.brief.tip", {
              name: t(`profile.types.${discType}.name`),
              motive: t(`profile.types.${discType}.motive`),
            })}
          </Text>
          <Text variant="bodyStrong">
            {t(`profile.types.${discType}.approach`)}
          </Text>
        </Card>
      )}

      {lastCall && (
        <SectionLabel
          label={t("profile.brief.lastCall", {
            day: formatDay(lastCall.callStartedAt),
          })}
        />
      )}
      {lastCall?.bullets.map((bullet, index) => (
        <IconTextRow key={index} icon={Dot} color="text" text={bullet} />
      ))}

      {openNextSteps.length > 0 && (
        <SectionLabel label={t("profile.brief.nextSteps")} />
      )}
      {openNextSteps.map((step) => (
        <OpenStepRow
          key={`${step.callId}:${step.stepIndex}`}
          step={step}
          onSelect={onSelectItem}
        />
      ))}

      {dealFacts.length > 0 && (
        <SectionLabel label={t("profile.brief.dealFacts")} />
      )}
      {dealFacts.map((fact, index) => (
        <CitedRow
          key={index}
          item={fact}
          label={fact.kind && t(`common.dealFactKinds.${fact.kind}`)}
          onSelect={onSelectItem}
        >
          <Text>{fact.text}</Text>
        </CitedRow>
      ))}

      {objections.length > 0 && (
        <SectionLabel label={t("profile.brief.objections")} />
      )}
      {objections.map((objection, index) => (
        <CitedRow
          key={index}
          item={objection}
          label={t(
            `common.objectionTypes.${objection.objectionType ?? "other"}`
          )}
          onSelect={onSelectItem}
        >
          <Quote text={objection.text} numberOfLines={3} />
        </CitedRow>
      ))}
    </>
  )
}

type CitedRowProps = {
  item: BriefItem
  label?: string
  onSelect: (item: BriefItem) => void
  children: ReactNode
}

function CitedRow({ item, label, onSelect, children }: CitedRowProps) {
  const { t } = useTranslation()
  return (
    <Touchable onPress={() => onSelect(item)} style={styles.citedRow}>
      <View style={styles.citedText}>
        <Text variant="captionStrong" color="textMuted">
          {t("profile.brief.source", {
            label,
            day: formatDay(item.callStartedAt),
          })}
        </Text>
        {children}
      </View>
      <TimestampChip startMs={item.startMs} />
    </Touchable>
  )
}
