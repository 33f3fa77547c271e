import { useState } from "react"
import { useTranslation } from "react-i18next"

import { UnderlineTabs } from "components/UnderlineTabs/UnderlineTabs"
import { useIsOnline } from "hooks/useIsOnline"
import { useGetTranscriptQuery, type CallDetail } from "services/api"

import { getPanels, hasTranscript, type Panel } from "../../callProgress"
import { usePlaybackControls } from "../../playback/PlaybackContext"
import { CallOverview } from "../CallOverview/CallOverview"
import { FeedbackPanel } from "../FeedbackPanel/FeedbackPanel"
import { ProcessingPanel } from "../ProcessingPanel/ProcessingPanel"
import { ScorecardPanel } from "../ScorecardPanel/ScorecardPanel"
import { PanelSkeleton } from "../Skeletons/Skeletons"
import { StatusPanel } from "../StatusPanel/StatusPanel"
import { SummaryPanel } from "../SummaryPanel/SummaryPanel"
import { TranscriptPanel } from "../TranscriptPanel/TranscriptPanel"

type CallPanelsProps = { detail: CallDetail; opensTranscript: boolean }

export function CallPanels({ detail, opensTranscript }: CallPanelsProps) {
  const { t } = useTranslation()
  const { call, analysis } = detail
  const isOnline = useIsOnline()
  const { startPlayback, seekTo } = usePlaybackControls()
  const [chosenPanel, setChosenPanel] = useState<Panel>(
    opensTranscript ? "transcript" : "feedback"
  )
  // Loaded with the call, so that the panel opens at once and is cached for offline reading.
  const transcriptQuery = useGetTranscriptQuery(
    { callId: call.id },
    { skip: !hasTranscript(call) }
  )

  const panels = getPanels(detail)
  const panel = panels.includes(chosenPanel) ? chosenPanel : panels[0]
  const canPlay = detail.audioStatus === "ready" && isOnline

  /** Plays the evidence at `startMs`, or shows its text while there is no audio. */
  function openTimestamp(startMs: number) {
    if (canPlay) return startPlayback(startMs)
    seekTo(startMs)
    setChosenPanel("transcript")
  }

  function renderPanel() {
    switch (panel) {
      case "overview":
        return <StatusPanel detail={detail} />
      case "feedback":
        return analysis ? (
          <FeedbackPanel
            call={call}
            analysis={analysis}
            onOpenTimestamp={openTimestamp}
          />
        ) : (
          <ProcessingPanel call={call} />
        )
      case "scorecard":
        return detail.metrics.length > 0 ? (
          <ScorecardPanel detail={detail} onOpenTimestamp={openTimestamp} />
        ) : (
          <PanelSkeleton />
        )
      case "summary":
        return analysis ? (
          <SummaryPanel
            callId={call.id}
            analysis={analysis}
            onOpenTimestamp={openTimestamp}
          />
        ) : (
          <PanelSkeleton />
        )
      case "transcript":
        return (
          <TranscriptPanel
            call={call}
            query={transcriptQuery}
            onSelectSegment={canPlay ? startPlayback : seekTo}
          />
        )
    }
  }

  return (
    <>
      <CallOverview detail={detail} />
      {panels.length > 1 && (
        <UnderlineTabs
          options={panels.map((value) => ({
            value,
            label: t(`callDetail.panels.${value}`),
          }))}
          value={panel}
          onChange={setChosenPanel}
        />
      )}
      {renderPanel()}
    </>
  )
}
