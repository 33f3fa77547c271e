package sip_test

import (
	"bytes"
	"io"
	"net"
	"slices"
	"time"

	sipmessage "github.com/emiago/sipgo/sip"
	"github.com/pion/rtp"
	"github.com/stretchr/testify/require"
	"github.com/zaf/g711"

	"ringside/server/internal/media"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/provider"
	"ringside/server/test/synclist"
	"ringside/server/test/testenv"
	"ringside/server/test/testtrunk"
)

// Test audio is frames of one repeated µ-law byte, which identifies the source.
const (
	repSample     byte = 0x10
	contactSample byte = 0x20
	otherSample   byte = 0x30
	// noticeSample starts each loud frame of the test notice.
	noticeSample byte = 0x80

	noticeLoudFrameCount = 10
)

func (c *testCall) buildPacket(payloadType uint8, sample byte) *rtp.Packet {
	c.frameCount++
	timestamp := uint32(time.Now().UnixMilli() * 8)
	return &rtp.Packet{
		Header:  rtp.Header{Version: 2, PayloadType: payloadType, SSRC: 7, SequenceNumber: c.frameCount, Timestamp: timestamp},
		Payload: bytes.Repeat([]byte{sample}, 160),
	}
}

func (c *testCall) sendRTP(socket *net.UDPConn, payloadType uint8, sample byte) {
	data, err := c.buildPacket(payloadType, sample).Marshal()
	require.NoError(c.t, err)
	_, err = socket.WriteToUDPAddrPort(data, testtrunk.FindRTPAddress(c.trunk.WaitForRequest(sipmessage.INVITE)))
	require.NoError(c.t, err)
}

func startsWith(sample byte) func(*rtp.Packet) bool {
	return func(packet *rtp.Packet) bool { return packet.Payload[0] == sample }
}

// sendRepAudioUntil sends sample from the phone until packets holds expected.
func (c *testCall) sendRepAudioUntil(packets *synclist.List[*rtp.Packet], sample, expected byte) {
	c.t.Helper()
	testenv.WaitUntil(c.t, "the trunk receives the rep's audio", func() bool {
		// A write fails while ICE is connecting.
		_ = c.phone.WriteFrame(media.NewFrame(c.buildPacket(0, sample)))
		return len(packets.Filter(startsWith(expected))) > 0
	})
}

func (c *testCall) relayRepAudio(sample byte) {
	c.t.Helper()
	c.sendRepAudioUntil(&c.trunk.Packets, sample, sample)
}

// sendContactAudioUntil sends sample from the trunk until the rep hears expected.
func (c *testCall) sendContactAudioUntil(payloadType uint8, sample, expected byte) {
	c.t.Helper()
	testenv.WaitUntil(c.t, "the rep receives the contact's audio", func() bool {
		c.sendRTP(c.trunk.RTPSocket, payloadType, sample)
		return slices.Contains(c.heardSamples.GetAll(), expected)
	})
}

func (c *testCall) relayContactAudio(sample byte) {
	c.t.Helper()
	c.sendContactAudioUntil(0, sample, sample)
}

// finishRecording hangs up and returns the distinct non-silent samples of each channel.
func (c *testCall) finishRecording() (samples [2][]byte) {
	c.t.Helper()
	for _, event := range c.events.WaitForItems(c.t, "all parts are reported", c.hangUp().PartCount, hasType(provider.EventPartRecorded)) {
		object, err := c.store.OpenObject(c.t.Context(), provider.BuildPartPath("call/", event.Part.Index))
		require.NoError(c.t, err)
		file, err := io.ReadAll(object)
		require.NoError(c.t, err)
		require.NoError(c.t, object.Close())
		audio, err := wav.Decode(file)
		require.NoError(c.t, err)
		for channel := range samples {
			for _, sample := range audio.Channels[channel] {
				if encoded := g711.EncodeUlawFrame(sample); sample != 0 && !slices.Contains(samples[channel], encoded) {
					samples[channel] = append(samples[channel], encoded)
				}
			}
		}
	}
	return samples
}
