import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CallRow } from "components/CallRow/CallRow"
import { PagedList } from "components/PagedList/PagedList"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from "components/Skeleton/Skeleton"
import { StackHeader } from "components/StackHeader/StackHeader"
import { Text } from "components/Text/Text"
import type { StackScreenProps } from "navigation/routes"
import {
  flattenPages,
  useCallPagesInfiniteQuery,
  useGetContactQuery,
} from "services/api"
import { radii } from "styles/theme"

import { ContactActions } from "./components/ContactActions"
import { ContactOverview } from "./components/ContactOverview"
import { avatarSize, styles } from "./styles"

export function ContactDetailScreen({
  route,
}: StackScreenProps<"ContactDetail">) {
  const { contactId } = route.params
  const { t } = useTranslation()
  const contactQuery = useGetContactQuery({ contactId })
  const callsQuery = useCallPagesInfiniteQuery({ contactId })
  const loadedContact = contactQuery.currentData

  return (
    <Screen
      header={
        <StackHeader
          title={t("contacts.detail.title")}
          actions={loadedContact && <ContactActions contact={loadedContact} />}
        />
      }
    >
      <QueryView query={contactQuery} skeleton={<ContactSkeleton />}>
        {(contact) => (
          <PagedList
            query={callsQuery}
            data={flattenPages(callsQuery.currentData)}
            keyExtractor={(call) => call.id}
            contentContainerStyle={styles.gutters}
            // The profile above the calls grows as it loads, which must not scroll the list.
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={<ContactOverview contact={contact} />}
            ListEmptyComponent={
              <QueryView
                query={callsQuery}
                skeleton={
                  <SkeletonRows
                    rowCount={2}
                    hasAvatar={false}
                    style={styles.nestedSkeleton}
                  />
                }
                isCompact
              >
                {() => (
                  <Text color="textMuted">{t("contacts.detail.noCalls")}</Text>
                )}
              </QueryView>
            }
            renderItem={({ item }) => <CallRow call={item} variant="date" />}
          />
        )}
      </QueryView>
    </Screen>
  )
}

function ContactSkeleton() {
  return (
    <Skeleton style={styles.gutters}>
      <View style={styles.identity}>
        <SkeletonBlock
          width={avatarSize}
          height={avatarSize}
          radius={radii.round}
        />
        <View style={styles.skeletonText}>
          <SkeletonBlock width="60%" height={16} />
          <SkeletonBlock width="40%" height={10} />
        </View>
      </View>
      <SkeletonBlock height={230} radius={radii.card} />
    </Skeleton>
  )
}
