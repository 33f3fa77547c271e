import { useNavigation } from "@react-navigation/native"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Pencil from "lucide-react-native/icons/pencil"
import Phone from "lucide-react-native/icons/phone"
import PhoneOff from "lucide-react-native/icons/phone-off"
import Trash from "lucide-react-native/icons/trash-2"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ActionSheet } from "components/ActionSheet/ActionSheet"
import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { IconButton } from "components/IconButton/IconButton"
import { useToast } from "components/Toast/useToast"
import { UnblockNumberSheet } from "components/UnblockNumberSheet/UnblockNumberSheet"
import {
  useBlockNumberMutation,
  useDeleteContactMutation,
  type Contact,
} from "services/api"
import { getErrorText } from "services/api/errors"

/** The header's buttons and the sheets that they open. */
export function ContactActions({ contact }: { contact: Contact }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { showToast, showErrorToast } = useToast()
  const [openSheet, setOpenSheet] = useState<"menu" | "unblock" | "delete">()
  const [blockNumber] = useBlockNumberMutation()
  const [deleteContact] = useDeleteContactMutation()
  const { id: contactId, name, phoneE164 } = contact
  const closeSheet = () => setOpenSheet(undefined)

  async function markDoNotCall() {
    const { error } = await blockNumber({ blockedNumber: { phoneE164 } })
    if (error) showErrorToast(getErrorText(error))
    else showToast(t("contacts.blocked.added"))
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t("contacts.detail.edit")}
        onPress={() => navigation.navigate("ContactForm", { contactId })}
      />
      <IconButton
        icon={Ellipsis}
        label={t("common.actions.more")}
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title={name}
        actions={[
          contact.doNotCall
            ? {
                icon: Phone,
                label: t("contacts.blocked.allow"),
                onPress: () => setOpenSheet("unblock"),
              }
            : {
                icon: PhoneOff,
                label: t("contacts.detail.block"),
                onPress: markDoNotCall,
              },
          {
            icon: Trash,
            label: t("contacts.detail.delete"),
            isDestructive: true,
            onPress: () => setOpenSheet("delete"),
          },
        ]}
      />
      <UnblockNumberSheet
        phoneE164={openSheet === "unblock" ? phoneE164 : undefined}
        onClose={closeSheet}
      />
      <ConfirmRequestSheet
        isOpen={openSheet === "delete"}
        title={t("contacts.detail.deleteTitle")}
        message={t("contacts.detail.deleteMessage", { name })}
        confirmLabel={t("contacts.detail.delete")}
        successText={t("contacts.detail.deleted")}
        sendRequest={() => deleteContact({ contactId }).unwrap()}
        onClose={closeSheet}
        onCompleted={() => navigation.goBack()}
      />
    </>
  )
}
