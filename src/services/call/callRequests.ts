import { api, type StartCallInput } from "services/api"
import {
  isTransientError,
  isNetworkError,
  toApiError,
} from "services/api/errors"
import { refetchOptions, untrackedOptions } from "services/api/requestOptions"
import type { AppDispatch } from "store/createAppStore"

const { endpoints } = api
const hangUpAttemptCount = 10
const hangUpRetryDelayMs = 2_000

const sleep = (delayMs: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, delayMs))

/** The requests of a call. A failed one rejects with an ApiError. */
export function createCallRequests(dispatch: AppDispatch) {
  return {
    /** Repeats a request that got no response: the ID makes it idempotent. */
    async startCall(startCallInput: StartCallInput) {
      const send = () =>
        dispatch(
          endpoints.startCall.initiate({ startCallInput }, untrackedOptions)
        ).unwrap()
      try {
        return await send()
      } catch (error) {
        if (isNetworkError(toApiError(error))) {
          return send()
        }
        throw error
      }
    },

    async fetchActiveCall() {
      // A request in flight can predate the change, and would be joined.
      await dispatch(api.util.getRunningQueryThunk("getActiveCall", undefined))
      const { call } = await dispatch(
        endpoints.getActiveCall.initiate(undefined, refetchOptions)
      ).unwrap()
      return call
    },

    async restartMedia(callId: string, offerSdp: string) {
      const { answerSdp } = await dispatch(
        endpoints.restartMedia.initiate(
          { callId, mediaOffer: { offerSdp } },
          untrackedOptions
        )
      ).unwrap()
      return answerSdp
    },

    sendDigits: (callId: string, digits: string) =>
      dispatch(
        endpoints.sendDigits.initiate(
          { callId, digitsInput: { digits } },
          untrackedOptions
        )
      ).unwrap(),

    /**
     * Never rejects. After the last attempt the server has ended the call by
     * itself, because its media is closed.
     */
    async hangUpCall(callId: string) {
      for (let attempt = 1; attempt <= hangUpAttemptCount; attempt++) {
        const { error } = await dispatch(
          endpoints.hangUpCall.initiate({ callId }, untrackedOptions)
        )
        if (!error || !isTransientError(toApiError(error))) {
          return
        }
        await sleep(hangUpRetryDelayMs)
      }
    },
  }
}
