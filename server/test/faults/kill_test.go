package faults

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/openapi"
)

// requestsPerAnalysis is the number of sections that the model is asked for.
const requestsPerAnalysis = 4

func TestKillDuringCallLosesOnlyThePartInProgress(t *testing.T) {
	t.Parallel()
	deployment := prepareDeployment(t)
	// The successor starts early, because it recovers no call in its first 30 s.
	process, successor := deployment.startProcess(), deployment.startProcess()
	rep := process.signUpVerifiedRep()
	call := startRelayedCall(t, rep, deployment.trunk)
	call.exchangeAudio(longSpeech)
	waitForTranscribedPart(t, deployment.server)
	call.exchangeAudio(shortSpeech)

	killProcess(t, process.command)
	deployment.expireLeases()

	call.acceptBye()
	rep = rep.UseInstance(successor.Server)
	actual, transcript := rep.WaitForFinalState(call.id).Call, rep.GetTranscript(call.id)
	assert.Equal(t, openapi.CallStateReady, actual.State)
	assert.Equal(t, new(openapi.EndReasonConnectionLost), actual.EndReason)
	assertSpeechIsTranscribedOnce(t, transcript, minPartDuration)
	assert.Len(t, transcript.Gaps, 1)
	assert.EqualValues(t, requestsPerAnalysis, deployment.model.servedRequestCount.Load())
}

func TestKillDuringTaskLosesNothingAndAnalysesOnce(t *testing.T) {
	t.Parallel()
	for task, backendName := range map[string]string{"transcription": "speech", "analysis": "model"} {
		t.Run(task, func(t *testing.T) {
			t.Parallel()
			deployment := prepareDeployment(t)
			backend, process := deployment.getHTTPBackend(backendName), deployment.startProcess()
			backend.setFailure(fake.FailureTimeout)
			rep := process.signUpVerifiedRep()
			call := startRelayedCall(t, rep, deployment.trunk)
			call.exchangeAudio(longSpeech)
			call.hangUp(rep)
			waitForLeaseRelease(t, deployment.server)
			backend.waitForFailedRequest(fake.FailureTimeout)

			killProcess(t, process.command)
			deployment.expireTaskClaims()
			rep = rep.UseInstance(deployment.startProcess().Server)
			backend.setFailure(fake.FailureNone)

			call.assertAnalysedInFull(rep, longSpeech)
			assert.EqualValues(t, requestsPerAnalysis, deployment.model.servedRequestCount.Load())
		})
	}
}

func TestSIGTERMRefusesNewCallsAndLetsLiveOnesFinish(t *testing.T) {
	t.Parallel()
	deployment := prepareDeployment(t)
	process := deployment.startProcess()
	rep, otherRep := process.signUpVerifiedRep(), process.signUpVerifiedRep()
	call := startRelayedCall(t, rep, deployment.trunk)

	require.NoError(t, process.command.Process.Signal(syscall.SIGTERM))

	waitForReadiness(t, process.Server, http.StatusServiceUnavailable)
	otherRep.Post(otherRep.NewStartCallInput(contactNumber), "/calls").RequireError(openapi.ErrorCodeUnavailable)
	call.exchangeAudio(longSpeech)
	call.hangUp(rep)
	requireCleanExit(t, process.command)
	call.assertAnalysedInFull(rep.UseInstance(deployment.startProcess().Server), longSpeech)
}

func TestHangUpThroughSecondProcessSendsBye(t *testing.T) {
	t.Parallel()
	deployment := prepareDeployment(t)
	first, second := deployment.startProcess(), deployment.startProcess()
	rep := first.signUpVerifiedRep()
	call := startRelayedCall(t, rep, deployment.trunk)

	rep.UseInstance(second.Server).HangUp(call.id)

	call.acceptBye()
	assert.Equal(t, new(openapi.EndReasonHangup), rep.WaitForFinalState(call.id).Call.EndReason)
}
