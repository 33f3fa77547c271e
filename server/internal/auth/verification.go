package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/model"
)

// RequestEmailVerification mails a code, unless the user's email is verified.
func (s *Service) RequestEmailVerification(ctx context.Context, userID uuid.UUID, ipAddress string) error {
	user, err := s.findUser(ctx, userID)
	if err != nil || user.EmailVerifiedAt != nil {
		return err
	}
	return s.issueCode(ctx, model.PurposeVerifyEmail, user.Email, ipAddress)
}

// VerifyEmail marks the user's email as verified, or returns InvalidCode. For a
// verified email it succeeds, so that a request can be repeated.
func (s *Service) VerifyEmail(ctx context.Context, userID uuid.UUID, digits, ipAddress string) (model.User, error) {
	if err := s.Limiter.CountAttempt(ctx, "verify_email", userID.String(), ipAddress); err != nil {
		return model.User{}, err
	}
	user, err := s.findUser(ctx, userID)
	if err != nil || user.EmailVerifiedAt != nil {
		return user, err
	}
	user, err = s.redeemCode(ctx, model.PurposeVerifyEmail, user.Email, digits, s.markEmailVerified)
	if err != nil {
		return model.User{}, err
	}
	s.publishUserUpdate(userID)
	return user, nil
}

func (s *Service) markEmailVerified(tx *gorm.DB, user *model.User) error {
	return tx.Model(user).Update("email_verified_at", s.Clock.Now()).Error
}
