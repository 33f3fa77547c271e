package test

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
	"ringside/server/internal/realtime"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func attemptRefresh(server *testserver.Server, tokens openapi.TokenPair) *testserver.Response {
	return server.NewClient().Post(openapi.RefreshInput{RefreshToken: tokens.RefreshToken}, "/auth/refresh")
}

func refreshTokenPair(server *testserver.Server, tokens openapi.TokenPair) openapi.TokenPair {
	return testserver.Decode[openapi.TokenPair](attemptRefresh(server, tokens))
}

func listAuthSessions(client *testserver.Client) []openapi.AuthSession {
	return testserver.Decode[openapi.AuthSessionList](client.Get("/auth/sessions")).Items
}

// startServerWithFakeClock returns a server whose tokens and codes age only when the clock is advanced.
func startServerWithFakeClock(t *testing.T, options ...testserver.Option) (*testserver.Server, *clockwork.FakeClock) {
	clock := clockwork.NewFakeClockAt(time.Now())
	withClock := func(config *testserver.Config) { config.Clock = clock }
	return testserver.Start(t, append(options, withClock)...), clock
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server, clock := startServerWithFakeClock(t)
	client := server.SignUp()

	clock.Advance(15 * time.Minute)

	client.Get("/me").RequireError(openapi.ErrorCodeUnauthorized)
}

func TestRefreshReplacesExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server, clock := startServerWithFakeClock(t)
	client := server.SignUp()
	clock.Advance(24 * time.Hour)

	client.Tokens = refreshTokenPair(server, client.Tokens)

	client.Get("/me").RequireSuccess()
}

func TestAccessAndRefreshTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()

	client.Tokens = openapi.TokenPair{AccessToken: client.Tokens.RefreshToken, RefreshToken: client.Tokens.AccessToken}

	client.Get("/me").RequireError(openapi.ErrorCodeUnauthorized)
	attemptRefresh(server, client.Tokens).RequireError(openapi.ErrorCodeUnauthorized)
}

func TestRefreshTokenStaysValidAfterLostResponse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	original := server.SignUp().Tokens
	refreshTokenPair(server, original)

	successor := refreshTokenPair(server, original)

	attemptRefresh(server, successor).RequireSuccess()
}

func TestRefreshTokenReusedAfterItsSuccessorRevokesTheSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	original := client.Tokens
	client.Tokens = refreshTokenPair(server, refreshTokenPair(server, original))

	attemptRefresh(server, original).RequireError(openapi.ErrorCodeUnauthorized)

	client.Get("/me").RequireError(openapi.ErrorCodeUnauthorized)
	attemptRefresh(server, client.Tokens).RequireError(openapi.ErrorCodeUnauthorized)
}

func TestSecondSuccessorOfOneRefreshTokenIsRefusedOnceTheFirstIsUsed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	original := server.SignUp().Tokens
	firstSuccessor, secondSuccessor := refreshTokenPair(server, original), refreshTokenPair(server, original)

	refreshTokenPair(server, firstSuccessor)

	attemptRefresh(server, secondSuccessor).RequireError(openapi.ErrorCodeUnauthorized)
}

func TestSignOutRevokesOnlyTheCurrentSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	otherDevice := server.SignIn(client.User.Email)

	client.Post(nil, "/auth/sign-out").RequireSuccess()

	client.Get("/me").RequireError(openapi.ErrorCodeUnauthorized)
	attemptRefresh(server, client.Tokens).RequireError(openapi.ErrorCodeUnauthorized)
	otherDevice.Get("/me").RequireSuccess()
}

func TestSessionListMarksTheCurrentSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	server.SignIn(client.User.Email)

	actual := listAuthSessions(client)

	require.Len(t, actual, 2)
	assert.Equal(t, []bool{false, true}, []bool{actual[0].IsCurrent, actual[1].IsCurrent})
}

func TestSignInReplacesTheEarlierSignInOfTheSameInstallation(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	credentials := openapi.Credentials{
		Email: server.SignUp().User.Email, Password: testserver.Password, Device: testserver.NewDevice(),
	}
	earlierClient := server.NewSignedInClient(server.NewClient().Post(credentials, "/auth/sign-in"))

	server.NewClient().Post(credentials, "/auth/sign-in").RequireSuccess()

	earlierClient.Get("/me").RequireError(openapi.ErrorCodeUnauthorized)
}

func TestRevokingSessionClosesItsWebSocket(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	stream := server.SignIn(client.User.Email).OpenEventStream()

	client.Delete("/auth/sessions/%s", listAuthSessions(client)[0].ID).RequireSuccess()

	_, err := stream.ReadEvent()
	assert.True(t, websocket.IsCloseError(err, realtime.CloseUnauthorized), "actual error: %v", err)
}

func TestRevokingAnotherUsersSessionIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.SignUp()

	server.SignUp().Delete("/auth/sessions/%s", listAuthSessions(owner)[0].ID).RequireError(openapi.ErrorCodeNotFound)

	owner.Get("/me").RequireSuccess()
}

func TestSweepDeletesSessionUnusedFor60Days(t *testing.T) {
	t.Parallel()
	server, clock := startServerWithFakeClock(t)
	email := server.SignUp().User.Email

	clock.Advance(60*24*time.Hour + time.Second)

	client := server.SignIn(email)
	testenv.WaitUntil(t, "one session remains", func() bool { return len(listAuthSessions(client)) == 1 })
}
