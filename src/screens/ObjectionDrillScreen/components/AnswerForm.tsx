import { usePreventRemove } from "@react-navigation/native"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Notice } from "components/Notice/Notice"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useIsOnline } from "hooks/useIsOnline"
import { limits, useGradeResponseMutation } from "services/api"
import { getErrorText } from "services/api/errors"

import type { DrillPrompt, DrillType } from "../drillPrompts"
import { styles } from "../styles"
import { GradeView } from "./GradeView"
import { ObjectionCard } from "./ObjectionCard"

type AnswerFormProps = {
  prompt: DrillPrompt
  type: DrillType
  contactId?: string
  draft: string
  /** Receives the typed text, so that it is there when the form opens again. */
  onClose: (draft: string) => void
  onNext: () => void
}

/** "Try my answer". It takes the place of the model response, so the rep answers unaided. */
export function AnswerForm({
  prompt,
  type,
  contactId,
  draft,
  onClose,
  onNext,
}: AnswerFormProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const [gradeResponse, { data: grade, error, isLoading, reset }] =
    useGradeResponseMutation()
  const { control, handleSubmit } = useForm({
    defaultValues: { response: draft },
  })
  const response = useWatch({ control, name: "response" })

  // The system's back action closes the form, like the header's, and not the whole drill.
  const closeForm = () => onClose(grade ? "" : response)
  usePreventRemove(true, closeForm)

  function validateResponse(text: string) {
    const limit = limits.GradeInput.response.maxLength
    if (!text.trim()) return t("drill.answer.required")
    return (
      [...text.trim()].length <= limit || t("drill.answer.tooLong", { limit })
    )
  }

  const submitResponse = handleSubmit(() => {
    const objection = [...prompt.objection]
      .slice(0, limits.GradeInput.objection.maxLength)
      .join("")
    gradeResponse({
      gradeInput: {
        objectionType: type,
        objection,
        response: response.trim(),
        contactId,
      },
    })
  })

  function showNextPrompt() {
    onClose("")
    onNext()
  }

  const gradedActions = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t("drill.answer.retry")}
        onPress={reset}
        style={styles.secondaryAction}
      />
      <Button
        label={t("drill.next")}
        onPress={showNextPrompt}
        style={styles.primaryAction}
      />
    </View>
  )
  const submitButton = (
    <Button
      label={t("drill.answer.submit")}
      isLoading={isLoading}
      isDisabled={!isOnline}
      onPress={submitResponse}
    />
  )

  return (
    <FormScreen
      header={<StackHeader title={t("drill.tryAnswer")} onBack={closeForm} />}
      footer={grade ? gradedActions : submitButton}
      contentStyle={styles.form}
    >
      <ObjectionCard prompt={prompt} />
      {grade ? (
        <GradeView response={response.trim()} grade={grade} />
      ) : (
        <View style={styles.fields}>
          <FormField
            control={control}
            name="response"
            rules={{ validate: validateResponse }}
            label={t("drill.answer.label")}
            placeholder={t("drill.answer.placeholder")}
            readOnly={isLoading}
            multiline
            autoFocus
          />
          {!isOnline && (
            <Notice
              tone="neutral"
              icon={WifiOff}
              message={t("drill.answer.offline")}
            />
          )}
          {isOnline && !!error && <Notice message={getErrorText(error)} />}
        </View>
      )}
    </FormScreen>
  )
}
