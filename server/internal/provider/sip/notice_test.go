package sip_test

import (
	"testing"

	"github.com/pion/rtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

func withExtension(setup *callSetup) { setup.extension = "42" }

func TestNoticeIsSentInFullToBothSides(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t)

	call.trunk.Packets.WaitForItems(t, "the contact hears the notice", noticeLoudFrameCount, startsWith(noticeSample))
	call.heardSamples.WaitForItems(t, "the rep hears the notice", noticeLoudFrameCount, func(sample byte) bool { return sample == noticeSample })
}

func TestHangUpDuringNoticeReportsItMissingAndStoresNothing(t *testing.T) {
	t.Parallel()
	longNotice := writeNoticeFile(t, 60)
	call, _ := answerCall(t, func(s *callSetup) { s.config.NoticeFile = longNotice })
	call.sendRTP(call.trunk.RTPSocket, 0, contactSample)
	call.trunk.Packets.WaitForItems(t, "the notice starts", 3, func(*rtp.Packet) bool { return true })

	assert.Equal(t, provider.CallEnd{Reason: model.EndHangup, WasAnswered: true}, call.hangUp())
	assert.Equal(t, []string{"answered", "notice_started", "notice_missing", "ended"}, call.listStateEvents())
	assert.Zero(t, call.store.GetRequestCount())
}

func TestRecordingWaitsUntilHoldEndsAndNoticeIsSent(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)
	call.trunk.SendResponse(invite, 200, call.trunk.BuildSDP(0, "sendonly"))
	call.relayContactAudio(otherSample)
	require.Empty(t, call.events.Filter(hasType(provider.EventNoticePlayed)))

	call.trunk.ExchangeRequest(invite, "UPDATE", 1, call.trunk.BuildSDP(0))
	call.waitForEvent(provider.EventNoticePlayed)
	call.relayContactAudio(contactSample)

	assert.Equal(t, [2][]byte{nil, {contactSample}}, call.finishRecording())
}

func TestExtensionIsDialedAfterAnswer(t *testing.T) {
	t.Parallel()
	call, _ := answerCall(t, withExtension)

	packets := call.trunk.Packets.WaitForItems(t, "both digits start", 2, func(packet *rtp.Packet) bool { return isDTMF(packet) && packet.Marker })

	assert.Equal(t, []byte{4, 2}, []byte{packets[0].Payload[0], packets[1].Payload[0]})
}

func TestExtensionCallWithoutPlayNoticeIsNotRecorded(t *testing.T) {
	t.Parallel()
	call, _ := answerCall(t, withExtension)
	call.relayRepAudio(repSample)

	assert.Equal(t, provider.CallEnd{Reason: model.EndHangup, WasAnswered: true}, call.hangUp())
	assert.Equal(t, []string{"answered", "ended"}, call.listStateEvents())
}

func TestExtensionCallIsRecordedOnlyAfterPlayNotice(t *testing.T) {
	t.Parallel()
	call, _ := answerCall(t, withExtension)
	call.relayContactAudio(otherSample)

	require.NoError(t, call.provider.PlayNotice(t.Context(), call.ProviderCallID))
	call.waitForEvent(provider.EventNoticePlayed)
	call.relayContactAudio(contactSample)

	assert.Equal(t, [2][]byte{nil, {contactSample}}, call.finishRecording())
}

func TestPlayNoticePausesRecordingUntilReplayEnds(t *testing.T) {
	t.Parallel()
	call, invite := recordCall(t)
	// The hold keeps the replay pending for as long as the test needs.
	call.trunk.ExchangeRequest(invite, "UPDATE", 1, call.trunk.BuildSDP(0, "sendonly"))

	require.NoError(t, call.provider.PlayNotice(t.Context(), call.ProviderCallID))
	call.relayContactAudio(otherSample)
	call.trunk.ExchangeRequest(invite, "UPDATE", 2, call.trunk.BuildSDP(0))
	call.events.WaitForItems(t, "the replay ends", 2, hasType(provider.EventNoticePlayed))
	call.relayContactAudio(contactSample)

	assert.Equal(t, [2][]byte{nil, {contactSample}}, call.finishRecording())
}

func TestHangUpDuringReplayKeepsEarlierConsent(t *testing.T) {
	t.Parallel()
	call, invite := recordCall(t)
	call.trunk.ExchangeRequest(invite, "UPDATE", 1, call.trunk.BuildSDP(0, "sendonly"))
	require.NoError(t, call.provider.PlayNotice(t.Context(), call.ProviderCallID))

	assert.True(t, call.hangUp().WasNoticePlayed)
	assert.NotContains(t, call.listStateEvents(), "notice_missing")
}

func TestDiscardRecordingStoresNothingAndKeepsCall(t *testing.T) {
	t.Parallel()
	call, _ := recordCall(t)
	call.relayContactAudio(otherSample)

	require.NoError(t, call.provider.DiscardRecording(t.Context(), call.ProviderCallID))
	call.relayContactAudio(contactSample)

	assert.Zero(t, call.hangUp().PartCount)
	assert.Zero(t, call.store.GetRequestCount())
}
