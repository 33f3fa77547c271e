import { Screen } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"

export function EditProfileScreen() {
  return <Screen header={<StackHeader />}>{null}</Screen>
}
