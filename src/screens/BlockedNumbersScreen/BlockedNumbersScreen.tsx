import PhoneOff from "lucide-react-native/icons/phone-off"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { EmptyState } from "components/EmptyState/EmptyState"
import { IconButton } from "components/IconButton/IconButton"
import { ListRow } from "components/ListRow/ListRow"
import { PagedList } from "components/PagedList/PagedList"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { Sheet } from "components/Sheet/Sheet"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { StackHeader } from "components/StackHeader/StackHeader"
import { Text } from "components/Text/Text"
import { UnblockNumberSheet } from "components/UnblockNumberSheet/UnblockNumberSheet"
import { useRegion } from "hooks/useRegion"
import { flattenPages, useBlockedNumberPagesInfiniteQuery } from "services/api"
import { formatPhoneNumber } from "utils/formatPhoneNumber"

import { BlockNumberForm } from "./components/BlockNumberForm"
import { styles } from "./styles"

export function BlockedNumbersScreen() {
  const { t } = useTranslation()
  const region = useRegion()
  const query = useBlockedNumberPagesInfiniteQuery()
  const [isAdding, setIsAdding] = useState(false)
  const [selectedE164, setSelectedE164] = useState<string>()
  const addAction = {
    icon: Plus,
    label: t("contacts.blocked.add"),
    onPress: () => setIsAdding(true),
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t("contacts.blocked.title")}
          actions={<IconButton {...addAction} />}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonRows hasAvatar={false} />}
        isEmpty={(pages) => flattenPages(pages).length === 0}
        empty={
          <EmptyState
            icon={PhoneOff}
            title={t("contacts.blocked.emptyTitle")}
            message={t("contacts.blocked.emptyMessage")}
            action={addAction}
          />
        }
      >
        {(pages) => (
          <PagedList
            query={query}
            data={flattenPages(pages)}
            keyExtractor={({ phoneE164 }) => phoneE164}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <Text variant="small" color="textMuted" style={styles.intro}>
                {t("contacts.blocked.intro")}
              </Text>
            }
            renderItem={({ item }) => {
              const number = formatPhoneNumber(item, region)
              return (
                <ListRow
                  title={number}
                  style={styles.row}
                  trailing={
                    <Button
                      variant="link"
                      label={t("contacts.blocked.remove")}
                      aria-label={t("contacts.blocked.removeLabel", { number })}
                      onPress={() => setSelectedE164(item.phoneE164)}
                      style={styles.removeButton}
                    />
                  }
                />
              )
            }}
          />
        )}
      </QueryView>
      <Sheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title={addAction.label}
      >
        <BlockNumberForm onBlocked={() => setIsAdding(false)} />
      </Sheet>
      <UnblockNumberSheet
        phoneE164={selectedE164}
        onClose={() => setSelectedE164(undefined)}
      />
    </Screen>
  )
}
