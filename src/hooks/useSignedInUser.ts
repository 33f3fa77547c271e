import { useState } from "react"
import type { User } from "services/api"
import { selectUser } from "store/auth"
import { useAppSelector } from "store/hooks"

/** Returns the stored user, also offline. Only for screens behind sign-in. */
export function useSignedInUser(): User {
  const currentUser = useAppSelector(selectUser)
  // A screen can render once more between sign-out and its unmount.
  const [userAtMount] = useState(currentUser)
  const user = currentUser ?? userAtMount
  if (!user) {
    throw new Error("useSignedInUser requires a signed-in user")
  }
  return user
}
