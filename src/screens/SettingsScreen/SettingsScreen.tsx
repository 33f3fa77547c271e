import { useTranslation } from "react-i18next"

import { Avatar } from "components/Avatar/Avatar"
import { Button } from "components/Button/Button"
import { ListRow } from "components/ListRow/ListRow"
import { Notice } from "components/Notice/Notice"
import { Screen, ScrollContent } from "components/Screen/Screen"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useSignedInUser } from "hooks/useSignedInUser"
import type { StackScreenProps } from "navigation/routes"

import { AccountRows } from "./components/AccountRows"
import { CallingRows } from "./components/CallingRows"
import { DataRows } from "./components/DataRows"
import { TeamRows } from "./components/TeamRows"
import { styles } from "./styles"

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">) {
  const { t } = useTranslation()
  const user = useSignedInUser()

  return (
    <Screen header={<StackHeader title={t("common.settings")} />}>
      <ScrollContent>
        <ListRow
          leading={<Avatar name={user.displayName} size={56} tone="accent" />}
          title={user.displayName}
          subtitle={user.email}
          hasChevron
          onPress={() => navigation.navigate("EditProfile")}
          style={styles.profile}
        />
        {user.needsEmailVerification && (
          <Notice
            tone="warn"
            message={t("settings.verifyToCall")}
            style={styles.verifyNotice}
          >
            <Button
              variant="secondary"
              size="small"
              label={t("auth.verify.submit")}
              onPress={() => navigation.navigate("VerifyEmail")}
              style={styles.verifyButton}
            />
          </Notice>
        )}
        <SectionLabel
          label={t("settings.calling.title")}
          style={styles.sectionLabel}
        />
        <CallingRows />
        <SectionLabel
          label={t("settings.team.title")}
          style={styles.sectionLabel}
        />
        <TeamRows />
        <SectionLabel
          label={t("settings.account.title")}
          style={styles.sectionLabel}
        />
        <AccountRows />
        <SectionLabel
          label={t("settings.data.title")}
          style={styles.sectionLabel}
        />
        <DataRows />
      </ScrollContent>
    </Screen>
  )
}
