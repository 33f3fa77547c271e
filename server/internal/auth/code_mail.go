package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/jobs"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const codeMailBody = `%s

%s

Enter it in Ringside within %.0f minutes. Never share it with anyone.

If you didn't ask for this code, you can ignore this email.
`

var codeMailTexts = map[model.CodePurpose]struct{ subject, introduction string }{
	model.PurposeVerifyEmail:   {"Verify your email for Ringside", "Here is the code to verify your email:"},
	model.PurposeResetPassword: {"Reset your Ringside password", "Here is the code to reset your password:"},
}

// SendCodeMail mails a code, unless it was sent or replaced, has expired or has no user.
func (s *Service) SendCodeMail(ctx context.Context, codeID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	var code model.EmailCode
	var user model.User
	err := db.Take(&code, "id = ? AND sent_at IS NULL AND expires_at > ?", codeID, s.Clock.Now()).Error
	if err == nil {
		err = db.Take(&user, "id = ?", code.UserID).Error
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find code: %w", err)
	}
	text := codeMailTexts[code.Purpose]
	body := fmt.Sprintf(codeMailBody, text.introduction, s.deriveDigits(code.ID), s.Settings.CodeLifetime.Minutes())
	if err := s.Mailer.SendMail(ctx, provider.Mail{To: user.Email, Subject: text.subject, Body: body}); err != nil {
		return err
	}
	return db.Model(&code).Update("sent_at", s.Clock.Now()).Error
}

// SweepCodes deletes the expired codes and enqueues the mail that has stalled.
func (s *Service) SweepCodes(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Delete(&model.EmailCode{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	var stalledCodes []model.EmailCode
	err := db.Model(&stalledCodes).Clauses(clause.Returning{}).
		Where("sent_at IS NULL AND user_id IS NOT NULL AND enqueued_at < ?", now.Add(-s.Settings.StalledMailTimeout)).
		Update("enqueued_at", now).Error
	if err != nil {
		return fmt.Errorf("claim stalled codes: %w", err)
	}
	for _, code := range stalledCodes {
		s.enqueueCodeMail(ctx, code)
	}
	return nil
}

func (s *Service) enqueueCodeMail(ctx context.Context, code model.EmailCode) {
	payload := jobs.Payload{SubjectID: code.ID}
	if code.UserID != nil {
		payload.UserID = *code.UserID
	}
	s.Jobs.Enqueue(ctx, jobs.Task{Type: jobs.SendEmailCode, Payload: payload})
}
