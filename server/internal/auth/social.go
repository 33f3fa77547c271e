package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/ratelimit"
)

// nonceRule refuses a replayed identity token. Its window outlasts the tokens.
var nonceRule = ratelimit.Rule{Name: "nonce_uses", Limit: 1, Window: 24 * time.Hour, Code: apperror.InvalidIdentityToken}

// SocialCredentials is an identity token, presented from a device.
type SocialCredentials struct {
	ProviderID    string
	IdentityToken string
	Nonce         string
	// DisplayName names a new account when the token holds no name.
	DisplayName string
	Device      Device
}

// ListProviders returns the social login providers that the operator configured.
func (s *Service) ListProviders() []provider.IdentityProvider {
	return s.Identities.ListProviders()
}

// SignInWithProvider signs in the user of an identity token, and creates the
// account on first use. A token joins an existing account only when both emails
// are verified; otherwise the error is AccountLinkRefused.
func (s *Service) SignInWithProvider(
	ctx context.Context, credentials SocialCredentials, ipAddress string,
) (SignInResult, error) {
	if err := s.Limiter.CountAttempt(ctx, "social_sign_in", credentials.Nonce, ipAddress); err != nil {
		return SignInResult{}, err
	}
	identity, err := s.Identities.VerifyToken(ctx, credentials.ProviderID, credentials.IdentityToken, credentials.Nonce)
	if err != nil {
		return SignInResult{}, err
	}
	if err := s.Limiter.Consume(ctx, nonceRule, identity.Subject+" "+credentials.Nonce, 1); err != nil {
		return SignInResult{}, err
	}
	identity.Name = cmp.Or(identity.Name, credentials.DisplayName)

	var user model.User
	err = s.DB.WithContext(ctx).Joins("JOIN social_identities ON social_identities.user_id = users.id").
		Take(&user, "issuer = ? AND subject = ?", identity.Issuer, identity.Subject).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		user, err = s.linkIdentity(ctx, identity)
	}
	if err != nil {
		return SignInResult{}, err
	}
	return s.startSession(ctx, user, credentials.Device)
}

// linkIdentity attaches identity to the account with its email, or to a new one.
func (s *Service) linkIdentity(ctx context.Context, identity provider.Identity) (model.User, error) {
	email, isValid := model.NormalizeEmail(identity.Email)
	if !isValid {
		return model.User{}, apperror.New(apperror.InvalidIdentityToken, "identityToken holds no email")
	}
	var user model.User
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		switch err := tx.Take(&user, "email = ?", email).Error; {
		case errors.Is(err, gorm.ErrRecordNotFound):
			user = model.User{Email: email, DisplayName: model.NormalizeDisplayName(identity.Name)}
			if identity.IsEmailVerified {
				user.EmailVerifiedAt = new(s.Clock.Now())
			}
			if err := s.createUser(tx, &user); err != nil {
				return err
			}
		case err != nil:
			return fmt.Errorf("find user: %w", err)
		case !identity.IsEmailVerified || user.EmailVerifiedAt == nil:
			return apperror.New(apperror.AccountLinkRefused, "linking requires both emails to be verified")
		}
		return tx.Create(&model.SocialIdentity{Issuer: identity.Issuer, Subject: identity.Subject, UserID: user.ID}).Error
	})
	return user, err
}
