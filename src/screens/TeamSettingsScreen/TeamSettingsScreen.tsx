import { FlashList } from "@shopify/flash-list"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Avatar } from "components/Avatar/Avatar"
import { ListRow } from "components/ListRow/ListRow"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { StackHeader } from "components/StackHeader/StackHeader"
import { Text } from "components/Text/Text"
import { useSignedInUser } from "hooks/useSignedInUser"
import { useGetTeamQuery, type TeamMember } from "services/api"

import { LeadRows } from "./components/LeadRows"
import { MemberActions } from "./components/MemberActions"
import { styles } from "./styles"

export function TeamSettingsScreen() {
  const { t } = useTranslation()
  const user = useSignedInUser()
  const isLead = user.teamRole === "lead"
  const query = useGetTeamQuery()
  const [selectedMember, setSelectedMember] = useState<TeamMember>()
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  function openMenu(member: TeamMember) {
    setSelectedMember(member)
    setIsMenuOpen(true)
  }

  function renderMember({ item: member }: { item: TeamMember }) {
    const isViewer = member.userId === user.id
    const isManageable = isLead && !isViewer
    return (
      <ListRow
        leading={<Avatar name={member.displayName} tone="accent" />}
        title={
          isViewer
            ? t("team.settings.ownName", { name: member.displayName })
            : member.displayName
        }
        subtitle={t(`common.roles.${member.role}`)}
        hasChevron={isManageable}
        onPress={isManageable ? () => openMenu(member) : undefined}
      />
    )
  }

  return (
    <Screen header={<StackHeader title={t("team.settings.title")} />}>
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {(team) => (
          <FlashList
            data={team.members}
            keyExtractor={({ userId }) => userId}
            renderItem={renderMember}
            contentContainerStyle={styles.list}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={
              <>
                <Text variant="title" style={styles.name}>
                  {team.name}
                </Text>
                {isLead && <LeadRows teamName={team.name} />}
                <SectionLabel
                  label={t("team.settings.members", {
                    count: team.members.length,
                  })}
                />
              </>
            }
          />
        )}
      </QueryView>
      <MemberActions
        member={selectedMember}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  )
}
