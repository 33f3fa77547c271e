import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { CallList } from "components/CallList/CallList"
import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { StackHeader } from "components/StackHeader/StackHeader"
import { Text } from "components/Text/Text"
import type { StackScreenProps } from "navigation/routes"
import { useCallPagesInfiniteQuery } from "services/api"
import { formatDate } from "utils/formatDate"

import { styles } from "./styles"

export function ObjectionCallsScreen({
  navigation,
  route,
}: StackScreenProps<"ObjectionCalls">) {
  const { t } = useTranslation()
  const { objectionType, startedAfter } = route.params
  const query = useCallPagesInfiniteQuery({ objectionType, startedAfter })
  const date = formatDate(startedAfter)

  return (
    <Screen
      header={
        <StackHeader title={t(`common.objectionNames.${objectionType}`)} />
      }
      footer={
        objectionType !== "other" && (
          <Button
            label={t("calls.objection.practice")}
            onPress={() =>
              navigation.navigate("ObjectionDrill", { type: objectionType })
            }
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonRows />}
        isEmpty={({ pages }) => pages[0]?.items.length === 0}
        empty={
          <EmptyState
            icon={MessageCircleQuestionMark}
            title={t("calls.objection.emptyTitle")}
            message={t("calls.objection.emptyMessage", { date })}
          />
        }
      >
        {(pages) => (
          <>
            <Text variant="small" color="textMuted" style={styles.period}>
              {t("calls.objection.since", { date })}
            </Text>
            <CallList pages={pages} query={query} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
