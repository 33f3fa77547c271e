package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func setOutcome(rep *testserver.Client, callID uuid.UUID, outcome *openapi.Outcome) openapi.Call {
	return testserver.Decode[openapi.Call](rep.Put(openapi.OutcomeInput{Outcome: outcome}, "/calls/%s/outcome", callID))
}

func setCallContact(rep *testserver.Client, callID uuid.UUID, contactID *uuid.UUID) *testserver.Response {
	return rep.Put(openapi.CallContactInput{ContactID: contactID}, "/calls/%s/contact", callID)
}

func updateNextStep(rep *testserver.Client, callID uuid.UUID, stepIndex int, isCompleted bool) *testserver.Response {
	return rep.Put(openapi.NextStepInput{IsCompleted: isCompleted}, "/calls/%s/next-steps/%d", callID, stepIndex)
}

func TestCallEdits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	callID := rep.CompleteCall(script.NumberPriceObjection).Call.ID
	contact := createContact(rep, "Dana", "+14155550132")

	t.Run("an outcome is set", func(t *testing.T) {
		assert.Equal(t, new(openapi.OutcomeNotNow), setOutcome(rep.BindTest(t), callID, new(openapi.OutcomeNotNow)).Outcome)
	})

	t.Run("an absent outcome clears it", func(t *testing.T) {
		rep := rep.BindTest(t)
		setOutcome(rep, callID, new(openapi.OutcomeNotNow))

		assert.Nil(t, setOutcome(rep, callID, nil).Outcome)
	})

	t.Run("a contact is linked", func(t *testing.T) {
		actual := testserver.Decode[openapi.Call](setCallContact(rep.BindTest(t), callID, &contact.ID))

		assert.Equal(t, "Dana", actual.Contact.Name)
	})

	t.Run("an absent contact unlinks the call", func(t *testing.T) {
		rep := rep.BindTest(t)
		setCallContact(rep, callID, &contact.ID).RequireSuccess()

		actual := testserver.Decode[openapi.Call](setCallContact(rep, callID, nil))

		assert.Nil(t, actual.ContactID)
	})

	t.Run("the contact of another user is not found", func(t *testing.T) {
		server, rep := server.BindTest(t), rep.BindTest(t)
		otherContact := createContact(server.SignUp(), "Sam", "+14155550132")

		setCallContact(rep, callID, &otherContact.ID).RequireError(openapi.ErrorCodeNotFound)
	})

	t.Run("a next step is completed", func(t *testing.T) {
		rep := rep.BindTest(t)
		updateNextStep(rep, callID, 0, true).RequireSuccess()

		assert.NotNil(t, rep.GetCall(callID).Analysis.NextSteps[0].CompletedAt)
	})

	t.Run("a completed next step is reopened", func(t *testing.T) {
		rep := rep.BindTest(t)
		updateNextStep(rep, callID, 0, true).RequireSuccess()

		updateNextStep(rep, callID, 0, false).RequireSuccess()

		assert.Nil(t, rep.GetCall(callID).Analysis.NextSteps[0].CompletedAt)
	})

	t.Run("a next step past the last is not found", func(t *testing.T) {
		updateNextStep(rep.BindTest(t), callID, 3, true).RequireError(openapi.ErrorCodeNotFound)
	})
}
