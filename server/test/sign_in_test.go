package test

import (
	"fmt"
	"net/http"
	"strings"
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

func TestSignInRespondsEquallyToWrongPasswordAndUnregisteredEmail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := server.AttemptSignIn(server.SignUp().User.Email, "incorrect password")

	actual := server.AttemptSignIn("nobody@example.com", "incorrect password")

	actual.RequireError(openapi.ErrorCodeInvalidCredentials)
	assert.Equal(t, expected.Status, actual.Status)
	assert.Equal(t, expected.Body, actual.Body)
}

func TestSignInRefusesPasswordThatMatchesOnlyInItsFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	password := strings.Repeat("a", 72)
	attemptSignUp(server, "maya@example.com", password).RequireSuccess()

	server.AttemptSignIn("maya@example.com", password+"b").RequireError(openapi.ErrorCodeInvalidCredentials)
}

func TestSignInIsLimitedToTenAttemptsPerAccountAcrossInstances(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	secondInstance := server.StartSecondInstance()
	email := server.SignUp().User.Email
	for range 10 {
		server.AttemptSignIn(email, "incorrect password").RequireError(openapi.ErrorCodeInvalidCredentials)
	}

	actual := secondInstance.AttemptSignIn(email, testserver.Password).RequireError(openapi.ErrorCodeRateLimited)

	assert.Equal(t, new(10), actual.Limit)
}

func TestForwardedAddressIsTrustedOnlyFromConfiguredProxies(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		trustedProxies []string
		expectedCode   openapi.ErrorCode
	}{
		"no proxy":           {nil, openapi.ErrorCodeRateLimited},
		"another proxy":      {[]string{"192.0.2.0/24"}, openapi.ErrorCodeRateLimited},
		"the peer is listed": {[]string{"127.0.0.1"}, openapi.ErrorCodeInvalidCredentials},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t, func(config *testserver.Config) {
				config.Settings.TrustedProxies = testCase.trustedProxies
				config.Settings.RateLimits.AttemptsPerAddressPerMinute = 1
			})
			attemptForwardedSignIn(server, "203.0.113.1").RequireError(openapi.ErrorCodeInvalidCredentials)

			attemptForwardedSignIn(server, "203.0.113.2").RequireError(testCase.expectedCode)
		})
	}
}

func attemptForwardedSignIn(server *testserver.Server, forwardedAddress string) *testserver.Response {
	header := http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {forwardedAddress}}
	body := fmt.Appendf(nil, `{"email": "nobody@example.com", "password": "incorrect",
		"device": {"installationId": %q, "name": "Phone"}}`, testserver.NewDevice().InstallationID)
	return server.NewClient().SendRequest(http.MethodPost, "/auth/sign-in", header, body)
}
