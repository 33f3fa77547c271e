import { Screen } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"

export function ObjectionCallsScreen() {
  return <Screen header={<StackHeader />}>{null}</Screen>
}
