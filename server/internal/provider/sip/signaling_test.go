package sip_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	sipmessage "github.com/emiago/sipgo/sip"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/provider/sip"
	"ringside/server/test/testtrunk"
)

func buildChallenge(name, nonce string) sipmessage.Header {
	return sipmessage.NewHeader(name, fmt.Sprintf(`Digest realm="trunk", nonce="%s"`, nonce))
}

func TestAnsweredCallReportsEventsInOrder(t *testing.T) {
	for _, transport := range []sip.Transport{sip.TransportUDP, sip.TransportTCP} {
		t.Run(string(transport), func(t *testing.T) {
			t.Parallel()
			call, invite := placeCall(t, func(s *callSetup) { s.config.Transport = transport })
			call.trunk.SendResponse(invite, 180, "")
			call.waitForEvent(provider.EventRinging)
			call.trunk.SendResponse(invite, 200, call.trunk.BuildSDP(0))
			call.waitForEvent(provider.EventNoticePlayed)
			call.relayContactAudio(contactSample)

			assert.Equal(t, 200, call.trunk.ExchangeRequest(invite, "BYE", 1, "").StatusCode)

			expected := provider.CallEnd{Reason: model.EndHangup, WasAnswered: true, WasNoticePlayed: true, PartCount: 1}
			assert.Equal(t, expected, call.waitForEnd())
			assert.Equal(t, []string{"ringing", "answered", "notice_started", "notice_played", "ended"}, call.listStateEvents())
		})
	}
}

func TestInviteNamesContactAndCallerID(t *testing.T) {
	t.Parallel()
	_, invite := placeCall(t)

	assert.Equal(t, "+14155550132", invite.Recipient.User)
	assert.Equal(t, "+14155550100", invite.From().Address.User)
}

func TestInviteAdvertisesNeitherSessionTimersNorPRACK(t *testing.T) {
	t.Parallel()
	_, invite := placeCall(t)

	assert.NotRegexp(t, `Supported:|Require:|Session-Expires:|PRACK`, invite.String())
}

func TestFinalStatusDeterminesCallEnd(t *testing.T) {
	for status, expected := range map[int]provider.CallEnd{
		486: {Reason: model.EndBusy},
		480: {Reason: model.EndNoAnswer},
		603: {Reason: model.EndRejected},
		404: {Reason: model.EndRejected},
		403: {Failure: model.FailureProviderUnreachable},
		503: {Failure: model.FailureProviderUnreachable},
	} {
		t.Run(fmt.Sprint(status), func(t *testing.T) {
			t.Parallel()
			call, invite := placeCall(t)

			call.trunk.SendResponse(invite, status, "")

			assert.Equal(t, expected, call.waitForEnd())
		})
	}
}

func TestSilentTrunkFailsCall(t *testing.T) {
	t.Parallel()
	call := connectCall(t, func(s *callSetup) { s.timing.ResponseTimeout = 50 * time.Millisecond })

	assert.Equal(t, provider.CallEnd{Failure: model.FailureProviderUnreachable}, call.waitForEnd())
}

func TestAnswerTimeoutCancelsInvite(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t, func(s *callSetup) { s.timing.AnswerTimeout = time.Second })

	call.trunk.SendResponse(invite, 180, "")

	assert.Equal(t, provider.CallEnd{Reason: model.EndNoAnswer}, call.waitForEnd())
	assert.Equal(t, invite.Via().Value(), call.trunk.WaitForRequest(sipmessage.CANCEL).Via().Value())
}

func TestAnswerThatCrossesCancelGetsAckAndBye(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)
	call.trunk.SendResponse(invite, 180, "")
	call.hangUp()
	call.trunk.WaitForRequest(sipmessage.CANCEL)

	call.trunk.SendResponse(invite, 200, call.trunk.BuildSDP(0))

	assert.Equal(t, invite.CSeq().SeqNo, call.trunk.WaitForRequest(sipmessage.ACK).CSeq().SeqNo)
	assert.Equal(t, invite.CSeq().SeqNo+1, call.trunk.WaitForRequest(sipmessage.BYE).CSeq().SeqNo)
	assert.NotContains(t, call.listStateEvents(), "answered")
}

func TestHangUpDoesNotWaitForProvisionalResponse(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)

	assert.Equal(t, provider.CallEnd{Reason: model.EndCanceled}, call.hangUp())

	assert.Empty(t, call.trunk.Requests.Filter(testtrunk.HasMethod(sipmessage.CANCEL)))
	call.trunk.SendResponse(invite, 100, "")
	call.trunk.WaitForRequest(sipmessage.CANCEL)
}

func TestCallSurvivesRepeatedProvisionalResponses(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)
	for range 30 {
		call.trunk.SendResponse(invite, 180, "")
	}
	call.trunk.SendResponse(invite, 183, call.trunk.BuildSDP(0))
	call.relayContactAudio(contactSample)

	call.trunk.SendResponse(invite, 200, call.trunk.BuildSDP(0))

	call.waitForEvent(provider.EventAnswered)
}

func TestRetransmittedAnswerGetsAnotherAck(t *testing.T) {
	t.Parallel()
	call, invite := answerCall(t)

	call.trunk.SendResponse(invite, 200, call.trunk.BuildSDP(0))

	call.trunk.Requests.WaitForItems(t, "the second ACK arrives", 2, testtrunk.HasMethod(sipmessage.ACK))
}

func TestAnswerWithoutG711FailsCallAndSendsBye(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)

	call.trunk.SendResponse(invite, 200, call.trunk.BuildSDP(18))

	assert.Equal(t, provider.CallEnd{Failure: model.FailureProviderUnreachable}, call.waitForEnd())
	call.trunk.WaitForRequest(sipmessage.BYE)
}

func TestInviteOver1300BytesAnswersChallengeOverUDP(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)
	nonce := strings.Repeat("n", 900)

	call.trunk.SendResponse(invite, 407, "", buildChallenge("Proxy-Authenticate", nonce))

	retry := call.trunk.WaitForRetry(invite)
	assert.Contains(t, retry.GetHeader("Proxy-Authorization").Value(), nonce)
	assert.Greater(t, len(retry.String()), 1300)
}

func TestRejectedCredentialsFailCall(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)
	for range 2 {
		call.trunk.SendResponse(invite, 401, "", buildChallenge("WWW-Authenticate", "n"))
		invite = call.trunk.WaitForRetry(invite)
	}

	call.trunk.SendResponse(invite, 401, "", buildChallenge("WWW-Authenticate", "n"))

	assert.Equal(t, provider.CallEnd{Failure: model.FailureProviderUnreachable}, call.waitForEnd())
}

func TestByeAnswersDigestChallenge(t *testing.T) {
	t.Parallel()
	call, _ := answerCall(t)
	call.hangUp()
	bye := call.trunk.WaitForRequest(sipmessage.BYE)

	call.trunk.SendResponse(bye, 401, "", buildChallenge("WWW-Authenticate", "n"))

	assert.Contains(t, call.trunk.WaitForRetry(bye).GetHeader("Authorization").Value(), `username="ringside"`)
}

func TestHangUpDialogSendsRoutedByeFromAnotherInstance(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)
	call.trunk.SendResponse(invite, 200, call.trunk.BuildSDP(0),
		sipmessage.NewHeader("Record-Route", "<sip:127.0.0.3;lr>, <sip:127.0.0.2;lr>"))
	dialog := call.waitForEvent(provider.EventAnswered).Dialog
	secondInstance, result := call.startProvider(), make(chan error)

	go func() { result <- secondInstance.HangUpDialog(t.Context(), dialog) }()
	bye := call.trunk.WaitForRequest(sipmessage.BYE)
	call.trunk.SendResponse(bye, 200, "")

	require.NoError(t, <-result)
	assert.Contains(t, bye.String(), fmt.Sprintf("Route: <sip:127.0.0.2;lr>\r\nRoute: <sip:127.0.0.3;lr>\r\n"+
		"From: %s\r\nTo: <sip:+14155550132@127.0.0.1>;tag=trunk\r\nCall-ID: %s\r\n", invite.From().Value(), call.ProviderCallID))
	assert.Equal(t, "gateway", bye.Recipient.User)
}

func TestKeepAliveUsesAddressOfCalls(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t, func(s *callSetup) { s.timing.KeepAliveInterval = time.Second })

	assert.Equal(t, invite.Contact().Address.Port, call.trunk.WaitForRequest(sipmessage.OPTIONS).Via().Port)
}
