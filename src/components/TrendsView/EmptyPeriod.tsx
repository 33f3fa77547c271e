import CalendarX from "lucide-react-native/icons/calendar-x"
import { useTranslation } from "react-i18next"

import { EmptyState } from "components/EmptyState/EmptyState"
import type { PeriodDays } from "hooks/usePeriod"

type EmptyPeriodProps = {
  days: PeriodDays
  onChange: (days: PeriodDays) => void
}

export function EmptyPeriod({ days, onChange }: EmptyPeriodProps) {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon={CalendarX}
      title={t("insights.emptyPeriodTitle", { count: days })}
      message={t("insights.emptyPeriodMessage")}
      action={
        days < 90
          ? {
              label: t("insights.showLongestPeriod"),
              onPress: () => onChange(90),
            }
          : undefined
      }
    />
  )
}
