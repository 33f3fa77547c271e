package test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func startAnsweredManualCall(t *testing.T, options ...testserver.Option) (*testserver.Client, *testserver.ManualCall) {
	rep := testserver.Start(t, append(options, testserver.UseManualProvider)...).SignUp()
	call := rep.StartManualCall()
	call.SendEvents(provider.EventAnswered, provider.EventNoticeStarted, provider.EventNoticePlayed)
	return rep, call
}

func shortenRecoveryTimeouts(config *testserver.Config) {
	config.Settings.Calls.LatePartTimeout = 100 * time.Millisecond
	config.Settings.Calls.LeaseDuration = 2 * time.Second
}

func waitForSegmentCount(rep *testserver.Client, callID uuid.UUID, expected int) {
	testenv.WaitUntil(rep.T, fmt.Sprintf("the transcript has %d segments", expected), func() bool {
		return len(rep.GetTranscript(callID).Segments) == expected
	})
}

func TestAnalysisWaitsForLastPartThatFollowsEnded(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t)
	call.SendParts(0, 1, 2)
	call.SendEvent(call.BuildEndEvent())
	waitForSegmentCount(rep, call.ID, 3)
	rep.WaitForState(call.ID, openapi.CallStateTranscribing)
	require.Zero(t, rep.Server.FakeAnalyst.GetRequestCount())

	call.SendParts(3)

	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(call.ID).Call.State)
	assert.Len(t, rep.GetTranscript(call.ID).Segments, 4)
}

func TestPartReportedAsLostBecomesGap(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t)
	lost := provider.RecordedPart{Index: 1, StartMs: 20_000, DurationMs: 20_000, IsLost: true}

	call.SendParts(0, 2, 3)
	call.SendEvent(provider.CallEvent{Type: provider.EventPartRecorded, Part: lost})
	call.SendEvent(call.BuildEndEvent())

	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(call.ID).Call.State)
	assert.Equal(t, []openapi.TranscriptGap{{StartMs: 20_000, EndMs: 40_000}}, rep.GetTranscript(call.ID).Gaps)
}

func TestUnreportedPartsBecomeOneGapAfterTimeout(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t, func(config *testserver.Config) {
		config.Settings.Calls.LatePartTimeout = 100 * time.Millisecond
	})

	call.SendParts(0, 3)
	call.SendEvent(call.BuildEndEvent())

	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(call.ID).Call.State)
	assert.Equal(t, []openapi.TranscriptGap{{StartMs: 20_000, EndMs: 60_000}}, rep.GetTranscript(call.ID).Gaps)
}

func TestNoticeMissingAfterPartsLeavesNoAudioAndNoTranscript(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t)
	call.SendParts(0, 1)
	waitForSegmentCount(rep, call.ID, 2)

	call.SendEvents(provider.EventNoticeMissing)
	call.SendParts(2, 3)
	call.SendEvent(call.BuildEndEvent())

	rep.Server.WaitForPurges()
	assert.Equal(t, new(openapi.FailureReasonNoConsentNotice), rep.GetCall(call.ID).Call.FailureReason)
	assert.Empty(t, rep.GetTranscript(call.ID).Segments)
	assert.Empty(t, rep.Server.ListObjectPaths())
}

func TestReplayedNoticePausesTheRecordingIndicator(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t)
	rep.WaitForRecordingState(call.ID, openapi.RecordingStateRecording)

	call.SendEvents(provider.EventNoticeStarted)
	rep.WaitForRecordingState(call.ID, openapi.RecordingStateNoticePlaying)
	call.SendEvents(provider.EventNoticePlayed)
	rep.WaitForRecordingState(call.ID, openapi.RecordingStateRecording)
}

func TestMediaThatNeverConnectsFailsTheCall(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t, testserver.UseManualProvider).SignUp()
	call := rep.StartManualCall()

	call.SendEvent(provider.CallEvent{Type: provider.EventEnded, End: provider.CallEnd{Failure: model.FailureMediaNotConnected}})

	assert.Equal(t, new(openapi.FailureReasonMediaNotConnected), rep.WaitForFinalState(call.ID).Call.FailureReason)
}

func TestRecoveryPurgesPartsOfCallWhoseAnswerWasNeverStored(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.UseManualProvider, shortenRecoveryTimeouts)
	rep := server.SignUp()
	call := rep.StartManualCall()
	call.UploadPart(0)

	rep.HangUp(call.ID)

	server.WaitForPurges()
	assert.Empty(t, server.ListObjectPaths())
	assert.Zero(t, server.CountRows("recording_parts"))
}

func TestHangUpThatProviderNeverConfirmsIsRecovered(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t, shortenRecoveryTimeouts)
	call.SendParts(0, 1)
	waitForSegmentCount(rep, call.ID, 2)

	rep.HangUp(call.ID)

	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(call.ID).Call.State)
}
