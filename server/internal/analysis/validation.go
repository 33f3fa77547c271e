package analysis

import (
	"cmp"
	"errors"
	"slices"

	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
	"ringside/server/internal/provider"
	"ringside/server/internal/scoring"
)

const (
	maxFeedbackItemCount  = 3
	maxSummaryBulletCount = 8
	maxFindingCount       = 40
	maxItemLength         = 600
	maxFollowUpLength     = 10_000
	maxModelVersionLength = 200
)

// ErrIncompleteAnalysis reports output without a focus, a summary or a follow-up.
var ErrIncompleteAnalysis = errors.New("the analysis lacks its focus, summary or follow-up draft")

// Result holds the rows of an analysed call.
type Result struct {
	Analysis   model.Analysis
	Scorecard  model.Scorecard
	Objections []model.Objection
	DealFacts  []model.DealFact
	Coverage   []model.MethodologyCoverage
}

// ValidateAnalysis turns the Analyst's untrusted output into rows. Quotes and
// timestamps come from segments, and an item whose citation does not resolve is
// dropped.
func ValidateAnalysis(call model.Call, segments []model.Segment, output provider.CallAnalysis) (Result, error) {
	resolver := citationResolver{call: call, segments: segments}
	analysis := model.Analysis{
		CallID:         call.ID,
		Focus:          plaintext.Clean(output.Focus, maxItemLength),
		Landed:         resolver.resolveItems(output.Landed),
		Refine:         resolver.resolveItems(output.Refine),
		NextSteps:      []model.NextStep{},
		SummaryBullets: cleanBullets(output.SummaryBullets),
		FollowUpDraft:  plaintext.Clean(output.FollowUpDraft, maxFollowUpLength),
		ModelVersion:   plaintext.Clean(output.ModelVersion, maxModelVersionLength),
	}
	if analysis.Focus == "" || analysis.FollowUpDraft == "" || len(analysis.SummaryBullets) == 0 {
		return Result{}, ErrIncompleteAnalysis
	}
	for _, step := range resolver.resolveItems(output.NextSteps) {
		analysis.NextSteps = append(analysis.NextSteps, model.NextStep{Text: step.Text, StartMs: step.StartMs})
	}
	scorecard := scoring.BuildScorecard(segments, output.QuestionQuality, output.CommitmentLanguage)
	scorecard.CallID = call.ID
	return Result{
		Analysis:   analysis,
		Scorecard:  scorecard,
		Objections: resolver.resolveObjections(output.Objections),
		DealFacts:  resolver.resolveFacts(output.DealFacts),
		Coverage:   resolver.resolveCoverage(output.Coverage),
	}, nil
}

type citationResolver struct {
	call     model.Call
	segments []model.Segment
}

func (r citationResolver) findSegment(index int) (model.Segment, bool) {
	if index < 0 || index >= len(r.segments) {
		return model.Segment{}, false
	}
	return r.segments[index], true
}

func (r citationResolver) resolveItems(cited []provider.CitedText) []model.FeedbackItem {
	items := []model.FeedbackItem{}
	for _, candidate := range cited {
		segment, isFound := r.findSegment(candidate.SegmentIndex)
		item := model.FeedbackItem{Text: plaintext.Clean(candidate.Text, maxItemLength), StartMs: segment.StartMs}
		if isFound && item.Text != "" && !slices.Contains(items, item) {
			items = append(items, item)
		}
	}
	return takeFirst(items, maxFeedbackItemCount)
}

func (r citationResolver) resolveObjections(cited []provider.CitedObjection) []model.Objection {
	var objections []model.Objection
	for _, candidate := range cited {
		segment, isFound := r.findSegment(candidate.SegmentIndex)
		objection := model.Objection{
			CallID: r.call.ID, Type: candidate.Type, Quote: segment.Text, StartMs: segment.StartMs,
			SuggestedResponse: plaintext.Clean(candidate.SuggestedResponse, maxItemLength),
		}
		if !slices.Contains(model.ObjectionTypes, objection.Type) {
			objection.Type = model.ObjectionOther
		}
		isDuplicate := slices.ContainsFunc(objections, func(other model.Objection) bool {
			return other.Type == objection.Type && other.StartMs == objection.StartMs
		})
		if isFound && segment.Speaker == model.SpeakerContact && objection.SuggestedResponse != "" && !isDuplicate {
			objections = append(objections, objection)
		}
	}
	return takeFirst(objections, maxFindingCount)
}

func (r citationResolver) resolveFacts(cited []provider.CitedFact) []model.DealFact {
	var facts []model.DealFact
	for _, candidate := range cited {
		segment, isFound := r.findSegment(candidate.SegmentIndex)
		fact := model.DealFact{
			CallID: r.call.ID, Kind: candidate.Kind, Text: plaintext.Clean(candidate.Text, maxItemLength), StartMs: segment.StartMs,
		}
		if isFound && fact.Text != "" && slices.Contains(model.DealFactKinds, fact.Kind) && !slices.Contains(facts, fact) {
			facts = append(facts, fact)
		}
	}
	return takeFirst(facts, maxFindingCount)
}

// resolveCoverage keeps the first citation of each element of the call's methodology.
func (r citationResolver) resolveCoverage(cited []provider.CitedElement) []model.MethodologyCoverage {
	cited = slices.SortedFunc(slices.Values(cited), func(a, b provider.CitedElement) int {
		return cmp.Compare(a.SegmentIndex, b.SegmentIndex)
	})
	var coverage []model.MethodologyCoverage
	for _, element := range r.call.Methodology.Elements() {
		for _, candidate := range cited {
			if segment, isFound := r.findSegment(candidate.SegmentIndex); isFound && candidate.Element == element {
				coverage = append(coverage, model.MethodologyCoverage{CallID: r.call.ID, Element: element, StartMs: segment.StartMs})
				break
			}
		}
	}
	return coverage
}

func cleanBullets(bullets []string) []string {
	var cleaned []string
	for _, bullet := range bullets {
		if text := plaintext.Clean(bullet, maxItemLength); text != "" {
			cleaned = append(cleaned, text)
		}
	}
	return takeFirst(cleaned, maxSummaryBulletCount)
}

func takeFirst[T any](items []T, maxCount int) []T {
	return items[:min(len(items), maxCount)]
}
