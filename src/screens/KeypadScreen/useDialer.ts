import { skipToken } from "@reduxjs/toolkit/query"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useToast } from "components/Toast/useToast"
import { useIsOnline } from "hooks/useIsOnline"
import { useMicrophonePermission } from "hooks/useMicrophonePermission"
import { useRegion } from "hooks/useRegion"
import { useStartCall } from "hooks/useStartCall"
import {
  useLazyListContactsQuery,
  useListContactsQuery,
  type ContactPage,
} from "services/api"
import { useServices } from "services/device/ServicesContext"
import type { CallTarget } from "store/activeCall"
import { formatPhoneNumber } from "utils/formatPhoneNumber"
import {
  findEmergencyNumber,
  parsePhoneInput,
  toDialString,
  type DialableNumber,
} from "utils/phoneNumber"

export type Dialer = ReturnType<typeof useDialer>

/** A contact is unique by number plus extension. */
function findContact(
  page: ContactPage | undefined,
  number: DialableNumber | null
) {
  return page?.items.find(
    ({ phoneE164, extension }) =>
      phoneE164 === number?.phoneE164 && extension === number.extension
  )
}

/** The number on the Keypad, and what pressing Call does with it. */
export function useDialer() {
  const { t } = useTranslation()
  const { showErrorToast } = useToast()
  const { dialer: systemDialer } = useServices()
  const { startCall, isStarting } = useStartCall()
  const region = useRegion()
  const isOnline = useIsOnline()
  const microphone = useMicrophonePermission()
  const [dialString, setDialString] = useState("")
  const [isRejected, setIsRejected] = useState(false)
  const [unlinkedNumber, setUnlinkedNumber] = useState<DialableNumber>()

  const number = parsePhoneInput(dialString, region)
  const emergencyNumber = findEmergencyNumber(dialString)
  const matches = useListContactsQuery(
    number ? { phoneE164: number.phoneE164 } : skipToken
  )
  const [loadMatches] = useLazyListContactsQuery()

  function setText(text: string) {
    setDialString(toDialString(text))
    setIsRejected(false)
  }

  async function placeCall(target: CallTarget) {
    if (await startCall(target)) {
      setText("")
    }
  }

  async function callNumber(dialledNumber: DialableNumber) {
    // Call can be pressed before the lookup above has finished.
    const { data } = await loadMatches(
      { phoneE164: dialledNumber.phoneE164 },
      true
    )
    const contact = findContact(data, dialledNumber)
    if (!contact) {
      setUnlinkedNumber(dialledNumber)
    } else if (contact.doNotCall) {
      showErrorToast(t("errors.number_blocked"))
    } else {
      await placeCall({ ...dialledNumber, contact })
    }
  }

  async function pressCall() {
    if (emergencyNumber) {
      await systemDialer
        .openDialer(emergencyNumber)
        .catch(() => showErrorToast(t("keypad.dialerUnavailable")))
    } else if (number) {
      await callNumber(number)
    } else {
      setIsRejected(true)
    }
  }

  return {
    dialString,
    number,
    contact: findContact(matches.currentData, number),
    isEmergency: !!emergencyNumber,
    isInvalid: isRejected && !number,
    // An emergency call needs neither the server nor the app's microphone.
    canCall: !!emergencyNumber || (isOnline && microphone.status !== "denied"),
    isStarting,
    /** The number that waits for the choice of a contact. */
    unlinkedNumber,
    setText,
    setNumber: (newNumber: DialableNumber) =>
      setText(formatPhoneNumber(newNumber, region)),
    pressCall,
    placeCall,
    closeLinkSheet: () => setUnlinkedNumber(undefined),
  }
}
