package provider

import "context"

// IdentityProvider is the public configuration of one social login provider.
type IdentityProvider struct {
	ID          string
	Name        string
	Issuer      string
	ClientID    string
	RedirectURL string
}

// Identity holds the claims of a verified identity token.
type Identity struct {
	Issuer          string
	Subject         string
	Email           string
	IsEmailVerified bool
	Name            string
}

// IdentityVerifier checks social login tokens.
type IdentityVerifier interface {
	ListProviders() []IdentityProvider
	// VerifyToken checks the signature, issuer, audience, expiry and nonce.
	VerifyToken(ctx context.Context, providerID, identityToken, nonce string) (Identity, error)
}
