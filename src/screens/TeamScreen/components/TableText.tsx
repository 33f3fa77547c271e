import { Text, type TextProps } from "components/Text/Text"
import { fontScaleLimits } from "styles/theme"

/** Text in a table, whose columns cannot grow with the phone's text size. */
export function TableText(props: TextProps) {
  return <Text maxFontSizeMultiplier={fontScaleLimits.compact} {...props} />
}
