package llm

import (
	"fmt"
	"slices"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// mergeFindings adds a window's findings to the earlier ones. Objections, facts
// and coverage accumulate here, so none depends on the model repeating it. The
// other fields already cover the whole call, since the model had the notes.
func mergeFindings(earlier, window provider.Findings) provider.Findings {
	window.Objections = concatUnique(earlier.Objections, window.Objections,
		func(objection provider.CitedObjection) provider.CitedObjection {
			return provider.CitedObjection{Type: objection.Type, SegmentIndex: objection.SegmentIndex}
		})
	window.DealFacts = concatUnique(earlier.DealFacts, window.DealFacts,
		func(fact provider.CitedFact) provider.CitedFact {
			return provider.CitedFact{Kind: fact.Kind, SegmentIndex: fact.SegmentIndex}
		})
	window.Coverage = concatUnique(earlier.Coverage, window.Coverage,
		func(covered provider.CitedElement) model.MethodologyElement { return covered.Element })
	return window
}

// concatUnique keeps the first item of each key.
func concatUnique[Item any, Key comparable](first, second []Item, getKey func(Item) Key) []Item {
	isSeen := map[Key]bool{}
	return slices.DeleteFunc(slices.Concat(first, second), func(item Item) bool {
		isDuplicate := isSeen[getKey(item)]
		isSeen[getKey(item)] = true
		return isDuplicate
	})
}

// formatNotes returns the findings as lines that fit in maxBytes. What the
// model must carry forward comes first; what mergeFindings keeps comes last.
func formatNotes(findings provider.Findings, maxBytes int) []string {
	notes := []string{fmt.Sprintf(
		"questionQuality: %d, commitmentLanguage: %d", findings.QuestionQuality, findings.CommitmentLanguage)}
	addNote := func(label string, segmentIndex int, text string) {
		notes = append(notes, fmt.Sprintf("%s [%d]: %s", escapeText(label), segmentIndex, escapeText(text)))
	}
	for _, bullet := range findings.SummaryBullets {
		notes = append(notes, "summary: "+escapeText(bullet))
	}
	for _, step := range findings.NextSteps {
		addNote("next step", step.SegmentIndex, step.Text)
	}
	for _, item := range findings.Refine {
		addNote("refine", item.SegmentIndex, item.Text)
	}
	for _, item := range findings.Landed {
		addNote("landed", item.SegmentIndex, item.Text)
	}
	for _, covered := range findings.Coverage {
		addNote("covered", covered.SegmentIndex, string(covered.Element))
	}
	for _, fact := range slices.Backward(findings.DealFacts) {
		addNote(string(fact.Kind), fact.SegmentIndex, fact.Text)
	}
	for _, objection := range slices.Backward(findings.Objections) {
		addNote("objection", objection.SegmentIndex, string(objection.Type))
	}
	return notes[:countFittingLines(notes, maxBytes)]
}
