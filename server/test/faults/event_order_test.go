package faults

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testserver"
)

// drawDelivery returns events in any order, with any of them repeated.
func drawDelivery(t *rapid.T, events []provider.CallEvent) []provider.CallEvent {
	duplicates := rapid.SliceOfN(rapid.SampledFrom(events), 0, 6).Draw(t, "duplicates")
	return rapid.Permutation(slices.Concat(events, duplicates)).Draw(t, "delivery")
}

// deliverEvents sends the events of drawDelivery, while the user hangs up at any
// point or not at all.
func deliverEvents(t *rapid.T, rep *testserver.Client, call *testserver.ManualCall, events []provider.CallEvent) {
	delivery := drawDelivery(t, events)
	hangUpIndex := rapid.IntRange(0, 2*len(delivery)).Draw(t, "hangUpIndex")
	for index, event := range delivery {
		if index == hangUpIndex {
			rep.HangUp(call.ID)
		}
		call.SendEvent(event)
	}
	waitForLeaseRelease(rep.T, rep.Server)
}

func listEvents(call *testserver.ManualCall, noticeResult provider.CallEventType) []provider.CallEvent {
	end := call.BuildEndEvent()
	end.End.WasNoticePlayed = noticeResult == provider.EventNoticePlayed
	return []provider.CallEvent{
		{Type: provider.EventRinging}, {Type: provider.EventAnswered}, {Type: provider.EventNoticeStarted}, {Type: noticeResult},
		call.UploadPart(0), call.UploadPart(1), call.UploadPart(2), call.UploadPart(3), end,
	}
}

func TestRecordedCallIsAnalysedOnceInAnyEventOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.UseManualProvider)
	rep := server.SignUp()

	rapid.Check(t, func(t *rapid.T) {
		transcriptionCount, analysisCount := server.FakeTranscriber.GetRequestCount(), server.FakeAnalyst.GetRequestCount()
		call := rep.StartManualCall()

		deliverEvents(t, rep, call, listEvents(call, provider.EventNoticePlayed))

		actual := rep.WaitForFinalState(call.ID).Call
		require.Equal(t, openapi.CallStateReady, actual.State)
		require.Equal(t, new(openapi.EndReasonHangup), actual.EndReason)
		require.Equal(t, openapi.RecordingStateOff, actual.RecordingState)
		require.Equal(t, 85, actual.DurationSec)
		require.Len(t, rep.GetTranscript(call.ID).Segments, 4)
		require.Equal(t, transcriptionCount+4, server.FakeTranscriber.GetRequestCount())
		require.Equal(t, analysisCount+1, server.FakeAnalyst.GetRequestCount())
	})
}

func TestCallWithoutNoticeIsNeverTranscribedInAnyEventOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.UseManualProvider)
	rep := server.SignUp()

	rapid.Check(t, func(t *rapid.T) {
		call := rep.StartManualCall()

		deliverEvents(t, rep, call, listEvents(call, provider.EventNoticeMissing))

		require.Equal(t, new(openapi.FailureReasonNoConsentNotice), rep.GetCall(call.ID).Call.FailureReason)
		require.Zero(t, server.CountRows("recording_parts"))
		require.Zero(t, server.FakeTranscriber.GetRequestCount())
	})

	server.WaitForPurges()
	assert.Empty(t, server.ListObjectPaths())
}
