package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
)

// maxPasswordBytes is all that bcrypt reads.
const maxPasswordBytes = 72

var errWrongPassword = &apperror.Error{
	Code: apperror.WrongPassword, Field: "currentPassword", Message: "currentPassword is incorrect",
}

// ChangePassword sets newPassword and revokes every sign-in but the principal's.
// It returns WrongPassword unless currentPassword matches.
func (s *Service) ChangePassword(
	ctx context.Context, principal Principal, currentPassword, newPassword, ipAddress string,
) error {
	if err := s.Limiter.CountAttempt(ctx, "change_password", principal.UserID.String(), ipAddress); err != nil {
		return err
	}
	user, err := s.findUser(ctx, principal.UserID)
	if err != nil {
		return err
	}
	if !s.matchesPassword(user.PasswordHash, currentPassword) {
		return errWrongPassword
	}
	passwordHash, err := s.hashPassword("newPassword", newPassword)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockUnchangedUser(tx, user); err != nil {
			return err
		}
		return replacePassword(tx, &user, passwordHash, principal.SessionID)
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errWrongPassword
	}
	if err != nil {
		return fmt.Errorf("replace password: %w", err)
	}
	s.publishUserUpdate(user.ID)
	return nil
}

// replacePassword stores passwordHash and revokes every sign-in but keptSessionID.
func replacePassword(tx *gorm.DB, user *model.User, passwordHash string, keptSessionID uuid.UUID) error {
	if err := tx.Model(user).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	return tx.Delete(&model.AuthSession{}, "user_id = ? AND id <> ?", user.ID, keptSessionID).Error
}

// hashPassword names field in the error for a password that is too long.
func (s *Service) hashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		lengthError := apperror.NewInvalidInput(field, fmt.Sprintf("exceeds %d bytes", maxPasswordBytes))
		lengthError.Limit = maxPasswordBytes
		return "", lengthError
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.Settings.BcryptCost)
	return string(hash), err
}

// matchesPassword computes one hash even when passwordHash is empty, so that its
// duration does not reveal whether an account has a password, or exists.
func (s *Service) matchesPassword(passwordHash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == "" {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.Settings.BcryptCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
