import { useNavigation } from "@react-navigation/native"
import Target from "lucide-react-native/icons/target"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Bar } from "components/Bar/Bar"
import { IconButton } from "components/IconButton/IconButton"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { ObjectionCount } from "services/api"

import { styles } from "../styles"

type TopObjectionsProps = { objections: ObjectionCount[]; periodStart: string }

/** Each row opens the calls with that objection, and its button opens the drill. */
export function TopObjections({ objections, periodStart }: TopObjectionsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const highestCount = Math.max(...objections.map(({ count }) => count))

  return (
    <>
      <SectionLabel label={t("insights.topObjections")} />
      {objections.length === 0 && (
        <Text color="textMuted">{t("insights.noObjections")}</Text>
      )}
      {objections.map(({ type, count }) => {
        const name = t(`common.objectionTypes.${type}`)
        return (
          <View key={type} style={styles.objectionRow}>
            <Touchable
              aria-label={t("insights.objectionLabel", { name, count })}
              style={styles.objectionLink}
              onPress={() =>
                navigation.navigate("ObjectionCalls", {
                  objectionType: type,
                  startedAfter: periodStart,
                })
              }
            >
              <Text style={styles.objectionName}>{name}</Text>
              <Bar
                fraction={count / highestCount}
                style={styles.objectionBar}
              />
              <Text
                variant="bodyStrong"
                align="right"
                style={styles.objectionCount}
              >
                {count}
              </Text>
            </Touchable>
            <View style={styles.drillSlot}>
              {type !== "other" && (
                <IconButton
                  icon={Target}
                  label={t("insights.practice", { name })}
                  onPress={() =>
                    navigation.navigate("ObjectionDrill", { type })
                  }
                />
              )}
            </View>
          </View>
        )
      })}
    </>
  )
}
