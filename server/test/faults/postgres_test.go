package faults

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func TestDatabaseOutageLongerThanTheLeaseLosesNothing(t *testing.T) {
	t.Parallel()
	backends := startBackends(t)
	server := testserver.Prepare(t, shortenRecovery, backends.installAdapters)
	proxy := routeThroughProxy(t, server)
	server.RunInstance()
	server.StartSecondInstance()
	rep := server.SignUp()
	call := startRelayedCall(t, rep, backends.trunk)

	proxy.startOutage()
	call.exchangeAudio(longSpeech)
	testenv.WaitUntil(t, "a part is uploaded", func() bool { return backends.store.servedRequestCount.Load() > 0 })
	proxy.endOutage()

	call.exchangeAudio(shortSpeech)
	waitForReadiness(t, server, http.StatusOK)
	call.hangUp(rep)
	call.assertAnalysedInFull(rep, longSpeech+shortSpeech)
}

func TestPhoneThatClosesDuringDatabaseOutageHangsUp(t *testing.T) {
	t.Parallel()
	backends := startBackends(t)
	server := testserver.Prepare(t, backends.installAdapters)
	proxy := routeThroughProxy(t, server)
	server.RunInstance()
	rep := server.SignUp()
	call := startRelayedCall(t, rep, backends.trunk)
	proxy.startOutage()

	require.NoError(t, call.phone.Close())

	call.acceptBye()
	proxy.endOutage()
	waitForReadiness(t, server, http.StatusOK)
	assert.Equal(t, new(openapi.EndReasonHangup), rep.WaitForFinalState(call.id).Call.EndReason)
}

func TestCallThatEndsDuringDatabaseOutageIsAnalysed(t *testing.T) {
	t.Parallel()
	server := testserver.Prepare(t, shortenRecovery, testserver.UseManualProvider)
	proxy := routeThroughProxy(t, server)
	server.RunInstance()
	rep := server.SignUp()
	call := rep.StartManualCall()

	proxy.startOutage()
	call.SendEvents(provider.EventAnswered, provider.EventNoticePlayed)
	call.SendParts(0, 1, 2, 3)
	call.SendEvent(call.BuildEndEvent())
	status, _ := fetchURL(t, server.URL+"/readyz")
	proxy.endOutage()

	assert.Equal(t, http.StatusServiceUnavailable, status)
	waitForReadiness(t, server, http.StatusOK)
	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(call.ID).Call.State)
	assert.Len(t, rep.GetTranscript(call.ID).Segments, 4)
}
