// Package questions measures the production question detection on labelled utterances.
package questions

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"slices"
	"strings"

	"ringside/server/internal/scoring"
)

const (
	labelOpen   = "open"
	labelClosed = "closed"
	labelNone   = "none"
)

type utterance struct {
	Text  string `json:"text"`
	Label string `json:"label"`
}

// Result holds F1 scores over utterances, as written and again without
// punctuation and case.
type Result struct {
	UtteranceCount             int     `json:"utteranceCount"`
	QuestionF1                 float64 `json:"questionF1"`
	OpenQuestionF1             float64 `json:"openQuestionF1"`
	UnpunctuatedQuestionF1     float64 `json:"unpunctuatedQuestionF1"`
	UnpunctuatedOpenQuestionF1 float64 `json:"unpunctuatedOpenQuestionF1"`
}

// Evaluate reads one {"text", "label"} object per line from path.
func Evaluate(_ context.Context, path string) (Result, error) {
	utterances, err := readUtterances(path)
	if err != nil {
		return Result{}, err
	}
	result := Result{UtteranceCount: len(utterances)}
	result.QuestionF1, result.OpenQuestionF1 = measureF1(utterances)
	for index := range utterances {
		utterances[index].Text = strings.Join(scoring.SplitWords(utterances[index].Text), " ")
	}
	result.UnpunctuatedQuestionF1, result.UnpunctuatedOpenQuestionF1 = measureF1(utterances)
	return result, nil
}

func readUtterances(path string) ([]utterance, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	var utterances []utterance
	for decoder := json.NewDecoder(file); decoder.More(); {
		var next utterance
		if err := decoder.Decode(&next); err != nil {
			return nil, fmt.Errorf("%s: utterance %d: %w", path, len(utterances)+1, err)
		}
		if !slices.Contains([]string{labelOpen, labelClosed, labelNone}, next.Label) {
			return nil, fmt.Errorf("%s: utterance %d: label %q, expected open, closed or none",
				path, len(utterances)+1, next.Label)
		}
		utterances = append(utterances, next)
	}
	if len(utterances) == 0 {
		return nil, fmt.Errorf("%s has no utterances", path)
	}
	return utterances, nil
}

func measureF1(utterances []utterance) (questionF1, openQuestionF1 float64) {
	var anyQuestion, openQuestion predictionCounts
	for _, utterance := range utterances {
		detected := scoring.CountQuestions(utterance.Text)
		anyQuestion.addPrediction(utterance.Label != labelNone, detected.Total() > 0)
		openQuestion.addPrediction(utterance.Label == labelOpen, detected.Open > 0)
	}
	return anyQuestion.computeF1(), openQuestion.computeF1()
}

type predictionCounts struct {
	truePositiveCount, errorCount int
}

func (c *predictionCounts) addPrediction(expected, actual bool) {
	if expected != actual {
		c.errorCount++
	} else if actual {
		c.truePositiveCount++
	}
}

func (c *predictionCounts) computeF1() float64 {
	return float64(2*c.truePositiveCount) / float64(max(2*c.truePositiveCount+c.errorCount, 1))
}
