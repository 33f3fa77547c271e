import { useNavigation } from "@react-navigation/native"
import Ticket from "lucide-react-native/icons/ticket"
import UserMinus from "lucide-react-native/icons/user-minus"
import Users from "lucide-react-native/icons/users"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { ListRow } from "components/ListRow/ListRow"
import { useSignedInUser } from "hooks/useSignedInUser"
import { useLeaveTeamMutation } from "services/api"

export function TeamRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { teamRole } = useSignedInUser()
  const [leaveTeam] = useLeaveTeamMutation()
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      {teamRole ? (
        <>
          <ListRow
            icon={Users}
            title={t("settings.team.settings")}
            value={t(`common.roles.${teamRole}`)}
            hasChevron
            onPress={() => navigation.navigate("TeamSettings")}
          />
          <ListRow
            icon={UserMinus}
            title={t("settings.team.leave")}
            onPress={() => setIsConfirming(true)}
          />
        </>
      ) : (
        <>
          <ListRow
            icon={Users}
            title={t("settings.team.create")}
            hasChevron
            onPress={() => navigation.navigate("CreateTeam")}
          />
          <ListRow
            icon={Ticket}
            title={t("settings.team.join")}
            hasChevron
            onPress={() => navigation.navigate("JoinTeam")}
          />
        </>
      )}
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title={t("settings.team.leaveTitle")}
        message={t("settings.team.leaveMessage")}
        confirmLabel={t("settings.team.leave")}
        successText={t("settings.team.left")}
        sendRequest={() => leaveTeam().unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
