package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func buildSignInBody(email string) openapi.Credentials {
	return openapi.Credentials{Email: email, Password: "a password", Device: testserver.NewDevice()}
}

func TestRequestValidation(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	t.Run("a value past its limit names the field and the limit", func(t *testing.T) {
		response := server.BindTest(t).NewClient().Post(buildSignInBody(strings.Repeat("a", 255)), "/auth/sign-in")

		actual := response.RequireError(openapi.ErrorCodeInvalidInput)
		assert.Equal(t, new("email"), actual.Field)
		assert.Equal(t, new(254), actual.Limit)
	})

	t.Run("a JSON body over 1 MB is refused with the limit", func(t *testing.T) {
		response := server.BindTest(t).NewClient().Post(buildSignInBody(strings.Repeat("a", 1<<20)), "/auth/sign-in")

		assert.Equal(t, new(1048576), response.RequireError(openapi.ErrorCodePayloadTooLarge).Limit)
	})

	t.Run("a NUL character is invalid input", func(t *testing.T) {
		response := server.BindTest(t).NewClient().Post(buildSignInBody("sam\x00@example.com"), "/auth/sign-in")

		response.RequireError(openapi.ErrorCodeInvalidInput)
	})

	t.Run("malformed JSON is invalid input", func(t *testing.T) {
		header := http.Header{"Content-Type": {"application/json"}}
		response := server.BindTest(t).NewClient().SendRequest(http.MethodPost, "/auth/sign-in", header, []byte(`{"email":`))

		response.RequireError(openapi.ErrorCodeInvalidInput)
	})
}

func TestEveryJSONOperationRefusesBadBodies(t *testing.T) {
	t.Parallel()
	fixture := createAuthorizationFixture(startAuthorizationServer(t))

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
	fixture := createAuthorizationFixture(startAuthorizationServer(t))

	for _, operation := range listOperations(t) {
		operation.query += "&cursor=%00"

		assert.Equal(t, http.StatusBadRequest, fixture.sendRequest(fixture.owner, operation).Status, operation.id)
	}
}
