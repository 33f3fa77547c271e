import { useNavigation } from "@react-navigation/native"
import BookUser from "lucide-react-native/icons/book-user"
import FileUp from "lucide-react-native/icons/file-up"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "components/EmptyState/EmptyState"
import { PagedList } from "components/PagedList/PagedList"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { SearchField } from "components/SearchField/SearchField"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { useDebouncedValue } from "hooks/useDebouncedValue"
import { useQueuedContacts } from "hooks/useQueuedContacts"
import { useStartCall } from "hooks/useStartCall"
import { flattenPages, useContactPagesInfiniteQuery } from "services/api"

import { ContactRow } from "./components/ContactRow"
import { ContactsHeader } from "./components/ContactsHeader"
import { QueuedContacts } from "./components/QueuedContacts"
import { getSectionLetter } from "./sectionLetter"
import { styles } from "./styles"

export function ContactsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { startCall, isStarting } = useStartCall()
  const { queuedContacts } = useQueuedContacts()
  const [searchText, setSearchText] = useState("")
  const searchQuery = useDebouncedValue(searchText.trim())
  const query = useContactPagesInfiniteQuery({
    query: searchQuery || undefined,
  })

  const contacts = flattenPages(
    query.isFetching ? query.data : query.currentData
  )
  const isQueueShown = queuedContacts.length > 0 && !searchQuery
  const hasNoContacts =
    !searchText && !searchQuery && !!query.currentData && contacts.length === 0

  const empty = searchQuery ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t("common.contactPicker.noMatchTitle")}
      message={t("common.contactPicker.noMatchMessage")}
      action={{
        label: t("contacts.new"),
        icon: Plus,
        onPress: () => navigation.navigate("ContactForm"),
      }}
    />
  ) : (
    <EmptyState
      icon={BookUser}
      title={t("contacts.list.emptyTitle")}
      message={t("contacts.list.emptyMessage")}
      action={{
        label: t("contacts.import.title"),
        icon: FileUp,
        onPress: () => navigation.navigate("ContactImport"),
      }}
    />
  )

  return (
    <Screen header={<ContactsHeader />}>
      {!hasNoContacts && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("common.contactPicker.search")}
          style={styles.search}
        />
      )}
      {contacts.length === 0 && !isQueueShown ? (
        <QueryView query={query} skeleton={<SkeletonRows />}>
          {() => empty}
        </QueryView>
      ) : (
        <PagedList
          key={searchQuery}
          query={query}
          data={contacts}
          keyExtractor={(contact) => contact.id}
          contentContainerStyle={styles.list}
          // The queue stays visible while the saved contacts load or fail.
          ListHeaderComponent={isQueueShown ? <QueuedContacts /> : null}
          ListEmptyComponent={
            <QueryView
              query={query}
              skeleton={
                <SkeletonRows rowCount={4} style={styles.nestedSkeleton} />
              }
              isCompact
            >
              {() => null}
            </QueryView>
          }
          renderItem={({ item: contact, index }) => {
            const letter = getSectionLetter(contact.name)
            const isSectionStart =
              !searchQuery &&
              letter !== getSectionLetter(contacts[index - 1]?.name ?? "")
            return (
              <>
                {isSectionStart && (
                  <SectionLabel label={letter} style={styles.sectionLabel} />
                )}
                <ContactRow
                  contact={contact}
                  isCallDisabled={isStarting}
                  onCall={() =>
                    startCall({
                      phoneE164: contact.phoneE164,
                      extension: contact.extension,
                      contact,
                    })
                  }
                />
              </>
            )
          }}
        />
      )}
    </Screen>
  )
}
