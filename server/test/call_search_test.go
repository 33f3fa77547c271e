package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func findCallsBySearch(client *testserver.Client, parameters string) []openapi.CallSearchResult {
	return testserver.Decode[openapi.CallSearchResults](client.Get("/call-search?%s", parameters)).Items
}

func TestCallSearchReturnsCallWithMatchingSegment(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))

	actual := findCallsBySearch(client, "query=eighteen+thou")

	require.Len(t, actual, 1)
	assert.Equal(t, "Dana", actual[0].Call.Contact.Name)
	assert.Equal(t, &openapi.SegmentExcerpt{Speaker: "contact", StartMs: 5000, Text: "Eighteen thousand."}, actual[0].Segment)
}

func TestCallSearchAppliesFilters(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	call := client.InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))
	client.InsertTranscribedCall(newBudgetCall("Marcus", "Forty thousand.", 2))

	assert.Len(t, findCallsBySearch(client, "query=thousand&status=ready&contactId="+call.ContactID.String()), 1)
	assert.Empty(t, findCallsBySearch(client, "query=thousand&status=failed"))
}

func TestLeadSearchNeverReturnsRepCall(t *testing.T) {
	t.Parallel()
	lead := testserver.Start(t).SignUpLead()
	lead.AddTeamMember().InsertTranscribedCall(newBudgetCall("Dana", "Eighteen thousand.", 1))

	assert.Empty(t, findCallsBySearch(lead, "query=eighteen"))
	assert.Empty(t, findCallsBySearch(lead, "query=dana"))
	assert.Empty(t, findCallsBySearch(lead, "query=4155550132"))
}
