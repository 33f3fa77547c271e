package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func attemptVerification(client *testserver.Client, code string) *testserver.Response {
	return client.Post(openapi.CodeInput{Code: code}, "/auth/email-verification/confirm")
}

// requestUndeliverableCode returns once the first attempt to mail a code has failed.
func requestUndeliverableCode(t *testing.T, client *testserver.Client) {
	mailer := client.Server.FakeMailer
	mailer.SetFailure(fake.FailureError)
	client.Post(nil, "/auth/email-verification").RequireSuccess()
	testenv.WaitUntil(t, "the mailer is called", func() bool { return mailer.GetRequestCount() > 0 })
}

func TestMailedCodeLiftsTheVerificationRequirement(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.RequiresVerifiedEmail = true })
	client := server.SignUp()
	require.True(t, client.User.NeedsEmailVerification)

	actual := testserver.Decode[openapi.User](attemptVerification(client, client.ReceiveVerificationCode()))

	assert.True(t, actual.IsEmailVerified)
	assert.False(t, actual.NeedsEmailVerification)
}

func TestIncorrectCodeLeavesTheEmailUnverified(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()

	attemptVerification(client, getIncorrectCode(client.ReceiveVerificationCode())).RequireError(openapi.ErrorCodeInvalidCode)

	assert.False(t, testserver.Decode[openapi.User](client.Get("/me")).IsEmailVerified)
}

func TestNewCodeReplacesTheEarlierCode(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()

	earlierCode, laterCode := client.ReceiveVerificationCode(), client.ReceiveVerificationCode()

	attemptVerification(client, earlierCode).RequireError(openapi.ErrorCodeInvalidCode)
	attemptVerification(client, laterCode).RequireSuccess()
}

func TestCodeMailIsRetriedAfterMailerFailure(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) {
		config.Settings.RetryDelays = []time.Duration{time.Second, 5 * time.Second, 20 * time.Second}
	})
	client := server.SignUp()
	requestUndeliverableCode(t, client)

	code := server.ReceiveMailedCode(client.User.Email, func() { server.FakeMailer.SetFailure(fake.FailureNone) })

	attemptVerification(client, code).RequireSuccess()
}

func TestSweepMailsCodeThatHasNoTaskLeft(t *testing.T) {
	t.Parallel()
	withoutRetries := func(config *testserver.Config) { config.Settings.RetryDelays = nil }
	server, clock := startServerWithFakeClock(t, withoutRetries)
	client := server.SignUp()
	requestUndeliverableCode(t, client)

	code := server.ReceiveMailedCode(client.User.Email, func() {
		server.FakeMailer.SetFailure(fake.FailureNone)
		clock.Advance(3 * time.Minute)
	})

	attemptVerification(client, code).RequireSuccess()
}
