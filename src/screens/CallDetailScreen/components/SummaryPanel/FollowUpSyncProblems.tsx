import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { ConfirmSheet } from "components/ConfirmSheet/ConfirmSheet"
import { Notice } from "components/Notice/Notice"
import { Text } from "components/Text/Text"
import type { useFollowUp } from "hooks/useFollowUp"

import { styles } from "./styles"

type SyncProblemProps = { followUp: ReturnType<typeof useFollowUp> }

export function FollowUpConflict({ followUp }: SyncProblemProps) {
  const { t } = useTranslation()
  const versions = [
    {
      name: "localVersion",
      action: "keepLocal",
      text: followUp.text,
      keepText: followUp.keepLocalText,
    },
    {
      name: "serverVersion",
      action: "keepServer",
      text: followUp.serverText,
      keepText: followUp.discardLocalText,
    },
  ] as const

  return (
    <View style={styles.stack}>
      <Notice tone="warn" message={t("callDetail.followUp.conflict")} />
      {versions.map(({ name, action, text, keepText }) => (
        <Card key={name} style={styles.stack}>
          <Text variant="label" color="textMuted">
            {t(`callDetail.followUp.${name}`)}
          </Text>
          <Text selectable style={styles.draft}>
            {text}
          </Text>
          <Button
            variant="secondary"
            size="small"
            label={t(`callDetail.followUp.${action}`)}
            onPress={() => keepText()}
          />
        </Card>
      ))}
    </View>
  )
}

export function FollowUpRejection({ followUp }: SyncProblemProps) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const [isConfirmed, setIsConfirmed] = useState(false)

  return (
    <Notice
      message={t("callDetail.followUp.rejected", {
        reason: followUp.errorText,
      })}
    >
      <View style={styles.rejectionActions}>
        <Button
          variant="link"
          label={t("common.actions.retry")}
          onPress={() => followUp.keepLocalText()}
        />
        <Button
          variant="link"
          label={t("callDetail.followUp.discard")}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirming && !isConfirmed}
        title={t("callDetail.followUp.discardTitle")}
        message={t("callDetail.followUp.discardMessage")}
        confirmLabel={t("common.discard.confirm")}
        onConfirm={() => setIsConfirmed(true)}
        onClose={() => setIsConfirming(false)}
        onClosed={() => isConfirmed && followUp.discardLocalText()}
      />
    </Notice>
  )
}
