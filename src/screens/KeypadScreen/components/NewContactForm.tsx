import Phone from "lucide-react-native/icons/phone"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { FormField } from "components/FormField/FormField"
import { Notice } from "components/Notice/Notice"
import { Text } from "components/Text/Text"
import { useRegion } from "hooks/useRegion"
import { limits, useCreateContactMutation } from "services/api"
import { getErrorText } from "services/api/errors"
import { useServices } from "services/device/ServicesContext"
import type { CallTarget } from "store/activeCall"
import { formatPhoneNumber } from "utils/formatPhoneNumber"
import type { DialableNumber } from "utils/phoneNumber"

import { styles } from "../styles"

type NewContactFormProps = {
  number: DialableNumber
  onCreated(target: CallTarget): void
}

/** The contact is not queued offline: the call that follows needs it stored. */
export function NewContactForm({ number, onCreated }: NewContactFormProps) {
  const { t } = useTranslation()
  const { ids } = useServices()
  const region = useRegion()
  const [createContact, { error, isLoading }] = useCreateContactMutation()
  const { control, handleSubmit, setFocus } = useForm({
    // One ID for every attempt, so that a retry creates no second contact.
    defaultValues: { id: ids.createId(), name: "", company: "" },
  })

  const submitForm = handleSubmit(async ({ id, name, company }) => {
    const { data: contact } = await createContact({
      newContact: {
        ...number,
        id,
        name: name.trim(),
        company: company.trim() || undefined,
      },
    })
    if (contact) {
      onCreated({ ...number, contact })
    }
  })

  return (
    <View style={styles.form}>
      <Text color="textMuted">{formatPhoneNumber(number, region)}</Text>
      <FormField
        control={control}
        name="name"
        label={t("keypad.newContact.name")}
        rules={{
          validate: (name) =>
            !!name.trim() || t("keypad.newContact.nameRequired"),
        }}
        maxLength={limits.NewContact.name.maxLength}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("company")}
      />
      <FormField
        control={control}
        name="company"
        label={t("keypad.newContact.company")}
        maxLength={limits.NewContact.company.maxLength}
        autoCapitalize="words"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {error && <Notice message={getErrorText(error)} />}
      <Button
        icon={Phone}
        label={t("keypad.newContact.submit")}
        isLoading={isLoading}
        onPress={() => submitForm()}
      />
    </View>
  )
}
