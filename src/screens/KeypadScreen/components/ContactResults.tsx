import { useNavigation } from "@react-navigation/native"
import UserSearch from "lucide-react-native/icons/user-search"
import { useTranslation } from "react-i18next"

import { ContactOption } from "components/ContactOption/ContactOption"
import { EmptyState } from "components/EmptyState/EmptyState"
import { PagedList } from "components/PagedList/PagedList"
import { QueryView } from "components/QueryView/QueryView"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { Tag } from "components/Tag/Tag"
import { useDebouncedValue } from "hooks/useDebouncedValue"
import {
  flattenPages,
  useContactPagesInfiniteQuery,
  type Contact,
} from "services/api"

import { styles } from "../styles"

type ContactResultsProps = { query: string; onSelect(contact: Contact): void }

export function ContactResults({ query, onSelect }: ContactResultsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const pages = useContactPagesInfiniteQuery({
    query: useDebouncedValue(query),
  })

  const renderContact = ({ item: contact }: { item: Contact }) => (
    <ContactOption
      contact={contact}
      trailing={
        contact.doNotCall && (
          <Tag tone="poor" label={t("keypad.match.doNotCall")} />
        )
      }
      onSelect={onSelect}
    />
  )

  return (
    <QueryView
      query={pages}
      keepsPreviousData
      skeleton={<SkeletonRows rowCount={4} />}
      isEmpty={(data) => flattenPages(data).length === 0}
      empty={
        <EmptyState
          icon={UserSearch}
          title={t("keypad.search.emptyTitle")}
          message={t("keypad.search.emptyMessage")}
          action={{
            label: t("keypad.search.addContact"),
            onPress: () => navigation.navigate("ContactForm"),
          }}
          isCompact
        />
      }
    >
      {(data) => (
        <PagedList
          query={pages}
          data={flattenPages(data)}
          keyExtractor={({ id }) => id}
          renderItem={renderContact}
          contentContainerStyle={styles.results}
        />
      )}
    </QueryView>
  )
}
