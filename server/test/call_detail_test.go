package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func listCallIDsByQuery(rep *testserver.Client, query string, arguments ...any) []uuid.UUID {
	var callIDs []uuid.UUID
	for _, call := range testserver.Decode[openapi.CallPage](rep.Get("/calls?"+query, arguments...)).Items {
		callIDs = append(callIDs, call.ID)
	}
	return callIDs
}

func TestListCalls(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	contactID := createCalleeContact(rep, "Dana", script.NumberPriceObjection)
	ready := rep.CompleteCall(script.NumberPriceObjection, testserver.WithContact(contactID)).Call
	short := rep.CompleteCall(script.NumberTooShort).Call

	t.Run("pages are newest first", func(t *testing.T) {
		first := testserver.Decode[openapi.CallPage](rep.Get("/calls?limit=1"))
		second := testserver.Decode[openapi.CallPage](rep.Get("/calls?limit=1&cursor=%s", *first.NextCursor))

		assert.Equal(t, []openapi.Call{short}, first.Items)
		assert.Equal(t, openapi.CallPage{Items: []openapi.Call{ready}}, second)
	})

	t.Run("a row holds its contact, score and objection types", func(t *testing.T) {
		actual := testserver.Decode[openapi.CallPage](rep.Get("/calls")).Items[1]

		assert.Equal(t, &openapi.ContactReference{ID: contactID, Name: "Dana"}, actual.Contact)
		assert.NotNil(t, actual.Overall)
		assert.Equal(t, []openapi.ObjectionType{openapi.ObjectionTypePrice}, actual.ObjectionTypes)
	})

	t.Run("each filter selects its calls", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{short.ID}, listCallIDsByQuery(rep, "status=too_short"))
		assert.Equal(t, []uuid.UUID{ready.ID}, listCallIDsByQuery(rep, "contactId=%s", contactID))
		assert.Equal(t, []uuid.UUID{ready.ID}, listCallIDsByQuery(rep, "objectionType=price"))
		assert.Equal(t, []uuid.UUID{short.ID}, listCallIDsByQuery(rep, "startedAfter=%s", ready.EndedAt.UTC().Format(time.RFC3339Nano)))
	})

	t.Run("another user sees none of them", func(t *testing.T) {
		assert.Empty(t, listCallIDsByQuery(server.SignUp(), ""))
	})
}

func TestTranscriptTagsOpenQuestionsAndObjections(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	callID := rep.CompleteDialogue("rep 20000: What do you make of the price?\ncontact 20000: Well, that's too expensive.").Call.ID

	actual := rep.GetTranscript(callID).Segments

	assert.Equal(t, []openapi.TranscriptSegment{
		{ID: actual[0].ID, Speaker: "rep", StartMs: 700, EndMs: 20_700, Text: "What do you make of the price?", HasOpenQuestion: true},
		{
			ID: actual[1].ID, Speaker: "contact", StartMs: 21_400, EndMs: 41_400, Text: "Well, that's too expensive.",
			ObjectionType: new(openapi.ObjectionTypePrice),
		},
	}, actual)
}

func TestAverageOverallCoversOtherCountedCallsOfNinetyDays(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	now := time.Now()
	rep.InsertScoredCall(now.AddDate(0, 0, -1), 60)
	rep.InsertScoredCall(now.AddDate(0, 0, -2), 71)
	rep.InsertScoredCall(now.AddDate(0, 0, -91), 10)
	rep.InsertScoredCall(now.AddDate(0, 0, -3), 10, func(call *model.Call) { call.Outcome = new(model.OutcomeWrongNumber) })

	actual := rep.CompleteCall(script.NumberPriceObjection)

	assert.Equal(t, new(66), actual.AverageOverall)
}

func TestCallEdits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	detail := rep.CompleteCall(script.NumberPriceObjection)
	callID := detail.Call.ID
	edit := openapi.FollowUpInput{Text: "Edited", BaseText: detail.Analysis.FollowUpDraft}

	t.Run("an outcome is set and cleared", func(t *testing.T) {
		set := rep.Put(openapi.OutcomeInput{Outcome: new(openapi.OutcomeNotNow)}, "/calls/%s/outcome", callID)
		cleared := rep.Put(openapi.OutcomeInput{}, "/calls/%s/outcome", callID)

		assert.Equal(t, new(openapi.OutcomeNotNow), testserver.Decode[openapi.Call](set).Outcome)
		assert.Nil(t, testserver.Decode[openapi.Call](cleared).Outcome)
	})

	t.Run("a contact is linked and unlinked", func(t *testing.T) {
		contactID := createCalleeContact(rep, "Dana", "+14155550132")

		linked := rep.Put(openapi.CallContactInput{ContactID: &contactID}, "/calls/%s/contact", callID)
		unlinked := rep.Put(openapi.CallContactInput{}, "/calls/%s/contact", callID)

		assert.Equal(t, "Dana", testserver.Decode[openapi.Call](linked).Contact.Name)
		assert.Nil(t, testserver.Decode[openapi.Call](unlinked).ContactID)
	})

	t.Run("the contact of another user is not found", func(*testing.T) {
		input := openapi.CallContactInput{ContactID: new(createCalleeContact(server.SignUp(), "Sam", "+14155550132"))}

		rep.Put(input, "/calls/%s/contact", callID).RequireError(openapi.ErrorCodeNotFound)
	})

	t.Run("a repeated follow-up edit succeeds", func(t *testing.T) {
		rep.Put(edit, "/calls/%s/follow-up", callID).RequireSuccess()
		rep.Put(edit, "/calls/%s/follow-up", callID).RequireSuccess()

		assert.Equal(t, new("Edited"), rep.GetCall(callID).Analysis.FollowUpEdited)
	})

	t.Run("a follow-up edit from an outdated text is a conflict", func(*testing.T) {
		rep.Put(edit, "/calls/%s/follow-up", callID).RequireSuccess()

		response := rep.Put(openapi.FollowUpInput{Text: "Other", BaseText: edit.BaseText}, "/calls/%s/follow-up", callID)

		response.RequireError(openapi.ErrorCodeFollowUpConflict)
	})

	t.Run("a next step is ticked and unticked", func(t *testing.T) {
		rep.Put(openapi.NextStepInput{IsCompleted: true}, "/calls/%s/next-steps/0", callID).RequireSuccess()
		assert.NotNil(t, rep.GetCall(callID).Analysis.NextSteps[0].CompletedAt)

		rep.Put(openapi.NextStepInput{IsCompleted: false}, "/calls/%s/next-steps/0", callID).RequireSuccess()
		assert.Nil(t, rep.GetCall(callID).Analysis.NextSteps[0].CompletedAt)
	})

	t.Run("a next step past the last is not found", func(*testing.T) {
		rep.Put(openapi.NextStepInput{IsCompleted: true}, "/calls/%s/next-steps/3", callID).RequireError(openapi.ErrorCodeNotFound)
	})
}
