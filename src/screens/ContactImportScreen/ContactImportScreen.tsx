import { useNavigation } from "@react-navigation/native"
import FileUp from "lucide-react-native/icons/file-up"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { Notice } from "components/Notice/Notice"
import { Screen } from "components/Screen/Screen"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useIsOnline } from "hooks/useIsOnline"

import { ImportIntro } from "./components/ImportIntro"
import { ImportReview } from "./components/ImportReview"
import { useContactImport, type ContactImport } from "./useContactImport"

export function ContactImportScreen() {
  const { t } = useTranslation()
  const contactImport = useContactImport()
  const { report, isLoading } = contactImport

  return (
    <Screen
      header={<StackHeader title={t("contacts.import.title")} />}
      footer={<ImportFooter {...contactImport} />}
    >
      {report && (
        <ImportReview
          key={String(report.isPreview)}
          {...contactImport}
          report={report}
        />
      )}
      {!report && (isLoading ? <SkeletonRows /> : <ImportIntro />)}
    </Screen>
  )
}

function ImportFooter({
  report,
  errorText,
  isLoading,
  chooseFile,
  confirmImport,
}: ContactImport) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()

  if (report && !report.isPreview) {
    return (
      <Button
        label={t("common.actions.done")}
        onPress={() => navigation.goBack()}
      />
    )
  }

  const { addedCount = 0, blockedCount = 0 } = report?.result ?? {}
  const hasOnlyBlocks = addedCount === 0 && blockedCount > 0
  return (
    <>
      {isOnline ? (
        !!errorText && <Notice message={errorText} />
      ) : (
        <Notice
          tone="neutral"
          icon={WifiOff}
          message={t("contacts.import.offline")}
        />
      )}
      {report ? (
        <Button
          label={
            hasOnlyBlocks
              ? t("contacts.import.submitBlocks")
              : t("contacts.import.submit", { count: addedCount })
          }
          isLoading={isLoading}
          isDisabled={!isOnline || addedCount + blockedCount === 0}
          onPress={confirmImport}
        />
      ) : (
        <Button
          icon={FileUp}
          label={t("contacts.import.choose")}
          isLoading={isLoading}
          isDisabled={!isOnline}
          onPress={chooseFile}
        />
      )}
    </>
  )
}
