import { Screen } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"

export function ObjectionDrillScreen() {
  return <Screen header={<StackHeader />}>{null}</Screen>
}
