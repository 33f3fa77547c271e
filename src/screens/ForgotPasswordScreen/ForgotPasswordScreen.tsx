import { Screen } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"

export function ForgotPasswordScreen() {
  return <Screen header={<StackHeader />}>{null}</Screen>
}
