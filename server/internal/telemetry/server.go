package telemetry

import (
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const readHeaderTimeout = 10 * time.Second

// StartMetricsServer serves /metrics on address, apart from the API's port,
// until the returned server is closed.
func StartMetricsServer(address string) (*http.Server, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, err
	}
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.Handler())
	server := &http.Server{Addr: listener.Addr().String(), Handler: router, ReadHeaderTimeout: readHeaderTimeout}
	go func() { _ = server.Serve(listener) }()
	return server, nil
}
