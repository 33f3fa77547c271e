import { useNavigation } from "@react-navigation/native"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Copy from "lucide-react-native/icons/copy"
import Pencil from "lucide-react-native/icons/pencil"
import Share from "lucide-react-native/icons/share"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { Icon } from "components/Icon/Icon"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { useToast } from "components/Toast/useToast"
import { useFollowUp } from "hooks/useFollowUp"
import type { Analysis } from "services/api"
import { useServices } from "services/device/ServicesContext"

import { FollowUpConflict, FollowUpRejection } from "./FollowUpSyncProblems"
import { styles } from "./styles"

export function FollowUpSection({
  callId,
  analysis,
}: {
  callId: string
  analysis: Analysis
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { clipboard, share } = useServices()
  const { showToast, showErrorToast } = useToast()
  const followUp = useFollowUp(callId, analysis)
  const { text, status } = followUp

  function copyFollowUp() {
    clipboard.copyText(text)
    showToast(t("callDetail.followUp.copied"))
  }

  async function shareFollowUp() {
    try {
      await share.shareText({ text, subject: t("callDetail.followUp.subject") })
    } catch {
      showErrorToast(t("callDetail.followUp.shareFailed"))
    }
  }

  const isPending = status === "pending"
  const isEdited = status === "synced" && analysis.followUpEdited !== undefined
  const syncStatus = (isPending || isEdited) && (
    <View aria-live="polite" style={styles.syncStatus}>
      {isPending && <Icon glyph={CloudOff} size={14} color="textMuted" />}
      <Text variant="caption" color="textMuted">
        {t(
          isPending
            ? "callDetail.followUp.pending"
            : "callDetail.followUp.edited"
        )}
      </Text>
    </View>
  )

  return (
    <>
      <SectionLabel
        label={t("callDetail.followUp.title")}
        trailing={syncStatus}
      />
      {status === "conflict" ? (
        <FollowUpConflict followUp={followUp} />
      ) : (
        <View style={styles.stack}>
          {status === "rejected" && <FollowUpRejection followUp={followUp} />}
          <Card>
            <Text selectable style={styles.draft}>
              {text}
            </Text>
          </Card>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              size="small"
              icon={Pencil}
              label={t("common.actions.edit")}
              onPress={() => navigation.navigate("EditFollowUp", { callId })}
              style={styles.action}
            />
            <Button
              variant="secondary"
              size="small"
              icon={Copy}
              label={t("callDetail.followUp.copy")}
              onPress={copyFollowUp}
              style={styles.action}
            />
            <Button
              size="small"
              icon={Share}
              label={t("callDetail.followUp.share")}
              onPress={shareFollowUp}
              style={styles.action}
            />
          </View>
        </View>
      )}
    </>
  )
}
