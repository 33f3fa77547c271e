package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/config"
	"ringside/server/internal/provider/sip"
)

func buildEnvironment() environment {
	return environment{TokenSecret: strings.Repeat("s", 32), Trunk: sip.Config{CallerID: "+442079460958"}}
}

func TestEmptyEnvironmentListsEveryMissingSetting(t *testing.T) {
	_, err := config.Parse[environment](map[string]string{})

	assert.EqualError(t, err, "missing settings: DATABASE_URL, REDIS_URL, TOKEN_SECRET, SIGNUP_EMAIL_DOMAINS, "+
		"ANALYST_URL, ANALYST_MODEL, SMTP_HOST, SMTP_FROM, S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, "+
		"S3_SECRET_ACCESS_KEY, TRANSCRIBER_URL, SIP_HOST, SIP_CALLER_ID")
}

func TestShortTokenSecretIsRefused(t *testing.T) {
	env := buildEnvironment()
	env.TokenSecret = "secret"

	_, err := env.buildSettings()

	assert.EqualError(t, err, "TOKEN_SECRET must have at least 32 bytes")
}

func TestAllowedRegionsDefaultToTheCallerIDCountry(t *testing.T) {
	actual, err := buildEnvironment().buildSettings()

	require.NoError(t, err)
	assert.Equal(t, []string{"GB"}, actual.Calls.AllowedRegions)
}

func TestUnknownAllowedRegionIsRefused(t *testing.T) {
	env := buildEnvironment()
	env.Regions.AllowedRegions = []string{"us", " uk"}

	_, err := env.buildSettings()

	assert.EqualError(t, err, `ALLOWED_CALL_REGIONS holds "UK", which is not an ISO 3166-1 country code`)
}
