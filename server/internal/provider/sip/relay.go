package sip

import (
	"ringside/server/internal/media"
)

// The values of call.audioRoute, which says what each side hears.
const (
	// routeListenOnly sends early media or hold music to the rep, and silence to the trunk.
	routeListenOnly int32 = iota
	routeConversation
	// routeDTMF keeps the rep's audio from interleaving with the events.
	routeDTMF
	// routeNotice sends only the notice to both sides.
	routeNotice
)

// relayRepFrame drops a frame that cannot be sent, as any RTP path may.
func (c *call) relayRepFrame(frame media.Frame) {
	c.recorder.WriteFrame(media.RepChannel, frame)
	switch c.audioRoute.Load() {
	case routeListenOnly:
		// Outgoing packets open a NAT binding for the trunk's early media.
		frame.Payload = media.AppendSilence(nil, len(frame.Payload))
		_ = c.leg.writeAudio(frame)
	case routeConversation:
		_ = c.leg.writeAudio(frame)
	}
}

func (c *call) relayContactFrame(frame media.Frame) {
	c.recorder.WriteFrame(media.ContactChannel, frame)
	if c.audioRoute.Load() != routeNotice {
		c.session.WriteFrame(frame)
	}
}
