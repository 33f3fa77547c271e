import { useNavigation } from "@react-navigation/native"
import Ticket from "lucide-react-native/icons/ticket"
import UserMinus from "lucide-react-native/icons/user-minus"
import Users from "lucide-react-native/icons/users"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "components/ConfirmSheet/ConfirmSheet"
import { ListRow } from "components/ListRow/ListRow"
import { useToast } from "components/Toast/useToast"
import { useSignedInUser } from "hooks/useSignedInUser"
import { useLeaveTeamMutation } from "services/api"
import { getErrorText } from "services/api/errors"

export function TeamRows() {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const navigation = useNavigation()
  const { teamRole } = useSignedInUser()
  const [leaveTeam, { isLoading, error, reset }] = useLeaveTeamMutation()
  const [isConfirming, setIsConfirming] = useState(false)

  async function confirmLeaving() {
    if ((await leaveTeam()).error) return
    setIsConfirming(false)
    showToast(t("settings.team.left"))
  }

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
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("settings.team.leaveTitle")}
        message={t("settings.team.leaveMessage")}
        confirmLabel={t("settings.team.leave")}
        isLoading={isLoading}
        errorText={error && getErrorText(error)}
        onConfirm={confirmLeaving}
        onClose={() => setIsConfirming(false)}
        onClosed={reset}
      />
    </>
  )
}
