import { Screen } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"

export function PrivacyScreen() {
  return <Screen header={<StackHeader />}>{null}</Screen>
}
