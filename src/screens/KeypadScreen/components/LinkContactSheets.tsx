import BookUser from "lucide-react-native/icons/book-user"
import Phone from "lucide-react-native/icons/phone"
import UserPlus from "lucide-react-native/icons/user-plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ActionSheet } from "components/ActionSheet/ActionSheet"
import { ContactPickerSheet } from "components/ContactPickerSheet/ContactPickerSheet"
import { Sheet } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import { useRegion } from "hooks/useRegion"
import type { CallTarget } from "store/activeCall"
import { formatPhoneNumber } from "utils/formatPhoneNumber"
import type { DialableNumber } from "utils/phoneNumber"

import { NewContactForm } from "./NewContactForm"

type LinkContactSheetsProps = {
  /** The sheets are closed while this is undefined. */
  number?: DialableNumber
  onClose(): void
  onCall(target: CallTarget): void
}

type NextStep = { name: "create" | "choose"; number: DialableNumber }

/** Offers a new contact, an existing contact or none for an unknown number. */
export function LinkContactSheets({
  number,
  onClose,
  onCall,
}: LinkContactSheetsProps) {
  const { t } = useTranslation()
  const region = useRegion()
  const [step, setStep] = useState<NextStep>()
  const closeStep = () => setStep(undefined)

  function callTarget(target: CallTarget) {
    closeStep()
    onCall(target)
  }

  const actions = number && [
    {
      label: t("keypad.link.create"),
      icon: UserPlus,
      onPress: () => setStep({ name: "create", number }),
    },
    {
      label: t("keypad.link.choose"),
      icon: BookUser,
      onPress: () => setStep({ name: "choose", number }),
    },
    {
      label: t("keypad.link.skip"),
      icon: Phone,
      onPress: () => onCall(number),
    },
  ]

  return (
    <>
      <ActionSheet
        isOpen={!!number}
        onClose={onClose}
        title={t("keypad.link.title", {
          number: number && formatPhoneNumber(number, region),
        })}
        actions={actions ?? []}
      >
        <Text color="textMuted">{t("keypad.link.message")}</Text>
      </ActionSheet>
      <Sheet
        isOpen={step?.name === "create"}
        onClose={closeStep}
        title={t("keypad.newContact.title")}
      >
        {step && <NewContactForm number={step.number} onCreated={callTarget} />}
      </Sheet>
      <ContactPickerSheet
        isOpen={step?.name === "choose"}
        onClose={closeStep}
        title={t("keypad.link.chooseTitle")}
        onSelect={(contact) => step && callTarget({ ...step.number, contact })}
      />
    </>
  )
}
