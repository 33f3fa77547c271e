import { Screen } from "components/Screen/Screen"
import { TabHeader } from "components/TabHeader/TabHeader"

export function KeypadScreen() {
  return <Screen header={<TabHeader />}>{null}</Screen>
}
