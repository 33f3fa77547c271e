import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "components/IconButton/IconButton"
import { SearchField } from "components/SearchField/SearchField"
import { Text } from "components/Text/Text"
import { fontScaleLimits } from "styles/theme"

import { styles } from "./styles"

type Search = { text: string; matchIndex: number }
type FindBarProps = {
  search: Search
  matchCount: number
  onChange: (search: Search) => void
}

export function FindBar({
  search: { text, matchIndex },
  matchCount,
  onChange,
}: FindBarProps) {
  const { t } = useTranslation()

  function moveMatch(step: number) {
    onChange({
      text,
      matchIndex: (matchIndex + step + matchCount) % matchCount,
    })
  }

  return (
    <View style={styles.findBar}>
      <SearchField
        value={text}
        onChangeText={(value) => onChange({ text: value, matchIndex: 0 })}
        placeholder={t("callDetail.transcript.find")}
        style={styles.findField}
      />
      {text.trim() !== "" && (
        <Text
          aria-live="polite"
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.matchCount}
        >
          {matchCount > 0
            ? t("callDetail.transcript.matchIndex", {
                index: matchIndex + 1,
                total: matchCount,
              })
            : t("callDetail.transcript.noMatches")}
        </Text>
      )}
      {matchCount > 1 && (
        <View style={styles.matchButtons}>
          <IconButton
            icon={ChevronUp}
            label={t("callDetail.transcript.previousMatch")}
            onPress={() => moveMatch(-1)}
          />
          <IconButton
            icon={ChevronDown}
            label={t("callDetail.transcript.nextMatch")}
            onPress={() => moveMatch(1)}
          />
        </View>
      )}
    </View>
  )
}
