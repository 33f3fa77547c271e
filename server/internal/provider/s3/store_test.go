package s3_test

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/provider"
	"ringside/server/internal/provider/s3"
	"ringside/server/test/testbucket"
)

func startStore(t *testing.T, handler http.Handler, timeout time.Duration) *s3.Store {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return testbucket.NewStore(t, server.URL, timeout)
}

func putRandomObject(t *testing.T, store *s3.Store, size int) (content []byte, reader io.ReadSeeker) {
	t.Helper()
	content = make([]byte, size)
	_, _ = rand.NewChaCha8([32]byte{}).Read(content)
	require.NoError(t, store.PutObject(t.Context(), "call/audio.wav", bytes.NewReader(content)))
	reader, err := store.OpenObject(t.Context(), "call/audio.wav")
	require.NoError(t, err)
	return content, reader
}

func TestOpenObjectReturnsStoredContentAcrossBlocks(t *testing.T) {
	expected, reader := putRandomObject(t, startStore(t, testbucket.NewHandler(t), time.Minute), 2_500_000)

	actual, err := io.ReadAll(reader)

	require.NoError(t, err)
	assert.True(t, bytes.Equal(expected, actual))
}

func TestObjectReaderFollowsReadAndSeekContracts(t *testing.T) {
	content, reader := putRandomObject(t, startStore(t, testbucket.NewHandler(t), time.Minute), 100)

	assert.NoError(t, iotest.TestReader(reader, content))
}

func TestObjectReaderRequestsOnlyRangeAfterSeek(t *testing.T) {
	bucket, ranges := testbucket.NewHandler(t), make(chan string, 10)
	store := startStore(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodGet {
			ranges <- request.Header.Get("Range")
		}
		bucket.ServeHTTP(writer, request)
	}), time.Minute)
	_, reader := putRandomObject(t, store, 2_500_000)

	_, err := reader.Seek(2_400_000, io.SeekStart)
	require.NoError(t, err)
	_, err = io.ReadAll(reader)

	require.NoError(t, err)
	require.Len(t, ranges, 1)
	assert.Equal(t, "bytes=2400000-2499999", <-ranges)
}

func TestOpenObjectReportsMissingObject(t *testing.T) {
	_, err := startStore(t, testbucket.NewHandler(t), time.Minute).OpenObject(t.Context(), "missing.wav")

	assert.ErrorIs(t, err, provider.ErrObjectNotFound)
}

func TestDeleteObjectsRemovesEveryPageUnderPrefixOnly(t *testing.T) {
	store := startStore(t, testbucket.NewHandler(t), time.Minute)
	for index := range 1001 {
		require.NoError(t, store.PutObject(t.Context(), fmt.Sprintf("call/%04d", index), strings.NewReader("a")))
	}
	require.NoError(t, store.PutObject(t.Context(), "call2/0000", strings.NewReader("a")))

	require.NoError(t, store.DeleteObjects(t.Context(), "call/"))

	for path, expected := range map[string]error{
		"call/0000":  provider.ErrObjectNotFound,
		"call/1000":  provider.ErrObjectNotFound,
		"call2/0000": nil,
	} {
		_, actual := store.OpenObject(t.Context(), path)
		assert.ErrorIs(t, actual, expected, path)
	}
}

func TestDeleteObjectsRejectsEmptyPrefix(t *testing.T) {
	err := startStore(t, testbucket.NewHandler(t), time.Minute).DeleteObjects(t.Context(), "")

	assert.EqualError(t, err, `prefix "" must end in a slash`)
}

func TestRequestsTimeOutWhenServiceHangs(t *testing.T) {
	store := startStore(t, http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	}), 50*time.Millisecond)

	_, openErr := store.OpenObject(t.Context(), "a")

	require.ErrorIs(t, openErr, context.DeadlineExceeded)
	require.ErrorIs(t, store.PutObject(t.Context(), "a", strings.NewReader("a")), context.DeadlineExceeded)
	require.ErrorIs(t, store.DeleteObjects(t.Context(), "a/"), context.DeadlineExceeded)
}

func TestNewRejectsEndpointWithoutScheme(t *testing.T) {
	_, err := s3.New(s3.Config{Endpoint: "localhost:9000"})

	assert.EqualError(t, err, "S3_ENDPOINT must be an http:// or https:// URL")
}
