import { useNavigation } from "@react-navigation/native"
import Grip from "lucide-react-native/icons/grip"
import ListFilter from "lucide-react-native/icons/list-filter"
import PhoneCall from "lucide-react-native/icons/phone-call"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { CallList } from "components/CallList/CallList"
import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { SearchField } from "components/SearchField/SearchField"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { TabHeader } from "components/TabHeader/TabHeader"
import { useDebouncedValue } from "hooks/useDebouncedValue"
import { useCallPagesInfiniteQuery } from "services/api"

import { CallFilterChips, type CallFilters } from "./components/CallFilterChips"
import { CallSearchResults } from "./components/CallSearchResults"
import { styles } from "./styles"

const pageSize = 100

export function CallsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [filters, setFilters] = useState<CallFilters>({})
  const [searchText, setSearchText] = useState("")
  const searchQuery = useDebouncedValue(searchText.trim())

  const filterParams = {
    status: filters.status,
    contactId: filters.contact?.id,
  }
  const query = useCallPagesInfiniteQuery({ ...filterParams, limit: pageSize })
  const isFiltered = !!(filters.status || filters.contact)
  const isEmpty = query.currentData?.pages[0]?.items.length === 0
  const hasControls = !isEmpty || isFiltered || searchText !== ""

  const empty = isFiltered ? (
    <EmptyState
      icon={ListFilter}
      tone="neutral"
      title={t("calls.filters.emptyTitle")}
      message={t("calls.filters.emptyMessage")}
      action={{
        label: t("calls.filters.clear"),
        onPress: () => setFilters({}),
      }}
    />
  ) : (
    <EmptyState
      icon={PhoneCall}
      title={t("calls.empty.title")}
      message={t("calls.empty.message")}
      action={{
        label: t("common.actions.openKeypad"),
        icon: Grip,
        onPress: () => navigation.navigate("Tabs", { screen: "Keypad" }),
      }}
    />
  )

  return (
    <Screen header={<TabHeader title={t("common.tabs.Calls")} />}>
      {hasControls && (
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("calls.search")}
            style={styles.search}
          />
          <CallFilterChips filters={filters} onChange={setFilters} />
        </>
      )}
      {searchQuery ? (
        <CallSearchResults
          params={{ ...filterParams, query: searchQuery }}
          onClear={() => setSearchText("")}
        />
      ) : (
        <QueryView
          query={query}
          skeleton={<SkeletonRows />}
          isEmpty={() => isEmpty}
          empty={empty}
        >
          {(pages) => (
            <CallList
              key={`${filterParams.status}:${filterParams.contactId}`}
              pages={pages}
              query={query}
            />
          )}
        </QueryView>
      )}
    </Screen>
  )
}
