import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import UserPlus from "lucide-react-native/icons/user-plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { ListRow } from "components/ListRow/ListRow"
import { Sheet } from "components/Sheet/Sheet"
import { useDissolveTeamMutation } from "services/api"

import { RenameForm } from "./RenameForm"

export function LeadRows({ teamName }: { teamName: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [dissolveTeam] = useDissolveTeamMutation()
  const [openSheet, setOpenSheet] = useState<"rename" | "dissolve">()
  const closeSheet = () => setOpenSheet(undefined)

  return (
    <>
      <ListRow
        icon={UserPlus}
        title={t("team.invites.title")}
        hasChevron
        onPress={() => navigation.navigate("TeamInvites")}
      />
      <ListRow
        icon={Pencil}
        title={t("team.settings.rename")}
        onPress={() => setOpenSheet("rename")}
      />
      <ListRow
        icon={Trash}
        title={t("team.settings.dissolve")}
        isDestructive
        onPress={() => setOpenSheet("dissolve")}
      />
      <Sheet
        isOpen={openSheet === "rename"}
        title={t("team.settings.rename")}
        onClose={closeSheet}
      >
        <RenameForm teamName={teamName} onRenamed={closeSheet} />
      </Sheet>
      <ConfirmRequestSheet
        isOpen={openSheet === "dissolve"}
        title={t("team.settings.dissolveTitle", { name: teamName })}
        message={t("team.settings.dissolveMessage")}
        confirmLabel={t("team.settings.dissolve")}
        successText={t("team.settings.dissolved")}
        sendRequest={() => dissolveTeam().unwrap()}
        onClose={closeSheet}
      />
    </>
  )
}
