package media

import (
	"context"
	"time"

	"github.com/pion/webrtc/v4"
)

func (s *Session) handleStateChange(state webrtc.PeerConnectionState) {
	sendSignal(s.stateChanged)
	if state == webrtc.PeerConnectionStateClosed {
		sendSignal(s.peerClosed)
	}
}

func sendSignal(signals chan<- struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}

func (s *Session) hasState(state webrtc.PeerConnectionState) bool {
	current := s.peer.Load()
	// The second load excludes a peer connection that its replacement has just closed.
	return current != nil && current.connection.ConnectionState() == state && current == s.peer.Load()
}

// WaitUntilConnected returns nil once audio can flow, or the error of ctx.
// Only one goroutine at a time may call it or WaitUntilLost.
func (s *Session) WaitUntilConnected(ctx context.Context) error {
	return s.waitForState(ctx, true)
}

// WaitUntilLost returns nil once the session has been disconnected for timeout
// without interruption, or the error of ctx.
func (s *Session) WaitUntilLost(ctx context.Context, timeout time.Duration) error {
	for {
		if err := s.waitForState(ctx, false); err != nil {
			return err
		}
		reconnectCtx, cancel := context.WithTimeout(ctx, timeout)
		isReconnected := s.WaitUntilConnected(reconnectCtx) == nil
		cancel()
		if !isReconnected {
			return ctx.Err()
		}
	}
}

// WaitUntilClosedByPhone returns nil once the phone has closed its peer connection
// with a DTLS alert and offered no other within timeout, or the error of ctx. A
// phone that loses its network, or whose app is killed, sends no alert.
func (s *Session) WaitUntilClosedByPhone(ctx context.Context, timeout time.Duration) error {
	for {
		select {
		case <-s.peerClosed:
		case <-ctx.Done():
			return ctx.Err()
		}
		if err := Sleep(ctx, timeout); err != nil || s.hasState(webrtc.PeerConnectionStateClosed) {
			return err
		}
	}
}

func (s *Session) waitForState(ctx context.Context, isConnected bool) error {
	for s.hasState(webrtc.PeerConnectionStateConnected) != isConnected {
		select {
		case <-s.stateChanged:
		case <-ctx.Done():
			return ctx.Err()
		}
	}
	return nil
}
