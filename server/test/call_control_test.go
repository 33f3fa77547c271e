package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func waitForProviderHangUp(t *testing.T, server *testserver.Server) {
	t.Helper()
	testenv.WaitUntil(t, "the provider has ended the call", func() bool { return server.FakeCalls.GetHistory().EndedCallCount == 1 })
}

// startTranscribedLiveCall returns a live call of which some parts are transcribed.
func startTranscribedLiveCall(rep *testserver.Client) uuid.UUID {
	callScript := script.Find(script.NumberDiscovery)
	callScript.Speed = 1000
	callID := rep.StartRecordedCall(rep.Server.RegisterScript(callScript))
	testenv.WaitUntil(rep.T, "a part is transcribed", func() bool { return len(rep.GetTranscript(callID).Segments) > 0 })
	return callID
}

func addExtension(input *openapi.StartCallInput) { input.Extension = new("204") }

func getActiveCall(rep *testserver.Client) *openapi.Call {
	return testserver.Decode[openapi.ActiveCall](rep.Get("/active-call")).Call
}

func TestActiveCallIsReturnedUntilHangUp(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	callID := rep.StartRecordedCall(script.NumberDiscovery)
	require.Equal(t, callID, getActiveCall(rep).ID)

	rep.HangUp(callID)

	assert.Nil(t, getActiveCall(rep))
}

func TestTimeLimitIsTwoHoursAfterTheAnswer(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	rep.StartRecordedCall(script.NumberDiscovery)

	actual := getActiveCall(rep)

	assert.Equal(t, 2*time.Hour, actual.TimeLimitAt.Sub(*actual.AnsweredAt))
}

func TestHangUpWhileRingingCancelsTheCall(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.FakeCalls.Timing.AnswerDelay = time.Hour
	rep := server.SignUp()

	actual := rep.HangUp(rep.StartCall(script.NumberDiscovery))

	assert.Equal(t, openapi.CallStatusUnanswered, actual.Status)
	assert.Equal(t, new(openapi.EndReasonCanceled), actual.EndReason)
	waitForProviderHangUp(t, server)
}

func TestHangUpOfFinishedCallChangesNothing(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	expected := rep.CompleteCall(script.NumberTooShort).Call

	assert.Equal(t, expected, rep.HangUp(expected.ID))
}

func TestTimeLimitEndsTheCallAndItIsAnalysed(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.TimeLimit = time.Second }).SignUp()

	actual := rep.WaitForFinalState(rep.StartCall(script.NumberPriceObjection)).Call

	assert.Equal(t, new(openapi.EndReasonTimeLimit), actual.EndReason)
	assert.Equal(t, openapi.CallStateReady, actual.State)
}

func TestLiveCallPublishesTalkTimeWithLongMonologue(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	events := rep.OpenEventStream()
	rep.StartCall(server.RegisterScript(script.Script{
		Segments: script.ParseDialogue("contact 4000: Go ahead.\nrep 91000: A long pitch."), Speed: 10_000,
	}))

	actual := events.WaitForEvent(openapi.EventTypeTalkTime).TalkTime

	assert.Equal(t, &openapi.TalkTime{RepMs: 91_000, ContactMs: 4000, MonologueMs: 91_000, IsLongMonologue: true}, actual)
}

func TestMissingNoticeFailsAndEndsTheCall(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()

	actual := rep.WaitForFinalState(rep.StartCall(script.NumberMissingNotice))

	assert.Equal(t, new(openapi.FailureReasonNoConsentNotice), actual.Call.FailureReason)
	assert.False(t, actual.CanRetryAnalysis)
	waitForProviderHangUp(t, server)
}

func TestHangUpDuringNoticeFailsTheCall(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.FakeCalls.Timing.NoticeDuration = time.Hour
	rep := server.SignUp()
	callID := rep.StartCall(script.NumberDiscovery)
	rep.WaitForRecordingState(callID, openapi.RecordingStateNoticePlaying)

	rep.HangUp(callID)

	assert.Equal(t, new(openapi.FailureReasonNoConsentNotice), rep.WaitForFinalState(callID).Call.FailureReason)
}

func TestUnreportedNoticeFailsAndEndsTheCall(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.NoticeTimeout = time.Millisecond })
	server.FakeCalls.Timing.NoticeDuration = time.Hour
	rep := server.SignUp()

	actual := rep.WaitForFinalState(rep.StartCall(script.NumberDiscovery))

	assert.Equal(t, new(openapi.FailureReasonNoConsentNotice), actual.Call.FailureReason)
	waitForProviderHangUp(t, server)
}

func TestExtensionCallWithoutNoticeStaysEnded(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	callID := rep.StartCall(script.NumberDiscovery, addExtension)
	rep.WaitForState(callID, openapi.CallStateLive)

	rep.HangUp(callID)

	server.WaitForPurges()
	actual := rep.GetCall(callID).Call
	assert.Equal(t, openapi.CallStateEnded, actual.State)
	assert.Equal(t, openapi.CallStatusNotRecorded, actual.Status)
}

func TestExtensionCallIsAnalysedAfterRequestedNotice(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	callID := rep.StartCall(script.NumberPriceObjection, addExtension)
	rep.WaitForState(callID, openapi.CallStateLive)

	rep.Post(nil, "/calls/%s/notice", callID).RequireSuccess()
	rep.WaitForRecordingState(callID, openapi.RecordingStateRecording)
	rep.HangUp(callID)

	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(callID).Call.State)
}

func TestDiscardPurgesRecordingWhileTheCallGoesOn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	callID := startTranscribedLiveCall(rep)

	rep.Post(nil, "/calls/%s/discard-recording", callID).RequireSuccess()

	assert.Empty(t, rep.GetTranscript(callID).Segments)
	assert.Equal(t, openapi.CallStateLive, rep.GetCall(callID).Call.State)
	assert.Equal(t, openapi.CallStatusNotRecorded, rep.HangUp(callID).Status)
	server.WaitForPurges()
	assert.Equal(t, openapi.CallStateEnded, rep.GetCall(callID).Call.State)
	assert.Empty(t, rep.GetTranscript(callID).Segments)
	assert.Empty(t, server.ListObjectPaths())
}

func TestNoticeAfterDiscardIsRefused(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	callID := rep.StartRecordedCall(script.NumberDiscovery)
	rep.Post(nil, "/calls/%s/discard-recording", callID).RequireSuccess()

	rep.Post(nil, "/calls/%s/notice", callID).RequireError(openapi.ErrorCodeRecordingDiscarded)
}

func TestCommandsOnEndedCallAreRefused(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	callID := rep.CompleteCall(script.NumberTooShort).Call.ID

	rep.Post(openapi.DigitsInput{Digits: "1"}, "/calls/%s/digits", callID).RequireError(openapi.ErrorCodeCallNotActive)
	rep.Post(openapi.MediaOffer{OfferSdp: "v=0"}, "/calls/%s/media", callID).RequireError(openapi.ErrorCodeCallNotActive)
	rep.Post(nil, "/calls/%s/notice", callID).RequireError(openapi.ErrorCodeCallNotActive)
	rep.Post(nil, "/calls/%s/discard-recording", callID).RequireError(openapi.ErrorCodeCallNotActive)
}
