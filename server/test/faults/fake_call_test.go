package faults

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

const numberFastDiscovery = "+13035559999"

// fastDiscovery delivers its parts at once.
var fastDiscovery = script.Script{Segments: script.Find(script.NumberDiscovery).Segments, Speed: 10_000}

// startDiscoveryCall returns a live call of a fake process once all parts but
// the last, which only the hang-up closes, are reported.
func startDiscoveryCall(rep *testserver.Client) uuid.UUID {
	callID := rep.StartRecordedCall(numberFastDiscovery)
	testenv.WaitUntil(rep.T, "all parts but the last are reported", func() bool {
		return rep.Server.CountRows("recording_parts") == len(fastDiscovery.SplitIntoParts())-1
	})
	return callID
}

// assertDiscoveryCallIsAnalysed checks that the call is ready with each segment once.
func assertDiscoveryCallIsAnalysed(t *testing.T, rep *testserver.Client, callID uuid.UUID) {
	t.Helper()
	assert.Equal(t, openapi.CallStateReady, rep.WaitForFinalState(callID).Call.State)
	transcript := rep.GetTranscript(callID)
	assert.Len(t, transcript.Segments, 29)
	assert.Empty(t, transcript.Gaps)
}
