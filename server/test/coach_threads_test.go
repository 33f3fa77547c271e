package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testserver"
)

func TestCoachThreadsAreListedMostRecentlyUsedFirst(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	firstThreadID := uuid.New()
	askMyCalls(client, firstThreadID, "First thread")
	askMyCalls(client, uuid.New(), "Second thread")
	askMyCalls(client, firstThreadID, "A follow-up")

	actual := listCoachThreads(client)

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"First thread", "Second thread"}, []string{actual[0].Title, actual[1].Title})
}

func TestRepeatedCoachQuestionIsStoredOnce(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	threadID, question := uuid.New(), newCoachQuestion(openapi.CoachModeCoach, "Any advice?")
	postCoachQuestion(client, threadID, question).RequireSuccess()

	actual := testserver.Decode[openapi.CoachConversation](postCoachQuestion(client, threadID, question))

	assert.Len(t, actual.Messages, 2)
}

func TestCoachQuestionIDOfAnotherThreadIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	question := newCoachQuestion(openapi.CoachModeCoach, "Any advice?")
	postCoachQuestion(client, uuid.New(), question).RequireSuccess()

	postCoachQuestion(client, uuid.New(), question).RequireError(openapi.ErrorCodeInvalidInput)

	assert.Len(t, listCoachThreads(client), 1)
}

func TestDeletedCoachThreadIsGone(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))
	threadID := uuid.New()
	askMyCalls(client, threadID, "What is the budget?")

	client.Delete("/coach/threads/%s", threadID).RequireSuccess()

	client.Get("/coach/threads/%s", threadID).RequireError(openapi.ErrorCodeNotFound)
}

func TestCoachThreadOfAnotherUserIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	threadID := uuid.New()
	askMyCalls(server.SignUp(), threadID, "Mine")
	other := server.SignUp()

	other.Get("/coach/threads/%s", threadID).RequireError(openapi.ErrorCodeNotFound)
	other.Delete("/coach/threads/%s", threadID).RequireError(openapi.ErrorCodeNotFound)
	postCoachQuestion(other, threadID, newCoachQuestion(openapi.CoachModeMemory, "Yours")).RequireError(openapi.ErrorCodeNotFound)
}

func TestDeletingCallRemovesThreadAboutIt(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	call := client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))
	question := newCoachQuestion(openapi.CoachModeCoach, "How did the budget talk go?")
	question.CallID = &call.ID
	postCoachQuestion(client, uuid.New(), question).RequireSuccess()

	client.Delete("/calls/%s", call.ID).RequireSuccess()

	assert.Empty(t, listCoachThreads(client))
}

func TestDeletingCallRemovesOnlyAnswersThatCiteIt(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, useAnswer("An answer.", 1, 3)).SignUp()
	call := client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))
	client.InsertTranscribedCall(newBudgetCall("Marcus", "Forty thousand.", 2))
	threadID := uuid.New()
	askMyCalls(client, threadID, "All budgets?")
	askMyCalls(client, threadID, "And Marcus?")

	client.Delete("/calls/%s", call.ID).RequireSuccess()

	var actualTexts []string
	for _, message := range testserver.Decode[openapi.CoachConversation](client.Get("/coach/threads/%s", threadID)).Messages {
		actualTexts = append(actualTexts, message.Text)
	}
	assert.Equal(t, []string{"All budgets?", "And Marcus?", "An answer."}, actualTexts)
}

func TestAnswerIsNotStoredWhenItsCallIsDeletedMeanwhile(t *testing.T) {
	t.Parallel()
	analyst := &scriptedAnalyst{}
	server := testserver.Start(t, useAnalyst(analyst))
	client := server.SignUp()
	call := client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))
	analyst.answer = func(provider.QuestionRequest) provider.Answer {
		assert.NoError(t, server.DB.Delete(&model.Call{}, call.ID).Error)
		return provider.Answer{Text: "Dana has eighteen thousand."}
	}

	response := postCoachQuestion(client, uuid.New(), newCoachQuestion(openapi.CoachModeCoach, "What is the budget?"))

	response.RequireError(openapi.ErrorCodeCoachBusy)
	assert.Empty(t, listCoachThreads(client))
}
