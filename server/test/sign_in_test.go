package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func TestSignInIgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := server.SignUpAs("Maya Chen", "maya@example.com").User.ID

	client := server.SignIn(" Maya@Example.com ")

	assert.Equal(t, expected, testserver.Decode[openapi.User](client.Get("/me")).ID)
}
