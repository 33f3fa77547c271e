import type { Dispatch } from "@reduxjs/toolkit"
import { sessionExpired, tokensRefreshed, type AuthState } from "store/auth"
import type { TokenPair } from "./endpoints.generated"
import type { ApiResult, HttpClient } from "./httpClient"

type AuthStore = { dispatch: Dispatch; getState(): unknown }
type Send<Data> = (accessToken: string) => Promise<ApiResult<Data>>

export type Authorizer = ReturnType<typeof createAuthorizer>

const unauthorizedResult = { error: { code: "unauthorized" } } as const

const readAuth = (store: AuthStore) =>
  (store.getState() as { auth: AuthState }).auth

export function createAuthorizer(httpClient: HttpClient) {
  // Keyed by refresh token, so that concurrent 401s share one refresh.
  const pendingRefreshes = new Map<string, Promise<ApiResult<TokenPair>>>()

  async function requestTokens(store: AuthStore, refreshToken: string) {
    const result = await httpClient.sendRequest<TokenPair>({
      url: "/auth/refresh",
      method: "POST",
      body: { refreshToken },
    })
    pendingRefreshes.delete(refreshToken)
    if (readAuth(store).tokens?.refreshToken !== refreshToken) {
      return unauthorizedResult
    }
    if (!result.error) {
      store.dispatch(tokensRefreshed(result.data))
    } else if (result.error.code === "unauthorized") {
      store.dispatch(sessionExpired())
    }
    return result
  }

  /** Returns tokens that are newer than `rejectedTokens`. */
  async function renewTokens(store: AuthStore, rejectedTokens: TokenPair) {
    const { refreshToken } = rejectedTokens
    const { tokens } = readAuth(store)
    if (tokens && tokens.refreshToken !== refreshToken) {
      return { data: tokens, error: undefined }
    }
    const refresh =
      pendingRefreshes.get(refreshToken) ?? requestTokens(store, refreshToken)
    pendingRefreshes.set(refreshToken, refresh)
    return refresh
  }

  /**
   * Calls `send` with the access token, and once more if that had expired. A
   * response that arrives after its sign-in has ended is discarded.
   */
  async function sendAuthorized<Data>(
    store: AuthStore,
    send: Send<Data>
  ): Promise<ApiResult<Data>> {
    const { tokens, generation } = readAuth(store)
    if (!tokens) {
      return unauthorizedResult
    }
    const isSameSignIn = () => readAuth(store).generation === generation

    let result = await send(tokens.accessToken)
    if (result.error?.code === "unauthorized" && isSameSignIn()) {
      const renewal: ApiResult<TokenPair> = await renewTokens(store, tokens)
      result = renewal.error ? renewal : await send(renewal.data.accessToken)
    }
    return isSameSignIn() ? result : unauthorizedResult
  }

  return { sendAuthorized }
}
