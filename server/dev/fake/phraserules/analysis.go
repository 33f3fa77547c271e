package phraserules

import (
	"fmt"
	"slices"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const (
	maxItemCount        = 3
	maxSummaryFactCount = 4
)

var hedgePattern = compilePhrases(`maybe`, `sometime`, `no pressure`, `i guess`, `let me know`, `if you want`)

// call is a transcript and what the rules found in it.
type call struct {
	commitments
	request     provider.AnalysisRequest
	contactName string
	sentences   []sentence
	questions   []sentence
	objections  []provider.CitedObjection
	facts       []provider.CitedFact
	coverage    []provider.CitedElement
}

func readCall(request provider.AnalysisRequest) call {
	sentences := splitSentences(request.Segments)
	return call{
		commitments: findCommitments(sentences),
		request:     request,
		contactName: getFirstName(request.ContactName, "the contact"),
		sentences:   sentences,
		questions:   filterSentences(sentences, model.SpeakerRep, openQuestionMatcher{}),
		objections:  findObjections(sentences),
		facts:       findDealFacts(sentences),
		coverage:    findCoverage(sentences, request.Methodology),
	}
}

// AnalyseWindow returns the findings in request.Segments.
func AnalyseWindow(request provider.AnalysisRequest) provider.WindowAnalysis {
	return provider.WindowAnalysis{Findings: readCall(request).collectFindings(), EndIndex: len(request.Segments)}
}

// AnalyseCall reads all of request.Segments, since rules have no context limit.
func AnalyseCall(request provider.AnalysisRequest) provider.CallAnalysis {
	c := readCall(request)
	return provider.CallAnalysis{Findings: c.collectFindings(), Focus: c.chooseFocus(), FollowUpDraft: c.draftFollowUp()}
}

func (c call) collectFindings() provider.Findings {
	if len(c.sentences) == 0 {
		return provider.Findings{}
	}
	return provider.Findings{
		Landed:             takeFirst(c.listLanded(), maxItemCount),
		Refine:             takeFirst(c.listRefinements(), maxItemCount),
		NextSteps:          c.listNextSteps(),
		Objections:         c.objections,
		DealFacts:          c.facts,
		Coverage:           c.coverage,
		SummaryBullets:     c.listSummaryBullets(),
		QuestionQuality:    min(92, 35+6*min(len(c.questions), 6)+4*len(c.facts)),
		CommitmentLanguage: c.scoreCommitment(),
	}
}

func (c call) scoreCommitment() int {
	score := 40 + 10*len(c.promises) - 6*min(len(filterSentences(c.sentences, model.SpeakerRep, hedgePattern)), 4)
	if c.meeting != nil {
		score += 28
	}
	return score
}

func (c call) listSummaryBullets() []string {
	var bullets []string
	for _, fact := range c.facts {
		if fact.Kind != model.FactCompetitor || len(c.facts) <= maxSummaryFactCount {
			bullets = append(bullets, fact.Text)
		}
	}
	if len(bullets) == 0 {
		bullets = append(bullets, "No budget, timeline or decision maker came up.")
	}
	bullets = slices.Compact(bullets)
	if len(c.objections) > 0 {
		bullets = append(bullets, "The main concern was "+objectionTopics[c.objections[0].Type]+".")
	}
	if c.meeting != nil {
		return append(bullets, "The next meeting is planned for "+c.meeting.Text+".")
	}
	return append(bullets, "No date was set for the next call.")
}

func (c call) getLastIndex() int {
	return c.sentences[len(c.sentences)-1].segmentIndex
}

func citeText(segmentIndex int, format string, arguments ...any) provider.CitedText {
	return provider.CitedText{Text: fmt.Sprintf(format, arguments...), SegmentIndex: segmentIndex}
}
