package faults

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	sipmessage "github.com/emiago/sipgo/sip"
	"github.com/google/uuid"
	"github.com/pion/rtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/softphone"
	"ringside/server/internal/media"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
	"ringside/server/test/testtrunk"
)

const (
	contactNumber = "+14155550132"

	minPartDuration = 15 * time.Second
	// longSpeech outlasts minPartDuration, so the pause after it closes the
	// part. On both channels it is also enough speech for an analysis.
	longSpeech  = 17 * time.Second
	shortSpeech = 2 * time.Second
	// speechToleranceMs allows for the quiet frames that end a voice's cycle.
	speechToleranceMs = 500
)

// relayedCall is a call through the SIP provider, from a softphone to the test trunk.
type relayedCall struct {
	t      *testing.T
	id     uuid.UUID
	phone  *softphone.Phone
	trunk  *testtrunk.Trunk
	invite *sipmessage.Request

	repVoice, contactVoice *voice
	phoneFrameCount        atomic.Int64
}

// startRelayedCall returns once the trunk has answered and the call is recorded.
func startRelayedCall(t *testing.T, rep *testserver.Client, trunk *testtrunk.Trunk) *relayedCall {
	t.Helper()
	c := &relayedCall{t: t, trunk: trunk, repVoice: newVoice(0x20, 0x70), contactVoice: newVoice(0x21, 0x71)}
	c.phone = testserver.StartSoftphone(t, func(frame media.Frame) {
		if c.contactVoice.matchesPayload(frame.Payload) {
			c.phoneFrameCount.Add(1)
		}
	})
	c.id = rep.StartCallFromPhone(c.phone, contactNumber)
	c.invite = trunk.WaitForRequest(sipmessage.INVITE)
	trunk.SendResponse(c.invite, sipmessage.StatusOK, trunk.BuildSDP(0))
	rep.WaitForRecordingState(c.id, openapi.RecordingStateRecording)
	return c
}

// exchangeAudio has both sides speak until each has received another duration of
// the other's voice.
func (c *relayedCall) exchangeAudio(duration time.Duration) {
	c.t.Helper()
	frameCount := int(duration / media.FrameDuration)
	expectedAtPhone, expectedAtTrunk := c.countFramesAtPhone()+frameCount, c.countFramesAtTrunk()+frameCount

	var speakers sync.WaitGroup
	defer speakers.Wait()
	ctx, stopSpeakers := context.WithCancel(c.t.Context())
	defer stopSpeakers()
	speakers.Go(func() { assert.ErrorIs(c.t, c.repVoice.sendAudio(ctx, c.phone.WriteFrame), context.Canceled) })
	speakers.Go(func() { assert.ErrorIs(c.t, c.contactVoice.sendAudio(ctx, c.writeContactFrame), context.Canceled) })

	testenv.WaitUntil(c.t, "the phone receives the contact's audio", func() bool { return c.countFramesAtPhone() >= expectedAtPhone })
	testenv.WaitUntil(c.t, "the trunk receives the rep's audio", func() bool { return c.countFramesAtTrunk() >= expectedAtTrunk })
}

func (c *relayedCall) writeContactFrame(frame media.Frame) error {
	data, err := softphone.BuildPacket(frame).Marshal()
	if err == nil {
		_, err = c.trunk.RTPSocket.WriteToUDPAddrPort(data, testtrunk.FindRTPAddress(c.invite))
	}
	return err
}

func (c *relayedCall) countFramesAtPhone() int {
	return int(c.phoneFrameCount.Load())
}

func (c *relayedCall) countFramesAtTrunk() int {
	return len(c.trunk.Packets.Filter(func(packet *rtp.Packet) bool { return c.repVoice.matchesPayload(packet.Payload) }))
}

// acceptBye waits for a BYE in the call's dialog, and answers it.
func (c *relayedCall) acceptBye() {
	c.t.Helper()
	bye := c.trunk.WaitForRequest(sipmessage.BYE)
	require.Equal(c.t, c.invite.CallID().Value(), bye.CallID().Value())
	require.Equal(c.t, c.invite.From().Value(), bye.From().Value())
	require.Equal(c.t, c.invite.To().Value()+";tag=trunk", bye.To().Value())
	c.trunk.SendResponse(bye, sipmessage.StatusOK, "")
}

func (c *relayedCall) hangUp(rep *testserver.Client) {
	c.t.Helper()
	assert.Equal(c.t, new(openapi.EndReasonHangup), rep.HangUp(c.id).EndReason)
	c.acceptBye()
}

// assertAnalysedInFull checks that the call is ready with no gap, and with
// speechDuration of each side in its transcript.
func (c *relayedCall) assertAnalysedInFull(rep *testserver.Client, speechDuration time.Duration) {
	c.t.Helper()
	require.Equal(c.t, openapi.CallStateReady, rep.WaitForFinalState(c.id).Call.State)
	transcript := rep.GetTranscript(c.id)
	assert.Empty(c.t, transcript.Gaps)
	assertSpeechIsTranscribedOnce(c.t, transcript, speechDuration)
}

// assertSpeechIsTranscribedOnce checks that the segments of each speaker do not
// overlap, and reach to speechDuration.
func assertSpeechIsTranscribedOnce(t *testing.T, transcript openapi.Transcript, speechDuration time.Duration) {
	t.Helper()
	for _, speaker := range []openapi.Speaker{openapi.SpeakerRep, openapi.SpeakerContact} {
		endMs := 0
		for _, segment := range transcript.Segments {
			if segment.Speaker == speaker {
				assert.GreaterOrEqual(t, segment.StartMs, endMs, "start of a segment of the %s", speaker)
				endMs = segment.EndMs
			}
		}
		assert.Greater(t, endMs, int(speechDuration.Milliseconds())-speechToleranceMs, "end of the speech of the %s", speaker)
	}
}
