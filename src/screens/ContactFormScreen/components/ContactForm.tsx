import { StackActions, useNavigation } from "@react-navigation/native"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { DiscardGuard } from "components/DiscardGuard/DiscardGuard"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Notice } from "components/Notice/Notice"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useIsOnline } from "hooks/useIsOnline"
import { useRegion } from "hooks/useRegion"
import { useServerForm } from "hooks/useServerForm"
import { limits, type Contact } from "services/api"
import { toApiError } from "services/api/errors"
import { getEmailFieldProps } from "utils/accountFields"
import { getPhoneFieldProps } from "utils/phoneField"

import {
  toContactInput,
  toFormValues,
  type ContactFormValues,
} from "../formValues"
import { styles } from "../styles"
import {
  useSaveContact,
  type SaveResult,
  type SaveTarget,
} from "../useSaveContact"
import { DoNotCallSwitch } from "./DoNotCallSwitch"

const fieldLimits = limits.ContactInput
const extensionPattern = new RegExp(fieldLimits.extension.pattern)

type ContactFormProps = { initialFields: Partial<Contact>; target: SaveTarget }

export function ContactForm({ initialFields, target }: ContactFormProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const region = useRegion()
  const isOnline = useIsOnline()
  const saveContact = useSaveContact(target)
  const [result, setResult] = useState<SaveResult>()
  const [duplicateId, setDuplicateId] = useState<string>()

  const { control, formState, setFocus, submit, isSubmitting, errorText } =
    useServerForm<ContactFormValues>({
      defaultValues: toFormValues(initialFields, region),
      errorFields: {
        duplicate_contact: "phone",
        invalid_phone_number: "phone",
      },
      async onSubmit(values) {
        setDuplicateId(undefined)
        try {
          setResult(
            await saveContact(toContactInput(values, region), values.doNotCall)
          )
        } catch (error) {
          setDuplicateId(toApiError(error).resourceId)
          throw error
        }
      },
    })

  useEffect(() => {
    if (result?.detailId) {
      navigation.dispatch(
        StackActions.replace("ContactDetail", { contactId: result.detailId })
      )
    } else if (result) {
      navigation.goBack()
    }
  }, [result, navigation])

  // A new contact is queued, but an edit is not.
  const isOfflineEdit = !!target.contact && !isOnline
  const footer = (
    <>
      {!!errorText && <Notice message={errorText} />}
      {isOfflineEdit && !errorText && (
        <Notice
          tone="neutral"
          icon={WifiOff}
          message={t("contacts.form.editOffline")}
        />
      )}
      {!!duplicateId && !!formState.errors.phone && (
        <Button
          variant="tinted"
          label={t("contacts.viewExisting")}
          onPress={() =>
            navigation.dispatch(
              StackActions.push("ContactDetail", { contactId: duplicateId })
            )
          }
        />
      )}
      <Button
        label={t("contacts.form.save")}
        isLoading={isSubmitting || !!result}
        isDisabled={isOfflineEdit}
        onPress={submit}
      />
    </>
  )

  return (
    <FormScreen
      header={
        <StackHeader
          title={t(target.contact ? "contacts.form.editTitle" : "contacts.new")}
        />
      }
      footer={footer}
    >
      <FormField
        control={control}
        name="name"
        label={t("contacts.form.name")}
        rules={{
          validate: (name) => !!name.trim() || t("contacts.form.nameRequired"),
        }}
        maxLength={fieldLimits.name.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormField
        control={control}
        name="phone"
        {...getPhoneFieldProps(region)}
      />
      <FormField
        control={control}
        name="extension"
        label={t("contacts.form.extension")}
        rules={{
          pattern: {
            value: extensionPattern,
            message: t("contacts.form.extensionInvalid"),
          },
        }}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="company"
        label={t("contacts.form.company")}
        maxLength={fieldLimits.company.maxLength}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("email")}
      />
      <FormField
        control={control}
        name="email"
        label={t("contacts.form.email")}
        rules={{ pattern: getEmailFieldProps().rules.pattern }}
        maxLength={fieldLimits.email.maxLength}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("notes")}
      />
      <FormField
        control={control}
        name="notes"
        label={t("contacts.form.notes")}
        maxLength={fieldLimits.notes.maxLength}
        multiline
        style={styles.notes}
      />
      <DoNotCallSwitch control={control} isOnline={isOnline} />
      <DiscardGuard hasChanges={formState.isDirty && !result} />
    </FormScreen>
  )
}
