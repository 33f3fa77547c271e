package llm

import (
	"context"
	"fmt"
	"strings"

	"golang.org/x/sync/errgroup"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// maxWindowBytes is about 25 minutes of speech. A larger window could hold more
// objections and facts than one reply may list.
const maxWindowBytes = 24_000

// analysisInput is the data of the analysis templates.
type analysisInput struct {
	provider.AnalysisRequest
	IsFinal bool
	// Notes hold the findings of the earlier windows.
	Notes []string
	// PreviousLine ends the previous window, so that a reply keeps its question.
	PreviousLine string
	Lines        []string
}

// AnalyseWindow implements provider.Analyst.
func (a *Analyst) AnalyseWindow(
	ctx context.Context, request provider.AnalysisRequest,
) (provider.WindowAnalysis, error) {
	analysis, err := a.analyseRemainder(ctx, request, false)
	if err != nil {
		return provider.WindowAnalysis{}, err
	}
	return provider.WindowAnalysis{Findings: analysis.Findings, EndIndex: len(request.Segments)}, nil
}

// AnalyseCall implements provider.Analyst.
func (a *Analyst) AnalyseCall(ctx context.Context, request provider.AnalysisRequest) (provider.CallAnalysis, error) {
	analysis, err := a.analyseRemainder(ctx, request, true)
	if err != nil {
		return provider.CallAnalysis{}, err
	}
	analysis.ModelVersion = a.config.Model
	return analysis, nil
}

// analyseRemainder reads the segments that follow request.Window, in as many
// windows as the context requires. Each window gets notes of bounded size on
// the ones before it, so a call of any length fits.
func (a *Analyst) analyseRemainder(
	ctx context.Context, request provider.AnalysisRequest, isEndOfCall bool,
) (provider.CallAnalysis, error) {
	findings := request.Window.Findings
	lines, position := formatTranscript(request.Segments, request.Window.EndIndex)
	for {
		input := analysisInput{AnalysisRequest: request, IsFinal: isEndOfCall}
		if position > 0 {
			input.PreviousLine = lines[position-1]
			input.Notes = formatNotes(findings, a.countFreeWindowBytes(input)/2)
		}
		lineCount := countFittingLines(lines[position:], a.countFreeWindowBytes(input))
		if lineCount == 0 && position < len(lines) {
			return provider.CallAnalysis{}, fmt.Errorf("%w: no transcript line fits after the instructions", ErrContextLimit)
		}
		input.Lines = lines[position : position+lineCount]
		position += lineCount
		input.IsFinal = isEndOfCall && position == len(lines)

		analysis, err := a.requestSections(ctx, input)
		if err != nil {
			return provider.CallAnalysis{}, err
		}
		findings = mergeFindings(findings, analysis.Findings)
		if position == len(lines) {
			analysis.Findings = findings
			return analysis, nil
		}
	}
}

// formatTranscript returns the numbered lines, and the position of the first
// line of the segment at startIndex.
func formatTranscript(segments []model.Segment, startIndex int) (lines []string, position int) {
	for index, segment := range segments {
		for _, piece := range splitLine(segment.Text) {
			lines = append(lines, formatSegmentLine(index, segment.Speaker, piece))
		}
		if index < startIndex {
			position = len(lines)
		}
	}
	return lines, position
}

// buildSectionPrompts puts each section's task last, so that the prompts share
// a prefix that the server can cache.
func buildSectionPrompts(input analysisInput) []prompt {
	system, call := renderTemplate("analysis.system", input), renderTemplate("analysis.call", input)
	var prompts []prompt
	for _, section := range listSections(input.Methodology, input.IsFinal) {
		parts := []string{call}
		for _, field := range section.fields {
			parts = append(parts, renderTemplate(field.name, input))
		}
		prompts = append(prompts, prompt{
			name: section.name, system: system, user: strings.Join(parts, "\n\n"), schema: newObjectSchema(section.fields...),
		})
	}
	return prompts
}

// countFreeWindowBytes returns how much text the longest section's prompt
// could still take.
func (a *Analyst) countFreeWindowBytes(input analysisInput) int {
	freeBytes := maxWindowBytes
	for _, p := range buildSectionPrompts(input) {
		freeBytes = min(freeBytes, a.countFreeBytes(p))
	}
	return freeBytes
}

// requestSections fails as a whole when one section fails.
func (a *Analyst) requestSections(ctx context.Context, input analysisInput) (provider.CallAnalysis, error) {
	prompts := buildSectionPrompts(input)
	contents := make([]string, len(prompts))
	group, ctx := errgroup.WithContext(ctx)
	for index, p := range prompts {
		group.Go(func() (err error) {
			contents[index], err = a.requestContent(ctx, p)
			return p.wrapError(err)
		})
	}
	if err := group.Wait(); err != nil {
		return provider.CallAnalysis{}, err
	}
	var analysis provider.CallAnalysis
	for index, p := range prompts {
		if err := decodeReply(contents[index], p.schema, &analysis); err != nil {
			return provider.CallAnalysis{}, p.wrapError(err)
		}
	}
	return analysis, nil
}
