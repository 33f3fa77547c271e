package test

import (
	"maps"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider/oidc"
	"ringside/server/test/testserver"
)

const socialEmail = "maya@example.com"

// socialFixture is a server whose production verifier trusts a fake issuer.
type socialFixture struct {
	*testserver.Server
	issuer       *fake.Issuer
	issuerServer *httptest.Server
	t            *testing.T
}

func startSocialFixture(t *testing.T, options ...testserver.Option) socialFixture {
	issuerServer := httptest.NewUnstartedServer(nil)
	issuer, err := fake.NewIssuer("http://" + issuerServer.Listener.Addr().String())
	require.NoError(t, err)
	issuerServer.Config.Handler = issuer
	issuerServer.Start()
	t.Cleanup(issuerServer.Close)
	withVerifier := func(config *testserver.Config) {
		config.IdentityVerifier = oidc.NewVerifier([]oidc.ProviderConfig{issuer.GetProviderConfig()})
	}
	return socialFixture{testserver.Start(t, append(options, withVerifier)...), issuer, issuerServer, t}
}

// buildInput returns a valid request for socialEmail, with claimOverrides applied to its token.
func (f socialFixture) buildInput(claimOverrides jwt.MapClaims) openapi.SocialSignInInput {
	nonce := uuid.NewString()
	claims := f.issuer.BuildClaims(socialEmail, nonce)
	maps.Copy(claims, claimOverrides)
	token, err := f.issuer.SignToken(claims)
	require.NoError(f.t, err)
	return openapi.SocialSignInInput{Provider: "dev", IdentityToken: token, Nonce: nonce, Device: testserver.NewDevice()}
}

func (f socialFixture) sendInput(input openapi.SocialSignInInput) *testserver.Response {
	return f.NewClient().Post(input, "/auth/social-sign-in")
}

func (f socialFixture) signInWithClaims(claimOverrides jwt.MapClaims) *testserver.Response {
	return f.sendInput(f.buildInput(claimOverrides))
}

func TestAuthOptionsListTheConfiguredProviders(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)

	actual := testserver.Decode[openapi.AuthOptions](fixture.NewClient().Get("/auth/options"))

	expected := []openapi.SocialProvider{{
		ID: "dev", Name: "Dev Login", Issuer: fixture.issuerServer.URL, ClientID: "ringside-dev", RedirectURL: "com.ringside:/oauth",
	}}
	assert.Equal(t, expected, actual.SocialProviders)
}

func TestSocialSignInCreatesVerifiedUserWithoutPassword(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)

	actual := fixture.NewSignedInClient(fixture.signInWithClaims(jwt.MapClaims{"name": "Maya Chen", "email_verified": "true"})).User

	expected := openapi.User{
		ID: actual.ID, CreatedAt: actual.CreatedAt,
		Email: socialEmail, IsEmailVerified: true, DisplayName: "Maya Chen", Role: "rep", Methodology: "general",
	}
	assert.Equal(t, expected, actual)
}

func TestSocialSignInFindsTheUserBySubjectAfterEmailChange(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	expected := fixture.NewSignedInClient(fixture.signInWithClaims(nil)).User.ID

	actual := fixture.NewSignedInClient(fixture.signInWithClaims(jwt.MapClaims{"email": "chen@example.com"})).User.ID

	assert.Equal(t, expected, actual)
}

func TestSocialSignInRefusesInvalidClaims(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	for name, value := range map[string]any{
		"iss": "https://issuer.invalid", "aud": "another-app", "exp": time.Now().Add(-time.Hour).Unix(),
		"nonce": uuid.NewString(), "sub": "", "email": "",
	} {
		actual := fixture.signInWithClaims(jwt.MapClaims{name: value})

		assert.Contains(t, string(actual.Body), `"code":"invalid_identity_token"`, "claim %s", name)
	}
}

func TestSocialSignInRefusesTokenSignedWithAnotherKey(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	var err error
	fixture.issuer, err = fake.NewIssuer(fixture.issuerServer.URL)
	require.NoError(t, err)

	fixture.signInWithClaims(nil).RequireError(openapi.ErrorCodeInvalidIdentityToken)
}

func TestSocialSignInRefusesUnconfiguredProvider(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	input := fixture.buildInput(nil)
	input.Provider = "other"

	fixture.sendInput(input).RequireError(openapi.ErrorCodeInvalidIdentityToken)
}

func TestSocialSignInRefusesReplayedToken(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	input := fixture.buildInput(nil)
	fixture.sendInput(input).RequireSuccess()

	fixture.sendInput(input).RequireError(openapi.ErrorCodeInvalidIdentityToken)
}

func TestSocialSignInIsUnavailableWhileTheIssuerIsDown(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	fixture.issuerServer.Close()

	fixture.signInWithClaims(nil).RequireError(openapi.ErrorCodeUnavailable)
}

func TestSocialSignUpRefusesUnlistedDomain(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t, withSignUpDomains("example.org"))

	fixture.signInWithClaims(nil).RequireError(openapi.ErrorCodeEmailDomainNotAllowed)
}

func TestSocialSignInJoinsAccountWhenBothEmailsAreVerified(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	client := fixture.SignUpAs("Maya Chen", socialEmail)
	client.VerifyEmail()

	actual := fixture.NewSignedInClient(fixture.signInWithClaims(nil)).User.ID

	assert.Equal(t, client.User.ID, actual)
}

func TestSocialSignInDoesNotJoinUnverifiedAccount(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	fixture.SignUpAs("Maya Chen", socialEmail)

	fixture.signInWithClaims(nil).RequireError(openapi.ErrorCodeAccountLinkRefused)
}

func TestSocialSignInWithUnverifiedEmailDoesNotJoinAccount(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	fixture.SignUpAs("Maya Chen", socialEmail).VerifyEmail()

	fixture.signInWithClaims(jwt.MapClaims{"email_verified": false}).RequireError(openapi.ErrorCodeAccountLinkRefused)
}

func TestPasswordResetRemovesSocialLoginOfUnverifiedAccount(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	unverifiedClaims := jwt.MapClaims{"email_verified": false}
	fixture.signInWithClaims(unverifiedClaims).RequireSuccess()

	attemptPasswordReset(fixture.Server, socialEmail, receiveResetCode(fixture.Server, socialEmail)).RequireSuccess()

	fixture.signInWithClaims(unverifiedClaims).RequireError(openapi.ErrorCodeAccountLinkRefused)
}
