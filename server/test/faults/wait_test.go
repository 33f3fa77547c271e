package faults

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func fetchURL(t *testing.T, url string) (status int, body string) {
	t.Helper()
	client := http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	response, err := client.Get(url)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func waitForReadiness(t *testing.T, server *testserver.Server, expectedStatus int) {
	t.Helper()
	testenv.WaitUntil(t, "/readyz returns "+http.StatusText(expectedStatus), func() bool {
		status, _ := fetchURL(t, server.URL+"/readyz")
		return status == expectedStatus
	})
}

func waitForTranscribedPart(t *testing.T, server *testserver.Server) {
	t.Helper()
	testenv.WaitUntil(t, "a part is transcribed", func() bool { return server.CountRows("recording_parts WHERE is_transcribed") > 0 })
}

// waitForLeaseRelease returns once the call's end and all its parts are stored.
func waitForLeaseRelease(t testing.TB, server *testserver.Server) {
	t.Helper()
	testenv.WaitUntil(t, "the lease is released", func() bool { return server.CountRows("call_leases") == 0 })
}
