package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"ringside/server/internal/auth"
	"ringside/server/internal/realtime"
)

// requireSignIn authenticates every operation that openapi.yaml does not mark
// as public with an empty security list.
func (t operationTable) requireSignIn(authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		if security := t.getRoute(c).Operation.Security; security != nil && len(*security) == 0 {
			return
		}
		principal, err := authService.AuthenticateToken(c.Request.Context(), getAccessToken(c.Request))
		if err != nil {
			writeError(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), principalKey{}, principal))
	}
}

func getAccessToken(request *http.Request) string {
	if protocols := websocket.Subprotocols(request); len(protocols) == 2 && protocols[0] == realtime.BearerSubprotocol {
		return protocols[1]
	}
	return strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
}
