import { useNavigation } from "@react-navigation/native"
import Link from "lucide-react-native/icons/link"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import Trash from "lucide-react-native/icons/trash"
import Unlink from "lucide-react-native/icons/unlink"
import User from "lucide-react-native/icons/user"
import UserPlus from "lucide-react-native/icons/user-plus"
import Users from "lucide-react-native/icons/users"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ActionSheet } from "components/ActionSheet/ActionSheet"
import { ContactPickerSheet } from "components/ContactPickerSheet/ContactPickerSheet"
import { DeleteCallSheet } from "components/DeleteCallSheet/DeleteCallSheet"
import { ListRow } from "components/ListRow/ListRow"
import { useToast } from "components/Toast/useToast"
import { useStartCall } from "hooks/useStartCall"
import {
  useSetCallContactMutation,
  type Call,
  type ContactReference,
} from "services/api"
import { getErrorText } from "services/api/errors"

import { hasTranscript } from "../../callProgress"
import { useCallActions } from "../../hooks/useCallActions"

type CallMenuProps = { call: Call; isOpen: boolean; onClose: () => void }

export function CallMenu({ call, isOpen, onClose }: CallMenuProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { showToast, showErrorToast } = useToast()
  const { startCall } = useStartCall()
  const {
    askCoach,
    canShareInsight,
    shareInsight,
    nextCallIcon,
    openNextCall,
  } = useCallActions(call)
  const [setCallContact] = useSetCallContactMutation()
  const [nextSheet, setNextSheet] = useState<"contact" | "delete">()
  const closeNextSheet = () => setNextSheet(undefined)
  const { id: callId, contact, phoneE164, extension } = call
  const hasEnded = call.status !== "active"
  const linkLabel = t(
    contact
      ? "callDetail.actions.changeContact"
      : "callDetail.actions.linkContact"
  )

  async function linkContact(newContact: ContactReference | undefined) {
    closeNextSheet()
    const { error } = await setCallContact({
      callId,
      callContactInput: { contactId: newContact?.id },
    })
    if (error) return showErrorToast(getErrorText(error))
    showToast(
      newContact
        ? t("callDetail.actions.linked", { name: newContact.name })
        : t("callDetail.actions.unlinked")
    )
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t("callDetail.actions.menu")}
        actions={[
          hasTranscript(call) && {
            icon: MessageCircle,
            label: t("callDetail.actions.askCoachAboutCall"),
            onPress: askCoach,
          },
          canShareInsight && {
            icon: Users,
            label: t("callDetail.actions.shareInsight"),
            onPress: shareInsight,
          },
          hasEnded && {
            icon: Phone,
            label: t("callDetail.actions.redial"),
            onPress: () => startCall(call),
          },
          hasEnded && {
            icon: nextCallIcon,
            label: t("callDetail.actions.nextCall"),
            onPress: openNextCall,
          },
          contact
            ? {
                icon: User,
                label: t("callDetail.actions.viewContact"),
                onPress: () =>
                  navigation.navigate("ContactDetail", {
                    contactId: contact.id,
                  }),
              }
            : {
                icon: UserPlus,
                label: t("callDetail.actions.newContact"),
                onPress: () =>
                  navigation.navigate("ContactForm", {
                    phoneE164,
                    extension,
                    callId,
                  }),
              },
          {
            icon: Link,
            label: linkLabel,
            onPress: () => setNextSheet("contact"),
          },
          {
            icon: Trash,
            label: t("calls.delete.action"),
            isDestructive: true,
            onPress: () => setNextSheet("delete"),
          },
        ]}
      />
      <ContactPickerSheet
        isOpen={nextSheet === "contact"}
        onClose={closeNextSheet}
        title={linkLabel}
        selectedId={contact?.id}
        onSelect={linkContact}
      >
        {contact && (
          <ListRow
            icon={Unlink}
            title={t("callDetail.actions.unlinkContact")}
            onPress={() => linkContact(undefined)}
          />
        )}
      </ContactPickerSheet>
      <DeleteCallSheet
        call={nextSheet === "delete" ? call : undefined}
        onClose={closeNextSheet}
        onDeleted={() => navigation.goBack()}
      />
    </>
  )
}
