// Package testbucket is an S3 service in memory for tests.
package testbucket

import (
	"net/http"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/provider/s3"
)

// Name is the name of the service's only bucket.
const Name = "recordings"

// NewHandler returns a service with an empty bucket. It accepts any credentials.
func NewHandler(t testing.TB) http.Handler {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(Name))
	return gofakes3.New(backend).Server()
}

// NewStore returns the production adapter for the service at endpoint.
func NewStore(t testing.TB, endpoint string, timeout time.Duration) *s3.Store {
	t.Helper()
	store, err := s3.New(s3.Config{
		Endpoint: endpoint, Region: "us-east-1", Bucket: Name,
		AccessKeyID: "key", SecretAccessKey: "secret", Timeout: timeout,
	})
	require.NoError(t, err)
	return store
}
