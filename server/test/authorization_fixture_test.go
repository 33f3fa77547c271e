package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

// ownerSecret is in the owner's contact, transcript and Coach thread.
const ownerSecret = "Zanzibar"

// apiOperation is an operation of openapi.yaml with its authorization row.
type apiOperation struct {
	authorizationRow
	id, method, path string
}

func listOperations(t *testing.T) []apiOperation {
	t.Helper()
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	var operations []apiOperation
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			row, hasRow := authorizationRows[operation.OperationID]
			require.True(t, hasRow, "authorizationRows has no row for %s", operation.OperationID)
			operations = append(operations, apiOperation{row, operation.OperationID, method, path})
		}
	}
	return operations
}

// authorizationFixture is a team whose rep, the owner, has one of each resource.
type authorizationFixture struct {
	owner, teammate, lead *testserver.Client
	// outsider is in no team, and otherLead leads another one.
	outsider, otherLead *testserver.Client
	revoked, anonymous  *testserver.Client
	placeholders        *strings.Replacer
}

func startAuthorizationServer(t *testing.T) *testserver.Server {
	t.Helper()
	return testserver.Start(t, func(config *testserver.Config) {
		config.Settings.RateLimits.AttemptsPerAddressPerMinute = 100_000
	})
}

func createAuthorizationFixture(server *testserver.Server) authorizationFixture {
	lead := server.SignUpLead()
	owner := lead.AddTeamMember()
	fixture := authorizationFixture{
		owner: owner, lead: lead, teammate: lead.AddTeamMember(), outsider: server.SignUp(), otherLead: server.SignUpLead(),
		revoked: server.SignIn(owner.User.Email), anonymous: server.NewClient(),
	}
	fixture.revoked.Post(nil, "/auth/sign-out").RequireSuccess()

	contact := createContact(owner, ownerSecret, "+14155550132")
	call := owner.CompleteDialogue(
		"rep 30000: I will send the quote on Friday.\ncontact: Our budget for "+ownerSecret+" is low, so that's too expensive.",
		testserver.WithContact(contact.ID),
	).Call
	owner.WaitForAudio(call.ID)
	threadID := uuid.New()
	askMyCalls(owner, threadID, ownerSecret+" budget?")
	_, audioToken, _ := strings.Cut(testserver.Decode[openapi.AudioAddress](owner.Get("/calls/%s/audio-address", call.ID)).Path, "token=")
	invite, _ := lead.InviteByEmail(uuid.NewString() + "@example.com")
	_, insight := shareNewCall(lead, "A note.")

	fixture.placeholders = strings.NewReplacer(
		"{audioToken}", audioToken,
		"{callId}", call.ID.String(),
		"{contactId}", contact.ID.String(),
		"{insightId}", insight.ID.String(),
		"{inviteId}", invite.ID.String(),
		"{leadCallId}", lead.InsertScoredCall(time.Now(), 70).ID.String(),
		"{newId}", uuid.NewString(),
		"{refreshToken}", owner.Tokens.RefreshToken,
		"{sessionId}", listAuthSessions(owner)[0].ID.String(),
		"{stepIndex}", "0",
		"{threadId}", threadID.String(),
		"{userId}", owner.User.ID.String(),
	)
	return fixture
}

func (f authorizationFixture) sendRequest(client *testserver.Client, operation apiOperation) *testserver.Response {
	client.T.Helper()
	return client.SendRequest(operation.method, f.placeholders.Replace(operation.path+"?"+operation.query),
		http.Header{"Content-Type": {"application/json"}}, []byte(f.placeholders.Replace(operation.body)))
}
