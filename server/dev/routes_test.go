package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func sendPreflight(origin string) http.Header {
	request, response := httptest.NewRequest(http.MethodOptions, "/v1/calls", nil), httptest.NewRecorder()
	request.Header.Set("Origin", origin)
	allowPreviewOrigin(http.NotFoundHandler()).ServeHTTP(response, request)
	return response.Header()
}

func TestPreflightAllowsLoopbackOrigin(t *testing.T) {
	assert.Equal(t, "http://localhost:5173", sendPreflight("http://localhost:5173").Get("Access-Control-Allow-Origin"))
}

func TestPreflightAllowsNoOtherOrigin(t *testing.T) {
	assert.Empty(t, sendPreflight("http://localhost.example.com").Get("Access-Control-Allow-Origin"))
}
