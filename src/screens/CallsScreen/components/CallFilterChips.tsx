import Users from "lucide-react-native/icons/users"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { ContactPickerSheet } from "components/ContactPickerSheet/ContactPickerSheet"
import { ListRow } from "components/ListRow/ListRow"
import { OptionSheet } from "components/OptionSheet/OptionSheet"
import type { CallStatus, ContactReference } from "services/api"

import { styles } from "../styles"

export type CallFilters = { status?: CallStatus; contact?: ContactReference }

const statuses: CallStatus[] = [
  "ready",
  "processing",
  "unanswered",
  "too_short",
  "not_recorded",
  "failed",
]

type CallFilterChipsProps = {
  filters: CallFilters
  onChange: (filters: CallFilters) => void
}

export function CallFilterChips({
  filters: { status, contact },
  onChange,
}: CallFilterChipsProps) {
  const { t } = useTranslation()
  const [openSheet, setOpenSheet] = useState<"status" | "contact">()
  const closeSheet = () => setOpenSheet(undefined)

  function clearContact() {
    closeSheet()
    onChange({ status })
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t("calls.filters.all")}
          isSelected={!status && !contact}
          onPress={() => onChange({})}
        />
        <Chip
          hasMenu
          label={
            status
              ? t(`common.callStatuses.${status}`)
              : t("calls.filters.state")
          }
          isSelected={!!status}
          onPress={() => setOpenSheet("status")}
        />
        <Chip
          hasMenu
          label={contact?.name ?? t("calls.filters.contact")}
          isSelected={!!contact}
          onPress={() => setOpenSheet("contact")}
          style={styles.contactChip}
        />
      </ChipRow>
      <OptionSheet
        isOpen={openSheet === "status"}
        onClose={closeSheet}
        title={t("calls.filters.stateTitle")}
        options={[
          { value: undefined, label: t("calls.filters.anyState") },
          ...statuses.map((value) => ({
            value,
            label: t(`common.callStatuses.${value}`),
          })),
        ]}
        value={status}
        onSelect={(value) => onChange({ status: value, contact })}
      />
      <ContactPickerSheet
        isOpen={openSheet === "contact"}
        onClose={closeSheet}
        title={t("calls.filters.contactTitle")}
        selectedId={contact?.id}
        onSelect={(value) => onChange({ status, contact: value })}
      >
        {contact && (
          <ListRow
            icon={Users}
            title={t("calls.filters.anyContact")}
            onPress={clearContact}
          />
        )}
      </ContactPickerSheet>
    </>
  )
}
