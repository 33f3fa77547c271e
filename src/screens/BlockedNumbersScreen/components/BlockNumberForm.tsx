import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { FormField } from "components/FormField/FormField"
import { Notice } from "components/Notice/Notice"
import { useToast } from "components/Toast/useToast"
import { useRegion } from "hooks/useRegion"
import { useServerForm } from "hooks/useServerForm"
import { useBlockNumberMutation } from "services/api"
import { getPhoneFieldProps, readPhoneField } from "utils/phoneField"

import { styles } from "../styles"

export function BlockNumberForm({ onBlocked }: { onBlocked: () => void }) {
  const { t } = useTranslation()
  const region = useRegion()
  const { showToast } = useToast()
  const [blockNumber] = useBlockNumberMutation()
  const { control, submit, isSubmitting, errorText } = useServerForm({
    defaultValues: { phone: "" },
    errorFields: { invalid_phone_number: "phone" },
    async onSubmit({ phone }) {
      const { phoneE164 } = readPhoneField(phone, region)
      await blockNumber({ blockedNumber: { phoneE164 } }).unwrap()
      showToast(t("contacts.blocked.added"))
      onBlocked()
    },
  })

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="phone"
        {...getPhoneFieldProps(region)}
        onSubmitEditing={submit}
      />
      {!!errorText && <Notice message={errorText} />}
      <Button
        label={t("contacts.blocked.submit")}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </View>
  )
}
