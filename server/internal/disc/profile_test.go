package disc

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
)

func TestRoundPercentagesUsesLargestRemainder(t *testing.T) {
	for _, testCase := range []struct{ weights, expected []int }{
		{[]int{1, 1, 1, 0}, []int{34, 33, 33, 0}},
		{[]int{1, 2, 2, 2}, []int{14, 29, 29, 28}},
		{[]int{90, 80, 20, 10}, []int{45, 40, 10, 5}},
		{[]int{-5, 0, 1, 3}, []int{0, 0, 25, 75}},
		{[]int{math.MaxInt, math.MaxInt, 0, 0}, []int{50, 50, 0, 0}},
	} {
		actual, err := roundPercentages(testCase.weights)
		require.NoError(t, err)
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestRoundPercentagesRejectsZeroTotal(t *testing.T) {
	_, err := roundPercentages([]int{0, 0, -1, 0})
	assert.ErrorIs(t, err, errNoWeight)
}

func TestRateConfidenceFollowsCallCount(t *testing.T) {
	for callCount, expected := range map[int]model.DiscConfidence{1: "low", 2: "medium", 3: "medium", 4: "high"} {
		assert.Equal(t, expected, rateConfidence(callCount))
	}
}

func TestFilterPhrasesRejectsSensitiveGuesses(t *testing.T) {
	assert.Empty(t, filterPhrases([]string{
		"She sounds depressed, so go slowly.",
		"Given your ADHD, I'll keep it short.",
		"His accent suggests that he is Indian.",
		"As a Muslim, you will value this.",
		"Probably votes Republican.",
		"At your age, simple is best.",
		"Congratulations on the pregnancy!",
	}))
}

func TestFilterPhrasesKeepsOrdinarySalesLanguage(t *testing.T) {
	expected := []string{"I’ll put the details in writing.", "Where is the pain for your manager?", "Here's the average."}
	assert.Equal(t, expected, filterPhrases(expected))
}
