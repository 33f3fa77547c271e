import { i18n } from "locales"
import type { Error as ErrorBody, ErrorCode } from "./endpoints.generated"

/** The failures that the app detects by itself. */
type LocalErrorCode = "offline" | "timeout" | "queue_full"

export type ApiError = Omit<ErrorBody, "code" | "message"> & {
  code: ErrorCode | LocalErrorCode
  /** The HTTP status. It is absent when no response arrived. */
  status?: number
}

/** Narrows a value from a catch clause, a hook or a response body. */
export function toApiError(
  error: unknown,
  defaultCode: ApiError["code"] = "internal"
): ApiError {
  const hasCode = typeof error === "object" && error !== null && "code" in error
  return hasCode ? (error as ApiError) : { code: defaultCode }
}

export function isNetworkError({ code }: ApiError): boolean {
  return code === "offline" || code === "timeout"
}

/** Returns true if the same request can succeed later. */
export function isTransientError(error: ApiError): boolean {
  const transientCodes = [
    "internal",
    "unavailable",
    "rate_limited",
    "unauthorized",
  ]
  return isNetworkError(error) || transientCodes.includes(error.code)
}

/** Returns what to tell the user about a failed request. */
export function getErrorText(error: unknown): string {
  const { code, limit, line } = toApiError(error)
  const detail = limit ?? line
  return i18n.t([`errors.${code}`, "errors.internal"], {
    context: detail === undefined ? undefined : "detailed",
    limit,
    line,
  })
}
