package realtime

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"ringside/server/internal/apperror"
)

const (
	// BearerSubprotocol precedes the access token in Sec-WebSocket-Protocol.
	BearerSubprotocol = "bearer"
	// CloseUnauthorized is the close code for a revoked sign-in.
	CloseUnauthorized = 4401

	heartbeatInterval = 20 * time.Second
	writeTimeout      = 10 * time.Second
	maxIncomingBytes  = 512
)

var upgrader = websocket.Upgrader{
	Subprotocols: []string{BearerSubprotocol},
	// The token authenticates the request. No cookie does, so any origin is safe.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ServeWebSocket streams the user's events until either side closes. It calls
// checkSession before each message, and closes when that fails.
func (h *Hub) ServeWebSocket(
	writer http.ResponseWriter, request *http.Request, userID uuid.UUID, checkSession func(context.Context) error,
) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the response.
	}
	defer connection.Close()
	events, unsubscribe := h.Subscribe(userID)
	defer unsubscribe()
	go func() {
		discardIncomingMessages(connection)
		unsubscribe()
	}()
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()

	for event, isOpen := (Event{Type: Connected}), true; isOpen; {
		_ = connection.SetWriteDeadline(time.Now().Add(writeTimeout))
		if err := checkSession(request.Context()); err != nil {
			_ = connection.WriteMessage(websocket.CloseMessage, websocket.FormatCloseMessage(getCloseCode(err), ""))
			return
		}
		if connection.WriteJSON(event) != nil {
			return
		}
		select {
		case event, isOpen = <-events:
		case <-heartbeat.C:
			event = Event{Type: Heartbeat}
		}
	}
}

func getCloseCode(sessionError error) int {
	if apperror.HasCode(sessionError, apperror.Unauthorized) {
		return CloseUnauthorized
	}
	return websocket.CloseTryAgainLater
}

// discardIncomingMessages returns when the connection closes.
func discardIncomingMessages(connection *websocket.Conn) {
	connection.SetReadLimit(maxIncomingBytes)
	for {
		if _, _, err := connection.NextReader(); err != nil {
			return
		}
	}
}
