package test

import (
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ringside/server/internal/model"
	"ringside/server/test/testserver"
)

type dataExport struct {
	Profile  map[string]any
	Contacts []struct{ Name string }
	Calls    []struct {
		ID         uuid.UUID
		Transcript []model.Segment
		Analysis   *struct {
			FollowUpDraft string
			Objections    []struct{ Type string }
		}
		Scorecard *struct{ TalkRatio float64 }
	}
}

func exportData(client *testserver.Client) dataExport {
	return testserver.Decode[dataExport](client.Get("/me/export"))
}

func TestExportHoldsTheProfileWithoutCredentials(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUpAs(`Zoë "Z" O'Neil`, "zoe@example.com")

	response := client.Get("/me/export")

	assert.Equal(t, `Zoë "Z" O'Neil`, testserver.Decode[dataExport](response).Profile["displayName"])
	assert.NotContains(t, string(response.Body), "$2a$")
}

func TestExportHoldsTranscriptAnalysisAndScorecardOfCall(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	callID := client.CompleteDialogue("rep 60000: Here is the plan.\ncontact 40000: That's too expensive.").Call.ID

	calls := exportData(client).Calls

	require.Len(t, calls, 1)
	actual := calls[0]
	assert.Equal(t, callID, actual.ID)
	assert.Equal(t, "Here is the plan.", actual.Transcript[0].Text)
	assert.Equal(t, []struct{ Type string }{{"price"}}, actual.Analysis.Objections)
	assert.InDelta(t, 0.6, actual.Scorecard.TalkRatio, 0.001)
}

func TestExportHoldsOnlyTheUsersOwnData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	createContact(client, "Dana Whitfield", "+14155550132")
	server.SignUp().InsertTranscribedCall(testserver.TranscribedCall{ContactName: "Marcus Lee", Lines: []string{"rep: Hi."}})

	actual := exportData(client)

	assert.Equal(t, []struct{ Name string }{{"Dana Whitfield"}}, actual.Contacts)
	assert.Empty(t, actual.Calls)
}

func TestExportReadsCallsWithEqualStartTimesOnceEachInBatches(t *testing.T) {
	t.Parallel()
	var queryCount atomic.Int32
	client := testserver.Start(t, func(config *testserver.Config) {
		require.NoError(t, config.DB.Callback().Row().After("gorm:row").Register("count_export_queries", func(db *gorm.DB) {
			if strings.Contains(db.Statement.SQL.String(), "'transcript'") {
				queryCount.Add(1)
			}
		}))
	}).SignUp()
	startedAt := time.Now()
	var expectedIDs, actualIDs []uuid.UUID
	for range 60 {
		expectedIDs = append(expectedIDs, client.InsertScoredCall(startedAt, 70).ID)
	}

	for _, call := range exportData(client).Calls {
		actualIDs = append(actualIDs, call.ID)
	}

	assert.ElementsMatch(t, expectedIDs, actualIDs)
	assert.Equal(t, int32(3), queryCount.Load())
}
