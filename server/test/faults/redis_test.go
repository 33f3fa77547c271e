package faults

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/fake/script"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func TestRedisRestartDuringCallLosesNothing(t *testing.T) {
	t.Parallel()
	redisServer, backends := startRedisProcess(t), startBackends(t)
	server := testserver.Start(t, shortenRecovery, redisServer.install, backends.installAdapters)
	rep := server.SignUp()
	call := startRelayedCall(t, rep, backends.trunk)

	killProcess(t, redisServer.process)
	call.exchangeAudio(longSpeech)
	call.hangUp(rep)
	waitForLeaseRelease(t, server)
	redisServer.start()

	call.assertAnalysedInFull(rep, longSpeech)
}

func TestHangUpThroughAnotherInstanceWorksWithoutRedis(t *testing.T) {
	t.Parallel()
	redisServer := startRedisProcess(t)
	server := testserver.Start(t, shortenRecovery, redisServer.install)
	rep := server.SignUp()
	callID := rep.StartRecordedCall(script.NumberTooShort)
	second := server.StartSecondInstance()
	killProcess(t, redisServer.process)
	defer redisServer.start()

	rep.UseInstance(second).HangUp(callID)

	testenv.WaitUntil(t, "the provider has ended the call", func() bool { return server.FakeCalls.GetHistory().EndedCallCount == 1 })
}

func TestInstanceStaysReadyWithoutRedis(t *testing.T) {
	t.Parallel()
	redisServer := startRedisProcess(t)
	server := testserver.Start(t, redisServer.install)
	killProcess(t, redisServer.process)
	defer redisServer.start()

	waitForReadiness(t, server, http.StatusOK)

	_, body := fetchURL(t, server.URL+"/readyz")
	assert.Contains(t, body, `"isRedisUp":false`)
}

func TestRedisFlushDuringCallLosesNoScheduledRetry(t *testing.T) {
	t.Parallel()
	redisServer, backends := startRedisProcess(t), startBackends(t)
	server := testserver.Start(t, shortenRecovery, redisServer.install, backends.installAdapters, func(config *testserver.Config) {
		config.Settings.RetryDelays = slices.Repeat([]time.Duration{2 * time.Second}, 10)
	})
	backends.speech.setFailure(fake.FailureError)
	rep := server.SignUp()
	call := startRelayedCall(t, rep, backends.trunk)
	call.exchangeAudio(longSpeech)
	testenv.WaitUntil(t, "a retry is scheduled in Redis", func() bool {
		return len(redisServer.client.Keys(t.Context(), "*transcription*scheduled").Val()) > 0
	})

	require.NoError(t, redisServer.client.FlushAll(t.Context()).Err())
	backends.speech.setFailure(fake.FailureNone)

	call.exchangeAudio(shortSpeech)
	// The hang-up would enqueue the part again by itself.
	waitForTranscribedPart(t, server)
	call.hangUp(rep)
	call.assertAnalysedInFull(rep, longSpeech+shortSpeech)
}
