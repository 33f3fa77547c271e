import { useNavigation } from "@react-navigation/native"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "components/Avatar/Avatar"
import { IconButton } from "components/IconButton/IconButton"
import { ListRow } from "components/ListRow/ListRow"
import { Tag } from "components/Tag/Tag"
import { useRegion } from "hooks/useRegion"
import { api, type Contact } from "services/api"
import { formatPhoneNumber } from "utils/formatPhoneNumber"

import { styles } from "../styles"

type ContactRowProps = {
  contact: Contact
  isCallDisabled: boolean
  onCall: () => void
}

export function ContactRow({
  contact,
  isCallDisabled,
  onCall,
}: ContactRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const region = useRegion()
  const prefetchContact = api.usePrefetch("getContact")
  const { id: contactId, name, company, doNotCall } = contact

  return (
    <View style={styles.row}>
      <ListRow
        title={name}
        subtitle={company ?? formatPhoneNumber(contact, region)}
        leading={<Avatar name={name} />}
        trailing={
          doNotCall && <Tag label={t("contacts.doNotCall")} tone="poor" />
        }
        hasDivider={false}
        onPressIn={() => prefetchContact({ contactId })}
        onPress={() => navigation.navigate("ContactDetail", { contactId })}
        style={styles.rowContent}
      />
      {!doNotCall && (
        <IconButton
          icon={Phone}
          iconSize={18}
          variant="surface"
          color="goodText"
          isFilled
          label={t("contacts.call", { name })}
          isDisabled={isCallDisabled}
          onPress={onCall}
        />
      )}
    </View>
  )
}
