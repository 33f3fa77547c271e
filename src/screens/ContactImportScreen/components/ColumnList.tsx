import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "components/ListRow/ListRow"
import { Notice } from "components/Notice/Notice"
import { OptionSheet } from "components/OptionSheet/OptionSheet"
import { RegionSheet } from "components/RegionSheet/RegionSheet"
import { ScrollContent } from "components/Screen/Screen"
import { Tag } from "components/Tag/Tag"
import type { ImportColumnRole } from "services/api"
import { getRegionName } from "utils/regionName"

import { styles } from "../styles"
import type { ContactImport, ImportReport } from "../useContactImport"

const roles: ImportColumnRole[] = [
  "name",
  "first_name",
  "middle_name",
  "last_name",
  "company",
  "phone",
  "extension",
  "email",
  "notes",
  "do_not_call",
  "ignore",
]

export function ColumnList({
  report,
  isLoading,
  setColumnRole,
  setRegion,
}: ContactImport & { report: ImportReport }) {
  const { t } = useTranslation()
  const [selectedIndex, setSelectedIndex] = useState<number>()
  const [isRegionOpen, setIsRegionOpen] = useState(false)
  const { problem } = report.result
  // An Outlook export has about 90 columns, and most hold no value.
  const columns = report.result.columns
    .map((column, index) => ({
      ...column,
      index,
      title:
        column.header || t("contacts.import.column", { number: index + 1 }),
    }))
    .filter(({ sample }) => sample !== "")
  const selected = columns.find(({ index }) => index === selectedIndex)

  return (
    <ScrollContent>
      {problem && (
        <Notice
          tone="warn"
          message={t(`contacts.import.problems.${problem}`)}
        />
      )}
      {columns.map(({ index, title, sample, role }) => (
        <ListRow
          key={index}
          title={title}
          subtitle={sample}
          trailing={
            <Tag
              label={t(`contacts.import.roles.${role}`)}
              tone={role === "ignore" ? "neutral" : "accent"}
            />
          }
          hasChevron
          isDisabled={isLoading}
          onPress={() => setSelectedIndex(index)}
        />
      ))}
      <ListRow
        title={t("contacts.import.region")}
        value={getRegionName(report.region)}
        hasChevron
        hasDivider={false}
        isDisabled={isLoading}
        onPress={() => setIsRegionOpen(true)}
        style={styles.regionRow}
      />
      <OptionSheet
        isOpen={!!selected}
        onClose={() => setSelectedIndex(undefined)}
        title={selected?.title ?? ""}
        options={roles.map((role) => ({
          value: role,
          label: t(`contacts.import.roles.${role}`),
        }))}
        value={selected?.role}
        onSelect={(role) => selected && setColumnRole(selected.index, role)}
      />
      <RegionSheet
        isOpen={isRegionOpen}
        onClose={() => setIsRegionOpen(false)}
        value={report.region}
        onSelect={setRegion}
      />
    </ScrollContent>
  )
}
