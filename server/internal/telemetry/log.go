// Package telemetry holds the server's log handler and Prometheus metrics.
package telemetry

import (
	"context"
	"log/slog"
	"slices"
)

type attributesKey struct{}

// AddLogAttribute returns a context whose log records carry the attribute.
func AddLogAttribute(ctx context.Context, key, value string) context.Context {
	attributes, _ := ctx.Value(attributesKey{}).([]slog.Attr)
	return context.WithValue(ctx, attributesKey{}, append(slices.Clip(attributes), slog.String(key, value)))
}

// ContextHandler adds the attributes of AddLogAttribute to each record.
type ContextHandler struct {
	slog.Handler
}

// Handle implements slog.Handler.
func (h ContextHandler) Handle(ctx context.Context, record slog.Record) error {
	attributes, _ := ctx.Value(attributesKey{}).([]slog.Attr)
	record.AddAttrs(attributes...)
	return h.Handler.Handle(ctx, record)
}
