package simulated

import (
	"cmp"
	"encoding/json"
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"sync/atomic"
	"time"
)

const (
	modelSlotCount        = 4
	promptTokensPerSecond = 2000
	outputTokensPerSecond = 60
	// bytesPerToken is below the usual four, for the digits and brackets.
	bytesPerToken = 3.5
	// maxItemCount is how many items a reply has in a list that allows more.
	maxItemCount = 4
)

// wordLimits are the most words that the prompts allow in each field's text.
var wordLimits = map[string]int{
	"landed": 20, "refine": 25, "focus": 15, "objections": 30,
	"dealFacts": 15, "summaryBullets": 20, "nextSteps": 15, "followUpDraft": 120,
}

var contactLinePattern = regexp.MustCompile(`\[(\d+)\] CONTACT`)

type replySchema struct {
	Type       string
	Enum       []string
	Items      *replySchema
	MaxItems   int
	Properties map[string]replySchema
}

type completionRequest struct {
	Messages       []struct{ Content string }
	ResponseFormat struct {
		JSONSchema struct{ Schema replySchema } `json:"json_schema"`
	} `json:"response_format"`
}

// ModelServer charges every request for its whole prompt, with no prefix
// cache, and for a reply that uses each field's word limit.
type ModelServer struct {
	slots
	PromptTokens, OutputTokens atomic.Int64
}

// NewModelServer returns a handler of POST /v1/chat/completions.
func NewModelServer() *ModelServer {
	return &ModelServer{slots: slots{occupied: make(chan struct{}, modelSlotCount)}}
}

func (s *ModelServer) ServeHTTP(writer http.ResponseWriter, httpRequest *http.Request) {
	var request completionRequest
	if err := json.NewDecoder(httpRequest.Body).Decode(&request); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	var messages strings.Builder
	for _, message := range request.Messages {
		messages.WriteString(message.Content)
	}
	prompt := messages.String()
	content, _ := json.Marshal(buildValue(request.ResponseFormat.JSONSchema.Schema, findContactIndex(prompt), 0, 0))

	promptTokens, outputTokens := float64(len(prompt))/bytesPerToken, float64(len(content))/bytesPerToken
	s.PromptTokens.Add(int64(promptTokens))
	s.OutputTokens.Add(int64(outputTokens))
	seconds := promptTokens/promptTokensPerSecond + outputTokens/outputTokensPerSecond
	s.chargeTime(httpRequest.Context(), time.Duration(seconds*float64(time.Second)))

	_ = json.NewEncoder(writer).Encode(map[string]any{
		"choices": []any{map[string]any{"finish_reason": "stop", "message": map[string]string{"content": string(content)}}},
		"usage":   map[string]int{"prompt_tokens": int(promptTokens), "completion_tokens": int(outputTokens)},
	})
}

// findContactIndex returns the index of the contact's last segment, which every
// citation of the reply uses.
func findContactIndex(prompt string) int {
	index := 0
	for _, match := range contactLinePattern.FindAllStringSubmatch(prompt, -1) {
		index, _ = strconv.Atoi(match[1])
	}
	return index
}

func buildValue(schema replySchema, integer, wordCount, itemIndex int) any {
	switch {
	case schema.Type == "object":
		object := map[string]any{}
		for name, property := range schema.Properties {
			object[name] = buildValue(property, integer, cmp.Or(wordLimits[name], wordCount), itemIndex)
		}
		return object
	case schema.Type == "array":
		items := make([]any, min(schema.MaxItems, maxItemCount))
		for index := range items {
			items[index] = buildValue(*schema.Items, integer, wordCount, index)
		}
		return items
	case schema.Type == "integer":
		return integer
	case len(schema.Enum) > 0:
		return schema.Enum[itemIndex%len(schema.Enum)]
	default:
		return buildText(wordCount)
	}
}
