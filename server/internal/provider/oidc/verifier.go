// Package oidc checks the identity tokens of OpenID Connect providers.
package oidc

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"ringside/server/internal/apperror"
	"ringside/server/internal/provider"
)

const (
	requestTimeout = 10 * time.Second
	appleIssuer    = "https://appleid.apple.com"
)

// Config lists the providers, as OIDC_0_ID, OIDC_0_NAME, OIDC_1_ID and so on.
type Config struct {
	Providers []ProviderConfig `envPrefix:"OIDC"`
}

// ProviderConfig is the app's registration at one provider.
type ProviderConfig struct {
	ID          string `env:"ID,notEmpty"`
	Name        string `env:"NAME,notEmpty"`
	Issuer      string `env:"ISSUER,notEmpty"`
	ClientID    string `env:"CLIENT_ID,notEmpty"`
	RedirectURL string `env:"REDIRECT_URL,notEmpty"`
}

// Verifier implements provider.IdentityVerifier. It discovers a provider on
// first use, so a provider's outage does not keep the server from starting.
type Verifier struct {
	providers []provider.IdentityProvider

	mutex          sync.Mutex
	tokenVerifiers map[string]*oidc.IDTokenVerifier
}

// NewVerifier returns a Verifier that accepts tokens of the given providers only.
func NewVerifier(configs []ProviderConfig) *Verifier {
	verifier := &Verifier{tokenVerifiers: map[string]*oidc.IDTokenVerifier{}}
	for _, config := range configs {
		verifier.providers = append(verifier.providers, provider.IdentityProvider(config))
	}
	return verifier
}

// ListProviders implements provider.IdentityVerifier.
func (v *Verifier) ListProviders() []provider.IdentityProvider {
	return v.providers
}

// VerifyToken implements provider.IdentityVerifier. It returns
// InvalidIdentityToken for a refused token and Unavailable when discovery fails.
func (v *Verifier) VerifyToken(ctx context.Context, providerID, identityToken, nonce string) (provider.Identity, error) {
	index := slices.IndexFunc(v.providers, func(p provider.IdentityProvider) bool { return p.ID == providerID })
	if index < 0 {
		return provider.Identity{}, apperror.New(apperror.InvalidIdentityToken, "the provider is not configured")
	}
	tokenVerifier, err := v.getTokenVerifier(ctx, v.providers[index])
	if err != nil {
		slog.WarnContext(ctx, "provider discovery failed", "provider", providerID, "error", err)
		return provider.Identity{}, apperror.New(apperror.Unavailable, "the provider cannot be reached")
	}
	token, err := tokenVerifier.Verify(ctx, identityToken)
	if err != nil {
		slog.InfoContext(ctx, "identity token refused", "provider", providerID, "error", err)
		return provider.Identity{}, apperror.New(apperror.InvalidIdentityToken, "identityToken failed verification")
	}
	if token.Nonce != getNonceClaim(token.Issuer, nonce) {
		return provider.Identity{}, apperror.New(apperror.InvalidIdentityToken, "nonce does not match identityToken")
	}
	return readIdentity(v.providers[index].Issuer, token)
}

func (v *Verifier) getTokenVerifier(ctx context.Context, config provider.IdentityProvider) (*oidc.IDTokenVerifier, error) {
	v.mutex.Lock()
	tokenVerifier, isDiscovered := v.tokenVerifiers[config.ID]
	v.mutex.Unlock()
	if isDiscovered {
		return tokenVerifier, nil
	}
	discovered, err := oidc.NewProvider(oidc.ClientContext(ctx, &http.Client{Timeout: requestTimeout}), config.Issuer)
	if err != nil {
		return nil, err
	}
	v.mutex.Lock()
	defer v.mutex.Unlock()
	v.tokenVerifiers[config.ID] = discovered.Verifier(&oidc.Config{ClientID: config.ClientID})
	return v.tokenVerifiers[config.ID], nil
}

// getNonceClaim returns the claim that issuer writes for nonce. The app's Sign in
// with Apple library sends the nonce's SHA-256 digest.
func getNonceClaim(issuer, nonce string) string {
	if issuer == appleIssuer {
		return fmt.Sprintf("%x", sha256.Sum256([]byte(nonce)))
	}
	return nonce
}

func readIdentity(issuer string, token *oidc.IDToken) (provider.Identity, error) {
	var claims struct {
		Email string `json:"email"`
		// Apple sends the string "true" where other providers send a boolean.
		EmailVerified any    `json:"email_verified"`
		Name          string `json:"name"`
	}
	if err := token.Claims(&claims); err != nil || token.Subject == "" {
		return provider.Identity{}, apperror.New(apperror.InvalidIdentityToken, "identityToken has malformed claims")
	}
	return provider.Identity{
		Issuer:          issuer,
		Subject:         token.Subject,
		Email:           claims.Email,
		IsEmailVerified: claims.EmailVerified == true || claims.EmailVerified == "true",
		Name:            claims.Name,
	}, nil
}
