package seed

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func interruptSeed(t *testing.T, server *testserver.Server, environment Environment) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	result := make(chan error, 1)
	go func() { result <- PopulateOnce(ctx, environment) }()
	testenv.WaitUntil(t, "the seed has placed a call", func() bool { return server.CountRows("calls") > 0 })
	cancel()
	require.Error(t, <-result)
}

func TestSeedAfterInterruptedRun(t *testing.T) {
	server := testserver.Prepare(t)
	environment := Environment{DB: server.DB, Redis: server.Redis, ObjectStore: server.ObjectStore, Settings: server.Settings}
	interruptSeed(t, server, environment)
	require.NoError(t, PopulateOnce(t.Context(), environment))
	server.RunInstance()
	lead := server.NewSignedInClient(server.AttemptSignIn(leadEmail, password))
	rep := server.NewSignedInClient(server.AttemptSignIn(repEmail, password))

	t.Run("five of six members have enough calls in the last 7 days", func(t *testing.T) {
		actual := testserver.Decode[openapi.TeamBenchmarks](lead.BindTest(t).Get("/team/benchmarks?days=7&timeZone=UTC"))

		assert.Len(t, actual.Members, 6)
		assert.Equal(t, 5, actual.QualifyingMemberCount)
	})

	t.Run("the rep's overall score has risen over 30 days", func(t *testing.T) {
		actual := testserver.Decode[openapi.Insights](rep.BindTest(t).Get("/insights?days=30&timeZone=UTC")).Trends.Metrics[0]

		require.Equal(t, openapi.MetricKeyOverall, actual.Average.Key)
		assert.Positive(t, *actual.Change)
	})

	t.Run("the rep has a metric to work on", func(t *testing.T) {
		assert.NotNil(t, testserver.Decode[openapi.Insights](rep.BindTest(t).Get("/insights?days=30&timeZone=UTC")).Trends.WeakestMetric)
	})

	t.Run("the rep has met all four objection types", func(t *testing.T) {
		assert.Len(t, testserver.Decode[openapi.Insights](rep.BindTest(t).Get("/insights?days=90&timeZone=UTC")).TopObjections, 4)
	})

	t.Run("the rep has calls of every final status", func(t *testing.T) {
		actual := map[openapi.CallStatus]int{}
		for _, call := range testserver.Decode[openapi.CallPage](rep.BindTest(t).Get("/calls?limit=100")).Items {
			actual[call.Status]++
		}

		assert.Equal(t, map[openapi.CallStatus]int{"ready": 41, "unanswered": 3, "too_short": 2, "failed": 1}, actual)
	})

	t.Run("the rep's newest call has audio", func(t *testing.T) {
		rep := rep.BindTest(t)
		newest := testserver.Decode[openapi.CallPage](rep.Get("/calls")).Items[0]

		assert.Equal(t, openapi.AudioStatusReady, rep.GetCall(newest.ID).AudioStatus)
	})

	t.Run("only the ten calls with speech audio have a playback file", func(t *testing.T) {
		assert.Equal(t, 10, server.BindTest(t).CountRows("calls WHERE audio_path IS NOT NULL"))
	})

	t.Run("the DISC profiles cover all four types", func(t *testing.T) {
		assert.Equal(t, 4, server.BindTest(t).CountRows("(SELECT DISTINCT primary_type FROM disc_profiles) AS types"))
	})

	t.Run("the feed holds four insights", func(t *testing.T) {
		assert.Len(t, testserver.Decode[openapi.SharedInsightPage](rep.BindTest(t).Get("/team/insights")).Items, 4)
	})

	t.Run("one invite is pending, and its mail is not due", func(t *testing.T) {
		assert.Equal(t, 1, server.BindTest(t).CountRows("invites WHERE status = 'pending' AND mail_due_at IS NULL"))
	})

	t.Run("both test logins have a Coach thread in each mode", func(t *testing.T) {
		assert.Equal(t, 4, server.BindTest(t).CountRows("(SELECT DISTINCT owner_id, mode FROM coach_threads) AS threads"))
	})

	t.Run("the empty account has no call", func(t *testing.T) {
		server := server.BindTest(t)
		client := server.NewSignedInClient(server.AttemptSignIn(emptyAccountEmail, password))

		assert.Empty(t, testserver.Decode[openapi.CallPage](client.Get("/calls")).Items)
	})

	t.Run("another run keeps the accounts", func(t *testing.T) {
		require.NoError(t, PopulateOnce(t.Context(), environment))

		rep.BindTest(t).Get("/me").RequireSuccess()
	})
}
