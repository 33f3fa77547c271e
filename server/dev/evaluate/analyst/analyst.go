// Package analyst measures the language model at ANALYST_URL on labelled calls.
package analyst

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"ringside/server/dev/evaluate/jsonfile"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/provider/llm"
)

// labelledCall is an element of the file's array.
type labelledCall struct {
	Name        string            `json:"name"`
	Methodology model.Methodology `json:"methodology"`
	Turns       []turn            `json:"turns"`
}

type turn struct {
	Speaker model.Speaker `json:"speaker"`
	Text    string        `json:"text"`
	// Objection is empty for a turn without one.
	Objection model.ObjectionType `json:"objection"`
}

// Evaluate analyses the calls in the file at path with the production adapter.
func Evaluate(ctx context.Context, path string) (Result, error) {
	calls, err := readCalls(path)
	if err != nil {
		return Result{}, err
	}
	config, err := env.ParseAs[llm.Config]()
	if err != nil {
		return Result{}, err
	}
	analyst, err := llm.NewAnalyst(config)
	if err != nil {
		return Result{}, err
	}
	return evaluateCalls(ctx, analyst, calls)
}

func readCalls(path string) ([]labelledCall, error) {
	calls, err := jsonfile.Read[[]labelledCall](path)
	if err != nil {
		return nil, err
	}
	if len(calls) == 0 {
		return nil, fmt.Errorf("%s holds no calls", path)
	}
	for _, call := range calls {
		if len(call.Methodology.Elements()) == 0 {
			return nil, fmt.Errorf("call %q has the unknown methodology %q", call.Name, call.Methodology)
		}
	}
	return calls, nil
}

// evaluateCalls counts the objections of a failed call as missed.
func evaluateCalls(ctx context.Context, analyst provider.Analyst, calls []labelledCall) (Result, error) {
	counts := newCounts()
	var lastError error
	for _, call := range calls {
		request := provider.AnalysisRequest{Methodology: call.Methodology, RepName: "Maya Chen"}
		for _, turn := range call.Turns {
			request.Segments = append(request.Segments, model.Segment{Speaker: turn.Speaker, Text: turn.Text})
		}
		analysis, err := analyst.AnalyseCall(ctx, request)
		if ctx.Err() != nil {
			return Result{}, ctx.Err()
		}
		if err != nil {
			slog.Warn("analysis failed", "call", call.Name, "error", err)
			counts.failedCallCount++
			lastError = err
		}
		counts.addCall(call, analysis.Findings)
	}
	if counts.failedCallCount == len(calls) {
		return Result{}, fmt.Errorf("every analysis failed: %w", lastError)
	}
	return counts.buildResult(), nil
}
