package calls

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
	"ringside/server/internal/phone"
)

// checkSafeguards returns the first reason for which user may not place call.
func (s *Service) checkSafeguards(tx *gorm.DB, user model.User, call model.Call) error {
	if user.ConsentAcceptedAt == nil || user.DisplayName == "" {
		return apperror.New(apperror.OnboardingRequired, "calling requires a display name and the accepted consent notice")
	}
	if s.Settings.RequiresVerifiedEmail && user.EmailVerifiedAt == nil {
		return apperror.New(apperror.EmailNotVerified, "calling requires a verified email")
	}
	if !s.isNumberAllowed(call.PhoneE164) {
		return apperror.New(apperror.NumberNotAllowed, "phoneE164 is a premium-rate number or outside the allowed regions")
	}
	if err := checkNumberNotBlocked(tx, call); err != nil {
		return err
	}
	if err := checkContactOwner(tx, user.ID, call.ContactID); err != nil {
		return err
	}
	return checkNoActiveCall(tx, user.ID)
}

func (s *Service) isNumberAllowed(phoneE164 string) bool {
	if s.Settings.AllowsAnyNumber {
		return true
	}
	region := phone.GetRegion(phoneE164)
	return region != "" && slices.Contains(s.Settings.AllowedRegions, region) && !phone.IsPremiumRate(phoneE164)
}

func checkNumberNotBlocked(tx *gorm.DB, call model.Call) error {
	block := tx.Find(&model.BlockedNumber{}, "owner_id = ? AND phone_e164 = ?", call.OwnerID, call.PhoneE164)
	if block.RowsAffected > 0 {
		return apperror.New(apperror.NumberBlocked, `phoneE164 is marked "Do not call"`)
	}
	return block.Error
}

// checkContactOwner also keeps the contact from being deleted until tx ends.
func checkContactOwner(tx *gorm.DB, userID uuid.UUID, contactID *uuid.UUID) error {
	if contactID == nil {
		return nil
	}
	return tx.Clauses(lockForKeyShare).Select("id").Take(&model.Contact{}, "id = ? AND owner_id = ?", contactID, userID).Error
}

func checkNoActiveCall(tx *gorm.DB, userID uuid.UUID) error {
	var active model.Call
	result := selectActiveCall(tx, userID).Find(&active)
	if result.RowsAffected > 0 {
		return &apperror.Error{Code: apperror.CallAlreadyActive, Message: "another call is active", ResourceID: &active.ID}
	}
	return result.Error
}

// computeTimeLimitSec returns Settings.TimeLimit, or the rest of the owner's
// daily minutes if that is less. It fails once a daily limit is reached.
func (s *Service) computeTimeLimitSec(tx *gorm.DB, call model.Call) (int, error) {
	usage, err := lifecycle.GetUsage(tx, call)
	remainingSec := s.Settings.MinutesPerDay*60 - usage.DurationSec
	switch {
	case err != nil:
		return 0, err
	case usage.CallCount >= s.Settings.CallsPerDay:
		return 0, newLimitError(apperror.DailyCallLimit, s.Settings.CallsPerDay, "calls a day")
	case remainingSec <= 0:
		return 0, newLimitError(apperror.DailyMinuteLimit, s.Settings.MinutesPerDay, "minutes a day")
	default:
		return min(roundToSeconds(s.Settings.TimeLimit), remainingSec), nil
	}
}

func newLimitError(code apperror.Code, limit int, unit string) error {
	return &apperror.Error{Code: code, Message: fmt.Sprintf("the limit of %d %s is reached", limit, unit), Limit: limit}
}
