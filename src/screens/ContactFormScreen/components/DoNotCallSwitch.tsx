import { useController, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Switch } from "react-native"

import { ListRow } from "components/ListRow/ListRow"
import { colors } from "styles/theme"

import type { ContactFormValues } from "../formValues"

type DoNotCallSwitchProps = {
  control: Control<ContactFormValues>
  isOnline: boolean
}

export function DoNotCallSwitch({ control, isOnline }: DoNotCallSwitchProps) {
  const { t } = useTranslation()
  const { field } = useController({ control, name: "doNotCall" })

  return (
    <ListRow
      title={t("contacts.doNotCall")}
      subtitle={t(
        isOnline
          ? "contacts.form.doNotCallHint"
          : "contacts.form.doNotCallOffline"
      )}
      hasDivider={false}
      trailing={
        <Switch
          aria-label={t("contacts.doNotCall")}
          value={field.value}
          onValueChange={field.onChange}
          disabled={!isOnline}
          trackColor={{ false: colors.border, true: colors.poorFill }}
          thumbColor={colors.background}
        />
      }
    />
  )
}
