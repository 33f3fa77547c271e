import type { ComponentProps } from "react"
import { View } from "react-native"

import { Icon } from "components/Icon/Icon"
import { useFontScale } from "hooks/useFontScale"
import { sizes } from "styles/theme"

/** An icon that stays centered on the first line of the text beside it. `size` is that text's line height. */
export function BulletIcon({
  size = sizes.icon,
  ...props
}: ComponentProps<typeof Icon>) {
  const paddingTop = (size * (useFontScale() - 1)) / 2

  return (
    <View style={{ paddingTop }}>
      <Icon size={size} {...props} />
    </View>
  )
}
