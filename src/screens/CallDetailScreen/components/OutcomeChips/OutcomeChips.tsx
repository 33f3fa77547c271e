import { useTranslation } from "react-i18next"

import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import type { Call, Outcome } from "services/api"

import { useCallUpdates } from "../../hooks/useCallUpdates"
import { styles } from "./styles"

const excludedOutcomes: Outcome[] = ["voicemail", "wrong_number"]
const outcomes: Outcome[] = [
  "meeting_booked",
  "follow_up",
  "not_now",
  "not_interested",
  ...excludedOutcomes,
]

/** A press on the selected outcome clears it. */
export function OutcomeChips({ call }: { call: Call }) {
  const { t } = useTranslation()
  const { setOutcome } = useCallUpdates(call.id)
  const isExcluded =
    call.status === "ready" &&
    !!call.outcome &&
    excludedOutcomes.includes(call.outcome)

  return (
    <>
      <SectionLabel
        label={t("callDetail.outcome.title")}
        style={styles.label}
      />
      <ChipRow isInGutter>
        {outcomes.map((outcome) => (
          <Chip
            key={outcome}
            label={t(`common.outcomes.${outcome}`)}
            isSelected={outcome === call.outcome}
            onPress={() =>
              setOutcome(outcome === call.outcome ? undefined : outcome)
            }
          />
        ))}
      </ChipRow>
      {isExcluded && (
        <Text variant="caption" color="textMuted">
          {t("callDetail.outcome.excluded")}
        </Text>
      )}
    </>
  )
}
