package fake

import (
	"context"

	"ringside/server/dev/fake/phraserules"
	"ringside/server/internal/provider"
)

// AnalystFailureSentence makes AnalyseCall fail for a transcript that contains it.
const AnalystFailureSentence = "This call cannot be analysed."

// Analyst derives its output from its input by the rules of package phraserules.
type Analyst struct {
	Behavior
}

// AnalyseWindow implements provider.Analyst.
func (a *Analyst) AnalyseWindow(
	ctx context.Context, request provider.AnalysisRequest,
) (provider.WindowAnalysis, error) {
	if err := a.simulateRequest(ctx); err != nil {
		return provider.WindowAnalysis{}, err
	}
	return phraserules.AnalyseWindow(request), nil
}

// AnalyseCall implements provider.Analyst.
func (a *Analyst) AnalyseCall(ctx context.Context, request provider.AnalysisRequest) (provider.CallAnalysis, error) {
	if err := a.simulateRequest(ctx); err != nil {
		return provider.CallAnalysis{}, err
	}
	if phraserules.ContainsSentence(request.Segments, AnalystFailureSentence) {
		return provider.CallAnalysis{}, ErrFailed
	}
	analysis := phraserules.AnalyseCall(request)
	analysis.ModelVersion = "fake-phrase-rules"
	return analysis, nil
}

// AnswerQuestion implements provider.Analyst.
func (a *Analyst) AnswerQuestion(ctx context.Context, request provider.QuestionRequest) (provider.Answer, error) {
	if err := a.simulateRequest(ctx); err != nil {
		return provider.Answer{}, err
	}
	return phraserules.AnswerQuestion(request), nil
}

// BuildDiscProfile implements provider.Analyst.
func (a *Analyst) BuildDiscProfile(ctx context.Context, request provider.DiscRequest) (provider.DiscEstimate, error) {
	if err := a.simulateRequest(ctx); err != nil {
		return provider.DiscEstimate{}, err
	}
	return phraserules.EstimateDisc(request), nil
}

// GradeResponse implements provider.Analyst.
func (a *Analyst) GradeResponse(ctx context.Context, request provider.GradeRequest) (provider.Grade, error) {
	if err := a.simulateRequest(ctx); err != nil {
		return provider.Grade{}, err
	}
	return phraserules.GradeResponse(request), nil
}
