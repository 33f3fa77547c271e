// Hermes has no crypto.getRandomValues, which uuid needs.
import "react-native-get-random-values"
import { v4 as createUuid } from "uuid"

export type Ids = {
  /** Returns a UUID from a cryptographically secure generator. */
  createId(): string
}

export const nativeIds: Ids = { createId: () => createUuid() }
