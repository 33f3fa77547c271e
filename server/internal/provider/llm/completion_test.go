package llm

import (
	"context"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/provider"
)

var gradeRequest = provider.GradeRequest{Objection: "Too expensive.", Response: "Compared with what?"}

func TestUnusableReplyReturnsError(t *testing.T) {
	valid := validContents["grade"]
	for name, testCase := range map[string]struct {
		body     string
		expected error
	}{
		"body is not JSON":       {"<html>", ErrMalformedReply},
		"error with status 200":  {`{"error":"overloaded"}`, ErrMalformedReply},
		"content is prose":       {encodeCompletion("Well done!", "stop", 0), ErrMalformedReply},
		"field is missing":       {encodeCompletion(`{"score":80}`, "stop", 0), ErrMalformedReply},
		"field has wrong type":   {encodeCompletion(`{"feedback":"","score":"A","betterResponse":""}`, "stop", 0), ErrMalformedReply},
		"reasoning is unclosed":  {encodeCompletion(`{"feedback":"<think>Hm","score":1,"betterResponse":""}`, "stop", 0), ErrMalformedReply},
		"output limit reached":   {encodeCompletion(valid, "length", 0), ErrTruncatedReply},
		"prompt was truncated":   {encodeCompletion(valid, "stop", 100), ErrContextLimit},
		"prompt exceeds context": {encodeCompletion(valid, "stop", 4097), ErrContextLimit},
	} {
		t.Run(name, func(t *testing.T) {
			analyst, _ := startModelServer(t, func(recordedRequest) string { return testCase.body })
			_, err := analyst.GradeResponse(t.Context(), gradeRequest)
			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestReasoningIsRemovedFromReply(t *testing.T) {
	for _, content := range []string{
		"<think>Maybe {\"score\":1}?</think>\n" + validContents["grade"],
		"The rep did well.\n</think>\n" + validContents["grade"],
		`{"feedback":"<think>Hm.</think>Good.","score":80,"betterResponse":"Compared with what?"}`,
	} {
		analyst, _ := startModelServer(t, func(recordedRequest) string { return encodeCompletion(content, "stop", 0) })

		actual, err := analyst.GradeResponse(t.Context(), gradeRequest)

		require.NoError(t, err)
		assert.Equal(t, provider.Grade{Score: 80, Feedback: "Good.", BetterResponse: "Compared with what?"}, actual)
	}
}

func TestErrorStatusIsReportedWithoutResponseBody(t *testing.T) {
	analyst := newTestAnalyst(t, func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, "cannot process: Too expensive.", http.StatusServiceUnavailable)
	})

	_, err := analyst.GradeResponse(t.Context(), gradeRequest)

	assert.EqualError(t, err, `language model request "grade": HTTP status 503`)
}

func TestUnansweredRequestTimesOut(t *testing.T) {
	analyst := newTestAnalyst(t, func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	})
	analyst.client.Timeout = 10 * time.Millisecond

	_, err := analyst.GradeResponse(t.Context(), gradeRequest)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func recordGradeSchema(t *testing.T) string {
	analyst, requests := startModelServer(t, replyWithValidContent)
	_, err := analyst.GradeResponse(t.Context(), gradeRequest)
	require.NoError(t, err)
	return string((*requests)[0].ResponseFormat.JSONSchema.Schema)
}

func TestSchemaRequiresEachFieldAndAllowsNoOther(t *testing.T) {
	assert.JSONEq(t, `{"type":"object","properties":{"feedback":{"type":"string"},`+
		`"score":{"type":"integer","minimum":0,"maximum":100},"betterResponse":{"type":"string"}},`+
		`"required":["feedback","score","betterResponse"],"additionalProperties":false}`, recordGradeSchema(t))
}

func TestSchemaKeepsFieldOrder(t *testing.T) {
	assert.Regexp(t, `"feedback":.*"score":.*"betterResponse":`, recordGradeSchema(t))
}

func TestNewAnalystRejectsContextWithoutRoomForPrompt(t *testing.T) {
	_, err := NewAnalyst(Config{URL: "http://127.0.0.1/v1", ContextTokens: 2048, MaxOutputTokens: 768, Timeout: time.Second})

	assert.ErrorContains(t, err, "ANALYST_CONTEXT_TOKENS (2048)")
}
