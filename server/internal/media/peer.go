package media

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/pion/rtp"
	"github.com/pion/sdp/v3"
	"github.com/pion/webrtc/v4"

	"ringside/server/internal/provider"
)

// peer is one peer connection of a Session.
type peer struct {
	connection *webrtc.PeerConnection
	track      *webrtc.TrackLocalStaticRTP
	// originID is the session ID of the offer's o= line, which an ICE restart
	// keeps and a new peer connection does not.
	originID uint64
}

func newPeer(api *webrtc.API, originID uint64) (*peer, error) {
	track, err := webrtc.NewTrackLocalStaticRTP(Codec.RTPCodecCapability, "audio", "ringside")
	if err != nil {
		return nil, fmt.Errorf("create track: %w", err)
	}
	connection, err := api.NewPeerConnection(webrtc.Configuration{})
	if err != nil {
		return nil, fmt.Errorf("create peer connection: %w", err)
	}
	if _, err := connection.AddTrack(track); err != nil {
		return nil, errors.Join(fmt.Errorf("add track: %w", err), connection.Close())
	}
	return &peer{connection: connection, track: track, originID: originID}, nil
}

// answerOffer returns an answer that holds every candidate.
func (p *peer) answerOffer(ctx context.Context, offerSDP string) (string, error) {
	offer := webrtc.SessionDescription{Type: webrtc.SDPTypeOffer, SDP: offerSDP}
	if err := p.connection.SetRemoteDescription(offer); err != nil {
		return "", fmt.Errorf("%w: %w", provider.ErrInvalidOffer, err)
	}
	answer, err := p.connection.CreateAnswer(nil)
	if err != nil {
		return "", fmt.Errorf("%w: %w", provider.ErrInvalidOffer, err)
	}
	gathered := webrtc.GatheringCompletePromise(p.connection)
	if err := p.connection.SetLocalDescription(answer); err != nil {
		return "", fmt.Errorf("%w: %w", provider.ErrInvalidOffer, err)
	}
	select {
	case <-gathered:
		return p.connection.LocalDescription().SDP, nil
	case <-ctx.Done():
		return "", ctx.Err()
	}
}

// parseOriginID returns the session ID of an offer of one PCMU audio stream.
func parseOriginID(offerSDP string) (uint64, error) {
	var offer sdp.SessionDescription
	if err := offer.UnmarshalString(offerSDP); err != nil {
		return 0, fmt.Errorf("%w: malformed SDP", provider.ErrInvalidOffer)
	}
	streams := offer.MediaDescriptions
	if len(streams) != 1 || streams[0].MediaName.Media != "audio" || !slices.Contains(streams[0].MediaName.Formats, "0") {
		return 0, fmt.Errorf("%w: expected exactly one audio stream with PCMU", provider.ErrInvalidOffer)
	}
	return offer.Origin.SessionID, nil
}

// ReadFrames passes each frame of track to onFrame until the track ends.
func ReadFrames(track *webrtc.TrackRemote, onFrame func(Frame)) {
	buffer := make([]byte, MaxPacketSize)
	var packet rtp.Packet
	for {
		size, _, err := track.Read(buffer)
		if errors.Is(err, webrtc.ErrCodecNotFound) {
			continue
		}
		if err != nil {
			return
		}
		if packet.Unmarshal(buffer[:size]) == nil {
			onFrame(NewFrame(&packet))
		}
	}
}

// NewFrame returns the frame of packet. The two share the payload.
func NewFrame(packet *rtp.Packet) Frame {
	return Frame{
		SSRC:           packet.SSRC,
		SequenceNumber: packet.SequenceNumber,
		Timestamp:      packet.Timestamp,
		Payload:        packet.Payload,
	}
}
