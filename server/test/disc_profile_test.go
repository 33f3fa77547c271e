package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

const (
	conscientiousLine = "contact: Show me the data."
	influentialLine   = "contact: I love it. This is exciting. What a story."
)

// insertProfiledCall enqueues no task, so the sweep must find the profile.
func insertProfiledCall(client *testserver.Client, lines ...string) model.Call {
	return client.InsertTranscribedCall(testserver.TranscribedCall{ContactName: "Dana Whitfield", Lines: lines})
}

func getDiscProfile(client *testserver.Client, contactID *uuid.UUID) openapi.DiscProfileResult {
	return testserver.Decode[openapi.DiscProfileResult](client.Get("/contacts/%s/disc-profile", contactID))
}

func waitUntilProfileIsCurrent(client *testserver.Client, contactID *uuid.UUID) *openapi.DiscProfile {
	var result openapi.DiscProfileResult
	testenv.WaitUntil(client.T, "no DISC recomputation is due", func() bool {
		result = getDiscProfile(client, contactID)
		return !result.IsUpdating
	})
	return result.Profile
}

func TestAcceptance8OneReadyCallGivesLowConfidenceProfile(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	call := insertProfiledCall(client, conscientiousLine, conscientiousLine, conscientiousLine)

	actual := waitUntilProfileIsCurrent(client, call.ContactID)

	require.NotNil(t, actual)
	assert.Equal(t, openapi.DiscConfidenceLow, actual.Confidence)
	assert.Equal(t, []int{15, 14, 14, 57}, []int{actual.D, actual.I, actual.S, actual.C})
	assert.Equal(t, openapi.DiscTypeC, actual.Primary)
}

func TestAcceptance11DeletingCallRemovesItAndRecomputesProfile(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	kept, deleted := insertProfiledCall(client, conscientiousLine), insertProfiledCall(client, influentialLine)
	require.Equal(t, openapi.DiscTypeI, waitUntilProfileIsCurrent(client, kept.ContactID).Primary)

	client.Delete("/calls/%s", deleted.ID).RequireSuccess()

	calls := listCalls(client)
	require.Len(t, calls, 1)
	assert.Equal(t, kept.ID, calls[0].ID)
	actual := waitUntilProfileIsCurrent(client, kept.ContactID)
	assert.Equal(t, []uuid.UUID{kept.ID}, actual.BasedOnCallIds)
	assert.Equal(t, openapi.DiscTypeC, actual.Primary)
}

func TestProfileIsRemovedWhenItsLastCallStopsCounting(t *testing.T) {
	t.Parallel()
	for name, changeCall := range map[string]func(*testserver.Client, uuid.UUID) *testserver.Response{
		"deleted": func(client *testserver.Client, callID uuid.UUID) *testserver.Response {
			return client.Delete("/calls/%s", callID)
		},
		"unlinked": func(client *testserver.Client, callID uuid.UUID) *testserver.Response {
			return setCallContact(client, callID, nil)
		},
		"marked as voicemail": func(client *testserver.Client, callID uuid.UUID) *testserver.Response {
			return client.Put(map[string]any{"outcome": "voicemail"}, "/calls/%s/outcome", callID)
		},
	} {
		t.Run(name, func(t *testing.T) {
			client := testserver.Start(t).SignUp()
			call := insertProfiledCall(client, conscientiousLine)
			require.NotNil(t, waitUntilProfileIsCurrent(client, call.ContactID))

			changeCall(client, call.ID).RequireSuccess()

			assert.Nil(t, waitUntilProfileIsCurrent(client, call.ContactID))
		})
	}
}

func TestRelinkingCallRecomputesBothProfiles(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	moved := insertProfiledCall(client, conscientiousLine)
	other := client.InsertTranscribedCall(testserver.TranscribedCall{
		ContactName: "Marcus Lee", StartedAt: time.Now().Add(-time.Hour), Lines: []string{influentialLine},
	})
	require.NotNil(t, waitUntilProfileIsCurrent(client, moved.ContactID))

	setCallContact(client, moved.ID, other.ContactID).RequireSuccess()

	assert.Nil(t, waitUntilProfileIsCurrent(client, moved.ContactID))
	assert.Equal(t, []uuid.UUID{moved.ID, other.ID}, waitUntilProfileIsCurrent(client, other.ContactID).BasedOnCallIds)
}

func TestDeletingContactRemovesItsProfile(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	call := insertProfiledCall(client, conscientiousLine)
	require.NotNil(t, waitUntilProfileIsCurrent(client, call.ContactID))

	client.Delete("/contacts/%s", call.ContactID).RequireSuccess()

	assert.Zero(t, client.Server.CountRows("disc_profiles"))
}

func TestRecomputationPublishesDiscUpdated(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	stream := client.OpenEventStream()

	call := insertProfiledCall(client, conscientiousLine)

	assert.Equal(t, call.ContactID, stream.WaitForEvent(openapi.EventTypeDiscUpdated).ContactID)
}

func TestProfileAndBriefOfAnotherUsersContactAreNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	call := insertProfiledCall(server.SignUp(), conscientiousLine)
	other := server.SignUp()

	other.Get("/contacts/%s/disc-profile", call.ContactID).RequireError(openapi.ErrorCodeNotFound)
	other.Get("/contacts/%s/brief", call.ContactID).RequireError(openapi.ErrorCodeNotFound)
}
