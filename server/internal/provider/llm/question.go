package llm

import (
	"context"
	"slices"

	"ringside/server/internal/provider"
)

var answerSchema = newObjectSchema(
	field{"evidenceIndexes", newArraySchema(indexSchema, 5)},
	field{"text", textSchema},
	field{"suggestedQuestions", newArraySchema(textSchema, 2)},
)

// questionInput is the data of the question templates.
type questionInput struct {
	provider.QuestionRequest
	HistoryLines  []string
	EvidenceLines []string
}

// AnswerQuestion implements provider.Analyst. The thread gets up to a quarter
// of the free context and the evidence gets the rest.
func (a *Analyst) AnswerQuestion(ctx context.Context, request provider.QuestionRequest) (provider.Answer, error) {
	input := questionInput{QuestionRequest: request}
	input.HistoryLines = formatHistory(request.History, a.countFreeBytes(buildQuestionPrompt(input))/4)
	lines, isIncluded := formatEvidence(request.Evidence, a.countFreeBytes(buildQuestionPrompt(input)))
	input.EvidenceLines = lines

	var answer provider.Answer
	if err := a.requestReply(ctx, buildQuestionPrompt(input), &answer); err != nil {
		return provider.Answer{}, err
	}
	// An index that the prompt left out is invented, although it would resolve.
	answer.EvidenceIndexes = slices.DeleteFunc(answer.EvidenceIndexes, func(index int) bool {
		return index >= 0 && index < len(isIncluded) && !isIncluded[index]
	})
	return answer, nil
}

func buildQuestionPrompt(input questionInput) prompt {
	return prompt{
		name: "answer", schema: answerSchema,
		system: renderTemplate("question.system", input), user: renderTemplate("question.user", input),
	}
}

// formatHistory returns the latest lines of the thread that fit in maxBytes.
func formatHistory(history []provider.Exchange, maxBytes int) []string {
	var lines []string
	for _, exchange := range slices.Backward(history) {
		lines = append(lines, "COACH: "+escapeText(exchange.Answer), "REP: "+escapeText(exchange.Question))
	}
	lines = lines[:countFittingLines(lines, maxBytes)]
	slices.Reverse(lines)
	return lines
}

// formatEvidence returns the best-ranked evidence that fits in maxBytes, in its
// given order, under a heading for each call. A line's number is its index,
// and isIncluded[i] reports whether evidence[i] is among the lines.
func formatEvidence(evidence []provider.Evidence, maxBytes int) (lines []string, isIncluded []bool) {
	indexes := make([]int, len(evidence))
	headings, segmentLines := make([]string, len(evidence)), make([]string, len(evidence))
	for index, item := range evidence {
		indexes[index] = index
		headings[index] = renderTemplate("question.heading", item)
		segmentLines[index] = formatSegmentLine(index, item.Speaker, renderTemplate("question.evidence", item))
	}
	slices.SortStableFunc(indexes, func(a, b int) int { return evidence[a].Rank - evidence[b].Rank })

	isIncluded, hasHeading := make([]bool, len(evidence)), map[string]bool{}
	for _, index := range indexes {
		byteCount := len(segmentLines[index]) + 1
		if !hasHeading[headings[index]] {
			byteCount += len(headings[index]) + 1
		}
		if byteCount <= maxBytes {
			maxBytes -= byteCount
			isIncluded[index], hasHeading[headings[index]] = true, true
		}
	}

	previousHeading := ""
	for index := range evidence {
		if !isIncluded[index] {
			continue
		}
		if headings[index] != previousHeading {
			previousHeading = headings[index]
			lines = append(lines, previousHeading)
		}
		lines = append(lines, segmentLines[index])
	}
	return lines, isIncluded
}
