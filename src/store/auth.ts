import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { SignInResult, TokenPair, User } from "services/api"

export type AuthState = {
  tokens: TokenPair | null
  user: User | null
  isSessionExpired: boolean
  /** Changes with each sign-in and sign-out, to identify late responses. */
  generation: number
}

const initialState: AuthState = {
  tokens: null,
  user: null,
  isSessionExpired: false,
  generation: 0,
}

export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    signedIn: (state, { payload }: PayloadAction<SignInResult>) => ({
      ...initialState,
      ...payload,
      generation: state.generation + 1,
    }),
    /** The user signed out. This also clears the cache and the sync queue. */
    signedOut: (state) => ({
      ...initialState,
      generation: state.generation + 1,
    }),
    /** The server rejected the refresh token. The sync queue is kept. */
    sessionExpired: (state) => ({
      ...initialState,
      isSessionExpired: true,
      generation: state.generation + 1,
    }),
    tokensRefreshed(state, { payload }: PayloadAction<TokenPair>) {
      state.tokens = payload
    },
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) {
        state.user = payload
      }
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectAccessToken: (state) => state.tokens?.accessToken,
    selectIsSessionExpired: (state) => state.isSessionExpired,
  },
})

export const {
  signedIn,
  signedOut,
  sessionExpired,
  tokensRefreshed,
  userUpdated,
} = authSlice.actions

export const { selectUser, selectAccessToken, selectIsSessionExpired } =
  authSlice.selectors
