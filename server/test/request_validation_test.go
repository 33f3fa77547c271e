package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func buildSignInBody(email string) openapi.Credentials {
	return openapi.Credentials{
		Email: email, Password: "a password", Device: openapi.Device{InstallationID: uuid.New(), Name: "Phone"},
	}
}

func TestRequestValidation(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	t.Run("a value past its limit names the field and the limit", func(t *testing.T) {
		response := server.NewClient().Post(buildSignInBody(strings.Repeat("a", 255)), "/auth/sign-in")

		actual := response.RequireError(openapi.ErrorCodeInvalidInput)
		assert.Equal(t, new("email"), actual.Field)
		assert.Equal(t, new(254), actual.Limit)
	})

	t.Run("a JSON body over 1 MB is refused with the limit", func(t *testing.T) {
		response := server.NewClient().Post(buildSignInBody(strings.Repeat("a", 1<<20)), "/auth/sign-in")

		assert.Equal(t, new(1048576), response.RequireError(openapi.ErrorCodePayloadTooLarge).Limit)
	})

	t.Run("a NUL character is invalid input", func(*testing.T) {
		response := server.NewClient().Post(buildSignInBody("sam\x00@example.com"), "/auth/sign-in")

		response.RequireError(openapi.ErrorCodeInvalidInput)
	})

	t.Run("malformed JSON is invalid input", func(*testing.T) {
		header := http.Header{"Content-Type": {"application/json"}}
		response := server.NewClient().SendRequest(http.MethodPost, "/auth/sign-in", header, []byte(`{"email":`))

		response.RequireError(openapi.ErrorCodeInvalidInput)
	})
}
