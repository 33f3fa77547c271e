import { useToast } from "components/Toast/useToast"
import { usePlayNoticeMutation } from "services/api"
import { getErrorText } from "services/api/errors"
import { useCallController } from "services/call/CallControllerContext"

export function usePlayNotice(callId: string) {
  const { showErrorToast } = useToast()
  const callController = useCallController()
  const [sendRequest, { isLoading }] = usePlayNoticeMutation()

  async function playNotice() {
    const { error } = await sendRequest({ callId })
    if (error) {
      showErrorToast(getErrorText(error))
    }
    await callController.refreshCall()
  }

  return { playNotice, isLoading }
}
