import { useSignOutMutation } from "services/api"
import { useCallController } from "services/call/CallControllerContext"
import { signedOut } from "store/auth"
import { useAppDispatch } from "store/hooks"

/** Signs out on this phone, also when the server cannot be told. */
export function useSignOut() {
  const dispatch = useAppDispatch()
  const callController = useCallController()
  const [revokeSession, { isLoading }] = useSignOutMutation()

  async function signOut() {
    // A revoked sign-in could no longer hang up.
    callController.hangUp()
    await revokeSession()
    dispatch(signedOut())
  }

  return { signOut, isSigningOut: isLoading }
}
