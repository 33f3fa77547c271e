import { createContext, useContext } from "react"
import type { CallController } from "./CallController"

export const CallControllerContext = createContext<CallController | null>(null)

export function useCallController(): CallController {
  const controller = useContext(CallControllerContext)
  if (!controller) {
    throw new Error(
      "useCallController requires a CallControllerContext provider"
    )
  }
  return controller
}
