package sip_test

import (
	"context"
	"crypto/tls"
	"os"
	"path/filepath"
	"slices"
	"testing"

	sipmessage "github.com/emiago/sipgo/sip"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"ringside/server/dev/fake"
	"ringside/server/dev/softphone"
	"ringside/server/internal/media"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/provider/sip"
	"ringside/server/test/synclist"
	"ringside/server/test/testtrunk"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// callSetup is what a test may change before the call is placed.
type callSetup struct {
	config    sip.Config
	timing    sip.Timing
	trunkTLS  *tls.Config
	extension string
}

// testCall is one call between a softphone and a scripted trunk.
type testCall struct {
	t        *testing.T
	setup    callSetup
	provider *sip.Provider
	trunk    *testtrunk.Trunk
	store    *fake.ObjectStore
	phone    *softphone.Phone
	provider.DialResult

	events synclist.List[provider.CallEvent]
	// heardSamples holds the first byte of each frame that the rep received.
	heardSamples synclist.List[byte]
	frameCount   uint16
}

func writeWAVFile(t *testing.T, audio wav.Audio) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "notice.wav")
	require.NoError(t, os.WriteFile(path, wav.Encode(audio), 0o600))
	return path
}

// writeNoticeFile writes a notice of 300 ms per repetition.
func writeNoticeFile(t *testing.T, repetitionCount int) string {
	t.Helper()
	samples := append(make([]int16, 5*160), slices.Repeat([]int16{32000, -32000}, noticeLoudFrameCount*80)...)
	return writeWAVFile(t, wav.Audio{SampleRate: 8000, Channels: [][]int16{slices.Repeat(samples, repetitionCount)}})
}

// prepareCall dials, and leaves the phone's media unconnected.
func prepareCall(t *testing.T, options ...func(*callSetup)) *testCall {
	t.Helper()
	c := &testCall{t: t, store: &fake.ObjectStore{Directory: t.TempDir()}}
	c.setup = callSetup{config: testtrunk.BuildConfig(sip.TransportUDP, 0), timing: sip.DefaultTiming()}
	c.setup.config.NoticeFile = writeNoticeFile(t, 1)
	c.setup.timing.ExtensionDelay = 0
	for _, applyOption := range options {
		applyOption(&c.setup)
	}
	c.trunk = testtrunk.Start(t, c.setup.config.Transport, c.setup.trunkTLS)
	c.setup.config.Port = c.trunk.Port
	c.provider = c.startProvider()

	var err error
	c.DialResult, err = c.provider.DialNumber(t.Context(), provider.DialRequest{
		PhoneE164: "+14155550132", Extension: c.setup.extension, OfferSDP: c.startPhone(), StoragePrefix: "call/", OnEvent: c.events.Add,
	})
	require.NoError(t, err)
	return c
}

func (c *testCall) startProvider() *sip.Provider {
	callProvider, err := sip.New(c.setup.config, c.setup.timing, c.store)
	require.NoError(c.t, err)
	// The context of the test has ended by then, so Shutdown does not wait for the trunk.
	c.t.Cleanup(func() { _ = callProvider.Shutdown(c.t.Context()) })
	return callProvider
}

// startPhone replaces c.phone and returns its offer.
func (c *testCall) startPhone() string {
	phone, err := softphone.New(webrtc.NetworkTypeUDP4, func(frame media.Frame) { c.heardSamples.Add(frame.Payload[0]) })
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = phone.Close() })
	c.phone = phone
	offerSDP, err := phone.CreateOffer()
	require.NoError(c.t, err)
	return offerSDP
}

func connectCall(t *testing.T, options ...func(*callSetup)) *testCall {
	t.Helper()
	c := prepareCall(t, options...)
	require.NoError(t, c.phone.AcceptAnswer(c.AnswerSDP))
	return c
}

// placeCall returns once the trunk has the INVITE.
func placeCall(t *testing.T, options ...func(*callSetup)) (*testCall, *sipmessage.Request) {
	t.Helper()
	c := connectCall(t, options...)
	return c, c.trunk.WaitForRequest(sipmessage.INVITE)
}

// answerCall returns once the call is answered with PCMU.
func answerCall(t *testing.T, options ...func(*callSetup)) (*testCall, *sipmessage.Request) {
	t.Helper()
	c, invite := placeCall(t, options...)
	c.trunk.SendResponse(invite, 200, c.trunk.BuildSDP(0))
	c.waitForEvent(provider.EventAnswered)
	return c, invite
}

// recordCall returns once the notice has played.
func recordCall(t *testing.T, options ...func(*callSetup)) (*testCall, *sipmessage.Request) {
	t.Helper()
	c, invite := answerCall(t, options...)
	c.waitForEvent(provider.EventNoticePlayed)
	return c, invite
}

func hasType(eventType provider.CallEventType) func(provider.CallEvent) bool {
	return func(event provider.CallEvent) bool { return event.Type == eventType }
}

func (c *testCall) waitForEvent(eventType provider.CallEventType) provider.CallEvent {
	c.t.Helper()
	return c.events.WaitForItems(c.t, "event "+string(eventType), 1, hasType(eventType))[0]
}

// listStateEvents omits the events whose order depends on timing.
func (c *testCall) listStateEvents() []string {
	var types []string
	for _, event := range c.events.GetAll() {
		if event.Type != provider.EventSpeechActivity && event.Type != provider.EventPartRecorded {
			types = append(types, string(event.Type))
		}
	}
	return types
}

// waitForEnd returns the final report without its duration.
func (c *testCall) waitForEnd() provider.CallEnd {
	c.t.Helper()
	end := c.waitForEvent(provider.EventEnded).End
	end.DurationMs = 0
	return end
}

func (c *testCall) hangUp() provider.CallEnd {
	c.t.Helper()
	require.NoError(c.t, c.provider.HangUpCall(context.Background(), c.ProviderCallID, model.EndHangup))
	return c.waitForEnd()
}
