package telemetry_test

import (
	"bytes"
	"io"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/telemetry"
)

func TestLogRecordCarriesContextAttributes(t *testing.T) {
	var output bytes.Buffer
	logger := slog.New(telemetry.ContextHandler{Handler: slog.NewJSONHandler(&output, nil)})

	logger.InfoContext(telemetry.AddLogAttribute(t.Context(), "call_id", "42"), "message")

	assert.Contains(t, output.String(), `"call_id":"42"`)
}

func TestMetricsServerReportsObservedRequest(t *testing.T) {
	server, err := telemetry.StartMetricsServer("127.0.0.1:0")
	require.NoError(t, err)
	defer server.Close()
	telemetry.ObserveRequest("GET /v1/me", http.StatusOK, time.Millisecond)

	response, err := http.Get("http://" + server.Addr + "/metrics")
	require.NoError(t, err)
	defer response.Body.Close()
	actual, err := io.ReadAll(response.Body)

	require.NoError(t, err)
	assert.Contains(t, string(actual), `ringside_request_duration_seconds_count{route="GET /v1/me",status="200"}`)
}
