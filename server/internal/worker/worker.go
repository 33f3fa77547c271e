// Package worker runs the background tasks and the periodic sweeps, and composes
// the feature services where a task needs more than one.
package worker

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"ringside/server/internal/analysis"
	"ringside/server/internal/auth"
	"ringside/server/internal/calls"
	"ringside/server/internal/disc"
	"ringside/server/internal/jobs"
	"ringside/server/internal/privacy"
	"ringside/server/internal/teams"
	"ringside/server/internal/telemetry"
)

// Settings holds the values that an entry point may change.
type Settings struct {
	// Concurrency is the number of tasks that each queue runs at once.
	Concurrency map[jobs.Queue]int
	// SweepInterval is how often PostgreSQL is searched for stalled work.
	SweepInterval time.Duration
	// PollInterval is how often an idle queue is checked.
	PollInterval time.Duration
	// ShutdownTimeout is how long a shutdown lets running tasks go on before it
	// cancels them.
	ShutdownTimeout time.Duration
}

// DefaultSettings returns the production values.
func DefaultSettings() Settings {
	return Settings{
		Concurrency: map[jobs.Queue]int{
			jobs.QueueTranscription:   16,
			jobs.QueueAnalysis:        8,
			jobs.QueueBackgroundModel: 4,
			jobs.QueueDefault:         8,
		},
		SweepInterval:   10 * time.Second,
		PollInterval:    50 * time.Millisecond,
		ShutdownTimeout: 30 * time.Second,
	}
}

// Worker runs the tasks of package jobs.
type Worker struct {
	Redis    redis.UniversalClient
	Jobs     *jobs.Client
	Settings Settings

	Analysis *analysis.Service
	Auth     *auth.Service
	Calls    *calls.Service
	Disc     *disc.Service
	Privacy  *privacy.Service
	Teams    *teams.Service

	tasks  *asynq.ServeMux
	sweeps map[string]func(context.Context) error
	// runningTasks is read-locked by each running task.
	runningTasks sync.RWMutex
}

// Run works until ctx ends, and then waits for the running tasks.
func (w *Worker) Run(ctx context.Context) error {
	w.tasks = asynq.NewServeMux()
	w.sweeps = map[string]func(context.Context) error{}
	w.registerAccountTasks()
	w.registerCallTasks()
	w.registerDiscTasks()
	w.registerTeamTasks()

	var group sync.WaitGroup
	defer w.waitForTasks()
	defer group.Wait()
	logger := newQueueLogger(slog.Default())
	for _, queue := range jobs.Queues {
		server := w.newQueueServer(queue, logger)
		if err := server.Start(w.tasks); err != nil {
			return fmt.Errorf("start queue %s: %w", queue, err)
		}
		group.Go(func() {
			<-ctx.Done()
			server.Shutdown()
		})
	}
	for name, sweep := range w.sweeps {
		group.Go(func() { w.repeatSweep(ctx, name, sweep) })
	}
	return nil
}

// waitForTasks lets the tasks that asynq canceled schedule their retries, for
// which asynq does not wait.
func (w *Worker) waitForTasks() {
	w.runningTasks.Lock()
	defer w.runningTasks.Unlock()
}

func (w *Worker) newQueueServer(queue jobs.Queue, logger asynq.Logger) *asynq.Server {
	return asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency:              w.Settings.Concurrency[queue],
		Queues:                   map[string]int{w.Jobs.GetQueueName(queue): 1},
		TaskCheckInterval:        w.Settings.PollInterval,
		DelayedTaskCheckInterval: 4 * w.Settings.PollInterval,
		ShutdownTimeout:          w.Settings.ShutdownTimeout,
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			delay, _ := w.Jobs.GetRetryDelay(retryCount + 1)
			return delay
		},
	})
}

// registerTask sets the handler of a task type.
func (w *Worker) registerTask(taskType jobs.Type, handle func(context.Context, jobs.Payload) error) {
	w.tasks.HandleFunc(taskType.Name, func(ctx context.Context, task *asynq.Task) error {
		w.runningTasks.RLock()
		defer w.runningTasks.RUnlock()
		var payload jobs.Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.RevokeTask)
		}
		ctx = telemetry.AddLogAttribute(ctx, "task", taskType.Name)
		ctx = telemetry.AddLogAttribute(ctx, "subject_id", payload.SubjectID.String())
		startTime := time.Now()
		err := handle(ctx, payload)
		telemetry.ObserveTask(taskType.Name, err != nil, time.Since(startTime))
		if err == nil {
			return nil
		}
		slog.WarnContext(ctx, "task failed", "error", err)
		if isLastAttempt(ctx) {
			// PostgreSQL holds what is left to do, so Redis keeps no archive.
			return asynq.RevokeTask
		}
		return err
	})
}

func isLastAttempt(ctx context.Context) bool {
	retryCount, _ := asynq.GetRetryCount(ctx)
	maxRetryCount, _ := asynq.GetMaxRetry(ctx)
	return retryCount >= maxRetryCount
}
