import { isAnyOf } from "@reduxjs/toolkit"
import { api, exportFileName } from "services/api"
import { sessionExpired, signedOut, userUpdated } from "../auth"
import type { StartListening } from "../createAppStore"

export function listenToAccount(startListening: StartListening) {
  const { getUser, updateUser, verifyEmail } = api.endpoints

  for (const endpoint of [getUser, updateUser, verifyEmail]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: ({ payload }, { dispatch }) =>
        void dispatch(userUpdated(payload)),
    })
  }

  // Nothing that one account loaded may remain for the next.
  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    async effect(_, { dispatch, extra }) {
      extra.responseCache.clearEntries()
      dispatch(api.util.resetApiState())
      await extra.services.files.deleteDownload(exportFileName)
    },
  })
}
