import { FlashList } from "@shopify/flash-list"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "components/Avatar/Avatar"
import { ListRow } from "components/ListRow/ListRow"
import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import { useRegion } from "hooks/useRegion"
import type { ImportRow } from "services/api"
import { formatPhoneNumber } from "utils/formatPhoneNumber"
import { joinDetails } from "utils/joinDetails"
import { parsePhoneInput } from "utils/phoneNumber"

import { styles } from "../styles"

type RowListProps = {
  rows: ImportRow[]
  /** More than `rows.length` when the server listed only the first rows. */
  totalCount: number
  emptyText: string
}

export function RowList({ rows, totalCount, emptyText }: RowListProps) {
  const { t } = useTranslation()
  const unlistedCount = totalCount - rows.length
  return (
    <FlashList
      data={rows}
      keyExtractor={({ row }) => String(row)}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <FileRow {...item} />}
      ListEmptyComponent={<ListNote text={emptyText} />}
      ListFooterComponent={
        unlistedCount > 0 ? (
          <ListNote
            text={t("contacts.import.moreRows", { total: unlistedCount })}
          />
        ) : null
      }
    />
  )
}

function ListNote({ text }: { text: string }) {
  return (
    <Text color="textMuted" align="center" style={styles.note}>
      {text}
    </Text>
  )
}

function FileRow({
  row,
  name,
  company,
  phone,
  doNotCall,
  skipReason,
}: ImportRow) {
  const { t } = useTranslation()
  const region = useRegion()
  // The server sends a number that it understood in E.164, and any other as written.
  const number = phone.startsWith("+") && parsePhoneInput(phone, region)
  const phoneText = number ? formatPhoneNumber(number, region) : phone
  const blockedTag = doNotCall && (
    <Tag label={t("contacts.doNotCall")} tone="poor" />
  )

  if (!skipReason) {
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(phoneText, company)}
        leading={<Avatar name={name} />}
        trailing={blockedTag}
      />
    )
  }
  const isDuplicate =
    skipReason === "already_exists" || skipReason === "duplicate_in_file"
  return (
    <View accessible style={styles.skippedRow}>
      <ListRow
        title={name || t("contacts.import.noName")}
        subtitle={joinDetails(
          t("contacts.import.row", { number: row }),
          phoneText
        )}
        trailing={blockedTag}
        hasDivider={false}
        style={styles.skippedSummary}
      />
      <Text variant="caption" color={isDuplicate ? "textMuted" : "warnText"}>
        {t(`contacts.import.skipReasons.${skipReason}`)}
      </Text>
    </View>
  )
}
