package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
)

// Response is a response that has been read in full.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireError fails the test unless the response is an error with the code.
func (r *Response) RequireError(expectedCode openapi.ErrorCode) openapi.Error {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "response body: %s", r.Body)
	var actual openapi.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	require.Equal(r.t, expectedCode, actual.Code, actual.Message)
	return actual
}

// Decode returns the JSON body of a successful response.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	relativeRequest := request.Clone(request.Context())
	relativeRequest.URL.Scheme, relativeRequest.URL.Host = "", ""
	route, _, err := router.FindRoute(relativeRequest)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   strings.HasPrefix(response.Header.Get("Content-Type"), "audio/"),
		},
	})
}
