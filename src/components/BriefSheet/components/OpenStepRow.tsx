import Square from "lucide-react-native/icons/square"
import SquareCheck from "lucide-react-native/icons/square-check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "components/IconButton/IconButton"
import { Notice } from "components/Notice/Notice"
import { Text } from "components/Text/Text"
import { TimestampChip } from "components/TimestampChip/TimestampChip"
import { useUpdateNextStepMutation, type BriefItem } from "services/api"
import { getErrorText } from "services/api/errors"

import { styles } from "../styles"

type OpenStepRowProps = { step: BriefItem; onSelect: (item: BriefItem) => void }

/** A completed step stays checked until the refetched brief drops it. */
export function OpenStepRow({ step, onSelect }: OpenStepRowProps) {
  const { t } = useTranslation()
  const [updateNextStep, { isLoading, isSuccess, error }] =
    useUpdateNextStepMutation()
  const { callId, stepIndex = 0, text } = step
  const isChecked = isLoading || isSuccess

  return (
    <>
      <View style={styles.stepRow}>
        <IconButton
          icon={isChecked ? SquareCheck : Square}
          color={isChecked ? "goodText" : "textMuted"}
          label={t("profile.brief.completeStep", { text })}
          onPress={() =>
            updateNextStep({
              callId,
              stepIndex,
              nextStepInput: { isCompleted: true },
            })
          }
          style={styles.checkbox}
        />
        <Text style={styles.stepText}>{text}</Text>
        <TimestampChip startMs={step.startMs} onPress={() => onSelect(step)} />
      </View>
      {!!error && <Notice message={getErrorText(error)} />}
    </>
  )
}
