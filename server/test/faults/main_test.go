package faults

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"net/http"
	"os"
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

// processConfigVariable makes the test binary run as a server process.
const processConfigVariable = "FAULT_TEST_SERVER_CONFIG"

func TestMain(m *testing.M) {
	if encodedConfig := os.Getenv(processConfigVariable); encodedConfig != "" {
		if err := runServerProcess(encodedConfig); err != nil {
			fmt.Fprintln(os.Stderr, err)
			os.Exit(1)
		}
		return
	}
	// These are defaults, which the command line overrides.
	if err := errors.Join(flag.Set("rapid.seed", "20270110"), flag.Set("rapid.checks", "40")); err != nil {
		panic(err)
	}
	m.Run()
}

// shortenRecovery makes a dead instance's calls and tasks due within seconds.
func shortenRecovery(config *testserver.Config) {
	config.Settings.Calls.LeaseDuration = 3 * time.Second
	config.Settings.Analysis.StallTimeout = 2 * time.Second
}

// startLiveCall returns a live discovery call once all parts but the last, which
// only the hang-up closes, are reported.
func startLiveCall(rep *testserver.Client) uuid.UUID {
	callID := rep.StartRecordedCall(numberFastDiscovery)
	testenv.WaitUntil(rep.T, "all parts but the last are reported", func() bool {
		return rep.Server.CountRows("recording_parts") == len(fastDiscovery.SplitIntoParts())-1
	})
	return callID
}

const numberFastDiscovery = "+13035559999"

// fastDiscovery delivers its parts at once.
var fastDiscovery = script.Script{Segments: script.Find(script.NumberDiscovery).Segments, Speed: 10_000}

// assertAnalysedInFull checks that the call is ready with each segment once.
func assertAnalysedInFull(t *testing.T, rep *testserver.Client, callID uuid.UUID) {
	t.Helper()
	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(callID).Call.State)
	transcript := rep.GetTranscript(callID)
	assert.Len(t, transcript.Segments, 29)
	assert.Empty(t, transcript.Gaps)
}

func getReadiness(t *testing.T, server *testserver.Server) (status int, body string) {
	t.Helper()
	client := http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	response, err := client.Get(server.URL + "/readyz")
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}
