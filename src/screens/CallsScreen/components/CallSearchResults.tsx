import { FlashList } from "@shopify/flash-list"
import SearchX from "lucide-react-native/icons/search-x"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"

import { CallRow } from "components/CallRow/CallRow"
import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryView } from "components/QueryView/QueryView"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { useSearchCallsQuery, type SearchCallsApiArg } from "services/api"
import { toApiError } from "services/api/errors"

import { styles } from "../styles"

const resultLimit = 50

type CallSearchResultsProps = { params: SearchCallsApiArg; onClear: () => void }

export function CallSearchResults({ params, onClear }: CallSearchResultsProps) {
  const { t } = useTranslation()
  const query = useSearchCallsQuery({ ...params, limit: resultLimit })
  const clearAction = {
    label: t("common.actions.clearSearch"),
    onPress: onClear,
  }

  if (!query.currentData && toApiError(query.error).code === "offline") {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t("common.states.offlineTitle")}
        message={t("calls.results.offlineMessage")}
        action={clearAction}
      />
    )
  }

  return (
    <QueryView
      query={query}
      keepsPreviousData
      skeleton={<SkeletonRows />}
      isEmpty={({ items }) => items.length === 0}
      empty={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t("calls.results.emptyTitle")}
          message={t("calls.results.emptyMessage")}
          action={clearAction}
        />
      }
    >
      {({ items }) => (
        <FlashList
          data={items}
          keyExtractor={({ call, segment }) =>
            `${call.id}:${segment?.speaker}:${segment?.startMs}`
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.results}
          ListHeaderComponent={
            <SectionLabel
              label={t(
                items.length < resultLimit
                  ? "calls.results.count"
                  : "calls.results.limited",
                { count: items.length }
              )}
              style={styles.resultCount}
            />
          }
          renderItem={({ item }) => (
            <CallRow call={item.call} segment={item.segment} />
          )}
        />
      )}
    </QueryView>
  )
}
