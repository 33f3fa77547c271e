package testserver

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
)

// Each request has its own connection, so no idle one delays the shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Client calls the API and validates each response against openapi.yaml.
type Client struct {
	// User and Tokens are zero for an anonymous client.
	User   openapi.User
	Tokens openapi.TokenPair
	Server *Server
	T      testing.TB
}

// NewClient returns an anonymous client.
func (s *Server) NewClient() *Client {
	return &Client{Server: s, T: s.t}
}

// BindTest returns a copy of the client that reports failures to the subtest t.
func (c *Client) BindTest(t testing.TB) *Client {
	bound := *c
	bound.Server, bound.T = c.Server.BindTest(t), t
	return &bound
}

// UseInstance returns a copy of the client that calls another instance.
func (c *Client) UseInstance(server *Server) *Client {
	other := *c
	other.Server = server
	return &other
}

// Get sends a GET request. The path follows /v1 and may hold format verbs.
func (c *Client) Get(path string, arguments ...any) *Response {
	c.T.Helper()
	return c.SendJSON(http.MethodGet, fmt.Sprintf(path, arguments...), nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string, arguments ...any) *Response {
	c.T.Helper()
	return c.SendJSON(http.MethodDelete, fmt.Sprintf(path, arguments...), nil)
}

// Post sends body, which may be nil, as JSON.
func (c *Client) Post(body any, path string, arguments ...any) *Response {
	c.T.Helper()
	return c.SendJSON(http.MethodPost, fmt.Sprintf(path, arguments...), body)
}

// Put sends body as JSON.
func (c *Client) Put(body any, path string, arguments ...any) *Response {
	c.T.Helper()
	return c.SendJSON(http.MethodPut, fmt.Sprintf(path, arguments...), body)
}

// Patch sends body as JSON.
func (c *Client) Patch(body any, path string, arguments ...any) *Response {
	c.T.Helper()
	return c.SendJSON(http.MethodPatch, fmt.Sprintf(path, arguments...), body)
}

// SendJSON sends a request with body, which may be nil, encoded as JSON.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.T.Helper()
	if body == nil {
		return c.SendRequest(method, path, nil, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.T, err)
	return c.SendRequest(method, path, http.Header{"Content-Type": {"application/json"}}, encoded)
}

// SendRequest sends a request with the given headers and raw body.
func (c *Client) SendRequest(method, path string, header http.Header, body []byte) *Response {
	c.T.Helper()
	request, err := http.NewRequestWithContext(c.T.Context(), method, c.Server.URL+"/v1"+path, bytes.NewReader(body))
	require.NoError(c.T, err)
	if header != nil {
		request.Header = header.Clone()
	}
	if c.Tokens.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.Tokens.AccessToken)
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(c.T, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.T, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: c.T}
	require.NoError(c.T, validateResponse(request, response), "%s %s does not match openapi.yaml", method, path)
	return response
}
