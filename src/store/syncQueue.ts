import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { NewContact } from "services/api"
import type { ApiError } from "services/api/errors"
import { signedIn, signedOut } from "./auth"

export type ContactChange = {
  kind: "contact"
  /** The ID of the contact, which makes a repeated request idempotent. */
  id: string
  contact: NewContact
  status: "pending" | "rejected"
  error?: ApiError
}

export type FollowUpChange = {
  kind: "followUp"
  /** The ID of the call. A call has at most one queued edit. */
  id: string
  text: string
  /** The server's text that the edit started from. */
  baseText: string
  /** Texts that were sent without a response, which the server may hold. */
  unconfirmedTexts: string[]
  status: "pending" | "rejected" | "conflict"
  error?: ApiError
  /** The other text of a conflict. */
  serverText?: string
}

export type QueuedChange = ContactChange | FollowUpChange

type SyncQueueState = { ownerId: string | null; changes: QueuedChange[] }
type ChangeAction<Fields> = PayloadAction<{ id: string } & Fields>

const maxChangeCount = 200
const maxUnconfirmedTextCount = 10
const initialState: SyncQueueState = { ownerId: null, changes: [] }

function findFollowUp({ changes }: SyncQueueState, id: string) {
  return changes.find(
    (change): change is FollowUpChange =>
      change.kind === "followUp" && change.id === id
  )
}

function removeChange(state: SyncQueueState, id: string) {
  state.changes = state.changes.filter((change) => change.id !== id)
}

export const syncQueueSlice = createSlice({
  name: "syncQueue",
  initialState,
  reducers: {
    contactQueued(state, { payload: contact }: PayloadAction<NewContact>) {
      const { id } = contact
      state.changes.push({ kind: "contact", id, contact, status: "pending" })
    },
    followUpEdited(
      state,
      { payload }: ChangeAction<{ text: string; baseText: string }>
    ) {
      const change = findFollowUp(state, payload.id)
      if (!change) {
        state.changes.push({
          ...payload,
          kind: "followUp",
          unconfirmedTexts: [],
          status: "pending",
        })
        return
      }
      change.text = payload.text
      if (change.status === "rejected") {
        change.status = "pending"
        change.error = undefined
      }
    },
    followUpAttempted(state, { payload }: ChangeAction<{ text: string }>) {
      const change = findFollowUp(state, payload.id)
      if (change) {
        const texts = new Set([...change.unconfirmedTexts, payload.text])
        change.unconfirmedTexts = [...texts].slice(-maxUnconfirmedTextCount)
      }
    },
    /** The server holds `serverText`, and the edit may replace it. */
    followUpRebased(state, { payload }: ChangeAction<{ serverText: string }>) {
      const change = findFollowUp(state, payload.id)
      if (change?.text === payload.serverText) {
        removeChange(state, payload.id)
      } else if (change) {
        change.baseText = payload.serverText
        change.unconfirmedTexts = []
        change.status = "pending"
        change.serverText = undefined
        change.error = undefined
      }
    },
    followUpConflicted(
      state,
      { payload }: ChangeAction<{ serverText: string }>
    ) {
      const change = findFollowUp(state, payload.id)
      if (change) {
        change.status = "conflict"
        change.serverText = payload.serverText
      }
    },
    changeRejected(state, { payload }: ChangeAction<{ error: ApiError }>) {
      const change = state.changes.find(({ id }) => id === payload.id)
      if (change) {
        change.status = "rejected"
        change.error = payload.error
      }
    },
    changeRemoved: (state, { payload: id }: PayloadAction<string>) =>
      removeChange(state, id),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state, { payload: { user } }) =>
        state.ownerId === user.id ? state : { ownerId: user.id, changes: [] }
      ),
  selectors: {
    selectChanges: (state) => state.changes,
    selectNextChange: (state) =>
      state.changes.find((change) => change.status === "pending"),
    selectFollowUpChange: findFollowUp,
    selectIsQueueFull: (state) => state.changes.length >= maxChangeCount,
  },
})

export const {
  contactQueued,
  followUpEdited,
  followUpAttempted,
  followUpRebased,
  followUpConflicted,
  changeRejected,
  changeRemoved,
} = syncQueueSlice.actions

export const {
  selectChanges,
  selectNextChange,
  selectFollowUpChange,
  selectIsQueueFull,
} = syncQueueSlice.selectors
