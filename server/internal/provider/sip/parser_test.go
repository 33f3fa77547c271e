package sip

import (
	"errors"
	"net/netip"
	"testing"

	"github.com/pion/sdp/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const carrierSDP = "v=0\r\no=carrier 1 2 IN IP4 192.0.2.1\r\ns=-\r\nc=IN IP4 192.0.2.1\r\nt=0 0\r\na=inactive\r\n" +
	"m=audio 40000 RTP/SAVP 18 8 0 100\r\nc=IN IP4 192.0.2.2\r\na=rtpmap:100 telephone-event/8000\r\n" +
	"a=crypto:1 AES_CM_128_HMAC_SHA1_32 inline:YWFhYWFhYWFhYWFhYWFhYWFhYWFhYWFhYWFhYWFh\r\n" +
	"a=crypto:2 AES_CM_128_HMAC_SHA1_80 inline:MDEyMzQ1Njc4OTAxMjM0NTY3ODkwMTIzNDU2Nzg5|2^31\r\na=sendonly\r\n"

func TestParseAudioStreamPrefersMediaLevelAndSupportedValues(t *testing.T) {
	actual, err := parseAudioStream([]byte(carrierSDP))

	require.NoError(t, err)
	assert.Equal(t, audioStream{
		address:         netip.MustParseAddrPort("192.0.2.2:40000"),
		codecs:          []uint8{8, 0},
		dtmfPayloadType: 100,
		direction:       sdp.DirectionSendOnly,
		srtpKey:         []byte("012345678901234567890123456789"),
		cryptoTag:       2,
	}, actual)
}

func TestRedactErrorRemovesPhoneNumbers(t *testing.T) {
	actual := redactError(errors.New(`write "INVITE sip:+14155550132@trunk.example SIP/2.0"`))

	assert.EqualError(t, actual, `write "INVITE sip:redacted@trunk.example SIP/2.0"`)
}

func FuzzParseAudioStreamRoundTrip(f *testing.F) {
	f.Add([]byte(carrierSDP))
	f.Fuzz(func(t *testing.T, body []byte) {
		expected, err := parseAudioStream(body)
		if err != nil {
			return
		}
		actual, err := parseAudioStream(expected.formatSDP(1, 1))
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func FuzzDecodeDialogRoundTrip(f *testing.F) {
	f.Add([]byte(`{"callId":"a","remoteTarget":"sip:b@192.0.2.1","routes":["<sip:c;lr>"],"destination":"192.0.2.1:5060"}`))
	f.Fuzz(func(t *testing.T, encoded []byte) {
		expected, err := decodeDialog(encoded)
		if err != nil {
			return
		}
		actual, err := decodeDialog(expected.encode())
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}
