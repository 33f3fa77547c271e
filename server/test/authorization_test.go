package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

type refusal struct {
	client       *testserver.Client
	expectedCode openapi.ErrorCode
}

// getExpectations returns who is refused under rule, and then who is let through.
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
			fixture := createAuthorizationFixture(t, server)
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

func TestEveryJSONOperationRefusesBadBodies(t *testing.T) {
	t.Parallel()
	fixture := createAuthorizationFixture(t, startAuthorizationServer(t))

	for _, operation := range listOperations(t) {
		if operation.body == "" {
			continue
		}
		validFields := operation.body[1:]
		for name, body := range map[string]string{
			"empty":      "",
			"null":       "null",
			"array":      "[]",
			"truncated":  "{" + validFields[:len(validFields)-1],
			"NUL":        `{"note":"\u0000",` + validFields,
			"over 1 MiB": "{" + strings.Repeat(" ", 1<<20) + validFields,
		} {
			operation.body = body

			actual := fixture.sendRequest(fixture.owner, operation).Status

			assert.Contains(t, []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge}, actual, "%s: %s", operation.id, name)
		}
	}
}

func TestEveryOperationRefusesNULInTheQuery(t *testing.T) {
	t.Parallel()
	fixture := createAuthorizationFixture(t, startAuthorizationServer(t))

	for _, operation := range listOperations(t) {
		operation.query += "&cursor=%00"

		assert.Equal(t, http.StatusBadRequest, fixture.sendRequest(fixture.owner, operation).Status, operation.id)
	}
}
