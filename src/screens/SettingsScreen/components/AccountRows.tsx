import { useNavigation } from "@react-navigation/native"
import KeyRound from "lucide-react-native/icons/key-round"
import LogOut from "lucide-react-native/icons/log-out"
import MailCheck from "lucide-react-native/icons/mail-check"
import Smartphone from "lucide-react-native/icons/smartphone"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "components/ConfirmSheet/ConfirmSheet"
import { ListRow } from "components/ListRow/ListRow"
import { Spinner } from "components/Spinner/Spinner"
import { usePendingChangeCount } from "hooks/usePendingChangeCount"
import { useSignedInUser } from "hooks/useSignedInUser"
import { useSignOut } from "hooks/useSignOut"

export function AccountRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useSignedInUser()
  const pendingChangeCount = usePendingChangeCount()
  const { signOut, isSigningOut } = useSignOut()
  const [isWarningOpen, setIsWarningOpen] = useState(false)

  return (
    <>
      {!user.isEmailVerified && !user.needsEmailVerification && (
        <ListRow
          icon={MailCheck}
          title={t("auth.verify.submit")}
          hasChevron
          onPress={() => navigation.navigate("VerifyEmail")}
        />
      )}
      {user.hasPassword && (
        <ListRow
          icon={KeyRound}
          title={t("auth.changePassword.title")}
          hasChevron
          onPress={() => navigation.navigate("ChangePassword")}
        />
      )}
      <ListRow
        icon={Smartphone}
        title={t("settings.devices.title")}
        hasChevron
        onPress={() => navigation.navigate("Devices")}
      />
      <ListRow
        icon={LogOut}
        title={t("settings.signOut.title")}
        trailing={isSigningOut && <Spinner />}
        isDisabled={isSigningOut}
        onPress={() =>
          pendingChangeCount > 0 ? setIsWarningOpen(true) : signOut()
        }
      />
      <ConfirmSheet
        isOpen={isWarningOpen}
        title={t("settings.signOut.warningTitle")}
        message={t("settings.signOut.warningMessage", {
          count: pendingChangeCount,
        })}
        confirmLabel={t("settings.signOut.confirm")}
        cancelLabel={t("settings.signOut.cancel")}
        isLoading={isSigningOut}
        onConfirm={signOut}
        onClose={() => setIsWarningOpen(false)}
      />
    </>
  )
}
