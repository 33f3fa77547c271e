import Square from "lucide-react-native/icons/square"
import SquareCheck from "lucide-react-native/icons/square-check"

import { BulletIcon } from "components/BulletIcon/BulletIcon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { NextStep } from "services/api"

import { styles } from "./styles"

type NextStepCheckboxProps = {
  step: NextStep
  onChange: (isCompleted: boolean) => void
}

export function NextStepCheckbox({ step, onChange }: NextStepCheckboxProps) {
  const isCompleted = !!step.completedAt

  return (
    <Touchable
      role="checkbox"
      aria-checked={isCompleted}
      onPress={() => onChange(!isCompleted)}
      style={styles.checkbox}
    >
      <BulletIcon
        glyph={isCompleted ? SquareCheck : Square}
        color={isCompleted ? "accent" : "textMuted"}
      />
      <Text
        color={isCompleted ? "textMuted" : "text"}
        style={[styles.stepText, isCompleted && styles.completed]}
      >
        {step.text}
      </Text>
    </Touchable>
  )
}
