package worker

import (
	"context"
	"log/slog"
	"time"
)

// registerSweep adds a function that every instance runs at each SweepInterval.
func (w *Worker) registerSweep(name string, sweep func(context.Context) error) {
	w.sweeps[name] = sweep
}

func (w *Worker) repeatSweep(ctx context.Context, name string, sweep func(context.Context) error) {
	ticker := time.NewTicker(w.Settings.SweepInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := sweep(ctx); err != nil && ctx.Err() == nil {
				slog.WarnContext(ctx, "sweep failed", "sweep", name, "error", err)
			}
		}
	}
}
