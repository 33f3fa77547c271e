package fake

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"io"
	"net/http"
	"time"

	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"ringside/server/internal/provider/oidc"
)

const issuerClientID = "ringside-dev"

// Issuer is an OpenID Connect provider that vouches for any email. It serves
// discovery and keys to the production verifier, and POST /identity-token, with
// the form fields email and nonce, to the preview.
type Issuer struct {
	http.Handler

	url   string
	key   *ecdsa.PrivateKey
	keyID string
}

// NewIssuer returns an Issuer with a new key, to be served at issuerURL.
func NewIssuer(issuerURL string) (*Issuer, error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	router := http.NewServeMux()
	issuer := &Issuer{Handler: router, url: issuerURL, key: key, keyID: uuid.NewString()}
	algorithm := jwt.SigningMethodES256.Name
	discovery := &oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: key.Public(), KeyID: issuer.keyID, Algorithm: algorithm}},
		Algorithms: []string{algorithm},
	}
	discovery.SetIssuer(issuerURL)
	router.Handle("/", discovery)
	router.HandleFunc("POST /identity-token", issuer.serveIdentityToken)
	return issuer, nil
}

// GetProviderConfig returns the configuration that makes the server trust i.
func (i *Issuer) GetProviderConfig() oidc.ProviderConfig {
	return oidc.ProviderConfig{
		ID: "dev", Name: "Dev Login", Issuer: i.url, ClientID: issuerClientID, RedirectURL: "com.ringside:/oauth",
	}
}

// BuildClaims returns the claims of a valid token with a verified email.
func (i *Issuer) BuildClaims(email, nonce string) jwt.MapClaims {
	return jwt.MapClaims{
		"iss":            i.url,
		"aud":            issuerClientID,
		"sub":            uuid.NewSHA1(uuid.NameSpaceURL, []byte(email)).String(),
		"exp":            time.Now().Add(time.Hour).Unix(),
		"nonce":          nonce,
		"email":          email,
		"email_verified": true,
	}
}

// SignToken returns an identity token with claims.
func (i *Issuer) SignToken(claims jwt.MapClaims) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["kid"] = i.keyID
	return token.SignedString(i.key)
}

func (i *Issuer) serveIdentityToken(writer http.ResponseWriter, request *http.Request) {
	token, err := i.SignToken(i.BuildClaims(request.FormValue("email"), request.FormValue("nonce")))
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Access-Control-Allow-Origin", "*")
	_, _ = io.WriteString(writer, token)
}
