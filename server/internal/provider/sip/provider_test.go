package sip_test

import (
	"net/netip"
	"testing"
	"time"

	sipmessage "github.com/emiago/sipgo/sip"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/media/wav"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/provider/sip"
	"ringside/server/test/testtrunk"
)

func TestDefaultTimingPinsProductionValues(t *testing.T) {
	timing := sip.DefaultTiming()

	assert.Equal(t, 15*time.Second, timing.MediaConnectTimeout)
	assert.Equal(t, 20*time.Second, timing.MediaLossTimeout)
	assert.Equal(t, 3*time.Second, timing.MediaCloseTimeout)
	assert.Equal(t, 60*time.Second, timing.AnswerTimeout)
}

func TestNewRejectsInvalidSetting(t *testing.T) {
	withNotice := func(sampleRate int, channels ...[]int16) func(*sip.Config) {
		return func(c *sip.Config) {
			c.NoticeFile = writeWAVFile(t, wav.Audio{SampleRate: sampleRate, Channels: channels})
		}
	}
	for expected, changeConfig := range map[string]func(*sip.Config){
		`SIP_TRANSPORT must be udp, tcp or tls, got "ws"`:    func(c *sip.Config) { c.Transport = "ws" },
		"SIP_CALLER_ID must be an E.164 number":              func(c *sip.Config) { c.CallerID = "4155550100" },
		"SIP_USERNAME and SIP_PASSWORD must be set together": func(c *sip.Config) { c.Password = "" },
		"SIP_RTP_PORT_MIN must be an even port":              func(c *sip.Config) { c.RTPPortMax = 9000 },
		"MEDIA_PUBLIC_IP must be the IPv4 address":           func(c *sip.Config) { c.Media.ListenIP = netip.IPv4Unspecified() },
		"holds no PEM certificate":                           func(c *sip.Config) { c.CAFile = "notice.wav" },
		"read RECORDING_NOTICE_FILE":                         func(c *sip.Config) { c.NoticeFile = "missing.wav" },
		"8000 Hz mono 16-bit WAV: wav: missing RIFF":         func(c *sip.Config) { c.NoticeFile = "notice.go" },
		"sample rate is 44100 Hz and channel count is 1":     withNotice(44100, make([]int16, 100)),
		"sample rate is 8000 Hz and channel count is 2":      withNotice(8000, make([]int16, 100), make([]int16, 100)),
		"duration is 21000 ms, over the limit of 20000 ms":   withNotice(8000, make([]int16, 21*8000)),
		"8000 Hz mono 16-bit WAV: level is under -50 dBFS":   withNotice(8000, make([]int16, 8000)),
	} {
		config := testtrunk.BuildConfig(sip.TransportUDP, 0)
		changeConfig(&config)

		_, err := sip.New(config, sip.DefaultTiming(), nil)

		assert.ErrorContains(t, err, expected)
	}
}

func TestDialNumberRejectsInvalidOffer(t *testing.T) {
	t.Parallel()
	call := prepareCall(t)

	_, err := call.provider.DialNumber(t.Context(), provider.DialRequest{PhoneE164: "+14155550132", OfferSDP: "hello"})

	assert.ErrorIs(t, err, provider.ErrInvalidOffer)
}

func TestDialNumberRejectsNumberThatHoldsHeader(t *testing.T) {
	t.Parallel()
	call := prepareCall(t)

	_, err := call.provider.DialNumber(t.Context(), provider.DialRequest{PhoneE164: "+14155550132\r\nRoute: x", OfferSDP: call.startPhone()})

	assert.EqualError(t, err, "PhoneE164 is not an E.164 number")
}

func TestCommandOnEndedCallReportsNotFound(t *testing.T) {
	t.Parallel()
	call, _ := answerCall(t)
	call.hangUp()

	assert.ErrorIs(t, call.provider.PlayNotice(t.Context(), call.ProviderCallID), provider.ErrCallNotFound)
}

func TestShutdownHangsUpAndWaitsForLastPart(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t)
	call.relayContactAudio(contactSample)
	result := make(chan error)

	go func() { result <- call.provider.Shutdown(t.Context()) }()
	call.trunk.SendResponse(call.trunk.WaitForRequest(sipmessage.BYE), 200, "")

	require.NoError(t, <-result)
	assert.Equal(t, model.EndConnectionLost, call.waitForEnd().Reason)
	assert.Len(t, call.events.Filter(hasType(provider.EventPartRecorded)), 1)
}
