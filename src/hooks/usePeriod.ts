import { useState } from "react"

import { useServices } from "services/device/ServicesContext"

export const periodDays = [7, 30, 90] as const

export type PeriodDays = (typeof periodDays)[number]

/** The period of a trend or benchmark, in the phone's time zone. */
export function usePeriod(initialDays: PeriodDays = 30) {
  const [days, setDays] = useState(initialDays)
  const timeZone = useServices().locale.getTimeZone()

  return { period: { days, timeZone }, setDays }
}
