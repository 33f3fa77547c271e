import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list"
import { useEffect, useState, type Ref } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { Spinner } from "components/Spinner/Spinner"
import { Text } from "components/Text/Text"
import { useToast } from "components/Toast/useToast"

import { styles } from "./styles"

export type PagedQuery = {
  hasNextPage: boolean
  isFetching: boolean
  isFetchingNextPage: boolean
  isError: boolean
  fetchNextPage: () => unknown
  refetch: () => Promise<{ isError: boolean }>
}

type PagedListProps<Item> = FlashListProps<Item> & {
  /** The result of an RTK Query infinite query hook. */
  query: PagedQuery
  ref?: Ref<FlashListRef<Item>>
}

function NextPageStatus({ query }: { query: PagedQuery }) {
  const { t } = useTranslation()
  if (!query.hasNextPage) return <View style={styles.end} />

  return (
    <View style={styles.status}>
      {query.isError && !query.isFetching ? (
        <>
          <Text variant="small" color="textMuted">
            {t("common.states.moreFailed")}
          </Text>
          <Button
            variant="link"
            label={t("common.actions.retry")}
            onPress={() => query.fetchNextPage()}
          />
        </>
      ) : (
        <Spinner />
      )}
    </View>
  )
}

/** A FlashList that loads the next page near its end and refreshes on a pull. */
export function PagedList<Item>({ query, ...props }: PagedListProps<Item>) {
  const { t } = useTranslation()
  const { showErrorToast } = useToast()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const [isNextPageDue, setIsNextPageDue] = useState(false)

  // RTK Query ignores `fetchNextPage` during a refetch, and FlashList reports the end only once.
  const { hasNextPage, isFetching, fetchNextPage } = query
  useEffect(() => {
    if (!isNextPageDue || isFetching) return
    setIsNextPageDue(false)
    if (hasNextPage) fetchNextPage()
  }, [isNextPageDue, isFetching, hasNextPage, fetchNextPage])

  async function refreshList() {
    setIsRefreshing(true)
    const { isError } = await query.refetch()
    setIsRefreshing(false)
    if (isError) showErrorToast(t("common.states.refreshFailed"))
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReachedThreshold={2}
      onEndReached={() => setIsNextPageDue(true)}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...props}
    />
  )
}
