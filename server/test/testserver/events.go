package testserver

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
)

const eventTimeout = 60 * time.Second

// EventStream is an open WebSocket of live updates.
type EventStream struct {
	connection *websocket.Conn
	t          testing.TB
}

// OpenEventStream connects and returns once the server delivers events.
func (c *Client) OpenEventStream() *EventStream {
	c.T.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", c.Tokens.AccessToken}}
	connection, response, err := dialer.Dial(strings.Replace(c.Server.URL, "http", "ws", 1)+"/v1/events", nil)
	require.NoError(c.T, err)
	require.NoError(c.T, response.Body.Close())
	c.T.Cleanup(func() { _ = connection.Close() })
	stream := &EventStream{connection: connection, t: c.T}
	stream.WaitForEvent(openapi.EventTypeConnected)
	return stream
}

// ReadEvent returns the next event, or the error that closed the stream.
func (s *EventStream) ReadEvent() (openapi.Event, error) {
	return s.readEventBefore(time.Now().Add(eventTimeout))
}

// WaitForEvent skips events until one of eventType arrives.
func (s *EventStream) WaitForEvent(eventType openapi.EventType) openapi.Event {
	s.t.Helper()
	deadline := time.Now().Add(eventTimeout)
	for {
		event, err := s.readEventBefore(deadline)
		require.NoError(s.t, err, "waiting for event %s", eventType)
		if event.Type == eventType {
			return event
		}
	}
}

func (s *EventStream) readEventBefore(deadline time.Time) (openapi.Event, error) {
	var event openapi.Event
	if err := s.connection.SetReadDeadline(deadline); err != nil {
		return event, err
	}
	err := s.connection.ReadJSON(&event)
	return event, err
}
