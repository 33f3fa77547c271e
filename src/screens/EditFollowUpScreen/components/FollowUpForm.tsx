import { useNavigation } from "@react-navigation/native"
import { useEffect, useState, type ReactNode } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { DiscardGuard } from "components/DiscardGuard/DiscardGuard"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { useToast } from "components/Toast/useToast"
import { useFollowUp } from "hooks/useFollowUp"
import { limits, type Analysis } from "services/api"

import { styles } from "../styles"

const maxLength = limits.FollowUpInput.text.maxLength

type FollowUpFormProps = {
  header: ReactNode
  callId: string
  analysis: Analysis
}

export function FollowUpForm({ header, callId, analysis }: FollowUpFormProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { showToast } = useToast()
  const followUp = useFollowUp(callId, analysis)
  // Captured on open, so that a change made elsewhere during the edit becomes a conflict.
  const [baseText] = useState(followUp.text)
  const [isSaved, setIsSaved] = useState(false)
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: baseText },
  })

  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  function validateText(text: string) {
    if (text.trim() === "") return t("callDetail.followUp.required")
    return (
      [...text].length <= maxLength ||
      t("callDetail.followUp.tooLong", { limit: maxLength })
    )
  }

  const saveFollowUp = handleSubmit(({ text }) => {
    if (text !== baseText) {
      followUp.saveText(text, baseText)
      showToast(t("callDetail.followUp.saved"))
    }
    setIsSaved(true)
  })

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={t("common.actions.save")}
          onPress={() => saveFollowUp()}
        />
      }
    >
      <FormField
        control={control}
        name="text"
        rules={{ validate: validateText }}
        label={t("callDetail.followUp.field")}
        multiline
        autoFocus
        scrollEnabled={false}
        style={styles.input}
      />
      <DiscardGuard hasChanges={formState.isDirty && !isSaved} />
    </FormScreen>
  )
}
