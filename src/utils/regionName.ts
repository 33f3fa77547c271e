// Hermes has no Intl.DisplayNames, so the names are part of the locale.
import regionNames from "locales/en/regions.json"

export function getRegionName(region: string): string {
  return (regionNames as Record<string, string>)[region] ?? region
}
