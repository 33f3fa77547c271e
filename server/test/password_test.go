package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

const replacementPassword = "a replacement password"

func requestPasswordReset(server *testserver.Server, email string) *testserver.Response {
	return server.NewClient().Post(openapi.EmailInput{Email: email}, "/auth/password-reset")
}

func receiveResetCode(server *testserver.Server, email string) string {
	return server.ReceiveMailedCode(email, func() { requestPasswordReset(server, email).RequireSuccess() })
}

func attemptPasswordReset(server *testserver.Server, email, code string) *testserver.Response {
	input := openapi.PasswordResetInput{
		Email: email, Code: code, NewPassword: replacementPassword, Device: testserver.NewDevice(),
	}
	return server.NewClient().Post(input, "/auth/password-reset/confirm")
}

func attemptPasswordChange(client *testserver.Client, currentPassword string) *testserver.Response {
	input := openapi.PasswordChangeInput{CurrentPassword: currentPassword, NewPassword: replacementPassword}
	return client.Put(input, "/auth/password")
}

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "111111"
	}
	return "000000"
}

func TestPasswordResetReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	email := server.SignUp().User.Email

	attemptPasswordReset(server, email, receiveResetCode(server, email)).RequireSuccess()

	server.AttemptSignIn(email, replacementPassword).RequireSuccess()
	server.AttemptSignIn(email, testserver.Password).RequireError(openapi.ErrorCodeInvalidCredentials)
}

func TestPasswordResetRevokesEarlierSignIns(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	earlierClient := server.SignUp()
	email := earlierClient.User.Email

	client := server.NewSignedInClient(attemptPasswordReset(server, email, receiveResetCode(server, email)))

	client.Get("/me").RequireSuccess()
	earlierClient.Get("/me").RequireError(openapi.ErrorCodeUnauthorized)
}

func TestPasswordResetRespondsEquallyForUnregisteredEmail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	email := server.SignUp().User.Email

	requestPasswordReset(server, "nobody@example.com").RequireSuccess()
	code := getIncorrectCode(receiveResetCode(server, email))

	expected, actual := attemptPasswordReset(server, email, code), attemptPasswordReset(server, "nobody@example.com", code)
	actual.RequireError(openapi.ErrorCodeInvalidCode)
	assert.Equal(t, expected.Body, actual.Body)
	assert.Empty(t, server.FakeMailer.ListMails("nobody@example.com"))
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	email := server.SignUp().User.Email
	code := receiveResetCode(server, email)
	attemptPasswordReset(server, email, code).RequireSuccess()

	attemptPasswordReset(server, email, code).RequireError(openapi.ErrorCodeInvalidCode)
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server, clock := startServerWithFakeClock(t)
	email := server.SignUp().User.Email
	code := receiveResetCode(server, email)

	clock.Advance(15 * time.Minute)

	attemptPasswordReset(server, email, code).RequireError(openapi.ErrorCodeInvalidCode)
}

func TestResetCodeExpiresAtTheFifthWrongAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for wrongAttemptCount, expectedStatus := range map[int]int{4: 200, 5: 422} {
		email := server.SignUp().User.Email
		code := receiveResetCode(server, email)
		for range wrongAttemptCount {
			attemptPasswordReset(server, email, getIncorrectCode(code)).RequireError(openapi.ErrorCodeInvalidCode)
		}

		assert.Equal(t, expectedStatus, attemptPasswordReset(server, email, code).Status)
	}
}

func TestVerificationCodeDoesNotResetThePassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()

	response := attemptPasswordReset(server, client.User.Email, client.ReceiveVerificationCode())

	response.RequireError(openapi.ErrorCodeInvalidCode)
}

func TestResetRequestsAreLimitedPerDay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Auth.CodesPerDay = 1 })
	requestPasswordReset(server, "nobody@example.com").RequireSuccess()

	requestPasswordReset(server, "nobody@example.com").RequireError(openapi.ErrorCodeDailyCodeLimit)
}

func TestChangePasswordSetsTheNewPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()

	attemptPasswordChange(client, testserver.Password).RequireSuccess()

	server.AttemptSignIn(client.User.Email, replacementPassword).RequireSuccess()
}

func TestChangePasswordRevokesOnlyTheOtherSignIns(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	otherDevice := server.SignIn(client.User.Email)

	attemptPasswordChange(client, testserver.Password).RequireSuccess()

	client.Get("/me").RequireSuccess()
	otherDevice.Get("/me").RequireError(openapi.ErrorCodeUnauthorized)
}

func TestChangePasswordRequiresTheCurrentPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()

	attemptPasswordChange(client, "incorrect").RequireError(openapi.ErrorCodeWrongPassword)

	server.AttemptSignIn(client.User.Email, testserver.Password).RequireSuccess()
}
