import Play from "lucide-react-native/icons/play"
import { useTranslation } from "react-i18next"

import { Tag } from "components/Tag/Tag"
import { Touchable } from "components/Touchable/Touchable"
import { formatTimestamp } from "utils/formatDuration"

import { styles } from "./styles"

type TimestampChipProps = {
  startMs: number
  /** Omit inside a row or card that is itself the button. */
  onPress?: () => void
}

export function TimestampChip({ startMs, onPress }: TimestampChipProps) {
  const { t } = useTranslation()
  const time = formatTimestamp(startMs)
  const tag = <Tag label={time} tone="accent" icon={Play} isIconFilled />
  if (!onPress) return tag

  return (
    <Touchable
      aria-label={t("common.actions.playFrom", { time })}
      onPress={onPress}
      style={styles.target}
    >
      {tag}
    </Touchable>
  )
}
