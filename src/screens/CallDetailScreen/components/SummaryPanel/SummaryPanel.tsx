import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ScrollContent } from "components/Screen/Screen"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import type { Analysis } from "services/api"

import { EvidenceRow, EvidenceSection } from "../Evidence/Evidence"
import { FollowUpSection } from "./FollowUpSection"
import { styles } from "./styles"

type SummaryPanelProps = {
  callId: string
  analysis: Analysis
  onOpenTimestamp: (startMs: number) => void
}

export function SummaryPanel({
  callId,
  analysis,
  onOpenTimestamp,
}: SummaryPanelProps) {
  const { t } = useTranslation()

  return (
    <ScrollContent>
      <SectionLabel label={t("callDetail.panels.summary")} />
      {analysis.summaryBullets.map((bullet, index) => (
        <View key={index} style={styles.bullet}>
          <Text aria-hidden variant="bodyStrong">
            •
          </Text>
          <Text selectable style={styles.bulletText}>
            {bullet}
          </Text>
        </View>
      ))}
      <FollowUpSection callId={callId} analysis={analysis} />
      <EvidenceSection
        label={t("callDetail.summary.dealFacts")}
        emptyText={t("callDetail.summary.noDealFacts")}
      >
        {analysis.dealFacts.map((fact, index) => (
          <EvidenceRow
            key={index}
            startMs={fact.startMs}
            onOpenTimestamp={onOpenTimestamp}
          >
            <View style={styles.fact}>
              <Text variant="smallStrong" color="contactText">
                {t(`common.dealFactKinds.${fact.kind}`)}
              </Text>
              <Text selectable>{fact.text}</Text>
            </View>
          </EvidenceRow>
        ))}
      </EvidenceSection>
    </ScrollContent>
  )
}
