package test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/fake/script"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

// windowRecorder keeps the request of the last AnalyseCall.
type windowRecorder struct {
	provider.Analyst
	lastRequest  atomic.Pointer[provider.AnalysisRequest]
	failsWindows bool
}

func (r *windowRecorder) AnalyseWindow(ctx context.Context, request provider.AnalysisRequest) (provider.WindowAnalysis, error) {
	window, err := r.Analyst.AnalyseWindow(ctx, request)
	if r.failsWindows {
		return provider.WindowAnalysis{}, fake.ErrFailed
	}
	return window, err
}

func (r *windowRecorder) AnalyseCall(ctx context.Context, request provider.AnalysisRequest) (provider.CallAnalysis, error) {
	r.lastRequest.Store(&request)
	return r.Analyst.AnalyseCall(ctx, request)
}

func (r *windowRecorder) install(config *testserver.Config) {
	r.Analyst, config.Analyst = config.Analyst, r
	config.Settings.Analysis.WindowSpeechDuration = 30 * time.Second
}

func waitForWindow(rep *testserver.Client) {
	testenv.WaitUntil(rep.T, "a window is stored", func() bool { return rep.Server.CountRows("analysis_windows") == 1 })
}

func TestWindowCoversOnlyTheContiguousTranscribedParts(t *testing.T) {
	t.Parallel()
	recorder := &windowRecorder{}
	rep, call := startAnsweredManualCall(t, recorder.install)
	call.SendParts(3, 0, 1)
	waitForWindow(rep)

	call.SendEvent(call.BuildEndEvent())
	call.SendParts(2)
	rep.WaitForState(call.ID, openapi.CallStateReady)

	actual := recorder.lastRequest.Load()
	assert.Equal(t, 2, actual.Window.EndIndex)
	assert.Len(t, actual.Segments, 4)
}

func TestWindowIsDeletedWhenTheCallIsReady(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t, (&windowRecorder{}).install)
	call.SendParts(0, 1)
	waitForWindow(rep)

	call.SendEvent(call.BuildEndEvent())
	call.SendParts(2, 3)
	rep.WaitForState(call.ID, openapi.CallStateReady)

	assert.Zero(t, rep.Server.CountRows("analysis_windows"))
}

func TestFailedWindowDoesNotAffectTheCall(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t, (&windowRecorder{failsWindows: true}).install)
	call.SendParts(0, 1)
	testenv.WaitUntil(t, "each window attempt has failed", func() bool { return rep.Server.FakeAnalyst.GetRequestCount() == 4 })

	call.SendEvent(call.BuildEndEvent())
	call.SendParts(2, 3)

	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(call.ID).Call.State)
}

func TestAnalystReceivesNamesAndMethodologyOfTheCall(t *testing.T) {
	t.Parallel()
	recorder := &windowRecorder{}
	rep := testserver.Start(t, recorder.install).SignUp()
	contactID := createContact(rep, "Dana Whitfield", script.NumberPriceObjection).ID
	callID := rep.StartRecordedCall(script.NumberPriceObjection, testserver.WithContact(contactID))
	rep.Patch(map[string]any{"methodology": "spin"}, "/me").RequireSuccess()

	rep.HangUp(callID)
	rep.WaitForState(callID, openapi.CallStateReady)

	actual := recorder.lastRequest.Load()
	assert.Equal(t, "Maya Chen", actual.RepName)
	assert.Equal(t, "Dana Whitfield", actual.ContactName)
	assert.Equal(t, model.MethodologyGeneral, actual.Methodology)
}

func TestVoicemailIsTooShortWithItsOutcome(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()

	actual := rep.CompleteCall(script.NumberVoicemail).Call

	assert.Equal(t, openapi.CallStateTooShort, actual.State)
	assert.Equal(t, new(openapi.OutcomeVoicemail), actual.Outcome)
}

func TestTranscriptAndComputedMetricsPrecedeTheAnalysis(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.RetryDelays = []time.Duration{time.Hour} })
	rep := server.SignUp()
	callID := rep.StartRecordedCall(script.NumberFailingAnalyst)

	rep.HangUp(callID)

	actual := rep.WaitForState(callID, openapi.CallStateAnalysing)
	assert.Len(t, actual.Metrics, 7)
	assert.Nil(t, actual.Scorecard)
	assert.Len(t, rep.GetTranscript(callID).Segments, 5)
}

func TestPartThatFailedDuringTheCallIsRetriedAtHangUp(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t)
	server := rep.Server
	server.FakeTranscriber.SetFailure(fake.FailureError)
	call.SendParts(0)
	testenv.WaitUntil(t, "four attempts have failed", func() bool {
		return server.FakeTranscriber.GetRequestCount() == 4 && server.CountRows("call_tasks") == 0
	})
	require.Equal(t, openapi.CallStateLive, rep.GetCall(call.ID).Call.State)
	server.FakeTranscriber.SetFailure(fake.FailureNone)

	call.SendParts(1, 2, 3)
	call.SendEvent(call.BuildEndEvent())

	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(call.ID).Call.State)
	assert.Len(t, rep.GetTranscript(call.ID).Segments, 4)
}

func TestRetryAnalysisTranscribesOnlyTheMissingPart(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t)
	transcriber := rep.Server.FakeTranscriber
	call.SendParts(0, 1, 2)
	waitForSegmentCount(rep, call.ID, 3)
	transcriber.SetFailure(fake.FailureRefuse)
	call.SendEvent(call.BuildEndEvent())
	call.SendParts(3)
	require.Equal(t, new(openapi.FailureReasonTranscriptionFailed), rep.WaitForFinalState(call.ID).Call.FailureReason)
	require.Equal(t, 7, transcriber.GetRequestCount())
	transcriber.SetFailure(fake.FailureNone)

	rep.Post(nil, "/calls/%s/retry-analysis", call.ID).RequireSuccess()

	actual := rep.WaitForFinalState(call.ID).Call
	assert.Equal(t, openapi.CallStateReady, actual.State)
	assert.Nil(t, actual.FailureReason)
	assert.Equal(t, 8, transcriber.GetRequestCount())
}

func TestRetryAnalysisMakesFourMoreAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	callID := rep.CompleteCall(script.NumberFailingAnalyst).Call.ID

	rep.Post(nil, "/calls/%s/retry-analysis", callID).RequireSuccess()

	assert.Equal(t, openapi.CallStateFailed, rep.WaitForFinalState(callID).Call.State)
	assert.Equal(t, 8, server.FakeAnalyst.GetRequestCount())
}

func TestRetryAnalysisOfReadyCallIsRefused(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	callID := rep.CompleteCall(script.NumberPriceObjection).Call.ID

	rep.Post(nil, "/calls/%s/retry-analysis", callID).RequireError(openapi.ErrorCodeAnalysisNotRetryable)
}

func TestAttemptLongerThanStallTimeoutRunsOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Analysis.StallTimeout = 3 * time.Second })
	server.FakeAnalyst.SetDelay(4 * time.Second)

	actual := server.SignUp().CompleteCall(script.NumberPriceObjection)

	assert.Equal(t, openapi.CallStateReady, actual.Call.State)
	assert.Equal(t, 1, server.FakeAnalyst.GetRequestCount())
}
