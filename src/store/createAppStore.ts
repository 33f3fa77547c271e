import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from "@reduxjs/toolkit"
import { api } from "services/api"
import { createAuthorizer } from "services/api/authorizer"
import type { Dependencies } from "services/api/dependencies"
import { createHttpClient } from "services/api/httpClient"
import type { Services } from "services/device/services"
import { createResponseCache } from "services/offline/responseCache"
import { activeCallSlice } from "./activeCall"
import { authSlice } from "./auth"
import {
  clockOffsetMeasured,
  connectionSlice,
  networkChanged,
} from "./connection"
import { appLaunched, deviceSlice, microphoneChecked } from "./device"
import { listenToAccount } from "./listeners/account"
import { listenToCallPages } from "./listeners/callPages"
import { listenToDeletions } from "./listeners/deletions"
import { listenToEvents } from "./listeners/events"
import { listenToFeedback } from "./listeners/feedbackNotifications"
import { listenToSyncQueue } from "./listeners/syncQueue"
import {
  addPersistence,
  loadEncryptionKey,
  startPersisting,
} from "./persistence"
import { syncQueueSlice } from "./syncQueue"

const rootReducer = combineSlices(
  api,
  activeCallSlice,
  authSlice,
  connectionSlice,
  deviceSlice,
  syncQueueSlice
)

export type RootState = ReturnType<typeof rootReducer>
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>
export type AppStore = Awaited<ReturnType<typeof createAppStore>>
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Dependencies
>

function createListeners(dependencies: Dependencies) {
  const listeners = createListenerMiddleware({ extra: dependencies })
  const startListening = listeners.startListening as StartListening
  listenToAccount(startListening)
  listenToCallPages(startListening)
  listenToDeletions(startListening)
  listenToEvents(startListening)
  listenToFeedback(startListening)
  listenToSyncQueue(startListening)
  return listeners.middleware
}

/** Resolves once the persisted state has been restored. */
export async function createAppStore(services: Services) {
  const encryptionKey = await loadEncryptionKey(services)
  const openStorage = (id: string) =>
    services.storage.openStorage(id, encryptionKey)
  const httpClient = createHttpClient(services, (range) => {
    store.dispatch(clockOffsetMeasured(range))
  })
  const dependencies: Dependencies = {
    services,
    httpClient,
    authorizer: createAuthorizer(httpClient),
    responseCache: createResponseCache(() => openStorage("responses")),
  }

  const store = configureStore({
    reducer: addPersistence(rootReducer, openStorage("state")),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every cached transcript on each action.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createListeners(dependencies))
        .concat(api.middleware),
  })
  await startPersisting(store)

  const checkMicrophone = async () =>
    store.dispatch(
      microphoneChecked(await services.microphone.checkPermission())
    )

  await checkMicrophone()

  // Nothing below rejects, so a failed launch leaves no subscription behind.
  services.network.subscribeToState((state) =>
    store.dispatch(networkChanged(state))
  )
  services.appLifecycle.subscribeToResume(checkMicrophone)
  store.dispatch(appLaunched({ newId: services.ids.createId() }))
  return store
}
