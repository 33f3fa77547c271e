import { addListener, isAnyOf } from "@reduxjs/toolkit"
import { api, type Call } from "services/api"
import { getCallTag } from "services/api/tags"
import type { Services } from "services/device/services"
import {
  callClosed,
  callControlsChanged,
  callRequested,
  callStarted,
  callUpdated,
  selectCallSession,
  selectIsCallStarting,
  type CallTarget,
} from "store/activeCall"
import { sessionExpired, signedOut } from "store/auth"
import type { AppStore } from "store/createAppStore"
import { selectUnfinishedCall } from "store/device"
import { createCallRequests } from "./callRequests"
import { openMediaLink, type MediaLink } from "./mediaLink"
import { startOngoingCall } from "./startOngoingCall"
import { watchCall } from "./watchCall"

/**
 * Runs the call in progress. It lives outside React, so that no screen, render
 * error or unmount can drop the call. Screens read its state from the store.
 */
export class CallController {
  private readonly requests
  private mediaLink?: MediaLink
  private stopWatching?: () => void
  private stopOngoingCall?: () => void
  private isStartCanceled = false
  private pendingDigits: Promise<unknown> = Promise.resolve()

  constructor(
    private readonly store: AppStore,
    private readonly services: Services
  ) {
    this.requests = createCallRequests(store.dispatch)
    store.dispatch(
      addListener({
        matcher: isAnyOf(signedOut, sessionExpired),
        effect: () => this.releaseCall(),
      })
    )
  }

  private get session() {
    return selectCallSession(this.store.getState())
  }

  private get isBusy() {
    return !!this.session || selectIsCallStarting(this.store.getState())
  }

  /**
   * Resolves to the new call, which can have failed already, or to undefined
   * if a call is in progress. Rejects with the ApiError of a refusal.
   */
  async startCall({ phoneE164, extension, contact }: CallTarget) {
    if (this.isBusy) {
      return undefined
    }
    const id = this.services.ids.createId()
    return this.connect({ id, isMuted: false }, async (mediaLink) =>
      this.requests.startCall({
        id,
        phoneE164,
        extension,
        contactId: contact?.id,
        offerSdp: await mediaLink.createOffer(),
      })
    )
  }

  /**
   * Reconnects to the call that was in progress when the app was closed. A
   * call that another phone placed is left alone.
   */
  async resumeCall() {
    const unfinishedCall = selectUnfinishedCall(this.store.getState())
    if (!unfinishedCall || this.isBusy) {
      return
    }
    const call = await this.requests.fetchActiveCall()
    if (this.isBusy) {
      return
    }
    if (call?.id !== unfinishedCall.id) {
      this.releaseCall()
      return
    }
    await this.connect(unfinishedCall, async (mediaLink) => {
      const offerSdp = await mediaLink.createOffer()
      return {
        call,
        answerSdp: await this.requests.restartMedia(call.id, offerSdp),
      }
    })
  }

  /**
   * Closes the microphone at once, even if the server cannot be reached. A call
   * that is still starting ends as soon as the server has answered.
   */
  hangUp() {
    const callId = this.session?.call.id
    if (callId) {
      void this.requests.hangUpCall(callId)
      this.releaseCall()
    } else {
      this.isStartCanceled = true
    }
  }

  setMuted(isMuted: boolean) {
    this.store.dispatch(callControlsChanged({ isMuted }))
  }

  setSpeakerOn(isSpeakerOn: boolean) {
    this.store.dispatch(callControlsChanged({ isSpeakerOn }))
  }

  /** Sends DTMF digits after the earlier ones, so that none overtakes. */
  sendDigits(digits: string) {
    const callId = this.session?.call.id
    const send = () => callId && this.requests.sendDigits(callId, digits)
    this.pendingDigits = this.pendingDigits.then(send, send)
    return this.pendingDigits
  }

  /** Reads the call from the server. A failure leaves the state as it is. */
  async refreshCall() {
    const callId = this.session?.call.id
    const call = await this.requests.fetchActiveCall().catch(() => null)
    if (call === null || !callId || callId !== this.session?.call.id) {
      return
    }
    if (call?.id === callId) {
      this.store.dispatch(callUpdated(call))
    } else {
      this.store.dispatch(api.util.invalidateTags([getCallTag(callId)]))
      this.releaseCall()
    }
  }

  private async connect(
    { id: callId, isMuted }: { id: string; isMuted: boolean },
    negotiate: (link: MediaLink) => Promise<{ call: Call; answerSdp?: string }>
  ): Promise<Call> {
    const { dispatch } = this.store
    dispatch(callRequested())
    this.isStartCanceled = false
    try {
      const mediaLink = await openMediaLink({
        webRtc: this.services.webRtc,
        exchangeOffer: (sdp) => this.requests.restartMedia(callId, sdp),
        onStateChange: (mediaState) =>
          dispatch(callControlsChanged({ mediaState })),
      })
      this.mediaLink = mediaLink
      // Android starts a microphone service only while the app is visible,
      // which it may no longer be when the server answers.
      this.stopOngoingCall = startOngoingCall(
        this.store,
        this.services.ongoingCall,
        () => this.hangUp()
      )
      const { call, answerSdp } = await negotiate(mediaLink)
      if (!answerSdp) {
        this.releaseCall()
        return call
      }
      dispatch(callStarted({ call, isMuted }))
      if (this.isStartCanceled) {
        this.hangUp()
        return call
      }
      this.stopWatching = watchCall({
        store: this.store,
        services: this.services,
        mediaLink,
        refreshCall: () => this.refreshCall(),
        hangUp: () => this.hangUp(),
      })
      await mediaLink.acceptAnswer(answerSdp)
      return call
    } catch (error) {
      if (this.session) {
        void this.requests.hangUpCall(callId)
      }
      this.releaseCall()
      throw error
    }
  }

  private releaseCall() {
    this.stopWatching?.()
    this.stopWatching = undefined
    this.stopOngoingCall?.()
    this.stopOngoingCall = undefined
    this.mediaLink?.close()
    this.mediaLink = undefined
    this.store.dispatch(callClosed())
  }
}
