package main

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNewServicesRefusesRealTrunkWithFakeTranscriber(t *testing.T) {
	t.Setenv("SIP_HOST", "127.0.0.1")
	t.Setenv("TRANSCRIBER_URL", "")

	_, err := newServices(netip.MustParseAddrPort("127.0.0.1:8080"), t.TempDir())

	assert.ErrorContains(t, err, "SIP_HOST requires TRANSCRIBER_URL")
}
