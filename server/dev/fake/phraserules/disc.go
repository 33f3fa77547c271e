package phraserules

import (
	"regexp"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

var discPatterns = map[model.DiscType]*regexp.Regexp{
	model.DiscDominance: compilePhrases(
		`bottom line`, `results?`, `quick(?:ly)?`, `fast`, `the point`, `decide`, `i (?:want|need)`, `just tell me`),
	model.DiscInfluence: compilePhrases(`love`, `excit\w+`, `great`, `amazing`, `awesome`, `fun`, `fantastic`, `story`),
	model.DiscSteadiness: compilePhrases(
		`team`, `comfortable`, `support`, `everyone`, `rush`, `training`, `disrupt\w*`, `together`, `worr\w+`),
	model.DiscConscientiousness: compilePhrases(
		`data`, `numbers?`, `details?`, `exactly`, `percent`, `compar\w+`, `proof`, `breakdown`, `return`, `in writing`,
		`thousand`, `hours`),
}

var discPhrases = map[model.DiscType][]string{
	model.DiscDominance: {
		"Here’s the bottom line.", "You have two options, and it’s your call.", "What result do you need by when?",
	},
	model.DiscInfluence: {
		"Picture the day this goes live.", "Let me tell you how another team did it.", "Who else would love this?",
	},
	model.DiscSteadiness: {
		"We’ll take this one step at a time.", "How would this feel for your team?", "I’ll be with you after launch too.",
	},
	model.DiscConscientiousness: {
		"Here’s the data behind that number.", "What would you need to verify first?", "I’ll put the details in writing.",
	},
}

// EstimateDisc weighs each type by the contact's sentences that use its words.
func EstimateDisc(request provider.DiscRequest) provider.DiscEstimate {
	var sentences []sentence
	for _, transcript := range request.Transcripts {
		sentences = append(sentences, splitSentences(transcript)...)
	}
	weights := map[model.DiscType]int{}
	primaryType := model.DiscDominance
	for _, discType := range model.DiscTypes {
		weights[discType] = 1 + len(filterSentences(sentences, model.SpeakerContact, discPatterns[discType]))
		if weights[discType] > weights[primaryType] {
			primaryType = discType
		}
	}
	return provider.DiscEstimate{
		D: weights[model.DiscDominance], I: weights[model.DiscInfluence],
		S: weights[model.DiscSteadiness], C: weights[model.DiscConscientiousness],
		Phrases: discPhrases[primaryType],
	}
}
