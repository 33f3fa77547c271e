import Phone from "lucide-react-native/icons/phone"
import { View } from "react-native"

import { Icon } from "components/Icon/Icon"
import { Spinner } from "components/Spinner/Spinner"
import { Touchable } from "components/Touchable/Touchable"

import { styles } from "./styles"

type CallButtonProps = {
  variant: "dial" | "hangUp"
  label: string
  size: number
  isLoading?: boolean
  isDisabled?: boolean
  onPress(): void
}

/** The large round button that starts or ends a call. */
export function CallButton({
  variant,
  label,
  size,
  isLoading = false,
  isDisabled,
  onPress,
}: CallButtonProps) {
  const iconSize = size * 0.38

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      {isLoading ? (
        <Spinner size={iconSize} color="textInverse" />
      ) : (
        <View style={variant === "hangUp" && styles.handsetDown}>
          <Icon glyph={Phone} size={iconSize} color="textInverse" isFilled />
        </View>
      )}
    </Touchable>
  )
}
