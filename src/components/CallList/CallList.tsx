import { useScrollToTop } from "@react-navigation/native"
import type { FlashListRef, ListRenderItem } from "@shopify/flash-list"
import { useCallback, useMemo, useRef, useState } from "react"

import { DeleteCallSheet } from "components/DeleteCallSheet/DeleteCallSheet"
import { PagedList, type PagedQuery } from "components/PagedList/PagedList"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { flattenPages, type Call } from "services/api"
import { formatDay } from "utils/formatDate"

import { groupCallsByDay, type CallListItem } from "./callListItems"
import { SwipeableCallRow } from "./components/SwipeableCallRow"
import { styles } from "./styles"

type CallListProps = {
  pages: Parameters<typeof flattenPages<Call>>[0]
  query: PagedQuery
}

/** Pages of calls under day headers, with swipe to delete. */
export function CallList({ pages, query }: CallListProps) {
  const [callToDelete, setCallToDelete] = useState<Call>()
  const listRef = useRef<FlashListRef<CallListItem>>(null)
  useScrollToTop(listRef)
  const items = useMemo(() => groupCallsByDay(flattenPages(pages)), [pages])

  const renderItem = useCallback<ListRenderItem<CallListItem>>(
    ({ item }) =>
      item.kind === "day" ? (
        <SectionLabel label={formatDay(item.date)} style={styles.dayHeader} />
      ) : (
        <SwipeableCallRow call={item.call} onDelete={setCallToDelete} />
      ),
    []
  )

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
      />
      <DeleteCallSheet
        call={callToDelete}
        onClose={() => setCallToDelete(undefined)}
      />
    </>
  )
}
