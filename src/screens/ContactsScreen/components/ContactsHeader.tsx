import { useNavigation } from "@react-navigation/native"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import FileUp from "lucide-react-native/icons/file-up"
import PhoneOff from "lucide-react-native/icons/phone-off"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ActionSheet } from "components/ActionSheet/ActionSheet"
import { IconButton } from "components/IconButton/IconButton"
import { StackHeader } from "components/StackHeader/StackHeader"

export function ContactsHeader() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  return (
    <>
      <StackHeader
        title={t("common.contacts")}
        actions={
          <>
            <IconButton
              icon={Plus}
              label={t("contacts.new")}
              onPress={() => navigation.navigate("ContactForm")}
            />
            <IconButton
              icon={Ellipsis}
              label={t("common.actions.more")}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t("common.contacts")}
        actions={[
          {
            icon: FileUp,
            label: t("contacts.import.title"),
            description: t("contacts.list.importHint"),
            onPress: () => navigation.navigate("ContactImport"),
          },
          {
            icon: PhoneOff,
            label: t("contacts.blocked.title"),
            description: t("contacts.list.blockedHint"),
            onPress: () => navigation.navigate("BlockedNumbers"),
          },
        ]}
      />
    </>
  )
}
