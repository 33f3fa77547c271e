/** Joins the details that are present into one caption: "9:12 AM · 13 min". */
export function joinDetails(
  ...details: (string | false | undefined)[]
): string {
  return details.filter(Boolean).join(" · ")
}
