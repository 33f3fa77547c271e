import {
  getCountries,
  getCountryCallingCode,
  type CountryCode,
} from "libphonenumber-js"
import Check from "lucide-react-native/icons/check"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { FlatList } from "react-native"

import { Icon } from "components/Icon/Icon"
import { ListRow } from "components/ListRow/ListRow"
import { SearchField } from "components/SearchField/SearchField"
import { Sheet, type SheetProps } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import { getRegionName } from "utils/regionName"

import { styles } from "./styles"

type RegionSheetProps = Pick<SheetProps, "isOpen" | "onClose"> & {
  value: string
  onSelect(region: CountryCode): void
}

/** Returns the matching regions by name, with `selectedRegion` first. */
function searchRegions(query: string, selectedRegion: string) {
  const searchText = query.trim().toLowerCase()
  return getCountries()
    .map((code) => ({
      code,
      name: getRegionName(code),
      callingCode: `+${getCountryCallingCode(code)}`,
      isSelected: code === selectedRegion,
    }))
    .filter(({ code, name, callingCode }) =>
      `${name} ${code} ${callingCode}`.toLowerCase().includes(searchText)
    )
    .sort(
      (first, second) =>
        Number(second.isSelected) - Number(first.isSelected) ||
        first.name.localeCompare(second.name)
    )
}

export function RegionSheet({ value, onSelect, ...sheet }: RegionSheetProps) {
  const { t } = useTranslation()
  const listRef = useRef<FlatList>(null)
  const [query, setQuery] = useState("")

  return (
    <Sheet
      {...sheet}
      title={t("keypad.region.title")}
      listRef={listRef}
      onClosed={() => setQuery("")}
    >
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t("keypad.region.search")}
        style={styles.search}
      />
      <FlatList
        ref={listRef}
        data={sheet.isOpen ? searchRegions(query, value) : []}
        keyExtractor={({ code }) => code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.empty}>
            {t("keypad.region.empty")}
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            aria-checked={item.isSelected}
            title={item.name}
            value={item.callingCode}
            trailing={item.isSelected && <Icon glyph={Check} color="accent" />}
            onPress={() => {
              sheet.onClose()
              onSelect(item.code)
            }}
          />
        )}
      />
    </Sheet>
  )
}
