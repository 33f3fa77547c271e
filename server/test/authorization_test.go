package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

type refusal struct {
	client       *testserver.Client
	expectedCode openapi.ErrorCode
}

// getExpectations returns the clients that rule refuses, and those that it allows.
func (f authorizationFixture) getExpectations(rule accessRule) (refusals []refusal, allowed []*testserver.Client) {
	signedOut := []refusal{{f.anonymous, "unauthorized"}, {f.revoked, "unauthorized"}}
	nonLeads := []refusal{{f.outsider, "not_in_team"}, {f.teammate, "forbidden"}}
	switch rule {
	case accessPublic:
		return nil, []*testserver.Client{f.anonymous}
	case accessSelf:
		return signedOut, []*testserver.Client{f.outsider, f.teammate, f.lead}
	case accessOwner:
		return append(signedOut, refusal{f.outsider, "not_found"}, refusal{f.teammate, "not_found"}, refusal{f.lead, "not_found"}),
			[]*testserver.Client{f.owner}
	case accessMember:
		return append(signedOut, refusal{f.outsider, "not_in_team"}), []*testserver.Client{f.teammate, f.lead}
	case accessLead:
		return append(signedOut, nonLeads...), []*testserver.Client{f.lead}
	default:
		return append(append(signedOut, nonLeads...), refusal{f.otherLead, "not_found"}), []*testserver.Client{f.lead}
	}
}

func TestAuthorizationMatrix(t *testing.T) {
	t.Parallel()
	server := startAuthorizationServer(t)
	accessErrorPattern := `"code":"(unauthorized|forbidden|not_found|not_in_team|internal)"`

	for _, operation := range listOperations(t) {
		t.Run(operation.id, func(t *testing.T) {
			t.Parallel()
			fixture := createAuthorizationFixture(server.BindTest(t))
			refusals, allowed := fixture.getExpectations(operation.rule)

			for _, refused := range refusals {
				fixture.sendRequest(refused.client, operation).RequireError(refused.expectedCode)
			}
			for _, client := range allowed {
				actual := string(fixture.sendRequest(client, operation).Body)
				assert.NotRegexp(t, accessErrorPattern, actual)
				if client != fixture.owner {
					assert.NotContains(t, actual, ownerSecret)
				}
			}
		})
	}
}
