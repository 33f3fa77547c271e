import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import ListChecks from "lucide-react-native/icons/list-checks"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"

import { Card } from "components/Card/Card"
import { EmptyState } from "components/EmptyState/EmptyState"
import { IconTextRow } from "components/IconTextRow/IconTextRow"
import { ScrollContent } from "components/Screen/Screen"

import { styles } from "../styles"

export function ImportIntro() {
  const { t } = useTranslation()
  return (
    <ScrollContent style={styles.intro}>
      <EmptyState
        isCompact
        icon={FileSpreadsheet}
        title={t("contacts.import.introTitle")}
        message={t("contacts.import.introMessage")}
      />
      <Card>
        <IconTextRow
          icon={Users}
          color="accent"
          text={t("contacts.import.introSources")}
        />
        <IconTextRow
          icon={ListChecks}
          color="accent"
          text={t("contacts.import.introPreview")}
        />
        <IconTextRow
          icon={ShieldCheck}
          color="accent"
          text={t("contacts.import.introDoNotCall")}
        />
      </Card>
    </ScrollContent>
  )
}
