import { useTranslation } from "react-i18next"

import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { periodDays, type PeriodDays } from "hooks/usePeriod"

type PeriodChipsProps = {
  days: PeriodDays
  onChange: (days: PeriodDays) => void
}

export function PeriodChips({ days, onChange }: PeriodChipsProps) {
  const { t } = useTranslation()

  return (
    <ChipRow>
      {periodDays.map((count) => (
        <Chip
          key={count}
          label={t("common.periodDays", { count })}
          isSelected={count === days}
          onPress={() => onChange(count)}
        />
      ))}
    </ChipRow>
  )
}
