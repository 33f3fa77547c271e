import { Screen } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"

export function TeamInvitesScreen() {
  return <Screen header={<StackHeader />}>{null}</Screen>
}
