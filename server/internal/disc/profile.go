package disc

import (
	"errors"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
	"ringside/server/internal/provider"
)

const (
	maxPhraseCount  = 4
	maxPhraseLength = 160
	// maxWeight keeps the arithmetic on untrusted weights from overflowing.
	maxWeight = 1_000_000
)

var errNoWeight = errors.New("the DISC estimate has no positive weight")

// buildProfile validates the Analyst's estimate.
func buildProfile(estimate provider.DiscEstimate, callIDs []uuid.UUID) (model.DiscProfile, error) {
	percentages, err := roundPercentages([]int{estimate.D, estimate.I, estimate.S, estimate.C})
	if err != nil {
		return model.DiscProfile{}, err
	}
	return model.DiscProfile{
		D: percentages[0], I: percentages[1], S: percentages[2], C: percentages[3],
		PrimaryType:    model.DiscTypes[slices.Index(percentages, slices.Max(percentages))],
		Confidence:     rateConfidence(len(callIDs)),
		Phrases:        filterPhrases(estimate.Phrases),
		BasedOnCallIDs: callIDs,
	}, nil
}

// roundPercentages scales weights to a sum of 100 by largest remainder. A tie
// goes to the earlier weight.
func roundPercentages(weights []int) ([]int, error) {
	clamped, total := make([]int, len(weights)), 0
	for index, weight := range weights {
		clamped[index] = min(max(weight, 0), maxWeight)
		total += clamped[index]
	}
	if total == 0 {
		return nil, errNoWeight
	}
	percentages, remainders := make([]int, len(weights)), make([]int, len(weights))
	unassigned := 100
	for index, weight := range clamped {
		percentages[index], remainders[index] = weight*100/total, weight*100%total
		unassigned -= percentages[index]
	}
	for range unassigned {
		index := slices.Index(remainders, slices.Max(remainders))
		percentages[index]++
		remainders[index] = -1
	}
	return percentages, nil
}

func rateConfidence(callCount int) model.DiscConfidence {
	switch {
	case callCount >= 4:
		return model.ConfidenceHigh
	case callCount >= 2:
		return model.ConfidenceMedium
	default:
		return model.ConfidenceLow
	}
}

// filterPhrases drops empty, repeated, overlong and sensitive phrases.
func filterPhrases(phrases []string) []string {
	accepted := []string{}
	for _, phrase := range phrases {
		phrase = plaintext.CollapseSpace(strings.ReplaceAll(phrase, "\x00", ""))
		isUsable := phrase != "" && utf8.RuneCountInString(phrase) <= maxPhraseLength
		if isUsable && !isSensitive(phrase) && !slices.Contains(accepted, phrase) {
			accepted = append(accepted, phrase)
		}
	}
	return accepted[:min(len(accepted), maxPhraseCount)]
}
