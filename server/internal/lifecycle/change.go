// Package lifecycle is the one way in which a stored call changes, and runs the
// call's background tasks with their attempts counted in PostgreSQL. Packages
// calls and analysis share it.
package lifecycle

import (
	"context"
	"log/slog"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/jobs"
	"ringside/server/internal/model"
	"ringside/server/internal/realtime"
)

// Manager changes calls and runs their tasks.
type Manager struct {
	DB     *gorm.DB
	Jobs   *jobs.Client
	Events *realtime.Hub
	// StallTimeout is how long a task may show no progress before the sweep
	// enqueues it again.
	StallTimeout time.Duration
}

// Change is a transaction that holds the lock on Call.
type Change struct {
	Tx   *gorm.DB
	Call *model.Call

	manager *Manager
	tasks   []jobs.Task
}

// EnqueueAfterCommit enqueues task once the change has committed.
func (c *Change) EnqueueAfterCommit(task jobs.Task) {
	c.tasks = append(c.tasks, task)
}

// ChangeCall locks the owner's call, runs apply and stores the fields that apply
// replaced. After the commit it enqueues the tasks and tells the owner's apps.
// It returns gorm.ErrRecordNotFound when the call does not exist.
func (m *Manager) ChangeCall(ctx context.Context, ownerID, callID uuid.UUID, apply func(*Change) error) error {
	var previous, call model.Call
	change := &Change{Call: &call, manager: m}
	err := m.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
			Take(&call, "id = ? AND owner_id = ?", callID, ownerID).Error
		if err != nil {
			return err
		}
		previous, change.Tx = call, tx
		if err := apply(change); err != nil || reflect.DeepEqual(previous, call) {
			return err
		}
		return saveCall(tx, previous, &call)
	})
	if err != nil {
		return err
	}
	for _, task := range change.tasks {
		m.Jobs.Enqueue(ctx, task)
	}
	if !reflect.DeepEqual(previous, call) {
		m.announceChange(ctx, previous, call)
	}
	return nil
}

func saveCall(tx *gorm.DB, previous model.Call, call *model.Call) error {
	err := tx.Model(call).Where("state = ?", previous.State).Select("*").Omit(clause.Associations).
		Clauses(clause.Returning{Columns: []clause.Column{{Name: "is_counted"}}}).Updates(call).Error
	if err != nil || call.DurationSec == previous.DurationSec {
		return err
	}
	return AddUsage(tx, *call, Usage{DurationSec: call.DurationSec - previous.DurationSec})
}

func (m *Manager) announceChange(ctx context.Context, previous, call model.Call) {
	if call.State != previous.State {
		slog.InfoContext(ctx, "call state changed",
			"state", call.State, "end_reason", call.EndReason, "failure_reason", call.FailureReason)
	}
	event := realtime.Event{Type: realtime.CallUpdated, CallID: &call.ID, ContactID: call.ContactID}
	m.Events.Publish(event, call.OwnerID)
	if call.State == model.StateReady && previous.State != model.StateReady {
		event.Type = realtime.CallReady
		m.Events.Publish(event, call.OwnerID)
	}
	if getProfiledContactID(previous) != getProfiledContactID(call) {
		m.EnqueueProfileUpdate(ctx, previous)
		m.EnqueueProfileUpdate(ctx, call)
	}
}

// EnqueueProfileUpdate recomputes the DISC profile that call counts in, if any.
func (m *Manager) EnqueueProfileUpdate(ctx context.Context, call model.Call) {
	if contactID := getProfiledContactID(call); contactID != uuid.Nil {
		payload := jobs.Payload{UserID: call.OwnerID, SubjectID: contactID}
		m.Jobs.Enqueue(ctx, jobs.Task{Type: jobs.RecomputeDiscProfile, Payload: payload})
	}
}

func getProfiledContactID(call model.Call) uuid.UUID {
	if !call.IsCounted || call.ContactID == nil {
		return uuid.Nil
	}
	return *call.ContactID
}
