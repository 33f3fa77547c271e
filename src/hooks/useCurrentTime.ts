import { useEffect, useState } from "react"

/** Returns the time in milliseconds, and renders again every second. */
export function useCurrentTime(): number {
  const [timeMs, setTimeMs] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [])
  return timeMs
}
