package sip_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/test/testtrunk"
)

func TestUnsolicitedInviteIsRefused(t *testing.T) {
	t.Parallel()
	call, invite := placeCall(t)
	unsolicited := invite.Clone()
	unsolicited.From().Params.Remove("tag")
	*unsolicited.CallID() = "unsolicited"

	assert.Equal(t, 403, call.trunk.ExchangeRequest(unsolicited, "INVITE", 1, call.trunk.BuildSDP(0)).StatusCode)
}

func TestByeWithWrongTagDoesNotEndCall(t *testing.T) {
	t.Parallel()
	call, invite := recordCall(t)
	wrongDialog := invite.Clone()
	wrongDialog.From().Params.Add("tag", "wrong")

	assert.Equal(t, 481, call.trunk.ExchangeRequest(wrongDialog, "BYE", 1, "").StatusCode)
	call.relayContactAudio(contactSample)
}

func TestRequestsInDialogAreAnswered(t *testing.T) {
	for method, expected := range map[string]int{"OPTIONS": 200, "UPDATE": 200, "REFER": 405} {
		t.Run(method, func(t *testing.T) {
			t.Parallel()
			call, invite := answerCall(t)

			assert.Equal(t, expected, call.trunk.ExchangeRequest(invite, method, 1, "").StatusCode)
		})
	}
}

func TestOfferInDialogMovesAudio(t *testing.T) {
	for _, method := range []string{"INVITE", "UPDATE"} {
		t.Run(method, func(t *testing.T) {
			t.Parallel()
			call, invite := recordCall(t)
			gateway := testtrunk.Start(t, "udp", nil)

			response := call.trunk.ExchangeRequest(invite, method, 1, gateway.BuildSDP(0))

			assert.Contains(t, string(response.Body()), "RTP/AVP 0 96\r\n")
			call.sendRepAudioUntil(&gateway.Packets, repSample, repSample)
		})
	}
}

func TestReInviteWithoutSDPGetsOfferThatAckAnswers(t *testing.T) {
	t.Parallel()
	call, invite := recordCall(t)
	gateway := testtrunk.Start(t, "udp", nil)

	response := call.trunk.ExchangeRequest(invite, "INVITE", 1, "")
	call.trunk.SendRequest(invite, "ACK", 1, gateway.BuildSDP(0))

	assert.Contains(t, string(response.Body()), "RTP/AVP 0 8 101\r\n")
	call.sendRepAudioUntil(&gateway.Packets, repSample, repSample)
}

func TestReInviteResponseIsRetransmittedWithoutAck(t *testing.T) {
	t.Parallel()
	call, invite := answerCall(t)

	call.trunk.SendRequest(invite, "INVITE", 1, call.trunk.BuildSDP(0))

	call.trunk.Responses.WaitForItems(t, "the response is retransmitted", 2, testtrunk.IsFinalResponse(1))
}

func TestReInviteWithoutG711IsRefusedAndAudioContinues(t *testing.T) {
	t.Parallel()
	call, invite := recordCall(t)

	assert.Equal(t, 488, call.trunk.ExchangeRequest(invite, "INVITE", 1, call.trunk.BuildSDP(18)).StatusCode)
	call.relayRepAudio(repSample)
}

func TestHoldIsAnsweredWithRecvOnly(t *testing.T) {
	t.Parallel()
	call, invite := recordCall(t)

	response := call.trunk.ExchangeRequest(invite, "INVITE", 1, call.trunk.BuildSDP(0, "sendonly"))

	assert.Contains(t, string(response.Body()), "a=recvonly\r\n")
}
