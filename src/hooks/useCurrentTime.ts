import { useEffect, useState } from "react"
import { selectClockOffsetMs } from "store/connection"
import { useAppSelector } from "store/hooks"

/**
 * Returns the time in milliseconds, and renders again every second. It is the
 * server's time, because the phone's clock can be set wrong.
 */
export function useCurrentTime(): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs)
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setPhoneTimeMs(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [])
  return phoneTimeMs + clockOffsetMs
}
