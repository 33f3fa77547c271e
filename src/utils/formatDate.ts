import { differenceInMinutes } from "date-fns/differenceInMinutes"
import { format } from "date-fns/format"
import { isThisYear } from "date-fns/isThisYear"
import { isToday } from "date-fns/isToday"
import { isYesterday } from "date-fns/isYesterday"

import { i18n } from "locales"

type DateInput = Date | string

/** "Jan 4", or "Jan 4, 2025" outside the current year. */
export function formatDate(date: DateInput): string {
  return format(date, isThisYear(date) ? "MMM d" : "MMM d, yyyy")
}

/** "Today", "Yesterday" or the date. */
export function formatDay(date: DateInput): string {
  if (isToday(date)) return i18n.t("common.time.today")
  if (isYesterday(date)) return i18n.t("common.time.yesterday")
  return formatDate(date)
}

/** "9:12 AM". */
export function formatTime(date: DateInput): string {
  return format(date, "p")
}

/** "Today, 9:12 AM". */
export function formatDayAndTime(date: DateInput): string {
  return i18n.t("common.time.dayAndTime", {
    day: formatDay(date),
    time: formatTime(date),
  })
}

/** "Just now", "5 min ago", "2 h ago", and the day after 24 hours. */
export function formatTimeAgo(date: DateInput): string {
  const minutes = differenceInMinutes(Date.now(), date)
  if (minutes < 1) return i18n.t("common.time.justNow")
  if (minutes >= 24 * 60) return formatDay(date)

  const duration =
    minutes < 60
      ? i18n.t("common.time.minutes", { count: minutes })
      : i18n.t("common.time.hours", { count: Math.floor(minutes / 60) })
  return i18n.t("common.time.ago", { duration })
}
