import ChevronLeft from "lucide-react-native/icons/chevron-left"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Bar } from "components/Bar/Bar"
import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import { fontScaleLimits } from "styles/theme"

import { stepNames, type StepName } from "../steps"
import { styles } from "../styles"

type StepHeaderProps = {
  stepName: StepName
  backLabel?: string
  onBack: () => void
}

export function StepHeader({ stepName, backLabel, onBack }: StepHeaderProps) {
  const { t } = useTranslation()
  const step = stepNames.indexOf(stepName) + 1

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={backLabel ?? t("common.actions.back")}
        onPress={() => onBack()}
        style={styles.backButton}
      />
      <View style={styles.progress}>
        <Bar fraction={step / stepNames.length} color="accent" />
      </View>
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {t("onboarding.progress", { step, count: stepNames.length })}
      </Text>
    </View>
  )
}
