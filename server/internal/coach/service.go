// Package coach answers questions about calls and grades practice responses.
package coach

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/ratelimit"
)

// Service answers questions about calls and grades practice responses.
type Service struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Limiter  *ratelimit.Limiter
	Analyst  provider.Analyst
	Settings Settings
}

// requestModel sends request within the timeout. It reports any failure as
// CoachBusy, unless the client has gone.
func requestModel[Request, Response any](
	ctx context.Context, timeout time.Duration, send func(context.Context, Request) (Response, error), request Request,
) (Response, error) {
	modelCtx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	response, err := send(modelCtx, request)
	if err != nil && ctx.Err() == nil {
		slog.WarnContext(ctx, "Coach model request failed", "error", err)
		return response, apperror.New(apperror.CoachBusy, "the model failed or did not answer within %s", timeout)
	}
	return response, err
}

// findDiscType returns the primary type of a contact of the user, or "".
func findDiscType(db *gorm.DB, userID, contactID uuid.UUID) (model.DiscType, error) {
	var profile model.DiscProfile
	err := db.Select("primary_type").Joins("JOIN contacts ON contacts.id = contact_id").
		Where("contact_id = ? AND owner_id = ?", contactID, userID).Find(&profile).Error
	return profile.PrimaryType, err
}
