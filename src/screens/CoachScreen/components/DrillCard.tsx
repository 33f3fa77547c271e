import ChevronRight from "lucide-react-native/icons/chevron-right"
import Target from "lucide-react-native/icons/target"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "components/Card/Card"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"

import { styles } from "../styles"

export function DrillCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation()

  return (
    <Card tone="accent" onPress={onPress} style={styles.drill}>
      <View style={styles.drillIcon}>
        <Icon glyph={Target} color="textInverse" />
      </View>
      <View style={styles.drillText}>
        <Text variant="rowTitle">{t("coach.drill.title")}</Text>
        <Text variant="caption" color="textMuted">
          {t("coach.drill.message")}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} color="accent" />
    </Card>
  )
}
