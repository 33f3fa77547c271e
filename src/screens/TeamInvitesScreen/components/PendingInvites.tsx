import Ban from "lucide-react-native/icons/ban"
import Mail from "lucide-react-native/icons/mail"
import Send from "lucide-react-native/icons/send"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionSheet } from "components/ActionSheet/ActionSheet"
import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { ListRow } from "components/ListRow/ListRow"
import { QueryView } from "components/QueryView/QueryView"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { Text } from "components/Text/Text"
import { useToast } from "components/Toast/useToast"
import {
  useListInvitesQuery,
  useResendInviteMutation,
  useRevokeInviteMutation,
  type Invite,
} from "services/api"
import { getErrorText } from "services/api/errors"
import { formatDate } from "utils/formatDate"

import { styles } from "../styles"

export function PendingInvites() {
  const { t } = useTranslation()
  const { showToast, showErrorToast } = useToast()
  const query = useListInvitesQuery()
  const [resendInvite] = useResendInviteMutation()
  const [revokeInvite] = useRevokeInviteMutation()
  const [invite, setInvite] = useState<Invite>()
  const [openSheet, setOpenSheet] = useState<"actions" | "revoke">()
  const closeSheet = () => setOpenSheet(undefined)

  function openActions(selectedInvite: Invite) {
    setInvite(selectedInvite)
    setOpenSheet("actions")
  }

  async function resendSelectedInvite() {
    if (!invite) return
    const { error } = await resendInvite({ inviteId: invite.id })
    if (error) showErrorToast(getErrorText(error))
    else showToast(t("team.invites.sent", { count: 1 }))
  }

  return (
    <View>
      <SectionLabel label={t("team.invites.pending")} />
      <QueryView
        isCompact
        query={query}
        skeleton={<SkeletonRows rowCount={2} style={styles.skeleton} />}
        isEmpty={({ items }) => items.length === 0}
        empty={<Text color="textMuted">{t("team.invites.none")}</Text>}
      >
        {({ items }) =>
          items.map((item) => (
            <ListRow
              key={item.id}
              icon={Mail}
              title={item.email}
              subtitle={
                item.status === "expired"
                  ? t("team.invites.expired")
                  : t("team.invites.expires", {
                      date: formatDate(item.expiresAt),
                    })
              }
              hasChevron
              onPress={() => openActions(item)}
            />
          ))
        }
      </QueryView>
      <ActionSheet
        isOpen={openSheet === "actions"}
        title={invite?.email ?? ""}
        onClose={closeSheet}
        actions={[
          {
            label: t("team.invites.resend"),
            description: t("team.invites.resendDescription"),
            icon: Send,
            onPress: resendSelectedInvite,
          },
          {
            label: t("team.invites.revoke"),
            icon: Ban,
            isDestructive: true,
            onPress: () => setOpenSheet("revoke"),
          },
        ]}
      />
      <ConfirmRequestSheet
        isOpen={openSheet === "revoke"}
        title={t("team.invites.revokeTitle")}
        message={t("team.invites.revokeMessage", { email: invite?.email })}
        confirmLabel={t("team.invites.revoke")}
        successText={t("team.invites.revoked")}
        sendRequest={async () =>
          invite && revokeInvite({ inviteId: invite.id }).unwrap()
        }
        onClose={closeSheet}
      />
    </View>
  )
}
