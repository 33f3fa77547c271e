package coach

import (
	"context"
	"log/slog"
	"time"

	"ringside/server/internal/apperror"
)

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
