package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func listCalls(rep *testserver.Client) []openapi.Call {
	return testserver.Decode[openapi.CallPage](rep.Get("/calls")).Items
}

func listCallIDsByQuery(rep *testserver.Client, query string) []uuid.UUID {
	var callIDs []uuid.UUID
	for _, call := range testserver.Decode[openapi.CallPage](rep.Get("/calls?%s", query)).Items {
		callIDs = append(callIDs, call.ID)
	}
	return callIDs
}

func TestListCalls(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	contactID := createContact(rep, "Dana", script.NumberPriceObjection).ID
	ready := rep.CompleteCall(script.NumberPriceObjection, testserver.WithContact(contactID)).Call
	short := rep.CompleteCall(script.NumberTooShort).Call

	t.Run("pages are newest first", func(t *testing.T) {
		rep := rep.BindTest(t)
		first := testserver.Decode[openapi.CallPage](rep.Get("/calls?limit=1"))
		second := testserver.Decode[openapi.CallPage](rep.Get("/calls?limit=1&cursor=%s", *first.NextCursor))

		assert.Equal(t, []openapi.Call{short}, first.Items)
		assert.Equal(t, openapi.CallPage{Items: []openapi.Call{ready}}, second)
	})

	t.Run("a row holds its contact, score and objection types", func(t *testing.T) {
		actual := listCalls(rep.BindTest(t))[1]

		assert.Equal(t, &openapi.ContactReference{ID: contactID, Name: "Dana"}, actual.Contact)
		assert.NotNil(t, actual.Overall)
		assert.Equal(t, []openapi.ObjectionType{openapi.ObjectionTypePrice}, actual.ObjectionTypes)
	})

	for name, testCase := range map[string]struct {
		value    string
		expected uuid.UUID
	}{
		"status":        {"too_short", short.ID},
		"contactId":     {contactID.String(), ready.ID},
		"objectionType": {"price", ready.ID},
		"startedAfter":  {ready.EndedAt.UTC().Format(time.RFC3339Nano), short.ID},
	} {
		t.Run("the "+name+" filter selects its call", func(t *testing.T) {
			assert.Equal(t, []uuid.UUID{testCase.expected}, listCallIDsByQuery(rep.BindTest(t), name+"="+testCase.value))
		})
	}

	t.Run("another user sees none of them", func(t *testing.T) {
		assert.Empty(t, listCalls(server.BindTest(t).SignUp()))
	})
}
