package sip_test

import (
	"crypto/tls"
	"encoding/base64"
	"regexp"
	"slices"
	"testing"

	"github.com/pion/rtp"
	"github.com/pion/srtp/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/provider/sip"
	"ringside/server/test/testcert"
	"ringside/server/test/testenv"
	"ringside/server/test/testtrunk"
)

const trunkSRTPKey = "MDEyMzQ1Njc4OTAxMjM0NTY3ODkwMTIzNDU2Nzg5"

func withTLS(t *testing.T) func(*callSetup) {
	t.Helper()
	path := testcert.WriteLoopbackCertificate(t)
	certificate, err := tls.LoadX509KeyPair(path, path)
	require.NoError(t, err)
	return func(setup *callSetup) {
		setup.config.Transport, setup.config.CAFile = sip.TransportTLS, path
		setup.trunkTLS = &tls.Config{Certificates: []tls.Certificate{certificate}}
	}
}

func createSRTPContext(t *testing.T, encodedKey string) *srtp.Context {
	t.Helper()
	key, err := base64.StdEncoding.DecodeString(encodedKey)
	require.NoError(t, err)
	context, err := srtp.CreateContext(key[:16], key[16:], srtp.ProtectionProfileAes128CmHmacSha1_80)
	require.NoError(t, err)
	return context
}

func TestTLSCallEncryptsAudioWithOfferedKey(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t, withTLS(t))
	decrypter := createSRTPContext(t, string(regexp.MustCompile(`inline:(\S+)`).FindSubmatch(invite.Body())[1]))

	call.trunk.SendResponse(invite, 200, call.trunk.BuildSDP(0, "crypto:1 AES_CM_128_HMAC_SHA1_80 inline:"+trunkSRTPKey))

	encrypted, err := call.trunk.Packets.WaitForItems(t, "the notice is sent", 15, func(*rtp.Packet) bool { return true })[14].Marshal()
	require.NoError(t, err)
	decrypted, err := decrypter.DecryptRTP(nil, encrypted, nil)
	require.NoError(t, err)
	assert.Equal(t, noticeSample, decrypted[12])
}

func TestTLSCallRelaysOnlyAuthenticatedAudio(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t, withTLS(t))
	call.trunk.SendResponse(invite, 183, call.trunk.BuildSDP(0, "crypto:1 AES_CM_128_HMAC_SHA1_80 inline:"+trunkSRTPKey))
	encrypter := createSRTPContext(t, trunkSRTPKey)

	testenv.WaitUntil(t, "the rep receives the encrypted audio", func() bool {
		call.sendRTP(call.trunk.RTPSocket, 0, otherSample)
		plain, err := call.buildPacket(0, contactSample).Marshal()
		require.NoError(t, err)
		encrypted, err := encrypter.EncryptRTP(nil, plain, nil)
		require.NoError(t, err)
		_, err = call.trunk.RTPSocket.WriteToUDPAddrPort(encrypted, testtrunk.FindRTPAddress(invite))
		require.NoError(t, err)
		return len(call.heardSamples.GetAll()) >= 5
	})

	assert.Equal(t, []byte{contactSample}, slices.Compact(call.heardSamples.GetAll()))
}

func TestTLSCallFailsWhenAnswerLacksSRTP(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t, withTLS(t))

	call.trunk.SendResponse(invite, 200, call.trunk.BuildSDP(0))

	assert.Equal(t, provider.CallEnd{Failure: model.FailureProviderUnreachable}, call.waitForEnd())
	assert.Empty(t, call.trunk.Packets.GetAll())
}

func TestTLSCallFailsWhenCertificateIsUntrusted(t *testing.T) {
	t.Parallel()
	call := connectCall(t, withTLS(t), func(s *callSetup) { s.config.CAFile = "" })

	assert.Equal(t, provider.CallEnd{Failure: model.FailureProviderUnreachable}, call.waitForEnd())
	assert.Empty(t, call.trunk.Requests.GetAll())
}
