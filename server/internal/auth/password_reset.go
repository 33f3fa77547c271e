package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/model"
)

// RequestPasswordReset mails a code if the email is registered. The result is
// the same if it is not.
func (s *Service) RequestPasswordReset(ctx context.Context, emailText, ipAddress string) error {
	email, err := parseEmail(emailText)
	if err != nil {
		return err
	}
	return s.issueCode(ctx, model.PurposeResetPassword, email, ipAddress)
}

// ResetPassword sets the password of credentials, revokes every sign-in and
// signs the device in. It returns InvalidCode unless digits is the mailed code.
func (s *Service) ResetPassword(
	ctx context.Context, credentials Credentials, digits, ipAddress string,
) (SignInResult, error) {
	email, err := parseEmail(credentials.Email)
	if err != nil {
		return SignInResult{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, "reset_password", email, ipAddress); err != nil {
		return SignInResult{}, err
	}
	passwordHash, err := s.hashPassword("newPassword", credentials.Password)
	if err != nil {
		return SignInResult{}, err
	}
	user, err := s.redeemCode(ctx, model.PurposeResetPassword, email, digits, func(tx *gorm.DB, user *model.User) error {
		if err := s.claimAccount(tx, user); err != nil {
			return err
		}
		return replacePassword(tx, user, passwordHash, uuid.Nil)
	})
	if err != nil {
		return SignInResult{}, err
	}
	s.publishUserUpdate(user.ID)
	return s.startSession(ctx, user, credentials.Device)
}

// claimAccount gives an unverified account to the holder of its mailbox. Whoever
// created it may be someone else, so its social login is removed.
func (s *Service) claimAccount(tx *gorm.DB, user *model.User) error {
	if user.EmailVerifiedAt != nil {
		return nil
	}
	if err := tx.Delete(&model.SocialIdentity{}, "user_id = ?", user.ID).Error; err != nil {
		return err
	}
	return s.markEmailVerified(tx, user)
}
