package httpapi

import (
	"context"
	"net/http"

	"github.com/gorilla/websocket"

	"ringside/server/internal/apperror"
	"ringside/server/internal/openapi"
)

// StreamEvents upgrades the request to the WebSocket of live updates.
func (h *Handler) StreamEvents(
	ctx context.Context, _ openapi.StreamEventsRequestObject,
) (openapi.StreamEventsResponseObject, error) {
	principal, request := getPrincipal(ctx), getGinContext(ctx).Request
	if !websocket.IsWebSocketUpgrade(request) {
		return nil, apperror.New(apperror.InvalidInput, "the request must be a WebSocket upgrade")
	}
	return streamedResponse(func(writer http.ResponseWriter) error {
		h.Events.ServeWebSocket(writer, request, principal.UserID, func(ctx context.Context) error {
			return h.Auth.CheckSession(ctx, principal.SessionID)
		})
		return nil
	}), nil
}
