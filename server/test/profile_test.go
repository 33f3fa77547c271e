package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func TestUpdateUserChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	expected := client.User
	expected.Methodology, expected.Region, expected.Role = "spin", new("GB"), "lead"

	update := map[string]any{"methodology": "spin", "region": "GB", "role": "lead"}
	actual := testserver.Decode[openapi.User](client.Patch(update, "/me"))

	assert.Equal(t, expected, actual)
}

func TestUpdateUserKeepsTheFirstConsentTime(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	for _, acceptsConsent := range []bool{true, false} {
		actual := testserver.Decode[openapi.User](client.Patch(openapi.UserUpdate{AcceptsConsent: &acceptsConsent}, "/me"))

		assert.Equal(t, client.User.ConsentAcceptedAt, actual.ConsentAcceptedAt)
	}
}

func TestUpdateUserPutsDisplayNameOnOneLine(t *testing.T) {
	t.Parallel()

	client := testserver.Start(t).SignUpAs(" Zoë\r\n  O'Neil ", "zoe@example.com")

	assert.Equal(t, "Zoë O'Neil", client.User.DisplayName)
}

func TestUpdateUserNamesTheRefusedField(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	for field, value := range map[string]string{"displayName": "  ", "region": "ZZ"} {
		actual := client.Patch(map[string]string{field: value}, "/me").RequireError(openapi.ErrorCodeInvalidInput)

		assert.Equal(t, &field, actual.Field)
	}
}
