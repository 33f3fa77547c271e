package test

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

// pausableAnalyst holds analyses and DISC profiles in flight until it is resumed.
type pausableAnalyst struct {
	provider.Analyst
	isPaused     atomic.Bool
	waitingCount atomic.Int32
	resumed      chan struct{}
}

func (a *pausableAnalyst) waitWhilePaused() {
	if a.isPaused.Load() {
		a.waitingCount.Add(1)
		<-a.resumed
	}
}

func (a *pausableAnalyst) AnalyseCall(ctx context.Context, request provider.AnalysisRequest) (provider.CallAnalysis, error) {
	a.waitWhilePaused()
	return a.Analyst.AnalyseCall(ctx, request)
}

func (a *pausableAnalyst) BuildDiscProfile(ctx context.Context, request provider.DiscRequest) (provider.DiscEstimate, error) {
	a.waitWhilePaused()
	return a.Analyst.BuildDiscProfile(ctx, request)
}

// erasureScenario is one user with a row in every table, objects in the store,
// a live call, and an analysis and a DISC profile in flight.
type erasureScenario struct {
	server        *testserver.Server
	client        *testserver.Client
	readyCallID   uuid.UUID
	resumeAnalyst func()
}

func startErasureScenario(t *testing.T) erasureScenario {
	analyst := &pausableAnalyst{resumed: make(chan struct{})}
	fixture := startSocialFixture(t, func(config *testserver.Config) {
		analyst.Analyst, config.Analyst = config.Analyst, analyst
	})
	resumeAnalyst := sync.OnceFunc(func() { close(analyst.resumed) })
	t.Cleanup(resumeAnalyst)

	client := fixture.SignUpAs("Maya Chen", socialEmail)
	client.VerifyEmail()
	fixture.signInWithClaims(nil).RequireSuccess()
	receiveResetCode(fixture.Server, socialEmail)
	client.Post(openapi.BlockedNumber{PhoneE164: "+14155550199"}, "/blocked-numbers").RequireSuccess()
	client.Post(openapi.TeamInput{Name: "West Coast"}, "/team").RequireSuccess()
	client.InviteByEmail("colleague@example.com")
	readyCallID := completeDiscussedCall(t, client)

	analyst.isPaused.Store(true)
	client.InsertTranscribedCall(testserver.TranscribedCall{ContactName: "Marcus Lee", Lines: []string{"contact: Hello."}})
	client.HangUp(client.StartRecordedCall(script.NumberDiscovery))
	testenv.WaitUntil(t, "two model requests are in flight", func() bool { return analyst.waitingCount.Load() == 2 })

	liveCallID := client.StartRecordedCall(script.NumberDiscovery)
	// The pipeline stores a window only minutes into a live call.
	err := fixture.DB.Exec("INSERT INTO analysis_windows (call_id, end_ms, findings) VALUES (?, 0, '{}')", liveCallID).Error
	require.NoError(t, err)

	return erasureScenario{fixture.Server, client, readyCallID, resumeAnalyst}
}

// completeDiscussedCall returns a ready call that has audio, a DISC profile, a
// shared insight and a Coach thread that cites it.
func completeDiscussedCall(t *testing.T, client *testserver.Client) uuid.UUID {
	contact := openapi.NewContact{ID: uuid.New(), Name: "Dana Whitfield", PhoneE164: script.NumberDiscovery}
	client.Post(contact, "/contacts").RequireSuccess()
	callID := client.CompleteCall(contact.PhoneE164, testserver.WithContact(contact.ID)).Call.ID
	client.WaitForAudio(callID)
	testenv.WaitUntil(t, "the DISC profile is stored", func() bool {
		return len(dumpTables(t, client.Server)["disc_profiles"]) == 1
	})
	client.Post(openapi.SharedInsightInput{CallID: callID, Note: "Listen to this."}, "/team/insights").RequireSuccess()
	question := openapi.QuestionInput{
		ID: uuid.New(), Mode: "coach", CallID: &callID, Text: "What did they say about the budget?", TimeZone: "UTC",
	}
	client.Post(question, "/coach/threads/%s/questions", uuid.New()).RequireSuccess()
	return callID
}
