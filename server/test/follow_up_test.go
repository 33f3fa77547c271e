package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func TestAcceptance9QueuedFollowUpEditPersistsAfterSync(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	cached := rep.CompleteCall(script.NumberPriceObjection)
	queuedEdit := openapi.FollowUpInput{Text: "Edited offline", BaseText: cached.Analysis.FollowUpDraft}

	rep.Put(queuedEdit, "/calls/%s/follow-up", cached.Call.ID).RequireSuccess()

	actual := server.SignIn(rep.User.Email).GetCall(cached.Call.ID)
	assert.Equal(t, new("Edited offline"), actual.Analysis.FollowUpEdited)
}

func TestFollowUpEdits(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	detail := rep.CompleteCall(script.NumberPriceObjection)
	callID := detail.Call.ID
	edit := openapi.FollowUpInput{Text: "Edited", BaseText: detail.Analysis.FollowUpDraft}

	t.Run("a repeated follow-up edit succeeds", func(t *testing.T) {
		rep := rep.BindTest(t)
		rep.Put(edit, "/calls/%s/follow-up", callID).RequireSuccess()
		rep.Put(edit, "/calls/%s/follow-up", callID).RequireSuccess()

		assert.Equal(t, new("Edited"), rep.GetCall(callID).Analysis.FollowUpEdited)
	})

	t.Run("a follow-up edit from an outdated text is a conflict", func(t *testing.T) {
		rep := rep.BindTest(t)
		rep.Put(edit, "/calls/%s/follow-up", callID).RequireSuccess()

		response := rep.Put(openapi.FollowUpInput{Text: "Other", BaseText: edit.BaseText}, "/calls/%s/follow-up", callID)

		response.RequireError(openapi.ErrorCodeFollowUpConflict)
	})
}
