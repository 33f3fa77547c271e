package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/openapi"
)

// statusClientClosedRequest keeps abandoned requests out of the 5xx count.
const statusClientClosedRequest = 499

func getHTTPStatus(code apperror.Code) int {
	switch code {
	case apperror.InvalidInput:
		return http.StatusBadRequest
	case apperror.Unauthorized, apperror.InvalidCredentials, apperror.InvalidIdentityToken:
		return http.StatusUnauthorized
	case apperror.Forbidden, apperror.EmailDomainNotAllowed, apperror.EmailNotVerified, apperror.OnboardingRequired,
		apperror.NumberNotAllowed, apperror.NumberBlocked:
		return http.StatusForbidden
	case apperror.NotFound, apperror.NotInTeam, apperror.InviteNotFound:
		return http.StatusNotFound
	case apperror.EmailTaken, apperror.AccountLinkRefused, apperror.CallAlreadyActive, apperror.CallNotActive,
		apperror.RecordingDiscarded, apperror.AnalysisNotRetryable, apperror.AudioNotReady, apperror.FollowUpConflict,
		apperror.DuplicateContact, apperror.AlreadyInTeam, apperror.LastLead:
		return http.StatusConflict
	case apperror.PayloadTooLarge, apperror.ImportTooManyRows:
		return http.StatusRequestEntityTooLarge
	case apperror.RateLimited, apperror.DailyCallLimit, apperror.DailyMinuteLimit, apperror.DailyModelLimit,
		apperror.DailyInviteLimit, apperror.DailyCodeLimit:
		return http.StatusTooManyRequests
	case apperror.Unavailable, apperror.CapacityReached, apperror.CoachBusy:
		return http.StatusServiceUnavailable
	case apperror.Internal:
		return http.StatusInternalServerError
	default:
		return http.StatusUnprocessableEntity
	}
}

// writeError ends the request with err. Queries are scoped by user, so a row
// that is missing or belongs to someone else is NotFound.
func writeError(c *gin.Context, err error) {
	appError, isAppError := errors.AsType[*apperror.Error](err)
	switch {
	case isAppError:
	case errors.Is(err, gorm.ErrRecordNotFound):
		appError = apperror.New(apperror.NotFound, "the resource does not exist")
	case c.Request.Context().Err() != nil:
		c.AbortWithStatus(statusClientClosedRequest)
		return
	default:
		slog.ErrorContext(c.Request.Context(), "request failed", "route", c.FullPath(), "error", err)
		appError = apperror.New(apperror.Internal, "the server could not complete the request")
	}
	if c.Writer.Written() {
		// Break the connection, so that a partial stream does not pass for a whole one.
		panic(http.ErrAbortHandler)
	}
	c.AbortWithStatusJSON(getHTTPStatus(appError.Code), openapi.Error{
		Code:       openapi.ErrorCode(appError.Code),
		Message:    appError.Message,
		Field:      omitZero(appError.Field),
		Limit:      omitZero(appError.Limit),
		Line:       omitZero(appError.Line),
		ResourceID: appError.ResourceID,
	})
}

func writeRequestError(c *gin.Context, err error) {
	writeError(c, describeRequestError(err))
}

func recoverPanic(c *gin.Context) {
	defer func() {
		switch recovered := recover(); recovered {
		case nil:
		case http.ErrAbortHandler:
			panic(recovered)
		default:
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
