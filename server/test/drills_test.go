package test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testserver"
)

// gradingAnalyst scores out of range, and echoes the DISC type in its feedback.
type gradingAnalyst struct {
	fake.Analyst
	betterResponse string
}

func (a *gradingAnalyst) GradeResponse(_ context.Context, request provider.GradeRequest) (provider.Grade, error) {
	return provider.Grade{Score: 250, Feedback: "Type:" + string(request.DiscType), BetterResponse: a.betterResponse}, nil
}

func newGradeInput() openapi.GradeInput {
	return openapi.GradeInput{ObjectionType: openapi.ObjectionTypePrice, Objection: "Too expensive.", Response: "Compared with what?"}
}

func newPriceObjectionCall(quote string, ageInDays int) testserver.TranscribedCall {
	return testserver.TranscribedCall{
		ContactName: "Dana", StartedAt: time.Now().AddDate(0, 0, -ageInDays), Lines: []string{"contact: " + quote},
		Objections: map[int]model.ObjectionType{0: model.ObjectionPrice},
	}
}

func TestRecentObjectionsAreOwnLatestThreeDistinctQuotes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	server.SignUp().InsertTranscribedCall(newPriceObjectionCall("Another user's.", 0))
	for ageInDays, quote := range []string{"First.", "First.", "Second.", "Third.", "Fourth."} {
		client.InsertTranscribedCall(newPriceObjectionCall(quote, ageInDays))
	}

	var actual []string
	for _, objection := range testserver.Decode[openapi.RecentObjectionList](client.Get("/drills/recent-objections")).Items {
		actual = append(actual, *objection.ContactName+": "+objection.Quote)
	}

	assert.Equal(t, []string{"Dana: First.", "Dana: Second.", "Dana: Third."}, actual)
}

func TestGradeScoreIsClampedAndRated(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, useAnalyst(&gradingAnalyst{betterResponse: "Why?"})).SignUp()

	actual := testserver.Decode[openapi.Grade](client.Post(newGradeInput(), "/drills/grades"))

	assert.Equal(t, openapi.Grade{Score: 100, Band: openapi.BandGood, Feedback: "Type:", BetterResponse: "Why?"}, actual)
}

func TestGradeUsesDiscTypeOfOwnContactOnly(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, useAnalyst(&gradingAnalyst{betterResponse: "Why?"}))
	owner := server.SignUp()
	contact := model.Contact{OwnerID: owner.User.ID, Name: "Dana", PhoneE164: "+14155550132"}
	require.NoError(t, server.DB.Create(&contact).Error)
	profile := model.DiscProfile{
		ContactID: contact.ID, C: 100, PrimaryType: model.DiscConscientiousness, Phrases: []string{}, BasedOnCallIDs: []uuid.UUID{},
	}
	require.NoError(t, server.DB.Create(&profile).Error)
	input := newGradeInput()
	input.ContactID = &contact.ID

	assert.Equal(t, "Type:C", testserver.Decode[openapi.Grade](owner.Post(input, "/drills/grades")).Feedback)
	assert.Equal(t, "Type:", testserver.Decode[openapi.Grade](server.SignUp().Post(input, "/drills/grades")).Feedback)
}

func TestGradeFailsAsBusyWhenModelFails(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	client.Server.FakeAnalyst.SetFailure(fake.FailureError)

	client.Post(newGradeInput(), "/drills/grades").RequireError(openapi.ErrorCodeCoachBusy)
}

func TestGradeFailsAsBusyWhenBetterResponseIsBlank(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, useAnalyst(&gradingAnalyst{betterResponse: " "})).SignUp()

	client.Post(newGradeInput(), "/drills/grades").RequireError(openapi.ErrorCodeCoachBusy)
}
