package sip_test

import (
	"testing"
	"time"

	sipmessage "github.com/emiago/sipgo/sip"
	"github.com/pion/rtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/test/testtrunk"
)

func isDTMF(packet *rtp.Packet) bool { return packet.PayloadType == 96 }

func TestEachSideIsRelayedAndRecordedOnItsChannel(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t)

	call.relayRepAudio(repSample)
	call.relayContactAudio(contactSample)

	assert.Equal(t, [2][]byte{{repSample}, {contactSample}}, call.finishRecording())
}

func TestPCMAIsConvertedInBothDirections(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)
	call.trunk.SendResponse(invite, 200, call.trunk.BuildSDP(8))
	call.waitForEvent(provider.EventNoticePlayed)

	// µ-law 0x10 and A-law 0x3A both encode about -16,000.
	call.sendRepAudioUntil(&call.trunk.Packets, 0x10, 0x3A)
	call.sendContactAudioUntil(8, 0x3A, 0x10)

	assert.EqualValues(t, 8, call.trunk.Packets.Filter(startsWith(0x3A))[0].PayloadType)
}

func TestEarlyMediaIsRelayedButNotRecorded(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)
	call.trunk.SendResponse(invite, 183, call.trunk.BuildSDP(0))
	call.relayContactAudio(otherSample)

	call.trunk.SendResponse(invite, 200, "")
	call.waitForEvent(provider.EventNoticePlayed)
	call.relayContactAudio(contactSample)

	assert.Equal(t, [2][]byte{nil, {contactSample}}, call.finishRecording())
}

func TestRepAudioIsSilencedBeforeAnswer(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)
	call.trunk.SendResponse(invite, 183, call.trunk.BuildSDP(0))

	call.sendRepAudioUntil(&call.trunk.Packets, repSample, 0xFF)

	assert.Empty(t, call.trunk.Packets.Filter(startsWith(repSample)))
}

func TestRTPFromAnotherAddressIsNeitherRelayedNorRecorded(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t)
	otherSocket := testtrunk.ListenUDP(t, func([]byte, func([]byte)) {})

	for range 10 {
		call.sendRTP(otherSocket, 0, otherSample)
	}
	time.Sleep(300 * time.Millisecond) // Later audio would overwrite these frames in the recording.
	call.relayContactAudio(contactSample)

	assert.NotContains(t, call.heardSamples.GetAll(), otherSample)
	assert.Equal(t, [2][]byte{nil, {contactSample}}, call.finishRecording())
}

func TestHangUpDoesNotWaitForHangingStore(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t)
	call.store.SetFailure(fake.FailureTimeout)

	call.relayContactAudio(contactSample)

	assert.Equal(t, 1, call.hangUp().PartCount)
}

func TestDigitIsSentAsRFC4733Event(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t)

	require.NoError(t, call.provider.SendDigits(t.Context(), call.ProviderCallID, "#"))

	packets := call.trunk.Packets.WaitForItems(t, "the event ends", 10, isDTMF)
	assert.True(t, packets[0].Marker)
	assert.Equal(t, []byte{11, 0x0A, 0x00, 0xA0}, packets[0].Payload)
	for _, packet := range packets[7:] {
		assert.Equal(t, []byte{11, 0x8A, 0x05, 0x00}, packet.Payload)
		assert.Equal(t, packets[0].Timestamp, packet.Timestamp)
	}
}

func TestSendDigitsRejectsOtherCharacters(t *testing.T) {
	t.Parallel()
	call, _ := answerCall(t)

	err := call.provider.SendDigits(t.Context(), call.ProviderCallID, "1a2")

	assert.EqualError(t, err, "DTMF digits must be among 0123456789*#")
}

func TestNoticeDigitsAndAudioShareOneSSRCAndSequence(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t)
	require.NoError(t, call.provider.SendDigits(t.Context(), call.ProviderCallID, "1"))
	call.trunk.Packets.WaitForItems(t, "the event ends", 10, isDTMF)
	call.relayRepAudio(repSample)

	packets := call.trunk.Packets.GetAll()
	for index, packet := range packets[1:] {
		previous := packets[index]
		assert.Equal(t, previous.SSRC, packet.SSRC)
		assert.Equal(t, previous.SequenceNumber+1, packet.SequenceNumber)
		assert.GreaterOrEqual(t, int32(packet.Timestamp-previous.Timestamp), int32(0))
	}
}

func TestUnconnectedMediaFailsCallWithoutDialing(t *testing.T) {
	t.Parallel()
	call := prepareCall(t, func(s *callSetup) { s.timing.MediaConnectTimeout = 50 * time.Millisecond })

	assert.Equal(t, provider.CallEnd{Failure: model.FailureMediaNotConnected}, call.waitForEnd())
	assert.Empty(t, call.trunk.Requests.GetAll())
}

func TestLostMediaHangsUpAndKeepsRecording(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t, func(s *callSetup) { s.timing.MediaLossTimeout = 50 * time.Millisecond })

	require.NoError(t, call.phone.Disconnect())

	expected := provider.CallEnd{Reason: model.EndConnectionLost, WasAnswered: true, WasNoticePlayed: true, PartCount: 1}
	assert.Equal(t, expected, call.waitForEnd())
	call.trunk.WaitForRequest(sipmessage.BYE)
}

func TestClosedPeerConnectionHangsUp(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t, func(s *callSetup) { s.timing.MediaCloseTimeout = 0 })

	require.NoError(t, call.phone.Close())

	assert.Equal(t, model.EndHangup, call.waitForEnd().Reason)
	call.trunk.WaitForRequest(sipmessage.BYE)
}

func TestRestartMediaContinuesRecordingFromReopenedApp(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t)
	call.relayRepAudio(repSample)
	require.NoError(t, call.phone.Disconnect())

	answerSDP, err := call.provider.RestartMedia(t.Context(), call.ProviderCallID, call.startPhone())
	require.NoError(t, err)
	require.NoError(t, call.phone.AcceptAnswer(answerSDP))
	call.relayRepAudio(otherSample)

	assert.Equal(t, [2][]byte{{repSample, otherSample}, nil}, call.finishRecording())
}
