import { useNavigation } from "@react-navigation/native"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleSlash from "lucide-react-native/icons/circle-slash"
import Hourglass from "lucide-react-native/icons/hourglass"
import QuoteIcon from "lucide-react-native/icons/quote"
import UserSearch from "lucide-react-native/icons/user-search"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { EmptyState } from "components/EmptyState/EmptyState"
import { IconTextRow } from "components/IconTextRow/IconTextRow"
import { QueryView } from "components/QueryView/QueryView"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { useGetDiscProfileQuery } from "services/api"

import { DiscChart, DiscChartSkeleton } from "./components/DiscChart"
import { styles } from "./styles"

/** A contact's DISC profile with its advice, in every state. The container gives the gutters. */
export function DiscProfileCard({ contactId }: { contactId: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useGetDiscProfileQuery({ contactId })

  return (
    <QueryView query={query} skeleton={<DiscChartSkeleton />} isCompact>
      {({ profile, isUpdating }) =>
        profile ? (
          <>
            <DiscChart profile={profile} isUpdating={isUpdating} />
            {profile.phrases.length > 0 && (
              <SectionLabel label={t("profile.phrases")} />
            )}
            {profile.phrases.map((phrase) => (
              <IconTextRow
                key={phrase}
                icon={QuoteIcon}
                color="contact"
                text={phrase}
              />
            ))}
            <SectionLabel label={t("profile.approach")} />
            <IconTextRow
              icon={CircleCheck}
              color="goodText"
              text={t(`profile.types.${profile.primary}.approach`)}
            />
            <IconTextRow
              icon={CircleSlash}
              color="warnText"
              text={t(`profile.types.${profile.primary}.avoid`)}
            />
            <Button
              variant="link"
              label={t("profile.practice")}
              onPress={() =>
                navigation.navigate("ObjectionDrill", { contactId })
              }
              style={styles.practiceLink}
            />
          </>
        ) : (
          <MissingProfile isUpdating={isUpdating} />
        )
      }
    </QueryView>
  )
}

function MissingProfile({ isUpdating }: { isUpdating: boolean }) {
  const { t } = useTranslation()
  const state = isUpdating ? "building" : "empty"
  return (
    <Card>
      <EmptyState
        icon={isUpdating ? Hourglass : UserSearch}
        tone="contact"
        title={t(`profile.${state}Title`)}
        message={t(`profile.${state}Message`)}
        isCompact
      />
    </Card>
  )
}
