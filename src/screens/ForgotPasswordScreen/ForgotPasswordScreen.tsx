import { useState } from "react"

import type { StackScreenProps } from "navigation/routes"

import { EmailStep } from "./components/EmailStep"
import { NewPasswordStep } from "./components/NewPasswordStep"

export function ForgotPasswordScreen({
  route,
}: StackScreenProps<"ForgotPassword">) {
  const [email, setEmail] = useState(route.params?.email ?? "")
  const [isCodeRequested, setIsCodeRequested] = useState(false)

  return isCodeRequested ? (
    <NewPasswordStep email={email} onBack={() => setIsCodeRequested(false)} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeRequested={(requestedEmail) => {
        setEmail(requestedEmail)
        setIsCodeRequested(true)
      }}
    />
  )
}
