import { useToast } from "components/Toast/useToast"
import {
  api,
  useSetCallOutcomeMutation,
  useUpdateNextStepMutation,
  type CallDetail,
  type Outcome,
} from "services/api"
import { getErrorText } from "services/api/errors"
import { useAppDispatch } from "store/hooks"

/** Edits that show at once, and are undone with a toast if the request fails. */
export function useCallUpdates(callId: string) {
  const dispatch = useAppDispatch()
  const { showErrorToast } = useToast()
  const [setCallOutcome] = useSetCallOutcomeMutation()
  const [updateNextStep] = useUpdateNextStepMutation()

  async function updateOptimistically(
    request: Promise<{ error?: unknown }>,
    updateDetail: (detail: CallDetail) => void
  ) {
    const patch = dispatch(
      api.util.updateQueryData("getCall", { callId }, updateDetail)
    )
    const { error } = await request
    if (error) {
      patch.undo()
      showErrorToast(getErrorText(error))
    }
  }

  return {
    setOutcome: (outcome: Outcome | undefined) =>
      updateOptimistically(
        setCallOutcome({ callId, outcomeInput: { outcome } }),
        ({ call }) => {
          call.outcome = outcome
        }
      ),
    setStepCompleted: (stepIndex: number, isCompleted: boolean) =>
      updateOptimistically(
        updateNextStep({ callId, stepIndex, nextStepInput: { isCompleted } }),
        ({ analysis }) => {
          const step = analysis?.nextSteps[stepIndex]
          if (step)
            step.completedAt = isCompleted
              ? new Date().toISOString()
              : undefined
        }
      ),
  }
}
