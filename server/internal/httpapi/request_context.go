package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"ringside/server/internal/auth"
	"ringside/server/internal/openapi"
)

type principalKey struct{}

// getPrincipal panics in a public operation, which has no principal.
func getPrincipal(ctx context.Context) auth.Principal {
	return ctx.Value(principalKey{}).(auth.Principal)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getPrincipal(ctx).UserID
}

func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

func getClientIP(ctx context.Context) string {
	return getGinContext(ctx).ClientIP()
}

// detachContext gives handlers a copy of the Gin context. Gin reuses the
// original for the next request while a driver's goroutine may still read it.
func detachContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
