package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

// insertBriefedCall stores a call whose second line is a budget and a price objection.
func insertBriefedCall(client *testserver.Client, age time.Duration, budget string, steps ...model.NextStep) model.Call {
	call := client.InsertTranscribedCall(testserver.TranscribedCall{
		ContactName: "Dana Whitfield",
		StartedAt:   time.Now().Add(-age),
		Lines:       []string{"rep: What is your budget?", "contact: " + budget},
		Facts:       map[int]model.DealFactKind{1: model.FactBudget},
		Objections:  map[int]model.ObjectionType{1: model.ObjectionPrice},
	})
	require.NoError(client.T, client.Server.DB.Create(&model.Analysis{
		CallID: call.ID, Landed: []model.FeedbackItem{}, Refine: []model.FeedbackItem{},
		NextSteps: append([]model.NextStep{}, steps...), SummaryBullets: []string{"Budget: " + budget},
	}).Error)
	return call
}

func getBrief(client *testserver.Client, call model.Call) openapi.Brief {
	return testserver.Decode[openapi.Brief](client.Get("/contacts/%s/brief", call.ContactID))
}

func TestBriefSummarisesNewestCall(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	newest := insertBriefedCall(client, time.Hour, "Eighteen.")
	insertBriefedCall(client, 2*time.Hour, "Fifteen.")

	assert.Equal(t, []string{"Budget: Eighteen."}, getBrief(client, newest).LastCall.Bullets)
}

func TestBriefListsTwoLatestFactsOfKindWithTimestamps(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	insertBriefedCall(client, 3*time.Hour, "Ten.")
	newest := insertBriefedCall(client, time.Hour, "Eighteen.")
	insertBriefedCall(client, 2*time.Hour, "Fifteen.")

	actual := getBrief(client, newest).DealFacts

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"Eighteen.", "Fifteen."}, []string{actual[0].Text, actual[1].Text})
	assert.Equal(t, 5000, actual[0].StartMs)
}

func TestBriefListsOnlyOpenStepsWithTheirIndexes(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	call := insertBriefedCall(client, time.Hour, "Ten.",
		model.NextStep{Text: "Send the deck.", CompletedAt: new(time.Now())}, model.NextStep{Text: "Send the quote."})

	actual := getBrief(client, call).OpenNextSteps

	require.Len(t, actual, 1)
	assert.Equal(t, "Send the quote.", actual[0].Text)
	assert.Equal(t, new(1), actual[0].StepIndex)
}

func TestBriefHoldsPastObjection(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	call := insertBriefedCall(client, time.Hour, "Only ten thousand.")

	actual := getBrief(client, call).Objections

	require.Len(t, actual, 1)
	assert.Equal(t, "Only ten thousand.", actual[0].Text)
	assert.Equal(t, new(openapi.ObjectionTypePrice), actual[0].ObjectionType)
}

func TestBriefHoldsPrimaryTypeOfProfile(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	call := insertProfiledCall(client, conscientiousLine)
	waitUntilProfileIsCurrent(client, call.ContactID)

	assert.Equal(t, new(openapi.DiscTypeC), getBrief(client, call).DiscType)
}

func TestBriefIsEmptyAfterOnlyCallIsDeleted(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	call := insertBriefedCall(client, time.Hour, "Ten.", model.NextStep{Text: "Send the quote."})
	waitUntilProfileIsCurrent(client, call.ContactID)

	client.Delete("/calls/%s", call.ID).RequireSuccess()

	assert.JSONEq(t, `{"openNextSteps":[],"dealFacts":[],"objections":[]}`,
		string(client.Get("/contacts/%s/brief", call.ContactID).Body))
}
