import { i18n } from "locales"

function splitSeconds(totalSeconds: number) {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: Math.floor(totalSeconds) % 60,
  }
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, "0")
}

/** A position in a recording: "5:41" or "1:05:41". */
export function formatTimestamp(positionMs: number): string {
  const { hours, minutes, seconds } = splitSeconds(positionMs / 1000)
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`
    : `${minutes}:${padToTwoDigits(seconds)}`
}

/** "12 min 36 s", without the units that are zero. */
export function formatDuration(durationSec: number): string {
  const parts = splitSeconds(durationSec)
  const text = (["hours", "minutes", "seconds"] as const)
    .filter((unit) => parts[unit] > 0)
    .map((unit) => i18n.t(`common.time.${unit}`, { count: parts[unit] }))
    .join(" ")
  return text || i18n.t("common.time.seconds", { count: 0 })
}

/** "18 s" below one minute, otherwise the nearest minute: "13 min". */
export function formatRoundedDuration(durationSec: number): string {
  return formatDuration(
    durationSec < 60 ? durationSec : Math.round(durationSec / 60) * 60
  )
}
