// Package softphone is a WebRTC client on loopback that takes the role of the
// rep's phone in tests and benchmarks.
package softphone

import (
	"errors"
	"net"

	"github.com/pion/ice/v4"
	"github.com/pion/interceptor"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"

	"ringside/server/internal/media"
)

// Phone is one peer connection with one PCMU track in each direction.
type Phone struct {
	connection *webrtc.PeerConnection
	track      *webrtc.TrackLocalStaticRTP
}

// New returns a phone that uses only network and passes the audio that it
// receives to onFrame.
func New(network webrtc.NetworkType, onFrame func(media.Frame)) (*Phone, error) {
	var settings webrtc.SettingEngine
	settings.SetNetworkTypes([]webrtc.NetworkType{network})
	settings.SetIncludeLoopbackCandidate(true)
	settings.SetIPFilter(net.IP.IsLoopback)
	settings.SetICEMulticastDNSMode(ice.MulticastDNSModeDisabled)
	codecs := &webrtc.MediaEngine{}
	if err := codecs.RegisterCodec(media.Codec, webrtc.RTPCodecTypeAudio); err != nil {
		return nil, err
	}
	track, err := webrtc.NewTrackLocalStaticRTP(media.Codec.RTPCodecCapability, "audio", "softphone")
	if err != nil {
		return nil, err
	}
	connection, err := webrtc.NewAPI(
		webrtc.WithSettingEngine(settings),
		webrtc.WithMediaEngine(codecs),
		webrtc.WithInterceptorRegistry(&interceptor.Registry{}),
	).NewPeerConnection(webrtc.Configuration{})
	if err != nil {
		return nil, err
	}
	if _, err := connection.AddTrack(track); err != nil {
		return nil, errors.Join(err, connection.Close())
	}
	connection.OnTrack(func(track *webrtc.TrackRemote, _ *webrtc.RTPReceiver) {
		media.ReadFrames(track, onFrame)
	})
	return &Phone{connection: connection, track: track}, nil
}

// CreateOffer returns an offer. Each offer after the first restarts ICE.
func (p *Phone) CreateOffer() (string, error) {
	offer, err := p.connection.CreateOffer(&webrtc.OfferOptions{ICERestart: p.connection.LocalDescription() != nil})
	if err != nil {
		return "", err
	}
	gathered := webrtc.GatheringCompletePromise(p.connection)
	if err := p.connection.SetLocalDescription(offer); err != nil {
		return "", err
	}
	<-gathered
	return p.connection.LocalDescription().SDP, nil
}

// AcceptAnswer applies the answer to the last offer.
func (p *Phone) AcceptAnswer(answerSDP string) error {
	return p.connection.SetRemoteDescription(webrtc.SessionDescription{Type: webrtc.SDPTypeAnswer, SDP: answerSDP})
}

// WriteFrame sends frame with its own sequence number and timestamp.
func (p *Phone) WriteFrame(frame media.Frame) error {
	return p.track.WriteRTP(BuildPacket(frame))
}

// BuildPacket returns the PCMU packet of frame.
func BuildPacket(frame media.Frame) *rtp.Packet {
	header := rtp.Header{Version: 2, SSRC: frame.SSRC, SequenceNumber: frame.SequenceNumber, Timestamp: frame.Timestamp}
	return &rtp.Packet{Header: header, Payload: frame.Payload}
}

// Disconnect stops all traffic without telling the server, as a killed app does.
func (p *Phone) Disconnect() error {
	return p.connection.GetSenders()[0].Transport().ICETransport().Stop()
}

// Close closes the peer connection and tells the server, as the app's hang-up does.
func (p *Phone) Close() error {
	return p.connection.Close()
}
