// Package speech measures the talk ratio that the production Transcriber and
// scoring yield on recorded calls with reference transcripts.
package speech

import (
	"context"
	"fmt"
	"math"
	"os"
	"path/filepath"
	"strings"

	"ringside/server/dev/evaluate/jsonfile"
	"ringside/server/internal/model"
	"ringside/server/internal/scoring"
)

// Result compares talk ratios. An error is an absolute difference.
type Result struct {
	CallCount          int          `json:"callCount"`
	MeanTalkRatioError float64      `json:"meanTalkRatioError"`
	MaxTalkRatioError  float64      `json:"maxTalkRatioError"`
	Calls              []CallResult `json:"calls"`
}

// CallResult holds the talk ratios of one call.
type CallResult struct {
	Name              string  `json:"name"`
	ExpectedTalkRatio float64 `json:"expectedTalkRatio"`
	ActualTalkRatio   float64 `json:"actualTalkRatio"`
}

// reference is the content of NAME.json.
type reference struct {
	Segments []model.Segment `json:"segments"`
}

// Evaluate reads each NAME.wav of directory (8 kHz, rep then contact) and the
// reference segments in NAME.json. The reference only gives the expected ratio.
func Evaluate(ctx context.Context, directory string) (Result, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return Result{}, err
	}
	transcriber, stopRecognizer, err := startTranscriber(directory)
	defer stopRecognizer()
	if err != nil {
		return Result{}, err
	}

	var result Result
	for _, entry := range entries {
		name, isAudio := strings.CutSuffix(entry.Name(), ".wav")
		if !isAudio {
			continue
		}
		expected, err := jsonfile.Read[reference](filepath.Join(directory, name+".json"))
		if err != nil {
			return Result{}, err
		}
		actual, err := transcriber.TranscribeAudio(ctx, entry.Name())
		if err != nil {
			return Result{}, fmt.Errorf("%s: %w", entry.Name(), err)
		}
		result.Calls = append(result.Calls, CallResult{
			Name:              name,
			ExpectedTalkRatio: scoring.MeasureTalkTime(expected.Segments).Ratio(),
			ActualTalkRatio:   scoring.MeasureTalkTime(actual).Ratio(),
		})
	}
	if result.CallCount = len(result.Calls); result.CallCount == 0 {
		return Result{}, fmt.Errorf("%s has no .wav files", directory)
	}
	for _, call := range result.Calls {
		ratioError := math.Abs(call.ActualTalkRatio - call.ExpectedTalkRatio)
		result.MeanTalkRatioError += ratioError / float64(result.CallCount)
		result.MaxTalkRatioError = max(result.MaxTalkRatioError, ratioError)
	}
	return result, nil
}
