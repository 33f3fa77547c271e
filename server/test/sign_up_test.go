package test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func attemptSignUp(server *testserver.Server, email, password string) *testserver.Response {
	input := openapi.SignUpInput{Email: email, Password: password, Device: testserver.NewDevice()}
	return server.NewClient().Post(input, "/auth/sign-up")
}

func withSignUpDomains(domains ...string) testserver.Option {
	return func(config *testserver.Config) { config.Settings.Auth.SignUpEmailDomains = domains }
}

func TestSignUpCreatesUnverifiedUserWithoutConsent(t *testing.T) {
	t.Parallel()

	actual := testserver.Start(t).SignUpWithoutOnboarding("Maya@Example.com").User

	expected := openapi.User{
		ID: actual.ID, CreatedAt: actual.CreatedAt,
		Email: "maya@example.com", HasPassword: true, Role: "rep", Methodology: "general",
	}
	assert.Equal(t, expected, actual)
}

func TestSignUpRefusesRegisteredEmailInAnyCase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignUpWithoutOnboarding("maya@example.com")

	attemptSignUp(server, "MAYA@example.com", testserver.Password).RequireError(openapi.ErrorCodeEmailTaken)
}

func TestSignUpRefusesTextThatIsNotOneBareAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, email := range []string{
		"maya", "maya@localhost", "Maya <maya@example.com>", "a@example.com, b@example.com",
		"maya@example.com\r\nBcc: b@example.com", `"maya@example.com"@example.org`,
	} {
		actual := attemptSignUp(server, email, testserver.Password).RequireError(openapi.ErrorCodeInvalidInput)

		assert.Equal(t, new("email"), actual.Field, email)
	}
}

func TestSignUpNamesTheLimitOfPasswordOver72Bytes(t *testing.T) {
	t.Parallel()

	response := attemptSignUp(testserver.Start(t), "maya@example.com", strings.Repeat("é", 37))

	actual := response.RequireError(openapi.ErrorCodeInvalidInput)
	assert.Equal(t, new("password"), actual.Field)
	assert.Equal(t, new(72), actual.Limit)
}

func TestSignUpAcceptsListedDomainInAnyCase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withSignUpDomains("example.org", " Example.com"))

	attemptSignUp(server, "maya@example.com", testserver.Password).RequireSuccess()
}

func TestSignUpRefusesUnlistedDomain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withSignUpDomains("example.com"))
	for _, email := range []string{"maya@example.org", "maya@notexample.com", "maya@example.com.example.org"} {
		attemptSignUp(server, email, testserver.Password).RequireError(openapi.ErrorCodeEmailDomainNotAllowed)
	}
}
