package faults

import (
	"encoding/json"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func TestOperatorInterfacesAfterCall(t *testing.T) {
	t.Parallel()
	deployment := prepareDeployment(t)
	process := deployment.startProcess()
	rep := process.signUpVerifiedRep()
	rep.OpenEventStream()
	call := startRelayedCall(t, rep, deployment.trunk)
	call.exchangeAudio(shortSpeech)
	call.hangUp(rep)
	rep.WaitForFinalState(call.id)
	segments := rep.GetTranscript(call.id).Segments
	require.NotEmpty(t, segments)

	t.Run("health and readiness succeed", func(t *testing.T) {
		for _, path := range []string{"/healthz", "/readyz"} {
			status, _ := fetchURL(t, process.URL+path)
			assert.Equal(t, http.StatusOK, status, path)
		}
	})

	t.Run("only the metrics address serves metrics", func(t *testing.T) {
		_, metrics := fetchURL(t, process.metricsURL+"/metrics")
		publicStatus, _ := fetchURL(t, process.URL+"/metrics")

		assert.Contains(t, metrics, "ringside_live_calls")
		assert.Equal(t, http.StatusNotFound, publicStatus)
	})

	t.Run("each log line is JSON", func(t *testing.T) {
		for line := range strings.Lines(process.readLog()) {
			assert.True(t, json.Valid([]byte(line)), line)
		}
	})

	t.Run("the log has request and call IDs", func(t *testing.T) {
		assert.Regexp(t, `"request_id":"[^"]+","call_id":"`+call.id.String(), process.readLog())
	})

	t.Run("the log has no credentials, phone number or transcript", func(t *testing.T) {
		for _, secret := range []string{
			testserver.Password, rep.Tokens.AccessToken, rep.Tokens.RefreshToken, contactNumber[2:], segments[0].Text,
		} {
			assert.NotContains(t, process.readLog(), secret)
		}
	})
}

func TestRedisOutageDuringCallIsLoggedOnce(t *testing.T) {
	t.Parallel()
	deployment := prepareDeployment(t)
	process := deployment.startProcess()
	call := startRelayedCall(t, process.signUpVerifiedRep(), deployment.trunk)

	killProcess(t, deployment.redis.process)

	// Meanwhile each queue polls Redis, and the call publishes its talk time.
	call.exchangeAudio(5 * time.Second)
	for _, message := range []string{
		`"Failed to forward scheduled tasks: [^"]*connection refused"`, `"events are not reaching other instances"`,
	} {
		pattern := regexp.MustCompile(message)
		testenv.WaitUntil(t, "the log has "+message, func() bool { return pattern.MatchString(process.readLog()) })
		assert.Len(t, pattern.FindAllString(process.readLog(), -1), 1, message)
	}
}
