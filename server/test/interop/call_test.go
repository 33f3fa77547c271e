//go:build interop

package interop

import (
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
	"ringside/server/internal/provider/sip"
	"ringside/server/test/testserver"
)

const (
	// noticeDurationMs is the length of the default notice, after which the
	// recording's timeline starts.
	noticeDurationMs = 2580

	repSentence     = "How many people work in your office?"
	contactSentence = "We have about forty people in three different cities."
)

func startRepChromium(t *testing.T) *chromiumPhone {
	t.Helper()
	return startChromium(t, writeAudioFile(t, synthesizeSpeech(t, repSentence), buildSilence(1200)))
}

// writeContactAudio repeats contactSentence, which with its pause takes about 5 s.
func writeContactAudio(t *testing.T, repetitionCount int) string {
	t.Helper()
	return writeAudioFile(t, slices.Repeat(slices.Concat(buildSilence(1200), synthesizeSpeech(t, contactSentence)), repetitionCount))
}

func TestChromiumCallToBaresipYieldsPriceObjection(t *testing.T) {
	const objectionStartMs = 9000
	introduction := slices.Concat(buildSilence(4000), synthesizeSpeech(t, contactSentence))
	contact := startBaresip(t, sip.TransportUDP, "PCMU", writeAudioFile(t,
		introduction, buildSilence(objectionStartMs)[len(introduction):],
		synthesizeSpeech(t, "That's too expensive."), buildSilence(1200),
		synthesizeSpeech(t, "Our team makes a lot of calls every day, and most of them are with new customers."), buildSilence(1200),
		synthesizeSpeech(t, "We would like to learn what works on those calls and teach it to everyone else."), buildSilence(1200),
		synthesizeSpeech(t, "Please write me a short summary, and I will read it over the weekend."), buildSilence(1500),
	))
	rep := startServer(t, contact.trunk, sip.DefaultTiming())

	callID := rep.StartCallFromPhone(startRepChromium(t), contactNumber)
	heardFirst, heardLast := contact.recognizeHeardSpeech()
	detail := waitForResult(t, rep, callID)

	assert.Contains(t, heardFirst, "being recorded")
	assert.Contains(t, heardLast, "many people")
	require.Equal(t, openapi.CallStateReady, detail.Call.State)
	require.Len(t, detail.Analysis.Objections, 1)
	objection := detail.Analysis.Objections[0]
	assert.Equal(t, openapi.ObjectionTypePrice, objection.Type)
	assert.Contains(t, objection.Quote, "too expensive")
	assert.InDelta(t, objectionStartMs-noticeDurationMs, objection.StartMs, 1000)
	t.Logf("objection %q at %d ms; baresip heard %q, then %q", objection.Quote, objection.StartMs, heardFirst, heardLast)
}

func TestBaresipCallCarriesSpeechBothWays(t *testing.T) {
	for name, test := range map[string]struct {
		transport   sip.Transport
		codec       string
		expectedLog string
	}{
		"TLS with SRTP": {sip.TransportTLS, "PCMU", "SRTP is Enabled"},
		"TCP with PCMA": {sip.TransportTCP, "PCMA", "Set audio decoder: PCMA"},
	} {
		t.Run(name, func(t *testing.T) {
			contact := startBaresip(t, test.transport, test.codec, writeContactAudio(t, 3))
			rep := startServer(t, contact.trunk, sip.DefaultTiming())

			callID := rep.StartCallFromPhone(startRepChromium(t), contactNumber)
			_, heard := contact.recognizeHeardSpeech()
			detail := waitForResult(t, rep, callID)

			assert.Contains(t, contact.readLog(), test.expectedLog)
			assert.Contains(t, heard, "many people")
			assert.Contains(t, joinTranscript(rep, callID, openapi.SpeakerContact), "forty people")
			assert.Equal(t, new(openapi.EndReasonHangup), detail.Call.EndReason)
		})
	}
}

func TestBaresipReceivesDigits(t *testing.T) {
	contact := startBaresip(t, sip.TransportTLS, "PCMU", writeAudioFile(t, buildSilence(120_000)))
	rep := startServer(t, contact.trunk, sip.DefaultTiming())
	callID := placeRecordedCall(t, rep, startSoftphone(t))

	rep.Post(openapi.DigitsInput{Digits: "551*#"}, "/calls/%s/digits", callID).RequireSuccess()

	contact.waitForLog("'#' (end=0)")
	actual := ""
	for _, match := range regexp.MustCompile(`'(.)' \(end=0\)`).FindAllStringSubmatch(contact.readLog(), -1) {
		actual += match[1]
	}
	assert.Equal(t, "551*#", actual)
}

// tcpOnlyPhone sees the server as a network that blocks UDP would show it.
type tcpOnlyPhone struct{ *chromiumPhone }

func (p tcpOnlyPhone) AcceptAnswer(answerSDP string) error {
	return p.chromiumPhone.AcceptAnswer(regexp.MustCompile(`a=candidate:\S+ \d udp .*\n`).ReplaceAllString(answerSDP, ""))
}

func TestCallWorksOverICETCPAlone(t *testing.T) {
	contact := startBaresip(t, sip.TransportUDP, "PCMU", writeContactAudio(t, 3))
	rep, chromium := startServer(t, contact.trunk, sip.DefaultTiming()), startRepChromium(t)

	placeRecordedCall(t, rep, tcpOnlyPhone{chromium})

	assert.Equal(t, "tcp", chromium.getStats().Protocol)
	waitForContactSpeech(t, chromium)
	_, heard := contact.recognizeHeardSpeech()
	assert.Contains(t, heard, "many people")
}

func TestICERestartKeepsCall(t *testing.T) {
	contact := startBaresip(t, sip.TransportUDP, "PCMU", writeContactAudio(t, 4))
	rep, chromium := startServer(t, contact.trunk, sip.DefaultTiming()), startRepChromium(t)
	callID := placeRecordedCall(t, rep, chromium)

	offerSDP, err := chromium.CreateOffer()
	require.NoError(t, err)
	answer := testserver.Decode[openapi.MediaAnswer](rep.Post(openapi.MediaOffer{OfferSdp: offerSDP}, "/calls/%s/media", callID))
	require.NoError(t, chromium.AcceptAnswer(answer.AnswerSdp))

	waitUntil(t, "Chromium selects a new candidate", func() bool {
		return strings.Contains(offerSDP, "a=ice-ufrag:"+chromium.getStats().UsernameFragment+"\r\n")
	})
	waitForContactSpeech(t, chromium)
	_, heard := contact.recognizeHeardSpeech()
	assert.Contains(t, heard, "many people")
	assert.Equal(t, new(openapi.EndReasonHangup), rep.WaitForCall(callID, "the call ends", hasEnded).Call.EndReason)
}

func TestChromiumThatClosesItsPeerConnectionHangsUp(t *testing.T) {
	contact := startBaresip(t, sip.TransportUDP, "PCMU", writeAudioFile(t, buildSilence(120_000)))
	rep, chromium := startServer(t, contact.trunk, sip.DefaultTiming()), startRepChromium(t)
	callID := placeRecordedCall(t, rep, chromium)

	require.NoError(t, chromium.sendCommand("close", "", nil))

	contact.waitForLog("terminated")
	assert.Equal(t, new(openapi.EndReasonHangup), rep.WaitForCall(callID, "the call ends", hasEnded).Call.EndReason)
}

func hasEnded(detail openapi.CallDetail) bool {
	return detail.Call.EndedAt != nil
}

// waitForContactSpeech returns once Chromium has played more speech than the
// end of the notice, which may still be in its buffer, could account for.
func waitForContactSpeech(t *testing.T, chromium *chromiumPhone) {
	t.Helper()
	const speechEnergy = 0.2
	earlierEnergy := chromium.getStats().AudioEnergy
	waitUntil(t, "Chromium plays the contact's speech", func() bool { return chromium.getStats().AudioEnergy > earlierEnergy+speechEnergy })
}
