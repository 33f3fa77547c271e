import { Screen } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"

export function CreateTeamScreen() {
  return <Screen header={<StackHeader />}>{null}</Screen>
}
