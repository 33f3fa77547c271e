import MicOff from "lucide-react-native/icons/mic-off"
import { useContext, useMemo, type ComponentProps } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryView } from "components/QueryView/QueryView"
import type { Call, Transcript } from "services/api"

import { PlaybackPositionContext } from "../../playback/PlaybackContext"
import { PanelSkeleton } from "../Skeletons/Skeletons"
import { buildTranscriptItems, findItemIndex } from "./transcriptItems"
import { TranscriptList } from "./TranscriptList"

type SharedProps = { call: Call; onSelectSegment: (startMs: number) => void }

/** Reduces the playback position to an index, so that the memoized list renders once per segment. */
function PlaybackFollower({
  transcript,
  ...props
}: SharedProps & { transcript: Transcript }) {
  const positionMs = useContext(PlaybackPositionContext)
  const items = useMemo(() => buildTranscriptItems(transcript), [transcript])
  const activeIndex =
    positionMs === undefined ? -1 : findItemIndex(items, positionMs)

  return <TranscriptList items={items} activeIndex={activeIndex} {...props} />
}

export function TranscriptPanel({
  query,
  ...props
}: SharedProps & Pick<ComponentProps<typeof QueryView<Transcript>>, "query">) {
  const { t } = useTranslation()

  return (
    <QueryView
      query={query}
      skeleton={<PanelSkeleton />}
      isEmpty={({ segments, gaps }) => segments.length + gaps.length === 0}
      empty={
        <EmptyState
          icon={MicOff}
          tone="neutral"
          title={t("callDetail.transcript.emptyTitle")}
          message={t("callDetail.transcript.emptyMessage")}
        />
      }
    >
      {(transcript) => <PlaybackFollower transcript={transcript} {...props} />}
    </QueryView>
  )
}
