import CircleCheck from "lucide-react-native/icons/circle-check"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { Icon } from "components/Icon/Icon"
import { ListRow } from "components/ListRow/ListRow"
import { UnderlineTabs } from "components/UnderlineTabs/UnderlineTabs"
import { joinDetails } from "utils/joinDetails"

import { styles } from "../styles"
import type { ContactImport, ImportReport } from "../useContactImport"
import { ColumnList } from "./ColumnList"
import { RowList } from "./RowList"

type Tab = "added" | "skipped" | "columns"

/** What an import will do or, once confirmed, what it did. */
export function ImportReview(props: ContactImport & { report: ImportReport }) {
  const { t } = useTranslation()
  const { file, result, isPreview } = props.report
  const { addedCount, skippedCount, blockedCount, problem } = result
  const [selectedTab, setSelectedTab] = useState<Tab>("added")
  const tab = problem ? "columns" : selectedTab

  const tabs: { value: Tab; label: string }[] = [
    {
      value: "added",
      label: t(`contacts.import.tabs.${isPreview ? "toAdd" : "added"}`, {
        total: addedCount,
      }),
    },
    {
      value: "skipped",
      label: t("contacts.import.tabs.skipped", { total: skippedCount }),
    },
  ]
  if (isPreview)
    tabs.push({ value: "columns", label: t("contacts.import.tabs.columns") })

  return (
    <>
      <ListRow
        title={
          isPreview
            ? file.name
            : t("contacts.import.done", { count: addedCount })
        }
        subtitle={joinDetails(
          !problem &&
            t("contacts.import.rowCount", { count: addedCount + skippedCount }),
          blockedCount > 0 &&
            t("contacts.import.blockedCount", { count: blockedCount })
        )}
        leading={
          <Icon
            glyph={isPreview ? FileSpreadsheet : CircleCheck}
            color={isPreview ? "accent" : "goodText"}
            size={28}
          />
        }
        trailing={
          isPreview && (
            <Button
              variant="link"
              isInBar
              label={t("contacts.import.change")}
              aria-label={t("contacts.import.changeLabel")}
              isDisabled={props.isLoading}
              onPress={props.chooseFile}
            />
          )
        }
        hasDivider={false}
        style={styles.gutters}
      />
      {!problem && (
        <UnderlineTabs options={tabs} value={tab} onChange={setSelectedTab} />
      )}
      {tab === "columns" && <ColumnList {...props} />}
      {tab === "added" && (
        <RowList
          rows={result.addedRows}
          totalCount={addedCount}
          emptyText={t("contacts.import.noneToAdd")}
        />
      )}
      {tab === "skipped" && (
        <RowList
          rows={result.skippedRows}
          totalCount={skippedCount}
          emptyText={t("contacts.import.noneSkipped")}
        />
      )}
    </>
  )
}
