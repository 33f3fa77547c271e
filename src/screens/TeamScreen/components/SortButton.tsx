import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { useTranslation } from "react-i18next"

import { Icon } from "components/Icon/Icon"
import { Touchable } from "components/Touchable/Touchable"
import type { MetricKey } from "services/api"

import type { MemberSort } from "../sortMembers"
import { styles } from "../styles"
import { TableText } from "./TableText"

type SortButtonProps = {
  /** Undefined for the name column. */
  metricKey?: MetricKey
  title: string
  /** The full name of the column, for screen readers. */
  label: string
  sort: MemberSort
  onChange: (sort: MemberSort) => void
}

/** A column heading. A second press reverses the order. */
export function SortButton({
  metricKey,
  title,
  label,
  sort,
  onChange,
}: SortButtonProps) {
  const { t } = useTranslation()
  const isActive = sort.key === metricKey
  const color = isActive ? "accent" : "textMuted"

  return (
    <Touchable
      aria-label={t("team.benchmarks.sortBy", { label })}
      style={[styles.cell, styles.headerCell, !metricKey && styles.nameCell]}
      onPress={() =>
        onChange({
          key: metricKey,
          isDescending: isActive ? !sort.isDescending : !!metricKey,
        })
      }
    >
      {isActive && (
        <Icon
          glyph={sort.isDescending ? ChevronDown : ChevronUp}
          size={10}
          color={color}
        />
      )}
      <TableText
        variant="tag"
        color={color}
        align="right"
        style={styles.cellText}
      >
        {title}
      </TableText>
    </Touchable>
  )
}
