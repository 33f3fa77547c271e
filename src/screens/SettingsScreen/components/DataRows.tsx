import { useNavigation } from "@react-navigation/native"
import Download from "lucide-react-native/icons/download"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { ListRow } from "components/ListRow/ListRow"
import { Spinner } from "components/Spinner/Spinner"
import { useToast } from "components/Toast/useToast"
import {
  useDeleteUserDataMutation,
  useShareDataExportMutation,
} from "services/api"
import { getErrorText } from "services/api/errors"
import { signedOut } from "store/auth"
import { useAppDispatch } from "store/hooks"

export function DataRows() {
  const { t } = useTranslation()
  const { showErrorToast } = useToast()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const [shareExport, exportRequest] = useShareDataExportMutation()
  const [deleteUserData] = useDeleteUserDataMutation()
  const [isConfirming, setIsConfirming] = useState(false)

  async function exportData() {
    const { error } = await shareExport()
    if (error) showErrorToast(getErrorText(error))
  }

  async function deleteAccount() {
    await deleteUserData().unwrap()
    dispatch(signedOut())
  }

  return (
    <>
      <ListRow
        icon={ShieldCheck}
        title={t("settings.privacy.title")}
        hasChevron
        onPress={() => navigation.navigate("Privacy")}
      />
      <ListRow
        icon={Download}
        title={t("settings.data.export")}
        subtitle={t("settings.data.exportDescription")}
        trailing={exportRequest.isLoading && <Spinner />}
        isDisabled={exportRequest.isLoading}
        onPress={exportData}
      />
      <ListRow
        icon={Trash}
        title={t("settings.data.delete")}
        isDestructive
        hasDivider={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title={t("settings.data.deleteTitle")}
        message={t("settings.data.deleteMessage")}
        confirmLabel={t("settings.data.deleteConfirm")}
        successText={t("settings.data.deleted")}
        sendRequest={deleteAccount}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
