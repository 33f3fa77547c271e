import { i18n } from "locales"
import { limits } from "services/api"

export function getTeamNameFieldProps() {
  const { minLength: min, maxLength: max } = limits.TeamInput.name

  return {
    label: i18n.t("team.nameLabel"),
    autoCapitalize: "words",
    enterKeyHint: "done",
    rules: {
      validate(name: string) {
        const characterCount = [...name.trim()].length
        return (
          (characterCount >= min && characterCount <= max) ||
          i18n.t("team.nameLength", { min, max })
        )
      },
    },
  } as const
}
