package llm

import (
	"fmt"
	"unicode/utf8"
)

const (
	// bytesPerToken is deliberately low: English text takes about four.
	bytesPerToken = 3
	// maxCharactersPerToken is more than a tokenizer reaches on these prompts.
	maxCharactersPerToken = 6
	// chatTemplateTokens covers the role markers that the server adds.
	chatTemplateTokens = 48
)

type usage struct {
	PromptTokens     int `json:"prompt_tokens"`
	CompletionTokens int `json:"completion_tokens"`
}

// countFreeBytes returns how much text p could still take.
func (a *Analyst) countFreeBytes(p prompt) int {
	promptTokens := a.config.ContextTokens - a.config.MaxOutputTokens - chatTemplateTokens
	return promptTokens*bytesPerToken - len(p.system) - len(p.user)
}

// checkUsage detects a server that has silently dropped part of p.
func (a *Analyst) checkUsage(p prompt, reported usage) error {
	if total := reported.PromptTokens + reported.CompletionTokens; total > a.config.ContextTokens {
		return fmt.Errorf("%w: the request took %d tokens and ANALYST_CONTEXT_TOKENS is %d",
			ErrContextLimit, total, a.config.ContextTokens)
	}
	characterCount := utf8.RuneCountInString(p.system) + utf8.RuneCountInString(p.user)
	if reported.PromptTokens > 0 && reported.PromptTokens*maxCharactersPerToken < characterCount {
		return fmt.Errorf("%w: the server read %d tokens of %d characters, so its context is below ANALYST_CONTEXT_TOKENS",
			ErrContextLimit, reported.PromptTokens, characterCount)
	}
	return nil
}

// countFittingLines returns how many leading lines fit in maxBytes, each with
// its line break.
func countFittingLines(lines []string, maxBytes int) int {
	for index, line := range lines {
		maxBytes -= len(line) + 1
		if maxBytes < 0 {
			return index
		}
	}
	return len(lines)
}
