package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func listSharedNotes(client *testserver.Client, query string) (notes []string, nextCursor *string) {
	page := testserver.Decode[openapi.SharedInsightPage](client.Get("/team/insights%s", query))
	for _, insight := range page.Items {
		notes = append(notes, insight.Note)
	}
	return notes, page.NextCursor
}

func shareNewCall(lead *testserver.Client, note string) (model.Call, openapi.SharedInsight) {
	call := lead.InsertScoredCall(time.Now(), 70)
	response := lead.Post(openapi.SharedInsightInput{CallID: call.ID, Note: note}, "/team/insights")
	return call, testserver.Decode[openapi.SharedInsight](response)
}

func TestSharedInsights(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	t.Run("a member sees the note and the one excerpt, and no call ID", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		member := lead.AddTeamMember()
		call := lead.InsertScoredCall(time.Now(), 70)
		segments := []model.TranscriptSegment{
			{CallID: call.ID, OwnerID: call.OwnerID, Segment: model.Segment{Speaker: "contact", Text: "Private budget."}},
			{CallID: call.ID, OwnerID: call.OwnerID, Segment: model.Segment{Speaker: "rep", Text: "Compared with what?"}},
		}
		require.NoError(t, server.DB.Create(&segments).Error)
		input := openapi.SharedInsightInput{CallID: call.ID, SegmentID: &segments[1].ID, Note: "Ask first."}
		lead.Post(input, "/team/insights").RequireSuccess()

		response := member.Get("/team/insights")

		actual := testserver.Decode[openapi.SharedInsightPage](response).Items[0]
		assert.Equal(t, "Ask first.", actual.Note)
		assert.Equal(t, &openapi.InsightExcerpt{Speaker: "rep", Text: "Compared with what?"}, actual.Excerpt)
		assert.NotContains(t, string(response.Body), call.ID.String())
	})

	t.Run("a lead cannot share a member's call", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		call := lead.AddTeamMember().InsertScoredCall(time.Now(), 70)

		lead.Post(openapi.SharedInsightInput{CallID: call.ID, Note: "Look."}, "/team/insights").
			RequireError(openapi.ErrorCodeNotFound)
	})

	t.Run("the feed is paginated, newest first", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		for _, note := range []string{"first", "second", "third"} {
			shareNewCall(lead, note)
		}

		firstPage, cursor := listSharedNotes(lead, "?limit=2")
		secondPage, lastCursor := listSharedNotes(lead, "?limit=2&cursor="+*cursor)

		assert.Equal(t, []string{"third", "second"}, firstPage)
		assert.Equal(t, []string{"first"}, secondPage)
		assert.Nil(t, lastCursor)
	})

	t.Run("a lead can delete another lead's insight", func(t *testing.T) {
		author := server.BindTest(t).SignUpLead()
		otherLead := author.AddTeamMember()
		setMemberRole(author, otherLead, openapi.RoleLead).RequireSuccess()
		_, insight := shareNewCall(author, "note")

		otherLead.Delete("/team/insights/%s", insight.ID).RequireSuccess()

		actual, _ := listSharedNotes(author, "")
		assert.Empty(t, actual)
	})

	t.Run("an author who has become a rep can delete their insight", func(t *testing.T) {
		author := server.BindTest(t).SignUpLead()
		_, insight := shareNewCall(author, "note")
		setMemberRole(author, author.AddTeamMember(), openapi.RoleLead).RequireSuccess()
		setMemberRole(author, author, openapi.RoleRep).RequireSuccess()

		author.Delete("/team/insights/%s", insight.ID).RequireSuccess()

		actual, _ := listSharedNotes(author, "")
		assert.Empty(t, actual)
	})

	t.Run("a lead can delete their own insight", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		_, insight := shareNewCall(lead, "note")

		lead.Delete("/team/insights/%s", insight.ID).RequireSuccess()

		actual, _ := listSharedNotes(lead, "")
		assert.Empty(t, actual)
	})

	t.Run("deleting the call deletes its insights", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		call, _ := shareNewCall(lead, "note")

		lead.Delete("/calls/%s", call.ID).RequireSuccess()

		actual, _ := listSharedNotes(lead, "")
		assert.Empty(t, actual)
	})

	t.Run("leaving the team deletes the author's insights", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		member := lead.AddTeamMember()
		shareNewCall(lead, "note")
		setMemberRole(lead, member, openapi.RoleLead).RequireSuccess()

		lead.Post(nil, "/team/leave").RequireSuccess()

		actual, _ := listSharedNotes(member, "")
		assert.Empty(t, actual)
	})
}
