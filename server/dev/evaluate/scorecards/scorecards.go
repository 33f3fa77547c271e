// Package scorecards scores a file of transcripts with the production rules.
package scorecards

import (
	"context"

	"ringside/server/dev/evaluate/jsonfile"
	"ringside/server/internal/model"
	"ringside/server/internal/scoring"
)

type scorecardCase struct {
	Name               string          `json:"name"`
	Segments           []model.Segment `json:"segments"`
	QuestionQuality    int             `json:"questionQuality"`
	CommitmentLanguage int             `json:"commitmentLanguage"`
}

// Result holds name, state and outcome and, for a ready call, each metric under
// its key and its band under the key followed by "Band".
type Result map[string]any

// Evaluate returns one Result for each case of the JSON array at path, in order.
func Evaluate(_ context.Context, path string) ([]Result, error) {
	cases, err := jsonfile.Read[[]scorecardCase](path)
	if err != nil {
		return nil, err
	}
	results := make([]Result, len(cases))
	for index, testCase := range cases {
		results[index] = scoreCase(testCase)
	}
	return results, nil
}

func scoreCase(testCase scorecardCase) Result {
	result := Result{"name": testCase.Name, "state": "too_short", "outcome": nil}
	switch scoring.ClassifyTranscript(testCase.Segments) {
	case scoring.Voicemail:
		result["outcome"] = "voicemail"
	case scoring.Scorable:
		result["state"] = "ready"
		scorecard := scoring.BuildScorecard(testCase.Segments, testCase.QuestionQuality, testCase.CommitmentLanguage)
		for _, metric := range scoring.RateScorecard(scorecard, measureDurationSec(testCase.Segments)) {
			result[string(metric.Key)] = metric.Value
			result[string(metric.Key)+"Band"] = metric.Band
		}
	}
	return result
}

// measureDurationSec takes the end of the last segment for the end of the call.
func measureDurationSec(segments []model.Segment) int {
	endMs := 0
	for _, segment := range segments {
		endMs = max(endMs, segment.EndMs)
	}
	return endMs / 1000
}
