import { useNavigation } from "@react-navigation/native"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import type { ComponentProps } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryView } from "components/QueryView/QueryView"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Skeleton, SkeletonBlock } from "components/Skeleton/Skeleton"
import type { SharedInsightPage } from "services/api"
import { radii } from "styles/theme"

type FeedHeaderProps = {
  feed: ComponentProps<
    typeof QueryView<{ pages: SharedInsightPage[] }>
  >["query"]
  isLead: boolean
}

/** The feed's heading, with its loading, empty and error states. The list renders the insights. */
export function FeedHeader({ feed, isLead }: FeedHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openCalls = {
    label: t("team.feed.openCalls"),
    onPress: () => navigation.navigate("Tabs", { screen: "Calls" }),
  }

  return (
    <>
      <SectionLabel label={t("team.feed.title")} />
      <QueryView
        isCompact
        query={feed}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={140} radius={radii.card} />
          </Skeleton>
        }
        isEmpty={({ pages }) => pages[0]?.items.length === 0}
        empty={
          <EmptyState
            isCompact
            icon={Lightbulb}
            title={t("team.feed.emptyTitle")}
            message={t(
              isLead ? "team.feed.emptyForLead" : "team.feed.emptyForRep"
            )}
            action={isLead ? openCalls : undefined}
          />
        }
      >
        {() => null}
      </QueryView>
    </>
  )
}
