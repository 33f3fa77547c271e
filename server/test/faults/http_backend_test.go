package faults

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"ringside/server/dev/fake"
	"ringside/server/test/synclist"
)

// httpBackend is an HTTP server that a test can make fail or hang.
type httpBackend struct {
	t       *testing.T
	url     string
	handler http.Handler
	failure atomic.Value

	// failedRequests holds the failure of each request that has met one.
	failedRequests     synclist.List[fake.Failure]
	servedRequestCount atomic.Int64
}

func startHTTPBackend(t *testing.T, handler http.Handler) *httpBackend {
	backend := &httpBackend{t: t, handler: handler}
	server := httptest.NewServer(backend)
	t.Cleanup(server.Close)
	backend.url = server.URL
	return backend
}

// setFailure takes fake.FailureNone, fake.FailureError or fake.FailureTimeout.
func (b *httpBackend) setFailure(failure fake.Failure) {
	b.failure.Store(failure)
}

func (b *httpBackend) waitForFailedRequest(failure fake.Failure) {
	b.t.Helper()
	b.failedRequests.WaitForItems(b.t, "a request meets "+string(failure), 1, func(actual fake.Failure) bool { return actual == failure })
}

func (b *httpBackend) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	switch b.failure.Load() {
	case fake.FailureError:
		b.failedRequests.Add(fake.FailureError)
		writer.WriteHeader(http.StatusInternalServerError)
	case fake.FailureTimeout:
		b.failedRequests.Add(fake.FailureTimeout)
		// net/http notices that the client has gone only once the body is read.
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	default:
		b.servedRequestCount.Add(1)
		b.handler.ServeHTTP(writer, request)
	}
}
