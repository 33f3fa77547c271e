package app

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"ringside/server/internal/calls"
)

const probeTimeout = time.Second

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
	ctx, cancel := context.WithTimeout(request.Context(), probeTimeout)
	defer cancel()
	status := readiness{
		IsDraining:     h.calls.IsDraining(),
		IsPostgreSQLUp: h.dependencies.DB.WithContext(ctx).Exec("SELECT 1").Error == nil,
		IsRedisUp:      h.dependencies.Redis.Ping(ctx).Err() == nil,
	}
	writer.Header().Set("Content-Type", "application/json")
	if status.IsDraining || !status.IsPostgreSQLUp {
		writer.WriteHeader(http.StatusServiceUnavailable)
	}
	// This fails only when the prober has gone.
	_ = json.NewEncoder(writer).Encode(status)
}
