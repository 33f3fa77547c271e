import Crown from "lucide-react-native/icons/crown"
import User from "lucide-react-native/icons/user"
import UserMinus from "lucide-react-native/icons/user-minus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ActionSheet } from "components/ActionSheet/ActionSheet"
import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { useToast } from "components/Toast/useToast"
import {
  useRemoveMemberMutation,
  useSetMemberRoleMutation,
  type Role,
  type TeamMember,
} from "services/api"
import { getErrorText } from "services/api/errors"

type MemberActionsProps = {
  member?: TeamMember
  isOpen: boolean
  onClose: () => void
}

export function MemberActions({ member, isOpen, onClose }: MemberActionsProps) {
  const { t } = useTranslation()
  const { showToast, showErrorToast } = useToast()
  const [setMemberRole] = useSetMemberRoleMutation()
  const [removeMember] = useRemoveMemberMutation()
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)

  async function changeRole(role: Role) {
    if (!member) return
    const { error } = await setMemberRole({
      userId: member.userId,
      memberRoleInput: { role },
    })
    if (error) showErrorToast(getErrorText(error))
    else showToast(t("team.settings.roleChanged"))
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title={member?.displayName ?? ""}
        onClose={onClose}
        actions={[
          member?.role === "lead"
            ? {
                label: t("team.settings.makeRep"),
                icon: User,
                onPress: () => changeRole("rep"),
              }
            : {
                label: t("team.settings.makeLead"),
                description: t("team.settings.makeLeadDescription"),
                icon: Crown,
                onPress: () => changeRole("lead"),
              },
          {
            label: t("team.settings.remove"),
            icon: UserMinus,
            isDestructive: true,
            onPress: () => setIsConfirmingRemoval(true),
          },
        ]}
      />
      <ConfirmRequestSheet
        isOpen={isConfirmingRemoval}
        title={t("team.settings.removeTitle", { name: member?.displayName })}
        message={t("team.settings.removeMessage")}
        confirmLabel={t("team.settings.remove")}
        successText={t("team.settings.removed")}
        sendRequest={async () =>
          member && removeMember({ userId: member.userId }).unwrap()
        }
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  )
}
