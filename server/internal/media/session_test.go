package media_test

import (
	"bytes"
	"context"
	"net/netip"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"ringside/server/dev/softphone"
	"ringside/server/internal/media"
	"ringside/server/internal/provider"
	"ringside/server/test/testenv"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

var loopbackConfig = media.Config{ListenIP: netip.MustParseAddr("127.0.0.1")}

// startEchoSession returns a session that sends the rep's audio back.
func startEchoSession(t *testing.T, config media.Config) *media.Session {
	t.Helper()
	engine, err := media.NewEngine(config)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, engine.Close()) })
	var session *media.Session
	session = engine.NewSession(func(frame media.Frame) { session.WriteFrame(frame) })
	t.Cleanup(session.Close)
	return session
}

type testPhone struct {
	*softphone.Phone
	sequenceNumber uint16
	receivedValue  atomic.Int32
}

func startPhone(t *testing.T, network webrtc.NetworkType) *testPhone {
	t.Helper()
	phone := &testPhone{}
	var err error
	phone.Phone, err = softphone.New(network, func(frame media.Frame) { phone.receivedValue.Store(int32(frame.Payload[0])) })
	require.NoError(t, err)
	t.Cleanup(func() { _ = phone.Close() })
	return phone
}

func (p *testPhone) createOffer(t *testing.T) string {
	t.Helper()
	offerSDP, err := p.CreateOffer()
	require.NoError(t, err)
	return offerSDP
}

func (p *testPhone) connect(t *testing.T, session *media.Session) {
	t.Helper()
	answerSDP, err := session.AnswerOffer(t.Context(), p.createOffer(t))
	require.NoError(t, err)
	require.NoError(t, p.AcceptAnswer(answerSDP))
}

func (p *testPhone) waitForEcho(t *testing.T, value byte) {
	t.Helper()
	testenv.WaitUntil(t, "the phone receives its own audio", func() bool {
		p.sequenceNumber++
		// A write fails while ICE is connecting.
		_ = p.WriteFrame(media.Frame{SequenceNumber: p.sequenceNumber, Payload: bytes.Repeat([]byte{value}, 160)})
		return p.receivedValue.Load() == int32(value)
	})
}

func TestSessionCarriesAudioBothWays(t *testing.T) {
	for _, network := range []webrtc.NetworkType{webrtc.NetworkTypeUDP4, webrtc.NetworkTypeTCP4} {
		t.Run(network.String(), func(t *testing.T) {
			t.Parallel()
			session, phone := startEchoSession(t, loopbackConfig), startPhone(t, network)

			phone.connect(t, session)

			phone.waitForEcho(t, 1)
		})
	}
}

func TestSessionCarriesAudioAfterICERestart(t *testing.T) {
	t.Parallel()
	session, phone := startEchoSession(t, loopbackConfig), startPhone(t, webrtc.NetworkTypeUDP4)
	phone.connect(t, session)
	phone.waitForEcho(t, 1)

	phone.connect(t, session)

	phone.waitForEcho(t, 2)
}

func TestSessionCarriesAudioOfReplacementPeerConnection(t *testing.T) {
	t.Parallel()
	session, phone := startEchoSession(t, loopbackConfig), startPhone(t, webrtc.NetworkTypeUDP4)
	phone.connect(t, session)
	phone.waitForEcho(t, 1)

	replacement := startPhone(t, webrtc.NetworkTypeUDP4)
	replacement.connect(t, session)

	replacement.waitForEcho(t, 2)
}

func TestAnswerOfferRejectsInvalidOfferAndKeepsConnection(t *testing.T) {
	t.Parallel()
	session, phone := startEchoSession(t, loopbackConfig), startPhone(t, webrtc.NetworkTypeUDP4)
	phone.connect(t, session)
	validOffer := startPhone(t, webrtc.NetworkTypeUDP4).createOffer(t)

	for name, offerSDP := range map[string]string{
		"empty":          "",
		"not SDP":        "hello",
		"no PCMU":        strings.Replace(validOffer, "SAVPF 0", "SAVPF 111", 1),
		"no fingerprint": strings.ReplaceAll(validOffer, "a=fingerprint", "a=unknown"),
	} {
		_, err := session.AnswerOffer(t.Context(), offerSDP)
		require.ErrorIs(t, err, provider.ErrInvalidOffer, name)
	}
	phone.waitForEcho(t, 1)
}

func TestAnswerOfferAnnouncesOnlyPublicIP(t *testing.T) {
	t.Parallel()
	config := loopbackConfig
	config.PublicIP = netip.MustParseAddr("127.0.0.77")

	answerSDP, err := startEchoSession(t, config).AnswerOffer(t.Context(), startPhone(t, webrtc.NetworkTypeUDP4).createOffer(t))

	require.NoError(t, err)
	assert.Regexp(t, `udp \d+ 127\.0\.0\.77 \d+ typ host`, answerSDP)
	assert.Regexp(t, `tcp \d+ 127\.0\.0\.77 \d+ typ host`, answerSDP)
	assert.NotContains(t, answerSDP, "127.0.0.1")
}

func TestAnswerOfferFailsAfterClose(t *testing.T) {
	t.Parallel()
	session := startEchoSession(t, loopbackConfig)
	session.Close()

	_, err := session.AnswerOffer(t.Context(), startPhone(t, webrtc.NetworkTypeUDP4).createOffer(t))

	assert.ErrorIs(t, err, media.ErrSessionClosed)
}

// assertNotClosedByPhone follows the event that must not count as a close.
func assertNotClosedByPhone(t *testing.T, session *media.Session) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()
	assert.ErrorIs(t, session.WaitUntilClosedByPhone(ctx, 0), context.DeadlineExceeded)
}

func TestDisconnectedPhoneIsLostAndNotClosed(t *testing.T) {
	for _, network := range []webrtc.NetworkType{webrtc.NetworkTypeUDP4, webrtc.NetworkTypeTCP4} {
		t.Run(network.String(), func(t *testing.T) {
			t.Parallel()
			session, phone := startEchoSession(t, loopbackConfig), startPhone(t, network)
			phone.connect(t, session)
			phone.waitForEcho(t, 1)

			require.NoError(t, phone.Disconnect())

			require.NoError(t, session.WaitUntilLost(t.Context(), 0))
			assertNotClosedByPhone(t, session)
		})
	}
}

func TestClosedPeerConnectionThatIsReplacedDoesNotCloseSession(t *testing.T) {
	t.Parallel()
	session, phone := startEchoSession(t, loopbackConfig), startPhone(t, webrtc.NetworkTypeUDP4)
	phone.connect(t, session)
	phone.waitForEcho(t, 1)
	require.NoError(t, phone.Close())
	require.NoError(t, session.WaitUntilLost(t.Context(), 0))

	startPhone(t, webrtc.NetworkTypeUDP4).connect(t, session)

	assertNotClosedByPhone(t, session)
}

func TestWaitUntilLostReturnsAfterPhoneCloses(t *testing.T) {
	t.Parallel()
	session, phone := startEchoSession(t, loopbackConfig), startPhone(t, webrtc.NetworkTypeUDP4)
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	phone.connect(t, session)
	phone.waitForEcho(t, 1)

	require.NoError(t, phone.Close())

	assert.NoError(t, session.WaitUntilLost(ctx, 10*time.Millisecond))
}
