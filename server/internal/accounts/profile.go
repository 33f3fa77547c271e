package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/phone"
	"ringside/server/internal/realtime"
)

// ProfileUpdate holds the fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName *string
	Role        *model.Role
	Methodology *model.Methodology
	Region      *string
	// AcceptsConsent records the time of the first acceptance.
	AcceptsConsent bool
}

// GetUser returns the user's profile.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := s.DB.WithContext(ctx).Take(&user, "id = ?", userID).Error
	return user, err
}

// UpdateUser applies update and returns the profile.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (model.User, error) {
	columns, err := s.buildColumns(update)
	if err != nil {
		return model.User{}, err
	}
	if err := s.DB.WithContext(ctx).Model(&model.User{ID: userID}).Updates(columns).Error; err != nil {
		return model.User{}, fmt.Errorf("update user: %w", err)
	}
	s.Events.Publish(realtime.Event{Type: realtime.UserUpdated}, userID)
	return s.GetUser(ctx, userID)
}

func (s *Service) buildColumns(update ProfileUpdate) (map[string]any, error) {
	columns := map[string]any{}
	if update.DisplayName != nil {
		displayName := model.NormalizeDisplayName(*update.DisplayName)
		if displayName == "" {
			return nil, apperror.NewInvalidInput("displayName", "must not be blank")
		}
		columns["display_name"] = displayName
	}
	if update.Region != nil {
		if !phone.IsKnownRegion(*update.Region) {
			return nil, apperror.NewInvalidInput("region", "has no numbering plan")
		}
		columns["region"] = *update.Region
	}
	if update.Role != nil {
		columns["role"] = *update.Role
	}
	if update.Methodology != nil {
		columns["methodology"] = *update.Methodology
	}
	if update.AcceptsConsent {
		columns["consent_accepted_at"] = gorm.Expr("coalesce(consent_accepted_at, ?)", s.Clock.Now())
	}
	return columns, nil
}
