// Package llm implements provider.Analyst on a language model server that
// speaks the chat completions protocol.
package llm

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"ringside/server/internal/provider"
)

// minPromptTokens fits the instructions, the notes and some transcript.
const minPromptTokens = 3072

// Config holds the settings of the language model server.
type Config struct {
	// URL is the base address of the API, with or without the final /v1.
	URL    string `env:"ANALYST_URL,notEmpty"`
	Model  string `env:"ANALYST_MODEL,notEmpty"`
	APIKey string `env:"ANALYST_API_KEY"`
	// ContextTokens is the context of one request, prompt and reply together.
	ContextTokens int `env:"ANALYST_CONTEXT_TOKENS" envDefault:"4096"`
	// MaxOutputTokens limits one reply, with its reasoning.
	MaxOutputTokens int `env:"ANALYST_MAX_OUTPUT_TOKENS" envDefault:"768"`
	// Timeout limits one request.
	Timeout time.Duration `env:"ANALYST_TIMEOUT" envDefault:"2m"`
}

// Analyst implements provider.Analyst.
type Analyst struct {
	config   Config
	endpoint string
	client   *http.Client
}

// NewAnalyst returns an Analyst, or an error that names the invalid setting.
func NewAnalyst(config Config) (*Analyst, error) {
	endpoint, err := provider.BuildEndpointURL(config.URL, "/chat/completions")
	if err != nil {
		return nil, fmt.Errorf("ANALYST_URL %w", err)
	}
	if config.MaxOutputTokens <= 0 || config.Timeout <= 0 {
		return nil, errors.New("ANALYST_MAX_OUTPUT_TOKENS and ANALYST_TIMEOUT must be positive")
	}
	if config.ContextTokens-config.MaxOutputTokens < minPromptTokens {
		return nil, fmt.Errorf("ANALYST_CONTEXT_TOKENS (%d) must exceed ANALYST_MAX_OUTPUT_TOKENS (%d) by %d or more",
			config.ContextTokens, config.MaxOutputTokens, minPromptTokens)
	}
	return &Analyst{
		config:   config,
		endpoint: endpoint,
		client:   &http.Client{Timeout: config.Timeout},
	}, nil
}
