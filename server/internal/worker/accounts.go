package worker

import (
	"context"

	"ringside/server/internal/jobs"
)

func (w *Worker) registerAccountTasks() {
	w.registerTask(jobs.SendEmailCode, func(ctx context.Context, payload jobs.Payload) error {
		return w.Auth.SendCodeMail(ctx, payload.SubjectID)
	})
	w.registerSweep("email_codes", w.Auth.SweepCodes)
	w.registerSweep("expired_sessions", w.Auth.DeleteExpiredSessions)
}
