import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Avatar } from "components/Avatar/Avatar"
import { BriefSheet } from "components/BriefSheet/BriefSheet"
import type { Contact } from "services/api"
import { formatDate } from "utils/formatDate"
import { joinDetails } from "utils/joinDetails"

import { StatusCard } from "./StatusCard"

export function MatchCard({ contact }: { contact: Contact }) {
  const { t } = useTranslation()
  const [isBriefOpen, setIsBriefOpen] = useState(false)
  const { name, company, lastCallAt, doNotCall } = contact

  const history = lastCallAt
    ? t("keypad.match.lastCall", { date: formatDate(lastCallAt) })
    : t("keypad.match.noCalls")
  const details = doNotCall
    ? [t("keypad.match.doNotCall"), company]
    : [company, history]

  return (
    <>
      <StatusCard
        title={name}
        message={joinDetails(...details)}
        tone={doNotCall ? "poor" : undefined}
        leading={<Avatar name={name} />}
        action={{
          label: t("keypad.match.brief"),
          onPress: () => setIsBriefOpen(true),
        }}
      />
      <BriefSheet
        contactId={contact.id}
        isOpen={isBriefOpen}
        onClose={() => setIsBriefOpen(false)}
      />
    </>
  )
}
