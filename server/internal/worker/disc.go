package worker

import (
	"context"

	"ringside/server/internal/jobs"
)

func (w *Worker) registerDiscTasks() {
	w.registerTask(jobs.RecomputeDiscProfile, func(ctx context.Context, payload jobs.Payload) error {
		return w.Disc.RecomputeProfile(ctx, payload.SubjectID)
	})
	w.registerSweep("disc_profiles", w.Disc.RecomputeDueProfiles)
}
