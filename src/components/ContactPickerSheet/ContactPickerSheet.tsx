import type { FlashListRef } from "@shopify/flash-list"
import BookUser from "lucide-react-native/icons/book-user"
import Check from "lucide-react-native/icons/check"
import { useRef, useState, type ReactNode, type Ref } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ContactOption } from "components/ContactOption/ContactOption"
import { EmptyState } from "components/EmptyState/EmptyState"
import { Icon } from "components/Icon/Icon"
import { PagedList } from "components/PagedList/PagedList"
import { QueryView } from "components/QueryView/QueryView"
import { SearchField } from "components/SearchField/SearchField"
import { Sheet, type SheetProps } from "components/Sheet/Sheet"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { useDebouncedValue } from "hooks/useDebouncedValue"
import {
  flattenPages,
  useContactPagesInfiniteQuery,
  type Contact,
} from "services/api"

import { styles } from "./styles"

type ContactPickerProps = {
  selectedId?: string
  onSelect: (contact: Contact) => void
  /** Rows above the contacts, such as "New contact". */
  children?: ReactNode
}

function ContactPicker({
  selectedId,
  onSelect,
  listRef,
  children,
}: ContactPickerProps & { listRef: Ref<FlashListRef<Contact>> }) {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState("")
  const searchQuery = useDebouncedValue(searchText.trim())
  const query = useContactPagesInfiniteQuery({
    query: searchQuery || undefined,
  })

  const empty = searchQuery ? (
    <EmptyState
      isCompact
      icon={BookUser}
      title={t("common.contactPicker.noMatchTitle")}
      message={t("common.contactPicker.noMatchMessage")}
    />
  ) : (
    <EmptyState
      isCompact
      icon={BookUser}
      title={t("common.contactPicker.emptyTitle")}
    />
  )

  return (
    <>
      <View style={styles.gutters}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("common.contactPicker.search")}
          style={styles.search}
        />
        {children}
      </View>
      <QueryView
        query={query}
        skeleton={<SkeletonRows style={styles.gutters} />}
        keepsPreviousData
      >
        {(pages) => (
          <PagedList
            ref={listRef}
            query={query}
            data={flattenPages(pages)}
            keyExtractor={(contact) => contact.id}
            contentContainerStyle={styles.gutters}
            // A pull dismisses the sheet.
            onRefresh={undefined}
            ListEmptyComponent={empty}
            renderItem={({ item: contact }) => (
              <ContactOption
                contact={contact}
                trailing={
                  contact.id === selectedId && (
                    <Icon glyph={Check} color="accent" />
                  )
                }
                onSelect={onSelect}
              />
            )}
          />
        )}
      </QueryView>
    </>
  )
}

/** Searches the user's contacts and picks one, then closes. */
export function ContactPickerSheet({
  selectedId,
  onSelect,
  children,
  ...sheet
}: ContactPickerProps &
  Pick<SheetProps, "isOpen" | "onClose" | "onClosed" | "title">) {
  const listRef = useRef<FlashListRef<Contact>>(null)

  function selectContact(contact: Contact) {
    sheet.onClose()
    onSelect(contact)
  }

  return (
    <Sheet {...sheet} listRef={listRef}>
      <ContactPicker
        listRef={listRef}
        selectedId={selectedId}
        onSelect={selectContact}
      >
        {children}
      </ContactPicker>
    </Sheet>
  )
}
