package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/ratelimit"
)

const maxCodeAttemptCount = 5

var errInvalidCode = &apperror.Error{Code: apperror.InvalidCode, Field: "code", Message: "code is incorrect or expired"}

// issueCode replaces the email's code for purpose and enqueues its mail. It runs
// the same statements whether or not the email is registered.
func (s *Service) issueCode(ctx context.Context, purpose model.CodePurpose, email, ipAddress string) error {
	action := "request_" + string(purpose)
	if err := s.Limiter.CountAttempt(ctx, action, email, ipAddress); err != nil {
		return err
	}
	perDay := ratelimit.Rule{
		Name: action + "_per_day", Limit: s.Settings.CodesPerDay, Window: 24 * time.Hour, Code: apperror.DailyCodeLimit,
	}
	if err := s.Limiter.Consume(ctx, perDay, email, 1); err != nil {
		return err
	}
	var code model.EmailCode
	now := s.Clock.Now()
	err := s.DB.WithContext(ctx).Raw(`
		INSERT INTO email_codes (id, email_digest, purpose, user_id, attempt_count, enqueued_at, expires_at)
		VALUES (?, ?, ?, (SELECT id FROM users WHERE email = ? AND NOT is_disabled), 0, ?, ?)
		ON CONFLICT (email_digest, purpose) DO UPDATE SET
			id = excluded.id, user_id = excluded.user_id, attempt_count = 0,
			enqueued_at = excluded.enqueued_at, sent_at = NULL, expires_at = excluded.expires_at
		RETURNING *`,
		uuid.New(), s.digestEmail(email), purpose, email, now, now.Add(s.Settings.CodeLifetime),
	).Scan(&code).Error
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	s.enqueueCodeMail(ctx, code)
	return nil
}

// redeemCode counts one attempt. If digits match, it deletes the code and runs
// applyChange on its user in one transaction; otherwise it returns InvalidCode.
func (s *Service) redeemCode(
	ctx context.Context, purpose model.CodePurpose, email, digits string, applyChange func(*gorm.DB, *model.User) error,
) (model.User, error) {
	var code model.EmailCode
	err := s.DB.WithContext(ctx).Model(&code).Clauses(clause.Returning{}).
		Where("email_digest = ? AND purpose = ?", s.digestEmail(email), purpose).
		Where("attempt_count < ? AND expires_at > ?", maxCodeAttemptCount, s.Clock.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	if err != nil {
		return model.User{}, fmt.Errorf("count code attempt: %w", err)
	}
	if !hmac.Equal([]byte(digits), []byte(s.deriveDigits(code.ID))) || code.UserID == nil {
		return model.User{}, errInvalidCode
	}
	var user model.User
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", code.UserID).Error; err != nil {
			return err
		}
		deletion := tx.Delete(&code)
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return errInvalidCode
		}
		return applyChange(tx, &user)
	})
	return user, err
}

func (s *Service) deriveDigits(codeID uuid.UUID) string {
	return fmt.Sprintf("%06d", binary.BigEndian.Uint64(s.computeMAC("code:"+codeID.String()))%1_000_000)
}

// digestEmail keeps the emails of people without an account out of the database.
func (s *Service) digestEmail(email string) []byte {
	return s.computeMAC("email:" + email)
}

func (s *Service) computeMAC(message string) []byte {
	mac := hmac.New(sha256.New, s.Settings.TokenSecret)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
