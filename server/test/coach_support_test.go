package test

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ringside/server/dev/fake"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testserver"
)

// scriptedAnalyst is the fake Analyst with its answers replaced.
type scriptedAnalyst struct {
	fake.Analyst
	answer func(provider.QuestionRequest) provider.Answer
}

func (a *scriptedAnalyst) AnswerQuestion(_ context.Context, request provider.QuestionRequest) (provider.Answer, error) {
	return a.answer(request), nil
}

func useAnalyst(analyst provider.Analyst) testserver.Option {
	return func(config *testserver.Config) { config.Analyst = analyst }
}

// useAnswer makes the Analyst cite the evidence at the given indexes.
func useAnswer(text string, evidenceIndexes ...int) testserver.Option {
	return useAnalyst(&scriptedAnalyst{answer: func(provider.QuestionRequest) provider.Answer {
		return provider.Answer{Text: text, EvidenceIndexes: evidenceIndexes}
	}})
}

// recordQuestionRequests sends each request that the Analyst gets to the channel.
func recordQuestionRequests() (testserver.Option, <-chan provider.QuestionRequest) {
	requests := make(chan provider.QuestionRequest, 10)
	return useAnalyst(&scriptedAnalyst{answer: func(request provider.QuestionRequest) provider.Answer {
		requests <- request
		return provider.Answer{Text: "An answer.", EvidenceIndexes: []int{0}}
	}}), requests
}

func newCoachQuestion(mode openapi.CoachMode, text string) openapi.QuestionInput {
	return openapi.QuestionInput{ID: uuid.New(), Mode: mode, Text: text, TimeZone: "UTC"}
}

func postCoachQuestion(client *testserver.Client, threadID uuid.UUID, question openapi.QuestionInput) *testserver.Response {
	return client.Post(question, "/coach/threads/%s/questions", threadID)
}

// askMyCalls returns the answer to a question in threadID.
func askMyCalls(client *testserver.Client, threadID uuid.UUID, text string) openapi.CoachMessage {
	response := postCoachQuestion(client, threadID, newCoachQuestion(openapi.CoachModeMemory, text))
	messages := testserver.Decode[openapi.CoachConversation](response).Messages
	return messages[len(messages)-1]
}

func listCoachThreads(client *testserver.Client) []openapi.CoachThread {
	return testserver.Decode[openapi.CoachThreadPage](client.Get("/coach/threads")).Items
}

func getCitedQuotes(message openapi.CoachMessage) []string {
	var quotes []string
	for _, citation := range message.Citations {
		quotes = append(quotes, citation.Quote)
	}
	return quotes
}

func newBudgetCall(contactName, statement string, ageInDays int) testserver.TranscribedCall {
	return testserver.TranscribedCall{
		ContactName: contactName, StartedAt: time.Now().AddDate(0, 0, -ageInDays),
		Lines: []string{"rep: What's your budget?", "contact: " + statement},
		Facts: map[int]model.DealFactKind{1: model.FactBudget},
	}
}
