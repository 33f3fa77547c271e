import CloudAlert from "lucide-react-native/icons/cloud-alert"
import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "components/EmptyState/EmptyState"
import { FadeIn } from "components/FadeIn/FadeIn"
import { getErrorText, toApiError } from "services/api/errors"

import { styles } from "./styles"

type QueryViewProps<Data> = {
  /** The result of an RTK Query hook. */
  query: {
    data?: Data
    currentData?: Data
    error?: unknown
    isFetching: boolean
    refetch: () => unknown
  }
  skeleton: ReactNode
  isEmpty?: (data: Data) => boolean
  empty?: ReactNode
  /** Shows the previous argument's data while the next loads, as a search should. */
  keepsPreviousData?: boolean
  /** For one section of a screen: the states do not fill their container. */
  isCompact?: boolean
  children: (data: Data) => ReactNode
}

/** Owns the loading, offline, error and empty states of a query. Loaded data outlives a failed refetch. */
export function QueryView<Data>({
  query,
  skeleton,
  isEmpty,
  empty,
  keepsPreviousData = false,
  isCompact = false,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation()
  const data =
    keepsPreviousData && query.isFetching ? query.data : query.currentData

  if (data !== undefined) {
    return (
      <FadeIn style={!isCompact && styles.filling}>
        {isEmpty?.(data) ? empty : children(data)}
      </FadeIn>
    )
  }
  if (!query.error) return skeleton

  const isOffline = toApiError(query.error).code === "offline"
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      tone={isOffline ? "neutral" : "poor"}
      title={t(
        isOffline ? "common.states.offlineTitle" : "common.states.errorTitle"
      )}
      message={
        isOffline
          ? t("common.states.offlineMessage")
          : getErrorText(query.error)
      }
      action={{
        label: t("common.actions.retry"),
        onPress: () => query.refetch(),
        isLoading: query.isFetching,
      }}
      isCompact={isCompact}
    />
  )
}
