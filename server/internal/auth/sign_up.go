package auth

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/database"
	"ringside/server/internal/model"
)

// SignUp creates an account and signs it in. It returns EmailDomainNotAllowed or
// EmailTaken when the email cannot be used.
func (s *Service) SignUp(ctx context.Context, credentials Credentials, ipAddress string) (SignInResult, error) {
	email, err := parseEmail(credentials.Email)
	if err != nil {
		return SignInResult{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, "sign_up", email, ipAddress); err != nil {
		return SignInResult{}, err
	}
	passwordHash, err := s.hashPassword("password", credentials.Password)
	if err != nil {
		return SignInResult{}, err
	}
	user := model.User{Email: email, PasswordHash: passwordHash}
	if err := s.createUser(s.DB.WithContext(ctx), &user); err != nil {
		return SignInResult{}, err
	}
	return s.startSession(ctx, user, credentials.Device)
}

func (s *Service) createUser(db *gorm.DB, user *model.User) error {
	if !s.isSignUpAllowed(user.Email) {
		return apperror.New(apperror.EmailDomainNotAllowed, "the email's domain is not in SIGNUP_EMAIL_DOMAINS")
	}
	user.AuthSubject = uuid.NewString()
	user.CreatedAt = s.Clock.Now()
	err := db.Create(user).Error
	if database.IsConstraintViolation(err, "users_email_key") {
		return apperror.New(apperror.EmailTaken, "the email is registered")
	}
	if err != nil {
		return fmt.Errorf("create user: %w", err)
	}
	return nil
}

func (s *Service) isSignUpAllowed(email string) bool {
	_, domain, _ := strings.Cut(email, "@")
	return slices.ContainsFunc(s.Settings.SignUpEmailDomains, func(allowedDomain string) bool {
		return allowedDomain == AnyEmailDomain || strings.EqualFold(strings.TrimSpace(allowedDomain), domain)
	})
}

func parseEmail(text string) (string, error) {
	email, isValid := model.NormalizeEmail(text)
	if !isValid {
		return "", apperror.NewInvalidInput("email", "is not an email address")
	}
	return email, nil
}
