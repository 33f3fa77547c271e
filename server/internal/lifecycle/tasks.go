package lifecycle

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/jobs"
)

const sweepBatchSize = 500

var taskTypes = []jobs.Type{jobs.TranscribePart, jobs.AnalyseWindow, jobs.AnalyseCall, jobs.BuildPlayback}

// callTask is a row of call_tasks.
type callTask struct {
	CallID       uuid.UUID
	Type         string
	PartIndex    int
	OwnerID      uuid.UUID
	AttemptCount int
}

func (t callTask) buildNextAttempt(taskType jobs.Type, delay time.Duration) jobs.Task {
	payload := jobs.Payload{UserID: t.OwnerID, SubjectID: t.CallID, Index: t.PartIndex, Attempt: t.AttemptCount + 1}
	return jobs.Task{Type: taskType, Payload: payload, Delay: delay}
}

// AddToNow returns the database's time after duration. Deadlines use that one
// clock, so that instances need not agree on the time.
func AddToNow(duration time.Duration) clause.Expr {
	return gorm.Expr("now() + make_interval(secs => ?)", duration.Seconds())
}

// ScheduleTask starts a new series of attempts at a task of the whole call.
func (c *Change) ScheduleTask(taskType jobs.Type, delay time.Duration) error {
	return c.scheduleTask(taskType, 0, delay)
}

// ScheduleTranscription starts a new series of attempts at one part.
func (c *Change) ScheduleTranscription(partIndex int) error {
	return c.scheduleTask(jobs.TranscribePart, partIndex, 0)
}

// scheduleTask lets a running attempt go on as the first of the new series.
func (c *Change) scheduleTask(taskType jobs.Type, partIndex int, delay time.Duration) error {
	var task callTask
	err := c.Tx.Raw(`
		INSERT INTO call_tasks AS stored (call_id, type, part_index, owner_id, due_at) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (call_id, type, part_index) DO UPDATE
		SET attempt_count = CASE WHEN stored.attempt_id IS NULL THEN 0 ELSE 1 END, due_at = excluded.due_at
		RETURNING *`,
		c.Call.ID, taskType.Name, partIndex, c.Call.OwnerID, AddToNow(delay+c.manager.StallTimeout)).Scan(&task).Error
	if err == nil && task.AttemptCount == 0 {
		c.EnqueueAfterCommit(task.buildNextAttempt(taskType, delay))
	}
	return err
}

// CancelTask removes a task of the call. A running attempt then stores nothing.
func (c *Change) CancelTask(taskType jobs.Type) error {
	return c.Tx.Delete(&callTask{}, "call_id = ? AND type = ?", c.Call.ID, taskType.Name).Error
}

// HasTask reports whether the call has an unfinished task of taskType.
func HasTask(db *gorm.DB, callID uuid.UUID, taskType jobs.Type) (bool, error) {
	var taskCount int64
	err := db.Model(&callTask{}).Where("call_id = ? AND type = ?", callID, taskType.Name).Count(&taskCount).Error
	return taskCount > 0, err
}

// EnqueueStalledTasks enqueues the tasks that Redis lost, and those whose
// attempt died with its instance. The dead attempt stays counted.
func (m *Manager) EnqueueStalledTasks(ctx context.Context) error {
	var tasks []callTask
	err := m.DB.WithContext(ctx).Raw(`
		UPDATE call_tasks SET attempt_id = NULL, due_at = ?
		WHERE (call_id, type, part_index) IN (
			SELECT call_id, type, part_index FROM call_tasks
			WHERE due_at <= now() ORDER BY due_at LIMIT ? FOR UPDATE SKIP LOCKED)
		RETURNING *`, AddToNow(m.StallTimeout), sweepBatchSize).Scan(&tasks).Error
	for _, task := range tasks {
		typeIndex := slices.IndexFunc(taskTypes, func(taskType jobs.Type) bool { return taskType.Name == task.Type })
		// An instance of another version may have stored a type that is unknown here.
		if typeIndex >= 0 {
			m.Jobs.Enqueue(ctx, task.buildNextAttempt(taskTypes[typeIndex], 0))
		}
	}
	return err
}
