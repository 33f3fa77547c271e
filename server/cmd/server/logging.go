package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"

	"github.com/redis/go-redis/v9"

	"ringside/server/internal/telemetry"
)

// setUpLogging makes the log one JSON object per line on standard output.
func setUpLogging(level slog.Level) {
	handler := slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: level})
	slog.SetDefault(slog.New(telemetry.ContextHandler{Handler: handler}))
	redis.SetLogger(redisLogger{})
}

// redisLogger uses the debug level, because each caller of Redis logs the
// failure again with its own context.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}
