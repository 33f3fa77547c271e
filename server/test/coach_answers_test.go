package test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/fake/script"
	"ringside/server/internal/coach"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testserver"
)

func TestAcceptance7AnswerCitesSegmentWithBudget(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	budgetCallID := client.CompleteCall(script.NumberDiscovery).Call.ID
	client.CompleteDialogue("rep 30000: How was the holiday?\ncontact: Sunny, thank you.")

	actual := askMyCalls(client, uuid.New(), "Which budget did the contact give?")

	require.Equal(t, []string{"We set aside eighteen thousand dollars for the year."}, getCitedQuotes(actual))
	citation := actual.Citations[0]
	assert.Equal(t, budgetCallID, citation.CallID)
	assert.True(t, slices.ContainsFunc(client.GetTranscript(budgetCallID).Segments, func(segment openapi.TranscriptSegment) bool {
		return segment.StartMs == citation.StartMs && segment.Text == citation.Quote
	}))
}

func TestAskMyCallsCitesConflictingFactsNewestFirst(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, useAnswer("It rose.", 3, 1)).SignUp()
	client.InsertTranscribedCall(newBudgetCall("Dana", "Fifteen thousand.", 6))
	client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))

	actual := askMyCalls(client, uuid.New(), "What budget did Dana give?")

	assert.Equal(t, []string{"Eighteen thousand.", "Fifteen thousand."}, getCitedQuotes(actual))
}

func TestLeadQuestionNeverRetrievesRepCall(t *testing.T) {
	t.Parallel()
	option, requests := recordQuestionRequests()
	lead := testserver.Start(t, option).SignUpLead()
	lead.AddTeamMember().InsertTranscribedCall(newBudgetCall("Dana", "Ninety thousand.", 1))
	lead.InsertTranscribedCall(newBudgetCall("Dana", "Ten thousand.", 2))

	askMyCalls(lead, uuid.New(), "Did Dana give a budget of ninety thousand?")

	var actualTexts []string
	for _, evidence := range (<-requests).Evidence {
		actualTexts = append(actualTexts, evidence.Text)
	}
	assert.Equal(t, []string{"What's your budget?", "Ten thousand."}, actualTexts)
}

func TestLeadCannotAskAboutRepCall(t *testing.T) {
	t.Parallel()
	lead := testserver.Start(t).SignUpLead()
	question := newCoachQuestion(openapi.CoachModeCoach, "How did this go?")
	question.CallID = new(lead.AddTeamMember().InsertTranscribedCall(newBudgetCall("Dana", "Ninety thousand.", 1)).ID)

	postCoachQuestion(lead, uuid.New(), question).RequireError(openapi.ErrorCodeNotFound)
}

func TestInventedCitationIsDropped(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, useAnswer("Eighteen.", 99, 1, -1, 1)).SignUp()
	client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))

	assert.Equal(t, []string{"Eighteen thousand."}, getCitedQuotes(askMyCalls(client, uuid.New(), "What is the budget?")))
}

func TestAnswerWithOnlyInventedCitationsIsReplaced(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, useAnswer("A million.", 99)).SignUp()
	client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))

	assert.Equal(t, coach.NoEvidenceAnswer, askMyCalls(client, uuid.New(), "What is the budget?").Text)
}

func TestQuestionWithoutEvidenceSaysSoWithoutModelRequest(t *testing.T) {
	t.Parallel()
	option, requests := recordQuestionRequests()
	client := testserver.Start(t, option).SignUp()
	client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))

	actual := askMyCalls(client, uuid.New(), "Does Dana own a parrot?")

	assert.Equal(t, coach.NoEvidenceAnswer, actual.Text)
	assert.Empty(t, actual.Citations)
	assert.Empty(t, requests)
}

func TestAskMyCallsFindsFactsThroughoutTwoHourCall(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	lines := slices.Repeat([]string{"rep: How does the team handle that?", "contact: It depends on the week."}, 720)
	lines[1] = "contact: Our warehouse is in Tacoma."
	lines[721] = "contact: The auditor is Grant Thornby."
	lines[1439] = "contact: Our lease ends in nine months."
	client.InsertTranscribedCall(testserver.TranscribedCall{ContactName: "Dana", Lines: lines})

	expectedStartMsByQuestion := map[string]int{
		"Where is Dana's warehouse?": 5000, "Who is Dana's auditor?": 3_605_000, "How long is Dana's lease?": 7_195_000,
	}
	for question, expectedStartMs := range expectedStartMsByQuestion {
		actual := askMyCalls(client, uuid.New(), question)

		require.Len(t, actual.Citations, 1, question)
		assert.Equal(t, expectedStartMs, actual.Citations[0].StartMs, question)
	}
}

func TestFollowUpQuestionUsesThread(t *testing.T) {
	t.Parallel()
	option, requests := recordQuestionRequests()
	client := testserver.Start(t, option).SignUp()
	client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))
	client.InsertTranscribedCall(newBudgetCall("Marcus", "Forty thousand.", 2))
	threadID := uuid.New()
	askMyCalls(client, threadID, "What budget did Dana give?")
	<-requests

	askMyCalls(client, threadID, "And Marcus?")

	actual := <-requests
	assert.Equal(t, []provider.Exchange{{Question: "What budget did Dana give?", Answer: "An answer."}}, actual.History)
	assert.Equal(t, "Forty thousand.", actual.Evidence[1].Text)
}

func TestQuestionAboutSegmentRanksItFirstInWholeTranscript(t *testing.T) {
	t.Parallel()
	option, requests := recordQuestionRequests()
	client := testserver.Start(t, option).SignUp()
	call := client.InsertTranscribedCall(testserver.TranscribedCall{Lines: slices.Repeat([]string{"rep: Hello."}, 100)})
	question := newCoachQuestion(openapi.CoachModeCoach, "How would you handle this?")
	question.CallID, question.SegmentStartMs = &call.ID, new(70*testserver.LineDurationMs)

	postCoachQuestion(client, uuid.New(), question).RequireSuccess()

	actual := (<-requests).Evidence
	require.Len(t, actual, 100)
	assert.True(t, actual[70].IsSelected)
	assert.Equal(t, 0, actual[70].Rank)
}

func TestCoachModeAdvisesWithoutAnyCall(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, useAnswer("Ask what it is compared with.")).SignUp()

	response := postCoachQuestion(client, uuid.New(), newCoachQuestion(openapi.CoachModeCoach, "How do I handle price?"))

	assert.Equal(t, "Ask what it is compared with.", testserver.Decode[openapi.CoachConversation](response).Messages[1].Text)
}

func TestCoachTimeoutFailsAsBusyAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Coach.Timeout = 50 * time.Millisecond })
	server.FakeAnalyst.SetFailure(fake.FailureTimeout)
	client := server.SignUp()

	postCoachQuestion(client, uuid.New(), newCoachQuestion(openapi.CoachModeCoach, "Any advice?")).RequireError(openapi.ErrorCodeCoachBusy)

	assert.Empty(t, listCoachThreads(client))
}

func TestCoachTimeoutDefaultsToThirtySeconds(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 30*time.Second, coach.DefaultSettings().Timeout)
}

func TestCoachQuestionLimitCountsCharacters(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()

	postCoachQuestion(client, uuid.New(), newCoachQuestion(openapi.CoachModeMemory, strings.Repeat("語", 1000))).RequireSuccess()
	response := postCoachQuestion(client, uuid.New(), newCoachQuestion(openapi.CoachModeMemory, strings.Repeat("a", 1001)))

	assert.Equal(t, new(1000), response.RequireError(openapi.ErrorCodeInvalidInput).Limit)
}

func TestBlankCoachQuestionIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()

	postCoachQuestion(client, uuid.New(), newCoachQuestion(openapi.CoachModeCoach, " \n")).RequireError(openapi.ErrorCodeInvalidInput)
}

func TestCoachQuestionsAreRateLimited(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, func(config *testserver.Config) { config.Settings.RateLimits.ModelRequestsPerDay = 1 }).SignUp()
	askMyCalls(client, uuid.New(), "First?")

	postCoachQuestion(client, uuid.New(), newCoachQuestion(openapi.CoachModeMemory, "Second?")).RequireError(openapi.ErrorCodeDailyModelLimit)
}
