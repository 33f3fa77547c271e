package test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func TestAcceptance1NewAccountHasNoCalls(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()

	actual := testserver.Decode[openapi.CallPage](rep.Get("/calls"))

	assert.Equal(t, openapi.CallPage{Items: []openapi.Call{}}, actual)
}

func TestAcceptance2InvalidNumberStartsNoCall(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()

	rep.Post(rep.NewStartCallInput("12"), "/calls").RequireError(openapi.ErrorCodeInvalidPhoneNumber)

	assert.Empty(t, listCalls(rep))
	assert.Zero(t, server.FakeCalls.GetRequestCount())
}

func TestAcceptance3CompletedCallFillsAllFourPanels(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	callID := rep.StartRecordedCall(script.NumberDiscovery)
	events := rep.OpenEventStream()

	rep.HangUp(callID)

	assert.Equal(t, &callID, events.WaitForEvent(openapi.EventTypeCallReady).CallID)
	actual := rep.GetCall(callID)
	require.Equal(t, openapi.CallStateReady, actual.Call.State)
	assert.Equal(t, 180, actual.Call.DurationSec)
	assert.NotEmpty(t, actual.Analysis.Landed)
	assert.NotEmpty(t, actual.Analysis.Refine)
	assert.NotEmpty(t, actual.Analysis.Objections)
	assert.NotEmpty(t, actual.Analysis.NextSteps)
	assert.Len(t, actual.Analysis.DealFacts, 5)
	assert.Len(t, actual.Metrics, 10)
	assert.NotEmpty(t, actual.Analysis.SummaryBullets)
	assert.NotEmpty(t, actual.Analysis.FollowUpDraft)
	assert.Len(t, rep.GetTranscript(callID).Segments, 29)
}

func TestAcceptance3CallIsProcessingAfterHangUp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.FakeTranscriber.SetFailure(fake.FailureTimeout)
	rep := server.SignUp()
	callID := rep.StartRecordedCall(script.NumberDiscovery)

	actual := rep.HangUp(callID)

	assert.Equal(t, openapi.CallStatusProcessing, actual.Status)
}

func TestAcceptance4FifteenSecondsOfSpeechAreTooShort(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()

	actual := rep.CompleteCall(script.NumberTooShort)

	assert.Equal(t, openapi.CallStateTooShort, actual.Call.State)
	assert.Nil(t, actual.Scorecard)
	assert.Empty(t, actual.Metrics)
	assert.Len(t, rep.GetTranscript(actual.Call.ID).Segments, 3)
}

func TestAcceptance5TalkRatioOfSixtyToFortyIsInWarnBand(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()

	actual := rep.CompleteCall(script.NumberTalkRatio)

	require.NotNil(t, actual.Scorecard)
	assert.InDelta(t, 0.60, actual.Scorecard.TalkRatio, 1e-9)
	index := slices.IndexFunc(actual.Metrics, func(metric openapi.Metric) bool { return metric.Key == "talkRatio" })
	assert.Equal(t, new(openapi.BandWarn), actual.Metrics[index].Band)
}

func TestAcceptance6PriceObjectionIsListedWithResponse(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()

	actual := rep.CompleteCall(script.NumberPriceObjection).Analysis.Objections

	require.Len(t, actual, 1)
	assert.Equal(t, openapi.ObjectionTypePrice, actual[0].Type)
	assert.Equal(t, "I'll be honest, that's too expensive.", actual[0].Quote)
	assert.NotEmpty(t, actual[0].SuggestedResponse)
}

func TestAcceptance12AnalysisFailsAfterThreeRetries(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()

	actual := rep.CompleteCall(script.NumberFailingAnalyst)

	assert.Equal(t, openapi.CallStateFailed, actual.Call.State)
	assert.Equal(t, new(openapi.FailureReasonAnalysisFailed), actual.Call.FailureReason)
	assert.True(t, actual.CanRetryAnalysis)
	assert.Nil(t, actual.Analysis)
	assert.Equal(t, 4, server.FakeAnalyst.GetRequestCount())
}
