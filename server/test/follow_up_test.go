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
