import { Screen } from "components/Screen/Screen"
import { TabHeader } from "components/TabHeader/TabHeader"

export function InsightsScreen() {
  return <Screen header={<TabHeader />}>{null}</Screen>
}
