package oidc

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestConfigReadsNumberedProviders(t *testing.T) {
	actual, err := env.ParseAsWithOptions[Config](env.Options{Environment: map[string]string{
		"OIDC_0_ID": "work", "OIDC_0_NAME": "Work", "OIDC_0_ISSUER": "https://issuer.invalid",
		"OIDC_0_CLIENT_ID": "ringside", "OIDC_0_REDIRECT_URL": "com.ringside:/oauth",
	}})

	require.NoError(t, err)
	expected := []ProviderConfig{{"work", "Work", "https://issuer.invalid", "ringside", "com.ringside:/oauth"}}
	assert.Equal(t, expected, actual.Providers)
}

func TestNonceClaimOfAppleIsTheSHA256Digest(t *testing.T) {
	expected := "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"

	assert.Equal(t, expected, getNonceClaim("https://appleid.apple.com", "abc"))
}
