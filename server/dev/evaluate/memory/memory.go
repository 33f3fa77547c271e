// Package memory measures the retrieval behind "Ask my calls" on labelled conversations.
package memory

import (
	"context"
	"errors"
	"fmt"
	"path/filepath"
	"slices"

	"gorm.io/gorm"

	"ringside/server/dev/evaluate/jsonfile"
	"ringside/server/dev/scratch"
	"ringside/server/internal/retrieval"
)

const resultCount = 10

// Result holds the mean share of a question's evidence among the first ten
// segments retrieved, over all questions and for each file.
type Result struct {
	QuestionCount    int                `json:"questionCount"`
	RecallAt10       float64            `json:"recallAt10"`
	RecallAt10ByFile map[string]float64 `json:"recallAt10ByFile"`
}

// Evaluate loads the JSON files of directory into a scratch database and asks
// each question in a new thread.
func Evaluate(ctx context.Context, directory string) (result Result, err error) {
	paths, err := filepath.Glob(filepath.Join(directory, "*.json"))
	if err != nil {
		return result, err
	}
	database, err := scratch.CreateDatabase(ctx)
	if err != nil {
		return result, err
	}
	defer func() { err = errors.Join(err, database.Drop()) }()

	result.RecallAt10ByFile = map[string]float64{}
	var allRecalls []float64
	for _, path := range paths {
		recalls, err := measureRecalls(database.DB.WithContext(ctx), path)
		if err != nil {
			return result, fmt.Errorf("evaluate %s: %w", path, err)
		}
		if len(recalls) > 0 {
			result.RecallAt10ByFile[filepath.Base(path)] = computeMean(recalls)
			allRecalls = append(allRecalls, recalls...)
		}
	}
	if len(allRecalls) == 0 {
		return result, fmt.Errorf("directory %s holds no .json file with questions and evidence", directory)
	}
	result.QuestionCount, result.RecallAt10 = len(allRecalls), computeMean(allRecalls)
	return result, nil
}

// measureRecalls returns the recall of each question that has evidence.
func measureRecalls(db *gorm.DB, path string) ([]float64, error) {
	source, err := jsonfile.Read[conversation](path)
	if err != nil {
		return nil, err
	}
	stored, err := storeConversation(db, source)
	if err != nil {
		return nil, err
	}
	var recalls []float64
	for _, question := range source.Questions {
		evidenceIDs := slices.Compact(slices.Sorted(slices.Values(question.EvidenceSegmentIDs)))
		if len(evidenceIDs) == 0 {
			continue
		}
		query, err := retrieval.BuildQuery(db, retrieval.Request{User: stored.user, Text: question.Question, Now: stored.lastCallAt})
		if err != nil {
			return nil, err
		}
		segments, err := retrieval.RetrieveSegments(db, stored.user.ID, query, resultCount)
		if err != nil {
			return nil, err
		}
		foundCount := 0
		for _, segment := range segments {
			if slices.Contains(evidenceIDs, stored.sourceIDs[segment.ID]) {
				foundCount++
			}
		}
		recalls = append(recalls, float64(foundCount)/float64(len(evidenceIDs)))
	}
	return recalls, nil
}

func computeMean(values []float64) float64 {
	sum := 0.0
	for _, value := range values {
		sum += value
	}
	return sum / float64(len(values))
}
