package seed

import (
	"context"

	"github.com/google/uuid"

	"ringside/server/internal/coach"
	"ringside/server/internal/model"
)

var coachQuestions = []coach.Question{
	{Mode: model.ModeCoach, Text: "How should I respond when they say it’s too expensive?"},
	{Mode: model.ModeMemory, Text: "What budget did Marcus give?"},
}

// askCoach starts one thread in each mode for each test login.
func (s *seeder) askCoach(ctx context.Context, accounts []account) error {
	for _, account := range accounts {
		if !account.isTestLogin {
			continue
		}
		for _, question := range coachQuestions {
			question.ID, question.ThreadID, question.Location = uuid.New(), uuid.New(), s.now.Location()
			if _, err := s.services.Coach.AskQuestion(ctx, account.userID, question); err != nil {
				return err
			}
		}
	}
	return nil
}
