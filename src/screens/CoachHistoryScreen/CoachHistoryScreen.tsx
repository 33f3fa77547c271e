import { Screen } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"

export function CoachHistoryScreen() {
  return <Screen header={<StackHeader />}>{null}</Screen>
}
