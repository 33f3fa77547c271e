package coach

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
	"ringside/server/internal/provider"
	"ringside/server/internal/scoring"
)

// PracticeResponse is a rep's typed response to an objection.
type PracticeResponse struct {
	ObjectionType model.ObjectionType
	Objection     string
	Response      string
	// ContactID selects the DISC type to grade for. An unknown contact has none.
	ContactID *uuid.UUID
}

// GradeResponse has the Analyst grade a response for the user's methodology.
func (s *Service) GradeResponse(ctx context.Context, userID uuid.UUID, practice PracticeResponse) (provider.Grade, error) {
	if strings.TrimSpace(practice.Response) == "" {
		return provider.Grade{}, apperror.NewInvalidInput("response", "must not be blank")
	}
	db := s.DB.WithContext(ctx)
	var user model.User
	err := db.Take(&user, userID).Error
	if err != nil {
		return provider.Grade{}, err
	}
	request := provider.GradeRequest{
		Methodology: user.Methodology, ObjectionType: practice.ObjectionType,
		Objection: practice.Objection, Response: practice.Response,
	}
	if practice.ContactID != nil {
		if request.DiscType, err = findDiscType(db, userID, *practice.ContactID); err != nil {
			return provider.Grade{}, err
		}
	}
	if err := s.Limiter.CountModelRequest(ctx, userID); err != nil {
		return provider.Grade{}, err
	}
	grade, err := requestModel(ctx, s.Settings.Timeout, s.Analyst.GradeResponse, request)
	if err != nil {
		return provider.Grade{}, err
	}
	return validateGrade(grade)
}

func validateGrade(grade provider.Grade) (provider.Grade, error) {
	grade = provider.Grade{
		Score:          scoring.ClampScore(grade.Score),
		Feedback:       plaintext.CleanWithEllipsis(grade.Feedback, maxAnswerLength),
		BetterResponse: plaintext.CleanWithEllipsis(grade.BetterResponse, maxAnswerLength),
	}
	if grade.Feedback == "" || grade.BetterResponse == "" {
		return provider.Grade{}, apperror.New(apperror.CoachBusy, "the model returned an empty feedback or betterResponse")
	}
	return grade, nil
}
