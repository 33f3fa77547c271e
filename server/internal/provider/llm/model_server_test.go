package llm

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// recordedRequest is a chat completion request as the server received it.
type recordedRequest struct {
	Messages []struct {
		Content string `json:"content"`
	} `json:"messages"`
	ResponseFormat struct {
		JSONSchema struct {
			Name   string          `json:"name"`
			Schema json.RawMessage `json:"schema"`
		} `json:"json_schema"`
	} `json:"response_format"`
}

func (r recordedRequest) getName() string       { return r.ResponseFormat.JSONSchema.Name }
func (r recordedRequest) getUserPrompt() string { return r.Messages[1].Content }

var validContents = map[string]string{
	"feedback":     `{"landed":[{"segmentIndex":0,"text":"Good opening."}],"refine":[],"focus":"Ask more."}`,
	"assessment":   `{"objections":[],"coverage":[],"questionQuality":70,"commitmentLanguage":60}`,
	"deal":         `{"dealFacts":[],"summaryBullets":["A short call."]}`,
	"follow_up":    `{"nextSteps":[],"followUpDraft":"Hi Dana,"}`,
	"answer":       `{"evidenceIndexes":[1],"text":"Eighteen thousand.","suggestedQuestions":["Who signs?"]}`,
	"disc_profile": `{"d":10,"i":20,"s":30,"c":40,"phrases":["Here is the data."]}`,
	"grade":        `{"feedback":"Good.","score":80,"betterResponse":"Compared with what?"}`,
}

func encodeCompletion(content, finishReason string, promptTokens int) string {
	body, _ := json.Marshal(map[string]any{
		"choices": []any{map[string]any{
			"finish_reason": finishReason,
			"message":       map[string]string{"content": content, "reasoning_content": "Private reasoning."},
		}},
		"usage": map[string]int{"prompt_tokens": promptTokens},
	})
	return string(body)
}

func replyWithValidContent(request recordedRequest) string {
	return encodeCompletion(validContents[request.getName()], "stop", 0)
}

func newTestAnalyst(t *testing.T, handler http.HandlerFunc) *Analyst {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	analyst, err := NewAnalyst(Config{
		URL: server.URL + "/v1", Model: "test-model", APIKey: "test-key",
		ContextTokens: 4096, MaxOutputTokens: 768, Timeout: time.Minute,
	})
	require.NoError(t, err)
	return analyst
}

// startModelServer returns an Analyst with a 4,096-token context, and the
// requests that it sends.
func startModelServer(t *testing.T, buildBody func(recordedRequest) string) (*Analyst, *[]recordedRequest) {
	var mutex sync.Mutex
	var requests []recordedRequest
	analyst := newTestAnalyst(t, func(writer http.ResponseWriter, httpRequest *http.Request) {
		var request recordedRequest
		if json.NewDecoder(httpRequest.Body).Decode(&request) != nil {
			return // The client has canceled the request.
		}
		assert.Equal(t, "/v1/chat/completions", httpRequest.URL.Path)
		assert.Equal(t, "Bearer test-key", httpRequest.Header.Get("Authorization"))
		mutex.Lock()
		requests = append(requests, request)
		mutex.Unlock()
		_, _ = writer.Write([]byte(buildBody(request)))
	})
	return analyst, &requests
}
