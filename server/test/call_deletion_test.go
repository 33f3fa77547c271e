package test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func TestDeleteCallRemovesItsRowsAndObjects(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	callID := rep.CompleteCall(script.NumberPriceObjection).Call.ID
	rep.WaitForAudio(callID)

	rep.Delete("/calls/%s", callID).RequireSuccess()

	rep.Get("/calls/%s", callID).RequireError(openapi.ErrorCodeNotFound)
	server.WaitForPurges()
	assert.Empty(t, server.ListObjectPaths())
	assert.Zero(t, server.CountRows("transcript_segments"))
}

func TestDeleteCallPublishesCallDeleted(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	callID := rep.InsertScoredCall(time.Now(), 70).ID
	events := rep.OpenEventStream()

	rep.Delete("/calls/%s", callID).RequireSuccess()

	assert.Equal(t, &callID, events.WaitForEvent(openapi.EventTypeCallDeleted).CallID)
}

func TestDeleteLiveCallHangsUp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()

	rep.Delete("/calls/%s", startTranscribedLiveCall(rep)).RequireSuccess()

	waitForProviderHangUp(t, server)
	server.WaitForPurges()
	assert.Empty(t, server.ListObjectPaths())
}

// blockedAnalyst holds AnalyseCall until release closes.
type blockedAnalyst struct {
	provider.Analyst
	started, release chan struct{}
}

func (a *blockedAnalyst) AnalyseCall(ctx context.Context, request provider.AnalysisRequest) (provider.CallAnalysis, error) {
	close(a.started)
	<-a.release
	return a.Analyst.AnalyseCall(context.WithoutCancel(ctx), request)
}

func TestAnalysisInFlightStoresNothingOfDeletedCall(t *testing.T) {
	t.Parallel()
	analyst := &blockedAnalyst{started: make(chan struct{}), release: make(chan struct{})}
	server := testserver.Start(t, func(config *testserver.Config) { analyst.Analyst, config.Analyst = config.Analyst, analyst })
	rep := server.SignUp()
	callID := rep.StartRecordedCall(script.NumberPriceObjection)
	rep.HangUp(callID)
	<-analyst.started

	rep.Delete("/calls/%s", callID).RequireSuccess()
	close(analyst.release)

	server.WaitForPurges()
	for _, table := range []string{"calls", "analyses", "scorecards", "objections", "call_tasks"} {
		assert.Zero(t, server.CountRows(table), table)
	}
	assert.Empty(t, server.ListObjectPaths())
}

func TestPartUploadedAfterDeletionIsPurged(t *testing.T) {
	t.Parallel()
	rep, call := startAnsweredManualCall(t)
	rep.Delete("/calls/%s", call.ID).RequireSuccess()
	testenv.WaitUntil(t, "the first purge is final", func() bool { return rep.Server.CountRows("storage_purges") == 0 })

	call.SendParts(0, 1, 2, 3)
	call.SendEvent(call.BuildEndEvent())

	rep.Server.WaitForPurges()
	assert.Empty(t, rep.Server.ListObjectPaths())
}

func TestDeletingSharedCallUpdatesTheTeamFeed(t *testing.T) {
	t.Parallel()
	lead := testserver.Start(t).SignUpLead()
	member := lead.AddTeamMember()
	call, _ := shareNewCall(lead, "Ask first.")
	events := member.OpenEventStream()

	lead.Delete("/calls/%s", call.ID).RequireSuccess()

	events.WaitForEvent(openapi.EventTypeTeamUpdated)
	assert.Empty(t, testserver.Decode[openapi.SharedInsightPage](member.Get("/team/insights")).Items)
}
