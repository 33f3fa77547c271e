import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"

import { Screen } from "components/Screen/Screen"
import { SearchField } from "components/SearchField/SearchField"
import { TabHeader } from "components/TabHeader/TabHeader"
import type { TabScreenProps } from "navigation/routes"
import type { DialableNumber } from "utils/phoneNumber"

import { ContactResults } from "./components/ContactResults"
import { DialStatus } from "./components/DialStatus"
import { KeypadKeys } from "./components/KeypadKeys"
import { LinkContactSheets } from "./components/LinkContactSheets"
import { NumberField } from "./components/NumberField"
import { styles } from "./styles"
import { useDialer } from "./useDialer"

export function KeypadScreen({ route }: TabScreenProps<"Keypad">) {
  const { t } = useTranslation()
  const dialer = useDialer()
  const [query, setQuery] = useState("")

  function showNumber(number: DialableNumber) {
    Keyboard.dismiss()
    setQuery("")
    dialer.setNumber(number)
  }

  const showRouteNumber = useEffectEvent(showNumber)
  useEffect(() => {
    const { phoneE164, extension } = route.params ?? {}
    if (phoneE164) {
      showRouteNumber({ phoneE164, extension })
    }
  }, [route.params])

  const header = (
    <TabHeader>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t("keypad.searchContacts")}
      />
    </TabHeader>
  )

  return (
    <Screen header={header}>
      {query.trim() ? (
        <ContactResults query={query.trim()} onSelect={showNumber} />
      ) : (
        <>
          <NumberField value={dialer.dialString} onChange={dialer.setText} />
          <View style={styles.status}>
            <DialStatus dialer={dialer} />
          </View>
          <View style={styles.keys}>
            <KeypadKeys dialer={dialer} />
          </View>
        </>
      )}
      <LinkContactSheets
        number={dialer.unlinkedNumber}
        onClose={dialer.closeLinkSheet}
        onCall={dialer.placeCall}
      />
    </Screen>
  )
}
