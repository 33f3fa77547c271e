package phraserules

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

var methodologyAdvice = map[model.Methodology]string{
	model.MethodologyChallenger: "I’d lead with something they don’t know about their own business, put it in their " +
		"numbers, and then recommend the next step.",
	model.MethodologySpin: "I’d stay with the problem longer. Ask what it costs and who it affects, then let them " +
		"say what fixing it would be worth.",
	model.MethodologyMeddic: "I’d pin down three things: the number that proves success, who owns the budget, and " +
		"each step to a signature.",
	model.MethodologyGeneral: "I’d ask one open question, say back what I heard, and close on a next step with a date.",
}

var discAdvice = map[model.DiscType]string{
	model.DiscDominance:         "This contact wants results, so keep it short.",
	model.DiscInfluence:         "This contact responds to stories, so bring one.",
	model.DiscSteadiness:        "This contact values a safe pace, so don’t push.",
	model.DiscConscientiousness: "This contact decides on evidence, so bring the numbers.",
}

// AnswerQuestion quotes the evidence that matches request.Question. In Coach
// mode it adds advice.
func AnswerQuestion(request provider.QuestionRequest) provider.Answer {
	if !request.IsMemoryMode {
		return giveAdvice(request)
	}
	answer := provider.Answer{SuggestedQuestions: suggestQuestions(request.Question)}
	var reports []string
	for _, cited := range findCitations(request) {
		reports = append(reports, reportCitation(request, cited))
		answer.EvidenceIndexes = append(answer.EvidenceIndexes, cited.evidenceIndex)
	}
	answer.Text = cmp.Or(strings.Join(reports, " "), "I couldn’t find that in your calls.")
	return answer
}

func giveAdvice(request provider.QuestionRequest) provider.Answer {
	answer := provider.Answer{SuggestedQuestions: []string{"How would you handle price?", "What should I ask next?"}}
	asked, _ := findTopic(request.Question)
	objectionType := asked.objectionType

	var paragraphs []string
	if cited, isFound := chooseCoachingCitation(request); isFound {
		paragraphs = append(paragraphs, reportCitation(request, cited))
		answer.EvidenceIndexes = []int{cited.evidenceIndex}
		objectionType = cmp.Or(objectionType, request.Evidence[cited.evidenceIndex].ObjectionType)
	}
	advice := methodologyAdvice[request.Methodology]
	if objectionType != "" {
		advice = fmt.Sprintf("I wouldn’t argue about %s. I’d acknowledge it and find out what’s behind it: “%s”",
			objectionTopics[objectionType], suggestedResponses[objectionType])
	}
	paragraphs = append(paragraphs, strings.TrimSpace(advice+" "+discAdvice[request.DiscType]))
	answer.Text = strings.Join(paragraphs, "\n\n")
	return answer
}

// chooseCoachingCitation prefers the selected segment, then a match for the
// question, then an objection.
func chooseCoachingCitation(request provider.QuestionRequest) (citation, bool) {
	if index := slices.IndexFunc(request.Evidence, func(e provider.Evidence) bool { return e.IsSelected }); index >= 0 {
		return citation{evidenceIndex: index, text: request.Evidence[index].Text}, true
	}
	citations := findCitations(request)
	if _, hasTopic := findTopic(request.Question); len(citations) == 0 && !hasTopic {
		citations = selectCitations(request.Evidence, sentencePattern, hasObjection)
	}
	if len(citations) == 0 {
		return citation{}, false
	}
	return citations[0], true
}

func reportCitation(request provider.QuestionRequest, cited citation) string {
	evidence := request.Evidence[cited.evidenceIndex]
	speaker := getFirstName(evidence.ContactName, "the contact")
	if evidence.Speaker == model.SpeakerRep {
		speaker = "you"
	}
	day := "On " + evidence.CallStartedAt.Format("January 2") + ","
	if evidence.CallStartedAt.Format(time.DateOnly) == request.Now.Format(time.DateOnly) {
		day = "Today"
	}
	return fmt.Sprintf("%s %s said: %s", day, speaker, quoteSentence(cited.text))
}

func suggestQuestions(question string) []string {
	var suggestions []string
	for _, candidate := range topics {
		if candidate.suggestion != "" && !candidate.question.MatchString(question) {
			suggestions = append(suggestions, candidate.suggestion)
		}
	}
	return takeFirst(suggestions, 2)
}
