package main

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNewServicesRefusesRealTrunkWithFakeTranscriber(t *testing.T) {
	t.Setenv("SIP_HOST", "127.0.0.1")
	t.Setenv("TRANSCRIBER_URL", "")

	_, err := newServices(netip.MustParseAddrPort("127.0.0.1:8080"), t.TempDir())

	assert.ErrorContains(t, err, "SIP_HOST requires TRANSCRIBER_URL")
}

func TestRealTrunkIsLimitedToAllowedCallRegions(t *testing.T) {
	for variable, value := range map[string]string{
		"ALLOWED_CALL_REGIONS": "gb, ie", "SIP_HOST": "127.0.0.1", "SIP_CALLER_ID": "+14155550100",
		"MEDIA_LISTEN_IP": "127.0.0.1", "MEDIA_PORT": "0",
	} {
		t.Setenv(variable, value)
	}
	trunkServices := &services{}
	require.NoError(t, trunkServices.connectTrunk())
	t.Cleanup(func() { assert.NoError(t, trunkServices.closeCallProvider()) })

	actual := newSettings("ringside", false, trunkServices).Calls

	assert.Equal(t, []string{"GB", "IE"}, actual.AllowedRegions)
	assert.False(t, actual.AllowsAnyNumber)
}
