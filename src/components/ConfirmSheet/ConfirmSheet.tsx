import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { Notice } from "components/Notice/Notice"
import { Sheet, type SheetProps } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"

import { styles } from "./styles"

type ConfirmSheetProps = Pick<
  SheetProps,
  "isOpen" | "onClose" | "onClosed" | "title"
> & {
  /** Names what will be lost. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  /** The sheet stays open until the caller closes it, so it can show progress and a failure. */
  onConfirm: () => void
  isLoading?: boolean
  errorText?: string
  isDestructive?: boolean
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  errorText,
  isDestructive = true,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation()

  return (
    <Sheet {...sheet}>
      <Text color="textMuted">{message}</Text>
      <View style={styles.actions}>
        {!!errorText && <Notice message={errorText} />}
        <Button
          variant={isDestructive ? "destructive" : "primary"}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={() => onConfirm()}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t("common.actions.cancel")}
          onPress={() => sheet.onClose()}
        />
      </View>
    </Sheet>
  )
}
