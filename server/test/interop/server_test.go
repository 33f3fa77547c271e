//go:build interop

package interop

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
	"ringside/server/internal/provider/sip"
	"ringside/server/internal/provider/speech"
	"ringside/server/test/testbucket"
	"ringside/server/test/testserver"
)

const contactNumber = "+14155550132"

// startServer runs the server with the production SIP, S3 and speech adapters
// and the fake Analyst, and returns the client of a signed-in rep.
func startServer(t *testing.T, trunk sip.Config, timing sip.Timing) *testserver.Client {
	t.Helper()
	storeServer := httptest.NewServer(testbucket.NewHandler(t))
	t.Cleanup(storeServer.Close)
	speechServer := httptest.NewServer(http.HandlerFunc(serveTranscription))
	t.Cleanup(speechServer.Close)

	store := testbucket.NewStore(t, storeServer.URL, time.Minute)
	callProvider, err := sip.New(trunk, timing, store)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, callProvider.Shutdown(t.Context())) })
	transcriber, err := speech.NewTranscriber(speech.Config{URL: speechServer.URL, Timeout: waitTimeout}, store)
	require.NoError(t, err)

	return testserver.Start(t, func(config *testserver.Config) {
		config.ObjectStore, config.CallProvider, config.Transcriber = store, callProvider, transcriber
	}).SignUp()
}

func placeRecordedCall(t *testing.T, rep *testserver.Client, repPhone testserver.Phone) uuid.UUID {
	t.Helper()
	callID := rep.StartCallFromPhone(repPhone, contactNumber)
	rep.WaitForRecordingState(callID, openapi.RecordingStateRecording)
	return callID
}

func waitForResult(t *testing.T, rep *testserver.Client, callID uuid.UUID) (detail openapi.CallDetail) {
	t.Helper()
	waitUntil(t, "the call is in a final state", func() bool {
		detail = rep.GetCall(callID)
		return detail.Call.Status != openapi.CallStatusActive && detail.Call.Status != openapi.CallStatusProcessing
	})
	return detail
}

func joinTranscript(rep *testserver.Client, callID uuid.UUID, speaker openapi.Speaker) string {
	text := ""
	for _, segment := range rep.GetTranscript(callID).Segments {
		if segment.Speaker == speaker {
			text += segment.Text + "\n"
		}
	}
	return text
}
