import { useNavigation } from "@react-navigation/native"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash-2"
import User from "lucide-react-native/icons/user"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ActionSheet } from "components/ActionSheet/ActionSheet"
import { Avatar } from "components/Avatar/Avatar"
import { ListRow } from "components/ListRow/ListRow"
import { Notice } from "components/Notice/Notice"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Tag } from "components/Tag/Tag"
import { useQueuedContacts } from "hooks/useQueuedContacts"
import { useRegion } from "hooks/useRegion"
import { getErrorText } from "services/api/errors"
import { formatPhoneNumber } from "utils/formatPhoneNumber"

import { styles } from "../styles"

/** The contacts that were created offline and that the server has not accepted. */
export function QueuedContacts() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const region = useRegion()
  const { queuedContacts, discardContact } = useQueuedContacts()
  const [selectedId, setSelectedId] = useState<string>()
  const selected = queuedContacts.find(({ id }) => id === selectedId)
  const existingId = selected?.error?.resourceId

  return (
    <>
      <SectionLabel
        label={t("contacts.queue.title")}
        style={styles.sectionLabel}
      />
      {queuedContacts.map(({ id, contact, status, error }) => (
        <ListRow
          key={id}
          title={contact.name}
          subtitle={
            error ? getErrorText(error) : formatPhoneNumber(contact, region)
          }
          leading={<Avatar name={contact.name} tone="neutral" />}
          trailing={
            <Tag
              label={t(`contacts.queue.${status}`)}
              tone={status === "rejected" ? "poor" : "warn"}
            />
          }
          onPress={() => setSelectedId(id)}
        />
      ))}
      <ActionSheet
        isOpen={!!selected}
        onClose={() => setSelectedId(undefined)}
        title={selected?.contact.name ?? ""}
        actions={[
          !!existingId && {
            icon: User,
            label: t("contacts.viewExisting"),
            onPress: () =>
              navigation.navigate("ContactDetail", { contactId: existingId }),
          },
          selected?.status === "rejected" && {
            icon: Pencil,
            label: t("contacts.queue.edit"),
            onPress: () =>
              navigation.navigate("ContactForm", { contactId: selected.id }),
          },
          selected && {
            icon: Trash,
            label: t("contacts.queue.discard"),
            description: t("contacts.queue.discardHint"),
            isDestructive: true,
            onPress: () => discardContact(selected.id),
          },
        ]}
      >
        {selected?.error ? (
          <Notice
            message={getErrorText(selected.error)}
            style={styles.queueNotice}
          />
        ) : (
          <Notice
            tone="warn"
            icon={CloudUpload}
            message={t("contacts.queue.pendingMessage")}
            style={styles.queueNotice}
          />
        )}
      </ActionSheet>
    </>
  )
}
