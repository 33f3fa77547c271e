package httpapi

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"ringside/server/internal/telemetry"
)

// logRequest logs and measures each request under its route pattern. The URL is
// left out because its query can hold a token or a phone number.
func logRequest(c *gin.Context) {
	startTime := time.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-ID", requestID)
	c.Header("Cache-Control", "no-store")
	ctx := telemetry.AddLogAttribute(c.Request.Context(), "request_id", requestID)
	if callID, err := uuid.Parse(c.Param("callId")); err == nil {
		ctx = telemetry.AddLogAttribute(ctx, "call_id", callID.String())
	}
	c.Request = c.Request.WithContext(ctx)

	c.Next()

	duration := time.Since(startTime)
	route := "unknown"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}
	telemetry.ObserveRequest(route, c.Writer.Status(), duration)
	slog.InfoContext(ctx, "request", "route", route, "status", c.Writer.Status(), "duration_ms", duration.Milliseconds())
}
