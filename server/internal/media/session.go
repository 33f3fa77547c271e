package media

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"time"

	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"
)

// ErrSessionClosed reports an offer to a Session that has been closed.
var ErrSessionClosed = errors.New("media session is closed")

// Session is the WebRTC audio connection to the rep's phone. It outlives a
// change of network and a restart of the app.
type Session struct {
	api     *webrtc.API
	onFrame func(Frame)
	peer    atomic.Pointer[peer]
	// stateChanged holds a signal when the connection state may have changed.
	stateChanged chan struct{}
	// peerClosed holds a signal when the phone may have closed its peer connection.
	peerClosed chan struct{}

	negotiationMutex sync.Mutex
	isClosed         bool

	writeMutex sync.Mutex
	sequencer  *Sequencer
}

// NewSession returns a session that passes the rep's audio to onFrame, which
// must not block. The session holds no resources until AnswerOffer succeeds.
func (e *Engine) NewSession(onFrame func(Frame)) *Session {
	return &Session{
		api: e.api, onFrame: onFrame, sequencer: NewSequencer(),
		stateChanged: make(chan struct{}, 1), peerClosed: make(chan struct{}, 1),
	}
}

// AnswerOffer answers the first offer, an ICE restart, or the offer of a peer
// connection that replaces the current one. An unusable offer yields
// provider.ErrInvalidOffer.
func (s *Session) AnswerOffer(ctx context.Context, offerSDP string) (string, error) {
	originID, err := parseOriginID(offerSDP)
	if err != nil {
		return "", err
	}
	s.negotiationMutex.Lock()
	defer s.negotiationMutex.Unlock()
	if s.isClosed {
		return "", ErrSessionClosed
	}
	if current := s.peer.Load(); current != nil && current.originID == originID {
		return current.answerOffer(ctx, offerSDP)
	}
	return s.replacePeer(ctx, originID, offerSDP)
}

func (s *Session) replacePeer(ctx context.Context, originID uint64, offerSDP string) (string, error) {
	replacement, err := newPeer(s.api, originID)
	if err != nil {
		return "", err
	}
	replacement.connection.OnTrack(func(track *webrtc.TrackRemote, _ *webrtc.RTPReceiver) {
		ReadFrames(track, s.onFrame)
	})
	replacement.connection.OnConnectionStateChange(s.handleStateChange)
	answerSDP, err := replacement.answerOffer(ctx, offerSDP)
	if err != nil {
		return "", errors.Join(err, replacement.connection.Close())
	}
	if previous := s.peer.Swap(replacement); previous != nil {
		// The close alert fails when the previous network is gone.
		_ = previous.connection.Close()
	}
	return answerSDP, nil
}

// WriteFrame sends frame to the rep. As on any RTP path, a frame that cannot be
// delivered is dropped.
func (s *Session) WriteFrame(frame Frame) {
	current := s.peer.Load()
	if current == nil {
		return
	}
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	if header, ok := s.sequencer.BuildHeader(frame, time.Now()); ok {
		_ = current.track.WriteRTP(&rtp.Packet{Header: header, Payload: frame.Payload})
	}
}

// Close ends the session.
func (s *Session) Close() {
	s.negotiationMutex.Lock()
	defer s.negotiationMutex.Unlock()
	s.isClosed = true
	if current := s.peer.Swap(nil); current != nil {
		// The close alert fails when the phone is gone.
		_ = current.connection.Close()
	}
}
