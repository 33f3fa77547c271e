import { useNavigation } from "@react-navigation/native"
import Info from "lucide-react-native/icons/info"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { Notice } from "components/Notice/Notice"

import { styles } from "../styles"

/** Tells a lead why the table has no median. */
export function MissingMedianNotice({ memberCount }: { memberCount: number }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasReps = memberCount > 1

  return (
    <Notice
      tone="accent"
      icon={Info}
      message={t(
        hasReps
          ? "team.benchmarks.needsFirstMember"
          : "team.benchmarks.needsReps"
      )}
      style={styles.notice}
    >
      {!hasReps && (
        <Button
          variant="link"
          label={t("team.benchmarks.inviteFirst")}
          onPress={() => navigation.navigate("TeamInvites")}
        />
      )}
    </Notice>
  )
}
