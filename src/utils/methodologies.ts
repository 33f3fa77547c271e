import { i18n } from "locales"
import type { Methodology } from "services/api"

const methodologies: Methodology[] = ["challenger", "spin", "meddic", "general"]

export function listMethodologyOptions() {
  return methodologies.map((value) => ({
    value,
    label: i18n.t(`common.methodologies.${value}`),
    description: i18n.t(`common.methodologyDescriptions.${value}`),
  }))
}
