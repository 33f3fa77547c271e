package phraserules

import (
	"strings"

	"ringside/server/internal/provider"
)

const (
	baseGrade       = 25
	discountPenalty = 20
)

var discountPattern = compilePhrases(`discount`, `percent off`, `lower the price`)

// gradeCriteria are in order of importance.
var gradeCriteria = []struct {
	pattern        matcher
	points         int
	praise, advice string
}{
	{
		pattern: openQuestionMatcher{}, points: 30,
		praise: "Your open question keeps them talking.",
		advice: "Ask an open question to find out what’s behind the objection.",
	},
	{
		pattern: compilePhrases(`fair`, `understand`, `understood`, `makes sense`, `i hear`, `of course`, `thanks?`),
		points:  20,
		praise:  "You acknowledged the concern before answering it.",
		advice:  "Acknowledge the concern first, so they feel heard.",
	},
	{
		pattern: compilePhrases(`let's`, `next step`, `(?:can|could|shall) we`, weekdayExpression), points: 15,
		praise: "You moved the deal toward a next step.",
		advice: "Finish by proposing a specific next step.",
	},
}

// GradeResponse scores request.Response by the criteria that it meets.
func GradeResponse(request provider.GradeRequest) provider.Grade {
	response := strings.Join(splitText(request.Response), " ")
	score := baseGrade
	var praise, advice []string
	if containsAffirmedPhrase(response, discountPattern) {
		score -= discountPenalty
		advice = append(advice, "Hold off on a discount until you know what the concern really is.")
	}
	for _, criterion := range gradeCriteria {
		if criterion.pattern.MatchString(response) {
			score += criterion.points
			praise = append(praise, criterion.praise)
		} else {
			advice = append(advice, criterion.advice)
		}
	}
	return provider.Grade{
		Score:          score,
		Feedback:       strings.Join(append(takeFirst(praise, 2), takeFirst(advice, 1)...), " "),
		BetterResponse: suggestedResponses[request.ObjectionType],
	}
}
