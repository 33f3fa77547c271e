package app

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"ringside/server/internal/calls"
)

const (
	databaseProbeTimeout = time.Second
	// redisProbeTimeout is short, so that a prober with a timeout of 1 s still gets
	// its response while Redis is down.
	redisProbeTimeout = 250 * time.Millisecond
)

func serveHealth(writer http.ResponseWriter, _ *http.Request) {
	writer.WriteHeader(http.StatusOK)
}

type readiness struct {
	IsDraining     bool `json:"isDraining"`
	IsPostgreSQLUp bool `json:"isPostgresqlUp"`
	IsRedisUp      bool `json:"isRedisUp"`
}

// readinessHandler reports Redis without depending on it: an instance serves
// most requests without Redis, and all instances lose it together.
type readinessHandler struct {
	dependencies Dependencies
	calls        *calls.Service
}

func (h readinessHandler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	status := readiness{
		IsDraining:     h.calls.IsDraining(),
		IsPostgreSQLUp: h.isPostgreSQLUp(request.Context()),
		IsRedisUp:      h.isRedisUp(request.Context()),
	}
	writer.Header().Set("Content-Type", "application/json")
	if status.IsDraining || !status.IsPostgreSQLUp {
		writer.WriteHeader(http.StatusServiceUnavailable)
	}
	// This fails only when the prober has gone.
	_ = json.NewEncoder(writer).Encode(status)
}

func (h readinessHandler) isPostgreSQLUp(ctx context.Context) bool {
	ctx, cancel := context.WithTimeout(ctx, databaseProbeTimeout)
	defer cancel()
	return h.dependencies.DB.WithContext(ctx).Exec("SELECT 1").Error == nil
}

func (h readinessHandler) isRedisUp(ctx context.Context) bool {
	ctx, cancel := context.WithTimeout(ctx, redisProbeTimeout)
	defer cancel()
	return h.dependencies.Redis.Ping(ctx).Err() == nil
}
