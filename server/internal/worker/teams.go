package worker

import (
	"context"

	"ringside/server/internal/jobs"
)

func (w *Worker) registerTeamTasks() {
	w.registerTask(jobs.SendInvite, func(ctx context.Context, payload jobs.Payload) error {
		return w.Teams.SendInviteMail(ctx, payload.SubjectID)
	})
	w.registerSweep("invite_mails", w.Teams.EnqueueDueMails)
}
