package faults

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake/script"
	"ringside/server/dev/softphone"
	"ringside/server/internal/media"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

// startCallWithAudio returns a recorded call and the count of the frames that
// the rep's phone has received.
func startCallWithAudio(t *testing.T, rep *testserver.Client, speed int) (uuid.UUID, *atomic.Int32) {
	t.Helper()
	var frameCount atomic.Int32
	phone, err := softphone.New(webrtc.NetworkTypeUDP4, func(media.Frame) { frameCount.Add(1) })
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, phone.Close()) })
	callScript := script.Find(script.NumberDiscovery)
	callScript.Speed = speed
	input := rep.NewStartCallInput(rep.Server.RegisterScript(callScript))
	input.OfferSdp, err = phone.CreateOffer()
	require.NoError(t, err)
	require.NoError(t, phone.AcceptAnswer(*testserver.Decode[openapi.StartedCall](rep.Post(input, "/calls")).AnswerSdp))
	rep.WaitForRecordingState(input.ID, openapi.RecordingStateRecording)
	return input.ID, &frameCount
}

// waitForAudio returns once the phone has received another duration of audio.
func waitForAudio(t *testing.T, frameCount *atomic.Int32, duration time.Duration) {
	t.Helper()
	expected := frameCount.Load() + int32(duration/media.FrameDuration)
	testenv.WaitUntil(t, "the phone has received more audio", func() bool { return frameCount.Load() >= expected })
}

func waitForReadyStatus(t *testing.T, server *testserver.Server) {
	t.Helper()
	testenv.WaitUntil(t, "the instance is ready", func() bool {
		status, _ := getReadiness(t, server)
		return status == http.StatusOK
	})
}

func TestDatabaseOutageLongerThanTheLeaseLosesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Prepare(t, shortenRecovery)
	proxy := routeThroughProxy(t, server)
	server.RunInstance()
	server.StartSecondInstance()
	rep := server.SignUp()
	callID, frameCount := startCallWithAudio(t, rep, 20)

	proxy.startOutage()
	waitForAudio(t, frameCount, 4*time.Second)
	proxy.endOutage()

	waitForReadyStatus(t, server)
	waitForAudio(t, frameCount, time.Second)
	assert.Equal(t, new(openapi.EndReasonHangup), rep.HangUp(callID).EndReason)
	assertAnalysedInFull(t, rep, callID)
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
	status, _ := getReadiness(t, server)
	proxy.endOutage()

	assert.Equal(t, http.StatusServiceUnavailable, status)
	waitForReadyStatus(t, server)
	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(call.ID).Call.State)
	assert.Len(t, rep.GetTranscript(call.ID).Segments, 4)
}
