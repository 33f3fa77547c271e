import { useSignOutMutation } from "services/api"
import { signedOut } from "store/auth"
import { useAppDispatch } from "store/hooks"

/** Signs out on this phone, also when the server cannot be told. */
export function useSignOut() {
  const dispatch = useAppDispatch()
  const [revokeSession, { isLoading }] = useSignOutMutation()

  async function signOut() {
    await revokeSession()
    dispatch(signedOut())
  }

  return { signOut, isSigningOut: isLoading }
}
