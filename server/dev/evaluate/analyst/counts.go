package analyst

import (
	"math"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// Result is the output of the evaluation. A ratio of nothing is null.
type Result struct {
	CallCount             int                              `json:"callCount"`
	FailedCallCount       int                              `json:"failedCallCount"`
	ObjectionPrecision    *float64                         `json:"objectionPrecision"`
	ObjectionRecall       *float64                         `json:"objectionRecall"`
	ObjectionsByType      map[model.ObjectionType]Accuracy `json:"objectionsByType"`
	ResolvedCitationShare *float64                         `json:"resolvedCitationShare"`
}

// Accuracy is the result for one objection type.
type Accuracy struct {
	Precision  *float64 `json:"precision"`
	Recall     *float64 `json:"recall"`
	LabelCount int      `json:"labelCount"`
}

type counts struct {
	callCount, failedCallCount           int
	citationCount, resolvedCitationCount int
	labelled, reported, correct          map[model.ObjectionType]int
}

func newCounts() *counts {
	return &counts{
		labelled: map[model.ObjectionType]int{},
		reported: map[model.ObjectionType]int{},
		correct:  map[model.ObjectionType]int{},
	}
}

// addCall counts an objection as correct when its turn and type match a label.
func (c *counts) addCall(call labelledCall, findings provider.Findings) {
	c.callCount++
	unmatchedLabels := map[int]model.ObjectionType{}
	for index, turn := range call.Turns {
		if turn.Objection != "" {
			c.labelled[turn.Objection]++
			unmatchedLabels[index] = turn.Objection
		}
	}
	for _, objection := range findings.Objections {
		c.reported[objection.Type]++
		if label, isFound := unmatchedLabels[objection.SegmentIndex]; isFound && label == objection.Type {
			c.correct[label]++
			delete(unmatchedLabels, objection.SegmentIndex)
		}
		c.addCitation(call, objection.SegmentIndex, model.SpeakerContact)
	}
	for _, items := range [][]provider.CitedText{findings.Landed, findings.Refine, findings.NextSteps} {
		for _, item := range items {
			c.addCitation(call, item.SegmentIndex, "")
		}
	}
	for _, fact := range findings.DealFacts {
		c.addCitation(call, fact.SegmentIndex, "")
	}
	for _, covered := range findings.Coverage {
		c.addCitation(call, covered.SegmentIndex, "")
	}
}

// addCitation accepts either speaker when requiredSpeaker is empty.
func (c *counts) addCitation(call labelledCall, index int, requiredSpeaker model.Speaker) {
	c.citationCount++
	if index >= 0 && index < len(call.Turns) && (requiredSpeaker == "" || call.Turns[index].Speaker == requiredSpeaker) {
		c.resolvedCitationCount++
	}
}

func (c *counts) buildResult() Result {
	byType := map[model.ObjectionType]Accuracy{}
	var labelled, reported, correct int
	for _, objectionType := range model.ObjectionTypes {
		byType[objectionType] = Accuracy{
			Precision:  computeRatio(c.correct[objectionType], c.reported[objectionType]),
			Recall:     computeRatio(c.correct[objectionType], c.labelled[objectionType]),
			LabelCount: c.labelled[objectionType],
		}
		labelled += c.labelled[objectionType]
		reported += c.reported[objectionType]
		correct += c.correct[objectionType]
	}
	return Result{
		CallCount:             c.callCount,
		FailedCallCount:       c.failedCallCount,
		ObjectionPrecision:    computeRatio(correct, reported),
		ObjectionRecall:       computeRatio(correct, labelled),
		ObjectionsByType:      byType,
		ResolvedCitationShare: computeRatio(c.resolvedCitationCount, c.citationCount),
	}
}

func computeRatio(numerator, denominator int) *float64 {
	if denominator == 0 {
		return nil
	}
	return new(math.Round(1000*float64(numerator)/float64(denominator)) / 1000)
}
