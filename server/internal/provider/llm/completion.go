package llm

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"
)

const (
	temperature      = 0.2
	maxResponseBytes = 1 << 20
)

// Errors of a reply that must not be used.
var (
	ErrMalformedReply = errors.New("malformed reply")
	ErrTruncatedReply = errors.New("truncated reply")
	ErrContextLimit   = errors.New("context limit exceeded")
)

// reasoningPattern matches a <think> block anywhere, and one before the JSON
// whose opening tag the chat template has put in the prompt.
var reasoningPattern = regexp.MustCompile(`(?s)<think>.*?</think>|^\s*[^{\s].*?</think>`)

// prompt is one request to the model.
type prompt struct {
	// name identifies the schema to the server, and the request in an error.
	name   string
	system string
	user   string
	schema schema
}

type completionResponse struct {
	Choices []struct {
		FinishReason string `json:"finish_reason"`
		Message      struct {
			Content string `json:"content"`
		} `json:"message"`
	} `json:"choices"`
	Usage usage `json:"usage"`
}

// wrapError names the request. No error of this package quotes a prompt or a
// response, because they hold transcript text.
func (p prompt) wrapError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("language model request %q: %w", p.name, err)
}

// requestReply sends p and decodes the model's JSON reply into reply.
func (a *Analyst) requestReply(ctx context.Context, p prompt, reply any) error {
	content, err := a.requestContent(ctx, p)
	if err != nil {
		return p.wrapError(err)
	}
	return p.wrapError(decodeReply(content, p.schema, reply))
}

func (a *Analyst) requestContent(ctx context.Context, p prompt) (string, error) {
	if a.countFreeBytes(p) < 0 {
		return "", fmt.Errorf("%w: the prompt does not fit ANALYST_CONTEXT_TOKENS", ErrContextLimit)
	}
	response, err := a.postCompletion(ctx, p)
	if err != nil {
		return "", err
	}
	if len(response.Choices) == 0 {
		return "", fmt.Errorf("%w: no choices", ErrMalformedReply)
	}
	if err := a.checkUsage(p, response.Usage); err != nil {
		return "", err
	}
	choice := response.Choices[0]
	if choice.FinishReason == "length" {
		return "", fmt.Errorf("%w: ANALYST_MAX_OUTPUT_TOKENS is %d", ErrTruncatedReply, a.config.MaxOutputTokens)
	}
	return choice.Message.Content, nil
}

func (a *Analyst) postCompletion(ctx context.Context, p prompt) (completionResponse, error) {
	var completion completionResponse
	body, err := json.Marshal(map[string]any{
		"model":       a.config.Model,
		"messages":    []map[string]string{{"role": "system", "content": p.system}, {"role": "user", "content": p.user}},
		"max_tokens":  a.config.MaxOutputTokens,
		"temperature": temperature,
		"response_format": map[string]any{
			"type":        "json_schema",
			"json_schema": map[string]any{"name": p.name, "strict": true, "schema": p.schema},
		},
	})
	if err != nil {
		return completion, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, a.endpoint, bytes.NewReader(body))
	if err != nil {
		return completion, err
	}
	request.Header.Set("Content-Type", "application/json")
	if a.config.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+a.config.APIKey)
	}
	response, err := a.client.Do(request)
	if err != nil {
		return completion, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return completion, fmt.Errorf("HTTP status %d", response.StatusCode)
	}
	responseBody, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return completion, err
	}
	if json.Unmarshal(responseBody, &completion) != nil {
		return completion, fmt.Errorf("%w: the body is not a chat completion", ErrMalformedReply)
	}
	return completion, nil
}

func decodeReply(content string, replySchema schema, reply any) error {
	content = reasoningPattern.ReplaceAllString(content, "")
	if strings.Contains(content, "think>") {
		return fmt.Errorf("%w: unbalanced <think> tag", ErrMalformedReply)
	}
	var value any
	if json.Unmarshal([]byte(content), &value) != nil {
		return fmt.Errorf("%w: the content is not JSON", ErrMalformedReply)
	}
	if !replySchema.isComplete(value) || json.Unmarshal([]byte(content), reply) != nil {
		return fmt.Errorf("%w: a field is missing or has the wrong type", ErrMalformedReply)
	}
	return nil
}
