package faults

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

var failures = []fake.Failure{fake.FailureRefuse, fake.FailureError, fake.FailureTimeout}

// hangTimeout lets four hanging attempts pass in a few seconds.
const hangTimeout = 2 * time.Second

func TestBackendThatHangsAndFailsDuringCallLosesNothing(t *testing.T) {
	t.Parallel()
	for _, backendName := range []string{"store", "speech", "model"} {
		t.Run(backendName, func(t *testing.T) {
			t.Parallel()
			backends := startBackends(t)
			rep := testserver.Start(t, backends.installAdapters, func(config *testserver.Config) {
				// The first part then reaches the model during the call.
				config.Settings.Analysis.WindowSpeechDuration = time.Second
			}).SignUp()
			call, backend := startRelayedCall(t, rep, backends.trunk), backends.getHTTPBackend(backendName)
			backend.setFailure(fake.FailureTimeout)
			call.exchangeAudio(longSpeech)

			backend.waitForFailedRequest(fake.FailureTimeout)
			backend.setFailure(fake.FailureError)
			// The first request hangs on until adapterTimeout, and its retry fails.
			call.exchangeAudio(shortSpeech)
			backend.waitForFailedRequest(fake.FailureError)
			call.exchangeAudio(shortSpeech)
			backend.setFailure(fake.FailureNone)

			call.hangUp(rep)
			call.assertAnalysedInFull(rep, longSpeech+2*shortSpeech)
		})
	}
}

// assertFailsUntilRetry places a call while service fails in the given way.
func assertFailsUntilRetry(
	t *testing.T, server *testserver.Server, service *fake.Behavior, failure fake.Failure, expected openapi.FailureReason,
) {
	t.Helper()
	service.SetFailure(failure)
	rep := server.SignUp()
	failed := rep.CompleteCall(script.NumberDiscovery).Call
	require.Equal(t, &expected, failed.FailureReason)

	service.SetFailure(fake.FailureNone)
	rep.Post(nil, "/calls/%s/retry-analysis", failed.ID).RequireSuccess()

	assertDiscoveryCallIsAnalysed(t, rep, failed.ID)
}

func TestFailingSpeechServerFailsTheCallUntilRetry(t *testing.T) {
	t.Parallel()
	for _, failure := range failures {
		t.Run(string(failure), func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Analysis.TranscriptionTimeout = hangTimeout })

			assertFailsUntilRetry(t, server, &server.FakeTranscriber.Behavior, failure, openapi.FailureReasonTranscriptionFailed)
		})
	}
}

func TestFailingModelServerFailsTheCallUntilRetry(t *testing.T) {
	t.Parallel()
	for _, failure := range failures {
		t.Run(string(failure), func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Analysis.AnalysisTimeout = hangTimeout })

			assertFailsUntilRetry(t, server, &server.FakeAnalyst.Behavior, failure, openapi.FailureReasonAnalysisFailed)
		})
	}
}

func TestStoreOutageForTheWholeCallFailsItWithoutRetry(t *testing.T) {
	t.Parallel()
	for _, failure := range failures {
		t.Run(string(failure), func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)
			server.FakeStore.SetFailure(failure)

			actual := server.SignUp().CompleteCall(script.NumberTooShort)

			assert.Equal(t, new(openapi.FailureReasonTranscriptionFailed), actual.Call.FailureReason)
			assert.False(t, actual.CanRetryAnalysis)
		})
	}
}

func TestPlaybackIsBuiltAfterStoreOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.UseManualProvider, func(config *testserver.Config) {
		config.Settings.Analysis.PlaybackSeriesDelay = time.Millisecond
	})
	rep := server.SignUp()
	call := rep.StartManualCall()
	call.SendEvents(provider.EventAnswered, provider.EventNoticePlayed)
	call.SendParts(0, 1, 2, 3)
	testenv.WaitUntil(t, "all parts are transcribed", func() bool { return len(rep.GetTranscript(call.ID).Segments) == 4 })
	server.FakeStore.SetFailure(fake.FailureError)
	requestCount := server.FakeStore.GetRequestCount()

	call.SendEvent(call.BuildEndEvent())

	assert.Equal(t, openapi.AudioStatusPreparing, rep.WaitForState(call.ID, openapi.CallStateReady).AudioStatus)
	testenv.WaitUntil(t, "a whole series has failed", func() bool { return server.FakeStore.GetRequestCount() > requestCount+4 })
	server.FakeStore.SetFailure(fake.FailureNone)
	rep.WaitForAudio(call.ID)
}

func TestPurgeIsRetriedThroughStoreOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	callID := rep.CompleteCall(script.NumberTooShort).Call.ID
	rep.WaitForAudio(callID)
	server.FakeStore.SetFailure(fake.FailureError)
	requestCount := server.FakeStore.GetRequestCount()

	rep.Delete("/calls/%s", callID).RequireSuccess()
	testenv.WaitUntil(t, "five attempts have failed", func() bool { return server.FakeStore.GetRequestCount() > requestCount+5 })
	server.FakeStore.SetFailure(fake.FailureNone)

	server.WaitForPurges()
	assert.Empty(t, server.ListObjectPaths())
}

func TestCodeIsMailedAfterSMTPOutage(t *testing.T) {
	t.Parallel()
	for _, failure := range failures {
		t.Run(string(failure), func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t, func(config *testserver.Config) {
				config.Settings.Auth.StalledMailTimeout = time.Second
				config.Mailer = timeoutMailer{config.Mailer}
			})
			server.FakeMailer.SetFailure(failure)
			rep := server.SignUp()

			code := server.ReceiveMailedCode(rep.User.Email, func() {
				rep.Post(nil, "/auth/email-verification").RequireSuccess()
				testenv.WaitUntil(t, "five attempts have begun", func() bool { return server.FakeMailer.GetRequestCount() >= 5 })
				server.FakeMailer.SetFailure(fake.FailureNone)
			})

			rep.Post(openapi.CodeInput{Code: code[:6]}, "/auth/email-verification/confirm").RequireSuccess()
		})
	}
}

// timeoutMailer gives the fake the timeout that the SMTP adapter has.
type timeoutMailer struct{ provider.Mailer }

func (m timeoutMailer) SendMail(ctx context.Context, mail provider.Mail) error {
	ctx, cancel := context.WithTimeout(ctx, 200*time.Millisecond)
	defer cancel()
	return m.Mailer.SendMail(ctx, mail)
}
